import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('the native projects ask for exact alarms, and have nothing for push', () => {
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(String(printed))._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  expect(permissions).toContainEqual({
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
  });
  for (const flag of ['messaging_auto_init', 'analytics_collection']) {
    expect(application[0]['meta-data']).toContainEqual({
      $: { 'android:name': `firebase_${flag}_enabled`, 'android:value': 'false' },
    });
  }
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
