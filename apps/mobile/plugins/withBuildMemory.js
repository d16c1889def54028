const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** The template's 2 GB of heap and 512 MB of metaspace are tight for some 70 native libraries. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    );
    return mod;
  });
