// Bundles the link and its phone adapters with the app's own Metro settings, and prints the code.
const path = require('node:path');
const Metro = require('@expo/metro/metro');
const config = require('../../../../metro.config');

const NATIVE = new Set(['react-native', 'expo', 'expo-modules-core']);
const bridge = { type: 'sourceFile', filePath: path.join(__dirname, 'nativeBridge.js') };

// Metro on its own cannot read the source maps that Expo's transformer makes.
async function withoutSourceMap(...graph) {
  const bundle = await config.serializer.customSerializer(...graph);
  return { code: bundle.code ?? bundle, map: '{}' };
}

Metro.runBuild(
  {
    ...config,
    maxWorkers: 1,
    reporter: { update() {} },
    resolver: {
      ...config.resolver,
      useWatchman: false,
      resolveRequest: (context, name, platform) =>
        NATIVE.has(name) ? bridge : config.resolver.resolveRequest(context, name, platform),
    },
    serializer: {
      ...config.serializer,
      customSerializer: withoutSourceMap,
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
  },
  { entry: path.join(__dirname, 'bundleEntry.ts'), platform: 'android', dev: false, minify: false },
).then(({ code }) => process.stdout.write(code));
