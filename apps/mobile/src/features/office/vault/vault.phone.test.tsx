import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { files } from '@/device/files';
import { filesInFolders } from '@/records/storedFiles';
import { pass, press } from '@/testing/driving';
import { nativeGallery } from '@/testing/gallery';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
import { biometricPrompt, keychain, nativeScreenCapture } from '@/testing/secrets';
import { CARD, willPick } from '@/testing/volumes';
import { createKey, readConfig } from './keyring';
import { eraseVault } from './OpenVault';
// Loaded here, so that a cold transform does not count against a test's time.
import './VaultScreen';

jest.mock(
  'expo-crypto/build/ExpoCrypto',
  () => require('@/device/link/testing/nativeModules').expoCrypto,
);
jest.mock(
  'expo-crypto/build/aes/ExpoCryptoAES',
  () => require('@/device/link/testing/nativeModules').expoCryptoAes,
);
// The real cost has a test of its own.
jest.mock('react-native-quick-crypto', () => ({
  scrypt: (password, salt, length, _cost, done) =>
    require('@/testing/secrets').quickCrypto.scrypt(password, salt, length, { N: 2 }, done),
}));
const mockPicker = jest.fn();
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: () => mockPicker(),
}));
jest.mock('../../../../../../node_modules/expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: () => mockPicker(),
}));

/** What iOS Photos keeps of the picked item, as names and types. */
let mockResources: string[][];
jest.mock('@/device/originals/photosModule', () => ({
  photosModule: () => ({
    copyResources: async (_id, folder) =>
      mockResources.map(([name, mimeType]) => {
        const file = new (require('expo-file-system').File)(folder, name);
        file.write('sand and sea');
        return { uri: file.uri, name, mimeType };
      }),
  }),
}));

const android = Platform.OS === 'android';
const DOCUMENT = 'content://com.android.providers.media.documents/document/video%3A42';
const ASSET = android ? 'content://media/external/video/media/42' : 'ph://ABC/L0/001';
const pickedUri = android ? DOCUMENT : `${Paths.cache.uri}ImagePicker/copy.mp4`;
const gallery = new Set<string>();

Object.assign(nativeGallery.Asset.prototype, {
  async getFilename() {
    if (!gallery.has(this.id)) throw new Error('Asset not found');
    return 'beach.mp4';
  },
});
const deleteAssets = jest.fn(async (assets) => assets.forEach(({ id }) => gallery.delete(id)));
Object.assign(nativeGallery.Asset, { delete: deleteAssets });

function appGoes(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    listener(state as any);
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const until = (words) => screen.findByText(words);

async function createVault() {
  await renderApp('/tool/vault');
  await type('New password', 'secret');
  await type('Repeat password', 'secret');
  await press('Create vault');
  await until('The vault is empty');
}

async function pickFromGallery(
  name: string,
  mimeType: string,
  meanwhile = () => {},
  menuItem = 'Photos and videos',
) {
  mockResources = [[name, mimeType]];
  gallery.add(ASSET);
  new File(pickedUri).parentDirectory.create({ intermediates: true, idempotent: true });
  new File(pickedUri).write('sand and sea');
  mockPicker.mockImplementationOnce(async () => {
    // Android's picker is an activity of its own, so the app leaves the front.
    if (android) ['background', 'active'].forEach(appGoes);
    meanwhile();
    const asset = {
      uri: pickedUri,
      name,
      fileName: name,
      mimeType,
      size: 12,
      assetId: 'ABC/L0/001',
    };
    return { canceled: false, assets: [asset] };
  });
  await press('Import');
  await press(menuItem);
}

async function importVideo() {
  await pickFromGallery('beach.mp4', 'video/mp4');
  await until('Remove 1 original?');
  expect(gallery.has(ASSET)).toBe(true);
}

/** As when Android's provider gives no right to delete. */
function refuseDocumentDelete() {
  const real = File.prototype.delete;
  return jest.spyOn(File.prototype, 'delete').mockImplementation(function () {
    if (this.uri.startsWith('content:')) throw new Error('failed to delete');
    real.call(this);
  });
}

const seesPlaces = jest.spyOn(PermissionsAndroid, 'check');

beforeEach(() => void seesPlaces.mockResolvedValue(true));
afterEach(() => eraseVault());

// First, since a process launches once.
test('a launch after a kill deletes the picker’s plain copies', async () => {
  new Directory(Paths.cache, 'ImagePicker').create({ idempotent: true });
  const copy = new File(Paths.cache, 'ImagePicker', 'left.jpg');
  copy.write('private');
  await renderApp('/');
  await pass(50);
  expect(copy.exists).toBe(false);
});

test('a gallery video moves in, plays, and is wiped and locked away on backgrounding', async () => {
  await createVault();
  expect(nativeScreenCapture.preventScreenCapture).toHaveBeenCalled();
  expect(fakeHardware.excludeFromBackup).toHaveBeenCalledWith(expect.stringMatching(/toolkit\/?$/));
  expect(keychain.get('app/vault').options).toEqual({ keychainAccessible: 6 });

  await importVideo();
  await press('Remove');
  await until(/Originals removed/);
  await until('Back up the vault?');
  await press('Not now');
  expect(new File(pickedUri).exists).toBe(false);
  // Android's provider deletes the gallery's entry with the document.
  expect(deleteAssets).toHaveBeenCalledTimes(android ? 0 : 1);

  await press('beach.mp4');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled());
  const [{ name }] = await files.list('tmp/vault');
  expect(await files.readText(`tmp/vault/${name}/beach.mp4`)).toBe('sand and sea');
  // The menu is the app's own, and so no reason to stay unlocked.
  await press('Export');
  await until('Save to photos');
  act(() => appGoes('background'));
  await until('The vault is locked');
  expect(await files.list('tmp/vault')).toEqual([]);

  await press('Back');
  expect(nativeScreenCapture.allowScreenCapture).toHaveBeenCalled();
});

test('an original is removed through the gallery, kept on request, and named if it stays', async () => {
  const spy = refuseDocumentDelete();
  await createVault();
  fakeHardware.flushToDisk.mockClear();
  await importVideo();
  await until(/Remove 1 original/);
  const [[[item, folder]]] = fakeHardware.flushToDisk.mock.calls as string[][][];
  expect([new File(item).exists, item.startsWith(folder)]).toEqual([true, true]);
  await press('Keep');
  await until('The originals were kept.');

  await importVideo();
  deleteAssets.mockRejectedValueOnce(new Error('User did not grant write permissions'));
  await press('Remove');
  await until(/did not let this app delete “beach.mp4”/);

  await importVideo();
  await press('Remove');
  await until(/Originals removed/);
  expect(gallery.size).toBe(0);
  spy.mockRestore();
});

test('with storage full, an item opens, and is exported straight to a card', async () => {
  await createVault();
  await pickFromGallery('beach.jpg', 'image/jpeg');
  await press('Keep');
  const noRoom = jest.spyOn(files, 'makeRoom').mockResolvedValue(0);
  await press('beach.jpg');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled());
  expect(screen.queryByText('It could not be opened')).toBeNull();
  const card = willPick(CARD);
  for (const name of ['Export', 'Choose a place']) await press(name);
  await until('Saved in Card');
  expect(card.list().map((file: File) => [file.name, file.textSync()])).toEqual([
    ['beach.jpg', 'sand and sea'],
  ]);
  expect(await filesInFolders(['tmp/vault'])).toEqual([]);
  noRoom.mockRestore();
});

test('a RAW photo goes in, by the type that the system gives it', async () => {
  await createVault();
  await pickFromGallery('IMG_1.DNG', 'image/x-adobe-dng');
  await press('Keep');
  await screen.findByRole('button', { name: 'IMG_1.DNG' });
});

test('an original is removed only when every part of it is in the vault', async () => {
  await createVault();
  const holdBack = () =>
    void (android ? seesPlaces.mockResolvedValue(false) : (mockResources = []));
  await pickFromGallery(
    'IMG_1.HEIC',
    'image/heic',
    holdBack,
    android ? 'Music and other media' : undefined,
  );
  await until(/Keep the original of “IMG_1.HEIC”/);
  expect(screen.queryByText(/Remove 1 original/)).toBeNull();
  if (android) return;

  await pickFromGallery(
    'IMG_2.HEIC',
    'image/heic',
    () => void mockResources.push(['IMG_2.MOV', 'video/quicktime']),
  );
  await until('Remove 1 original?');
  await press('Keep');
  await screen.findByRole('button', { name: 'IMG_2.MOV' });
  expect(await filesInFolders(['tmp'])).toEqual([]);
});

test('a password is not left in its field, and a deleted item waits inside the vault', async () => {
  await createVault();
  await importVideo();
  await press('Keep');
  await press('beach.mp4');
  await press('Delete');
  await until('The vault is empty');
  await press('Lock');

  await type('Password', 'secret');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  act(() => ['background', 'active'].forEach(appGoes));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled());
  expect(screen.getByLabelText('Password').props.value).toBe('');

  await type('Password', 'secret');
  for (const name of ['Unlock', 'More', 'Recently deleted', /^beach.mp4/, 'Restore'])
    await press(name);
  await until('Nothing was deleted lately');
});

test('an empty vault keeps its password, but not past the removal of the app', async () => {
  await createKey('secret');
  expect(await readConfig()).not.toBeNull();
  await files.remove('vault');
  if (android) keychain.clear();
  await createVault();
});

test('what a lock kept out is named after the next unlock', async () => {
  await createVault();
  await pickFromGallery('beach.mp4', 'video/mp4', () => {
    appGoes('background');
    jest.setSystemTime(Date.now() + 10 * 60_000);
    appGoes('active');
  });
  await type('Password', 'secret');
  await press('Unlock');
  await until('“beach.mp4”: The vault locked first.');
  expect(gallery.has(ASSET)).toBe(true);
});

test('biometrics unlock once chosen, and give way to the password when enrolment changes', async () => {
  const name = `Unlock with ${android ? 'biometrics' : 'Face ID'}`;
  await createVault();
  await press('More');
  await press('Vault security');
  await type('Current password', 'secret');
  fireEvent(await screen.findByLabelText(name), 'valueChange', true);
  await pass(50);
  expect(keychain.get('toolkit.biometric/guarded').options.requireAuthentication).toBe(true);
  await press('Back');
  await press('Lock');

  biometricPrompt.mockRejectedValueOnce(new Error('User canceled the operation.'));
  await press(name);
  expect(screen.getByText('The vault is locked')).toBeTruthy();
  await press(name);
  await until('The vault is empty');
  await press('Lock');

  keychain.delete('toolkit.biometric/guarded');
  await press(name);
  await until(/biometrics have changed/);
  expect(screen.queryByRole('button', { name })).toBeNull();
});
