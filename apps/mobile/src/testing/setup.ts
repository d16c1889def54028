import 'react-native-gesture-handler/jestSetup';

// Each stand-in sits at the native boundary, so the libraries' own JavaScript runs.
jest.mock('@/device/hardware', () => ({ hardware: () => require('./hardware').fakeHardware }));
jest.mock('@/device/keys', () => ({ watchKeys: jest.fn(() => jest.fn()) }));
jest.mock('@/device/ids', () => require('./memory/ids'));
jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: async () => require('./hardware').FREE_ONCE_PURGED,
}));
require('react-native-mmkv-storage/jest/dist/jest/memoryStore').mock();
jest.mock(
  'expo-sensors/build/ExponentAccelerometer',
  () => require('./sensors').nativeSensors.accelerometer,
);
jest.mock(
  'expo-sensors/build/ExponentGyroscope',
  () => require('./sensors').nativeSensors.gyroscope,
);
jest.mock(
  'expo-sensors/build/ExponentMagnetometer',
  () => require('./sensors').nativeSensors.magnetometer,
);
jest.mock(
  'expo-sensors/build/ExponentMagnetometerUncalibrated',
  () => require('./sensors').nativeSensors.magnetometerUncalibrated,
);
jest.mock('expo-sensors/build/ExpoBarometer', () => require('./sensors').nativeSensors.barometer);
jest.mock('expo-sensors/build/ExpoLightSensor', () => require('./sensors').nativeSensors.light);
jest.mock('react-native-vision-camera', () => require('./camera').visionCamera);
jest.mock('react-native-vision-camera-worklets', () => require('./camera').visionCameraWorklets);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...require('./camera').synchronizable,
}));
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-audio-api', () => require('./audio').audioApi);
jest.mock('expo-audio', () => require('./audio').expoAudio);
jest.mock(
  '../../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext',
  () => require('./gallery').nativeGallery,
);
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  startActivity: jest.fn(async () => ({ resultCode: -1 })),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromEncodedImageDataAsync: jest.fn(async (data) => ({ ...data, dispose: jest.fn() })),
  },
  NativeNitroImage: 'NitroImageView',
}));

const legacyModule = (...names) =>
  Object.fromEntries(['addListener', 'removeListeners', ...names].map((name) => [name, jest.fn()]));
Object.assign(require('react-native').NativeModules, {
  RNBackgroundActions: legacyModule('start', 'stop', 'updateNotification'),
  RNZeroconf: legacyModule('scan', 'stop', 'registerService', 'unregisterService'),
  TcpSockets: legacyModule('connect', 'listen', 'write', 'close', 'destroy', 'end', 'setNoDelay'),
});
jest.mock('expo-speech/build/ExponentSpeech', () => require('./speech').nativeSpeech);
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('./speech').nativeRecognizer,
}));
jest.mock('react-native-nitro-screen-recorder', () => require('./screenRecorder').screenRecorder);

// These need a layout pass, which no test renderer makes.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('expo-location/build/ExpoLocation', () => require('./places').nativeLocation);
jest.mock('expo-sensors/build/ExponentPedometer', () => require('./places').nativePedometer);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => require('./alerts').nativeAlerts.scheduler,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => require('./alerts').nativeAlerts.presenter,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => require('./alerts').nativeAlerts.channels,
);
jest.mock(
  'expo-notifications/build/NotificationsHandlerModule',
  () => require('./alerts').nativeAlerts.handler,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => require('./alerts').nativeAlerts.emitter,
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./alerts').nativeAlerts.permissions,
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock(
  'expo-notifications/build/NotificationCategoriesModule',
  () => require('./alerts').nativeAlerts.categories,
);
jest.mock('expo-notifications/build/BackgroundNotificationTasksModule', () => ({}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./secrets').nativeSecureStore);
jest.mock(
  'expo-local-authentication/build/ExpoLocalAuthentication',
  () => require('./secrets').nativeAuthentication,
);
jest.mock(
  'expo-screen-capture/build/ExpoScreenCapture',
  () => require('./secrets').nativeScreenCapture,
);
jest.mock('react-native-quick-crypto', () => require('./secrets').quickCrypto);
jest.mock('expo-video/build/NativeVideoModule', () => require('./video').nativeVideo);

// A screen's libraries are transformed as a test first opens it.
jest.setTimeout(45_000);
