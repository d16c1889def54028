import { Linking, Platform } from 'react-native';
import { loadLate } from '../loadLate';
import { mayUseLocalNetwork } from './localNetwork';
import type { PermissionKind, Permissions } from './types';

type Asker = (ask: boolean) => Promise<{ granted: boolean }>;

async function photos(ask: boolean, writeOnly: boolean): Promise<{ granted: boolean }> {
  const library = require('expo-media-library') as typeof import('expo-media-library');
  const check = ask ? library.requestPermissionsAsync : library.getPermissionsAsync;
  return check(writeOnly, ['photo', 'video']);
}

// Each library loads only when its permission is first needed, which keeps it out of the launch.
const askers: Record<PermissionKind, Asker> = {
  async camera(ask) {
    const { VisionCamera } =
      require('react-native-vision-camera') as typeof import('react-native-vision-camera');
    const granted = VisionCamera.cameraPermissionStatus === 'authorized';
    return { granted: granted || (ask && (await VisionCamera.requestCameraPermission())) };
  },
  microphone(ask) {
    const audio = require('expo-audio') as typeof import('expo-audio');
    return ask ? audio.requestRecordingPermissionsAsync() : audio.getRecordingPermissionsAsync();
  },
  location(ask) {
    const places = require('expo-location') as typeof import('expo-location');
    return ask
      ? places.requestForegroundPermissionsAsync()
      : places.getForegroundPermissionsAsync();
  },
  notifications(ask) {
    const alerts = require('expo-notifications') as typeof import('expo-notifications');
    return ask ? alerts.requestPermissionsAsync() : alerts.getPermissionsAsync();
  },
  activity(ask) {
    const { Pedometer } = require('expo-sensors') as typeof import('expo-sensors');
    return ask ? Pedometer.requestPermissionsAsync() : Pedometer.getPermissionsAsync();
  },
  localNetwork: async (ask) => ({ granted: await mayUseLocalNetwork(ask) }),
  readPhotos: (ask) => photos(ask, false),
  // From Android 11 adding needs no permission, and the library would ask for photos' places.
  addPhotos: async (ask) =>
    Platform.OS === 'android' && Platform.Version >= 30 ? { granted: true } : photos(ask, true),
};

export const permissions: Permissions = {
  isGranted: async (kind) => (await loadLate(() => askers[kind](false))).granted,
  request: async (kind) => (await loadLate(() => askers[kind](true))).granted,
  openSettings: () => Linking.openSettings(),
};
