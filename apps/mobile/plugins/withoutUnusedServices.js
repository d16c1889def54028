const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UNUSED = [
  'expo.modules.location.services.LocationTaskService',
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
];

/** Libraries declare these for background location and for push, which the app never starts. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => !UNUSED.includes($['android:name'])),
      ...UNUSED.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return mod;
  });
