const { availableParallelism } = require('node:os');
const buildGuestPage = require('@toolkit/browser-guest/build');
const { getDefaultConfig } = require('expo/metro-config');
const { resolveLinkAlias } = require('./metro/linkAliases');
const { packPdfReader } = require('./metro/packPdfReader');
const { keepingPortable } = require('./metro/portableCache');

// Here, so that every way of bundling the app ships the present page.
buildGuestPage();

const config = getDefaultConfig(__dirname);

// Metro's default leaves a core idle, which on two cores doubles the time.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(4, availableParallelism()));

// The code reader's and text recogniser's engines and language data ship inside the app.
config.resolver.assetExts.push('wasm', 'gz');
packPdfReader();

// jotai's ES module build uses import.meta, which a Metro bundle cannot run in a browser.
config.resolver.resolveRequest = (context, name, platform) =>
  resolveLinkAlias(context, name) ??
  context.resolveRequest(
    /^jotai($|\/)/.test(name) ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

config.transformerPath = require.resolve('./metro/portableCache');
config.cacheStores = config.cacheStores.map(keepingPortable);

module.exports = config;
