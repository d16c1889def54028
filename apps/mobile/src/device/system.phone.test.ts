import * as Brightness from 'expo-brightness';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { fakeHardware } from '@/testing/hardware';
import { keepRunning } from './background';
import { holdBrightness } from './brightness';
import { systemDeviceName } from './deviceName';
import { files } from './files';
import { nativeFile, privateRoot } from './files/native';
import { pick } from './pickers';
import { report, startReporting } from './report';

jest.mock('expo-brightness');
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-device', () => ({ deviceName: 'iPhone', modelName: 'iPhone 15' }));

const android = Platform.OS === 'android';
const onAndroid = android ? test : test.skip;
const onIos = android ? test.skip : test;
const DOCUMENT = 'content://drive.example/document/7';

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

onAndroid(
  'a cloud document of unknown size and date is read whole, and given no date',
  async () => {
    const handle = { size: 3, close: jest.fn(), readBytes: jest.fn(() => Uint8Array.of(1, 2, 3)) };
    handle.readBytes.mockImplementationOnce(() => {
      throw new Error('Bad file descriptor');
    });
    const native = Object.getPrototypeOf(File.prototype);
    const spies = [
      jest.spyOn(native, 'exists', 'get').mockReturnValue(true),
      jest.spyOn(native, 'lastModified', 'get').mockReturnValue(0),
      jest.spyOn(native, 'open').mockReturnValue(handle),
    ];
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: DOCUMENT, name: 'a.bin', size: null, lastModified: Date.now() }],
    });
    const [file] = await pick.files();
    expect(file).toMatchObject({ name: 'a.bin', size: 3, modifiedAt: undefined });
    expect(await file.stamp()).toEqual({ size: 3, modifiedAt: null });
    expect([...(await file.read(0, 3))]).toEqual([1, 2, 3]);
    for (const spy of spies) spy.mockRestore();
  },
);

onAndroid('photos and videos to pass on are picked as documents, with no copy', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pick.photos({ videos: true, multiple: true })).toEqual([]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['image/*', 'video/*'],
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('photos are picked as they are, from iCloud too, and their copies can be swept', async () => {
  const copy = new File(Paths.cache, 'ImagePicker', '1.heic');
  copy.create({ intermediates: true });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, fileName: 'IMG_1.heic', width: 1, height: 1 }],
  });
  expect(await pick.photos()).toMatchObject([{ name: 'IMG_1.heic', mimeType: 'image/heic' }]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, shouldDownloadFromNetwork: true }),
  );
  pick.discardCopies();
  expect(copy.exists).toBe(false);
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
});
