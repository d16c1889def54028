import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.phonetoolkit.app';

const reasons = {
  camera: 'The camera scans codes and documents, measures, and takes the photos you ask for.',
  microphone: 'The microphone records, measures sound, and carries your voice to a paired phone.',
  readPhotos: 'You choose photos to scan, send or move into the vault.',
  addPhotos: 'Photos that you take, draw or receive are saved to your library.',
  location: 'Your position gives speed, altitude and coordinates. It stays on this phone.',
  motion: 'Motion data counts your steps and gives the air pressure.',
  speech: 'Dictation turns what you say into text, on this phone.',
  faceId: 'Face ID unlocks the vault.',
  localNetwork: 'The local network connects this phone to another on the same Wi-Fi.',
};

const config: ExpoConfig = {
  name: 'Toolkit',
  slug: 'phone-toolkit',
  scheme: 'phonetoolkit',
  version: '2.0.0',
  platforms: ['android', 'ios', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  orientation: 'default',
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: reasons.camera,
      NSLocalNetworkUsageDescription: reasons.localNetwork,
      // iOS lets an app find and announce only the services named here.
      NSBonjourServices: ['_phonetoolkit._tcp'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Keeps the records out of iCloud and computer backups.
      disableMMKVBackup: true,
      // Received files show in the Files app.
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#4C3FCB',
    },
    allowBackup: false,
    permissions: [
      'android.permission.CAMERA',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Reminders fire on the minute.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#DDE7F0',
        dark: { backgroundColor: '#000000' },
      },
    ],
    './plugins/withLinkService',
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
        // This adds a share extension and an app group, which the signing team must allow.
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 500,
            supportsMovieWithMaxCount: 500,
            supportsFileWithMaxCount: 500,
          },
        },
      },
    ],
    [
      'expo-build-properties',
      {
        // Plain HTTP is for a speed test server on the local network, which has no certificate.
        android: { minSdkVersion: 26, usesCleartextTraffic: true },
        // Built with Xcode 27, an app with no scene life cycle is ended at launch.
        ios: { enableSceneSupport: true },
      },
    ],

    [
      'expo-image-picker',
      {
        photosPermission: reasons.readPhotos,
        cameraPermission: reasons.camera,
        microphonePermission: reasons.microphone,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: reasons.readPhotos,
        savePhotosPermission: reasons.addPhotos,
        granularPermissions: ['photo', 'video'],
        // Without it Android blanks a photo's place, which is lost once the vault removes the original.
        isAccessMediaLocationEnabled: true,
      },
    ],
    './plugins/withPhotoAccess',

    ['expo-sensors', { motionPermission: reasons.motion }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],

    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: reasons.microphone,
        // Music, recordings and calls go on with the screen off.
        iosBackgroundMode: true,
        androidFSTypes: ['mediaPlayback', 'microphone'],
        androidPermissions: [
          'android.permission.RECORD_AUDIO',
          'android.permission.MODIFY_AUDIO_SETTINGS',
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
        ],
        // Its own decoder reads MP3 and WAV, so the build need not download these.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    ['expo-speech-recognition', { speechRecognitionPermission: reasons.speech }],
    // On iOS this adds a broadcast extension and an app group, which the signing team must allow.
    ['react-native-nitro-screen-recorder', { enableCameraPermission: false }],

    ['expo-secure-store', { faceIDPermission: reasons.faceId, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: reasons.faceId }],
    './plugins/withLocalAlertsOnly',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#4C3FCB' }],
    './plugins/withoutUnusedServices',
    './plugins/withBuildMemory',

    // It uploads source maps, and fails a release build that has no token for that.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
