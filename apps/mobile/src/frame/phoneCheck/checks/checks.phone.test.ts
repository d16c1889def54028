import { DeviceEventEmitter } from 'react-native';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';
import { deliverAlert, pendingAlerts, shownAlerts } from '@/testing/alerts';
import { phoneAudio } from '@/testing/audio';
import { nativeSensors } from '@/testing/sensors';
import { CHECKS } from '.';
import { runChecks } from '../runChecks';

/** `respond` plays the phone's part, once the check is waiting for it. */
async function outcomeOf(title: string, respond = (): unknown => undefined) {
  const onResult = jest.fn();
  const checks = CHECKS.filter((check) => check.title === title);
  const { signal } = new AbortController();
  const running = runChecks(checks, ['microphone', 'notifications'], signal, onResult);
  await jest.advanceTimersByTimeAsync(10);
  await respond();
  await jest.advanceTimersByTimeAsync(3000);
  await running;
  const [, { outcome, detail }] = onResult.mock.lastCall;
  return `${outcome}: ${detail}`;
}

beforeAll(() => jest.useFakeTimers());

test('storage is checked, and left as it was', async () => {
  expect(await outcomeOf('Records')).toMatch(/^passed/);
  expect(await outcomeOf('Files')).toBe('passed: 48 GB free');
  expect([await keyValue.entries('preference'), await files.list('tmp')]).toEqual([[], []]);
});

test('a sensor gives its measured rate, and fails in the wrong unit', async () => {
  const feel = (z) => () => {
    for (let n = 0; n < 100; n++)
      nativeSensors.accelerometer.emit({ timestamp: n / 50, x: 0, y: 0, z });
  };
  expect(await outcomeOf('Accelerometer', feel(1))).toBe('passed: 50 Hz');
  expect(await outcomeOf('Accelerometer', feel(9.81))).toMatch(/^failed: It reads 9.81 g/);
});

test('a microphone that gives only silence fails, and is closed either way', async () => {
  expect(await outcomeOf('Microphone', () => phoneAudio.hear(() => 0, 2))).toMatch(/^failed/);
  expect(await outcomeOf('Microphone', () => phoneAudio.hear(Math.sin, 2))).toMatch(/^passed/);
  expect(phoneAudio.recorders.filter(({ running }) => running)).toEqual([]);
});

test('the alert arrives and is cleared, and a reminder stays set', async () => {
  pendingAlerts.set('alert:dentist', {});
  function deliver() {
    deliverAlert('trial');
    DeviceEventEmitter.emit('onDidReceiveNotification', shownAlerts.get('trial'));
  }
  expect(await outcomeOf('Alert', deliver)).toBe('passed: Arrived');
  expect([...pendingAlerts.keys(), ...shownAlerts.keys()]).toEqual(['alert:dentist']);
});
