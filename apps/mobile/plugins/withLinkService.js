const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 14 refuses a foreground service whose type the manifest does not declare. */
module.exports = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'android.permission.WAKE_LOCK',
    ]),
    (modded) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modded.modResults);
      application.service = [
        ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
        {
          $: {
            'android:name': SERVICE,
            'android:exported': 'false',
            'android:foregroundServiceType': 'connectedDevice',
          },
        },
      ];
      return modded;
    },
  );
