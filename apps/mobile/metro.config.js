const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jotai's ES module build uses import.meta, which a Metro bundle cannot run in a browser.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    /^jotai($|\/)/.test(name) ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = config;
