const path = require('node:path');

const alias = {
  // It exports nothing to `require`.
  '^music-metadata$': path.join(__dirname, 'node_modules/music-metadata/lib/core.js'),
  '^file-type$': path.join(__dirname, 'node_modules/file-type/core.js'),
  '^@/(.*)$': path.join(__dirname, 'apps/mobile/src/$1'),
  '^bwip-js/generic$': path.join(__dirname, 'apps/mobile/src/testing/bwipGeneric.js'),
};

// Outside the phone presets, these adapters are replaced by their stand-ins in memory.
const inMemory = {
  '^@/device/(keyValue|files|ids|report|locale)$': path.join(
    __dirname,
    'apps/mobile/src/testing/memory/$1',
  ),
};

// Packages that ship only ES modules, or React Native's untranspiled source.
const esmOnly = [
  'clipper2-ts',
  'delaunator',
  'exifreader',
  'robust-predicates',
  '@noble',
  'modern-tar',
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  '@borewit',
  '@tokenizer',
  'win-guid',
  'media-typer',
];
const nativeSource = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@shopify',
  '@speechmatics',
  'gifted-charts-core',
  'color',
];
const allExcept = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'apps/mobile',
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  moduleNameMapper: alias,
  resolver: '<rootDir>/src/testing/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: allExcept([...esmOnly, ...nativeSource]),
});

const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  moduleNameMapper: { ...inMemory, ...alias },
  transform: { '\\.[cm]?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: allExcept(esmOnly),
});

// These bundle or prebuild something first, so the quick tests leave them out.
const BUILDING = ['**/phoneBundle.test.ts', '**/releaseBuild.test.ts', '**/desktop/src/*.test.ts'];

module.exports = {
  testTimeout: 20_000,
  // Jest's default leaves a core idle, which on two cores doubles the time.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    inNode('logic', [
      '**/*.test.ts',
      '!**/*.phone.test.ts',
      ...BUILDING.map((files) => `!${files}`),
    ]),
    inNode('builds', BUILDING),
    phone('android'),
    phone('ios'),
  ],
};
