import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SERVICE_TYPE } from '@toolkit/link/invitation';
import { XML } from 'expo/config-plugins';

const app = path.resolve(__dirname, '..');
const read = (file) => readFileSync(file, 'utf8');
const manual = read(path.join(app, '../../docs/dev/phone.md'));

function ask(command, ...words) {
  const { SENTRY_AUTH_TOKEN, ...env } = process.env;
  const answer = execFileSync(process.execPath, [require.resolve(command), ...words, '--json'], {
    cwd: app,
    encoding: 'utf8',
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(answer);
}

/** The names in the manual's table under a heading, from rows that give a sentence. */
function explained(heading) {
  const [section] = manual.split(`\n### ${heading}\n`)[1].split('\n#');
  const rows = [...section.matchAll(/^\| (`.+?) \| \S.+\. +\|$/gm)];
  return rows.flatMap(([, names]) => names.match(/\w+/g)).sort();
}

const { android, ios } = ask('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults;

const linked = (command) => ask('expo/bin/autolinking', command, '-p', 'android');
const projects = [
  ...linked('resolve').modules.flatMap((module) => module.projects),
  ...Object.values<any>(linked('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  ),
];

describe("each linked library's Gradle script", () => {
  const scripts = projects
    .flatMap(({ sourceDir }) =>
      ['', '.kts'].map((end) => path.join(sourceDir, `build.gradle${end}`)),
    )
    .filter(existsSync);
  const having = (pattern) => scripts.filter((file) => pattern.test(read(file)));

  // The old one leaves out a compiler plugin, and the module's definition then throws at launch.
  test("uses Expo's present plugin, never the old one", () => {
    expect(having(/expo-module-gradle-plugin/).join()).toContain('expo-two-way-audio');
    expect(having(/ExpoModulesCorePlugin/)).toEqual([]);
  });

  // Otherwise Gradle takes its own default NDK, whose C++ library differs from the app's.
  test('names the NDK if it compiles C++', () => {
    const named = having(/ndkVersion|expo-module-gradle-plugin/);
    expect(having(/externalNativeBuild/).filter((file) => !named.includes(file))).toEqual([]);
  });
});

test('an Expo module whose Android source is patched is built from that source', () => {
  const patches = path.join(app, '../../patches');
  const patched = readdirSync(patches).flatMap(
    (file) =>
      /^\+\+\+ b\/node_modules\/(.+?)\/android\//m.exec(read(path.join(patches, file)))?.[1] ?? [],
  );
  const compiled = projects.filter(({ publication }) => publication).map(({ name }) => name);
  const { buildFromSource } = require('../package.json').expo.autolinking.android;
  expect(patched.filter((name) => compiled.includes(name)).sort()).toEqual(buildFromSource.sort());
});

describe('the Android manifest, with every linked library merged in', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const libraries = [];

  beforeAll(async () => {
    for (const { sourceDir } of projects) {
      for (const name of [
        'main/AndroidManifest',
        'main/AndroidManifestNew',
        'release/AndroidManifest',
      ]) {
        const file = path.join(sourceDir, 'src', `${name}.xml`);
        if (existsSync(file)) libraries.push((await XML.parseXMLAsync(read(file))).manifest);
      }
    }
  });

  /** The attributes of the elements that outlast the app's own `tools:node="remove"`. */
  function merged(elementsOf) {
    const all = [manifest, ...libraries]
      .flatMap((each) => elementsOf(each) ?? [])
      .map(({ $ }) => $);
    const removed = all.filter(($) => $['tools:node'] === 'remove').map(($) => $['android:name']);
    return all.filter(($) => !removed.some((name) => name.endsWith($['android:name'])));
  }
  const permissions = () => [
    ...new Set(
      merged((each) => each['uses-permission']).map(($) =>
        $['android:name'].replace('android.permission.', ''),
      ),
    ),
  ];
  const services = () => merged((each) => each.application?.[0].service);

  test('asks for exactly what the manual explains', () => {
    expect(permissions().sort()).toEqual(explained('Android permissions'));
  });

  test('lets no library end a permission of ours at an Android version', () => {
    const capped = libraries
      .flatMap((each) => each['uses-permission'] ?? [])
      .filter(({ $ }) => $['android:maxSdkVersion'])
      .map(({ $ }) => $['android:name']);
    expect(capped).toContain('android.permission.READ_MEDIA_IMAGES');
    const cut = manifest['uses-permission'].filter(
      ({ $ }) =>
        capped.includes($['android:name']) &&
        !($['android:maxSdkVersion'] || $['tools:node'] || $['tools:remove']),
    );
    expect(cut).toEqual([]);
  });

  test('has a foreground service of each type that it has permission for, and no other', () => {
    const types = services().flatMap(($) => $['android:foregroundServiceType']?.split('|') ?? []);
    const wanted = ['connectedDevice', 'mediaPlayback', 'mediaProjection', 'microphone'];
    expect([...new Set(types)].sort()).toEqual(wanted);
    expect(
      permissions()
        .filter((name) => name.startsWith('FOREGROUND_SERVICE_'))
        .sort(),
    ).toEqual(
      wanted.map((type) => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/, '_$&').toUpperCase()}`),
    );
    expect(services().filter(($) => $['android:exported'] === 'true')).toEqual([]);
  });

  test('has no backup, push, analytics or updates', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(services().filter(($) => /Firebase/.test($['android:name']))).toEqual([]);
    const flags = merged((each) => each.application?.[0]['meta-data']);
    expect(
      Object.fromEntries(flags.map(($) => [$['android:name'], $['android:value']])),
    ).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
      'expo.modules.updates.ENABLED': 'false',
      'io.sentry.auto-init': 'false',
    });
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
  });

  test("has the icon that the link's notification names", () => {
    const icon = application['meta-data'].find(
      ({ $ }) => $['android:name'] === 'expo.modules.notifications.default_notification_icon',
    );
    const name = icon.$['android:resource'].replace('@drawable/', '');
    expect(read(path.join(app, 'src/device/background.ts'))).toContain(`name: '${name}'`);
  });
});

describe('Info.plist', () => {
  const { infoPlist, entitlements } = ios;

  test('asks for exactly what the manual explains, each in words of our own', () => {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual(explained('iOS permissions'));
    for (const key of asked) expect(infoPlist[key]).toMatch(/^(?!Allow)[^$]+\.$/);
  });

  test("lets the app find the link's hosts, and runs only audio in the background", () => {
    expect(infoPlist.NSBonjourServices).toContain(`_${SERVICE_TYPE}._tcp`);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('declares the scene life cycle, without which an app built by Xcode 27 is ended', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain(
      'EXExpoAppSceneDelegate',
    );
  });

  test('has no backup of the records, push, iCloud or updates', () => {
    expect(infoPlist.disableMMKVBackup).toBe(true);
    expect(Object.keys(entitlements)).toEqual(['com.apple.security.application-groups']);
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});
