import * as Brightness from 'expo-brightness';
import { Directory } from 'expo-file-system';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { fakeHardware, FREE_ONCE_PURGED } from '@/testing/hardware';
import { keepRunning } from './background';
import { holdBrightness } from './brightness';
import { systemDeviceName } from './deviceName';
import { files } from './files';
import { nativeFile, privateRoot } from './files/native';
import { report, startReporting } from './report';

jest.mock('expo-brightness');
jest.mock('expo-device', () => ({ deviceName: 'iPhone', modelName: 'iPhone 15' }));

const android = Platform.OS === 'android';
const onIos = android ? test.skip : test;

beforeEach(() => jest.useFakeTimers());

test('the private folder is kept out of backups before anything is put in it', async () => {
  fakeHardware.excludeFromBackup.mockImplementationOnce((uri) =>
    expect(new Directory(uri).list()).toEqual([]),
  );
  await files.write('notes/a', 'text');
  expect(fakeHardware.excludeFromBackup.mock.calls).toEqual([[privateRoot().uri]]);
});

test('whatever a name holds, its URIs keep to what java.net.URI and MimeTypeMap accept', async () => {
  const create = jest.spyOn(Directory.prototype, 'create');
  const path = "received/Trip [2026] a|b^{c}/Mum's ~photo*!.jpg";
  await files.write(path, 'bytes');
  expect(await files.readText(path)).toBe('bytes');
  const uris = [nativeFile(path), ...create.mock.contexts].map(({ uri }: any) => uri);
  for (const uri of uris) expect(uri).toMatch(/^file:[\w./()%-]+$/);
});

test('free space counts what the system would purge', async () => {
  expect(await files.freeBytes()).toBe(FREE_ONCE_PURGED);
});

test('brightness is held and given back, though Android cannot say what it was', async () => {
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => {
    if (android) throw new Error('SettingNotFoundException: screen_auto_brightness_adj');
    return 0.4;
  });
  holdBrightness(1)();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls.flat()).toEqual(
    android ? [1] : [1, 0.4],
  );
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(android ? 1 : 0);
});

onIos('a background task that has expired is begun again on the return to the app', async () => {
  const { start } = NativeModules.RNBackgroundActions;
  const release = keepRunning();
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await jest.advanceTimersByTimeAsync(30_000);
  onAppState('active');
  DeviceEventEmitter.emit('expiration');
  await jest.advanceTimersByTimeAsync(0);
  expect(start).toHaveBeenCalledTimes(1);
  onAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(start).toHaveBeenCalledTimes(2);
  release();
});

onIos('an iPhone goes by its model', () => {
  expect(systemDeviceName()).toBe('iPhone 15');
});

test("a report leaves through Sentry's own SDK with no message, and no native SDK starts", async () => {
  NativeModules.RNSentry = { initNativeSdk: jest.fn(), disableNativeFramesTracking: jest.fn() };
  // Loading it starts an interval, which must not outlive the test.
  require('@sentry/react-native');
  jest.useRealTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const sent = new Promise<string>((resolve) => {
    global.fetch = jest.fn(async (_url, { body }: any) => {
      resolve(String(body));
      return { status: 200, headers: new Map() } as any;
    });
  });
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1';
  startReporting();
  report(new TypeError('Cannot open passport.jpg'));
  expect(await sent).toContain('TypeError');
  expect(await sent).not.toContain('passport');
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
}, 90_000);
