import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeFile } from '../files/native';
import { hardware } from '../hardware';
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
  keepOutOfBackups(folder) {
    // Naming a file inside it makes the folder, which must exist to carry the mark.
    hardware().excludeFromBackup(nativeFile(`${folder}/file`).parentDirectory.uri);
  },
};
