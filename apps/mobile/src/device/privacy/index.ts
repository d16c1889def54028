import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { report } from '../report';
import type { Privacy } from './types';

let holds = 0;
let changing = Promise.resolve();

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
    if (holds++ === 0) changing = changing.then(hide).catch(report);
    return () => {
      if (--holds === 0) changing = changing.then(show).catch(report);
    };
  },
};
