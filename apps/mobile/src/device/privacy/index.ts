import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { oneAtATime } from '@/core/async';
import { report } from '../report';
import type { Privacy } from './types';

let holds = 0;
const inTurn = oneAtATime();

// On Android the one window flag covers the app switcher too.
async function hide(): Promise<void> {
  await ScreenCapture.preventScreenCaptureAsync();
  if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(1);
}

async function show(): Promise<void> {
  await ScreenCapture.allowScreenCaptureAsync();
  if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
}

export const privacy: Privacy = {
  hideScreen() {
    if (holds++ === 0) inTurn(hide).catch(report);
    return () => {
      if (--holds === 0) inTurn(show).catch(report);
    };
  },
};
