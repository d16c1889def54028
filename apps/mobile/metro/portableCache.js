// Every checkout and build on a machine shares Metro's cache, whose key is a file's own text. So a
// file is left out of it when its code also takes in a build setting, or, as a DOM component's does,
// its absolute path, or, as a tree-shaken one's does, a library's text.
const path = require('node:path');
const worker = require(require('expo/metro-config').unstable_transformerPath);
const { isTreeShaken, treeShaken } = require('./treeShaking');

const DEPENDS_ON_BUILD = /process\.env\.EXPO_PUBLIC_|'use dom'/;

async function transform(config, projectRoot, filename, source, options) {
  if (isTreeShaken(filename)) {
    const shaken = treeShaken(path.resolve(projectRoot, filename));
    return worker.transform(config, projectRoot, filename, shaken, options);
  }
  const result = await worker.transform(config, projectRoot, filename, source, options);
  return { ...result, isPortable: !DEPENDS_ON_BUILD.test(source.toString()) };
}

const keepingPortable = (store) => ({
  get: (key) => store.get(key),
  set: async (key, result) => result.isPortable && store.set(key, result),
  clear: () => store.clear(),
});

module.exports = { ...worker, transform, keepingPortable };
