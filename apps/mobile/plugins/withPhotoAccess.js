const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.READ_MEDIA_IMAGES';

/**
 * expo-screen-capture declares this for Android 13 only. Merging would put that limit on our own
 * entry, and expo-media-library then refuses to ask for photos on any later Android.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== NAME),
      { $: { 'android:name': NAME, 'tools:remove': 'android:maxSdkVersion' } },
    ];
    return mod;
  });
