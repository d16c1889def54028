import { existsSync, readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const root = import.meta.dirname;
const src = `${root}/apps/mobile/src`;
const unitTests = ['**/*.test.{ts,tsx}', '**/testing/**'];
const tests = [...unitTests, '**/*.spec.ts', 'e2e/**', 'bench/**', 'playwright.config.ts'];

const foldersIn = (path) =>
  existsSync(path)
    ? readdirSync(path, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => entry.name)
    : [];

// Top floor first. A floor imports only the floors after it.
const floors = [
  ['app'],
  ['frame'],
  ['features'],
  ['widgets'],
  ['runtime'],
  ['ui', 'records'],
  ['device'],
  ['core'],
];

const floorZones = floors.flatMap((floor, level) =>
  floor.map((name) => ({
    target: `${src}/${name}`,
    from: [...floors.slice(0, level + 1).flat(), 'testing']
      .filter((other) => other !== name)
      .map((other) => `${src}/${other}`),
    message: 'Imports run one way: see docs/dev/architecture.md.',
  })),
);

const toolZones = foldersIn(`${src}/features`).flatMap((group) =>
  foldersIn(`${src}/features/${group}`).map((tool) => ({
    target: `${src}/features/${group}/${tool}`,
    from: `${src}/features`,
    except: [...new Set([`./${group}/${tool}`, `./${group}/kit`])],
    message: "A tool imports its group's kit and the floors below, never another tool.",
  })),
);

const LACKING = 'Hermes and React Native lack it, or have only part of it.';
const words = (text) => text.trim().split(/\s+/);
const notOnPhones = {
  globals: words(`
    window document navigator location localStorage indexedDB crypto Buffer WebAssembly ImageData
    OffscreenCanvas createImageBitmap AudioContext Worker MessageChannel BroadcastChannel
    CompressionStream DecompressionStream SharedArrayBuffer Atomics FinalizationRegistry Iterator
  `),
  members: words(`
    toSorted throwIfAborted isWellFormed toWellFormed Array.fromAsync Object.groupBy Map.groupBy
    Promise.try Uint8Array.fromBase64 Uint8Array.fromHex URL.createObjectURL Intl.DisplayNames
    Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
    Intl.Segmenter
  `),
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: root } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${root}/tsconfig.json` }),
      ],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'max-lines': ['error', 350],
      'max-depth': ['error', 4],
      complexity: ['error', 15],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...floorZones, ...toolZones] }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      // Metro bundles assets, and defers native modules, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // These files run in Hermes.
    files: ['{apps/mobile,packages/*}/src/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.{web,dom}.{ts,tsx}', '**/{web,dom}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...notOnPhones.globals.map((name) => ({ name, message: LACKING })),
      ],
      'no-restricted-properties': [
        'error',
        ...notOnPhones.members.map((name) => {
          const [property, object] = name.split('.').reverse();
          return { object, property, message: LACKING };
        }),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
          message: 'Phones decode only UTF-8.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  {
    files: unitTests,
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
);
