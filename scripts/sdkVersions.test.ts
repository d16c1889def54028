import bundled from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';
import lock from '../package-lock.json';

// `expo install --check` looks only at direct dependencies, and misses a module that a peer pulls in.
test("every native module in the lockfile is at the SDK's version, once", () => {
  const installed = Object.entries(lock.packages)
    .map(([folder, { version }]) => ({ name: folder.replace(/.*node_modules\//, ''), version }))
    .filter(({ name }) => name in bundled);
  expect(installed.length).toBeGreaterThan(40);
  expect(installed.filter(({ name, version }) => !satisfies(version, bundled[name]))).toEqual([]);
  expect(new Set(installed.map(({ name }) => name)).size).toBe(installed.length);
});
