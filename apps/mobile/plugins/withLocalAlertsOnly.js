const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/**
 * expo-notifications is built for push, and the app sets only its own alerts. List this before
 * expo-notifications: of two plugins that edit one file, the earlier has the last word.
 */
module.exports = function withLocalAlertsOnly(config) {
  const quiet = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return mod;
  });
  return withEntitlementsPlist(quiet, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
