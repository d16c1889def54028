import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '@/device/files';
import { fillReserve, reservedBytes } from '@/device/files/reserve';
import { chooseOutsideFolder } from '@/device/outsideFolder';
import { notes } from '@/runtime/notes/notes.records';
import { fakeHardware } from '@/testing/hardware';
import { backUp } from './backUp';
import { openBackup, restore } from './restore/restore';
import { takeSnapshot } from './snapshot';

jest.mock(
  'expo-crypto/build/ExpoCrypto',
  () => require('@/device/link/testing/nativeModules').expoCrypto,
);
jest.mock(
  'expo-crypto/build/aes/ExpoCryptoAES',
  () => require('@/device/link/testing/nativeModules').expoCryptoAes,
);

const android = Platform.OS === 'android';
const CARD = android
  ? 'content://com.android.externalstorage.documents/tree/primary%3ACard'
  : `${Paths.cache.uri}Card`;

async function choose(uri: string) {
  const chosen = new Directory(uri);
  chosen.create({ intermediates: true, idempotent: true });
  // Android escapes a new document's name in its URI, and the library's mock does not.
  const createFile = chosen.createFile.bind(chosen);
  chosen.createFile = (name, type) => createFile(encodeURIComponent(name), type);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(chosen);
  return chooseOutsideFolder();
}

async function keep(uri: string, name: string) {
  const copy = new File(Paths.cache, encodeURIComponent(name));
  await new File(uri).move(copy, { overwrite: true });
  return copy.uri;
}

fakeHardware.renameDocument.mockImplementation(keep);
fakeHardware.saveDocument.mockImplementation((...[, name, uri]: string[]) => keep(uri, name));

test.each([
  { where: 'straight to a card, with storage full', uri: CARD, room: 0 },
  ...(android
    ? [{ where: 'whole to a cloud drive', uri: 'content://drive/tree/a%3ACard', room: 1e9 }]
    : []),
])('a backup goes $where, and is restored from there', async ({ uri, room }) => {
  jest.spyOn(files, 'roomToExport').mockResolvedValue(room);
  const note = {
    id: 'n',
    title: 'Чай',
    body: 'milk',
    extension: 'txt',
    createdAt: 1,
    updatedAt: 1,
  };
  await notes.put(note);
  await files.write('received/50% #1?.txt', 'half');

  const folder = await choose(uri);
  const file = await backUp(await takeSnapshot({}), { password: 'a password', folder });
  expect([folder.name, file.uri(), await files.list('tmp')]).toEqual([
    'Card',
    expect.stringMatching(/\.ptbackup$/),
    [],
  ]);
  await notes.remove('n');
  await files.remove('received');
  await restore(await openBackup(file, 'a password'));
  expect([await notes.all(), await files.readText('received/50% #1?.txt')]).toEqual([
    [note],
    'half',
  ]);
});

test('a backup that fails half-way leaves nothing in the folder', async () => {
  const folder = await choose(`${CARD}2`);
  await files.write('received/gone.txt', 'soon');
  const contents = await takeSnapshot({});
  await files.remove('received/gone.txt');
  await expect(backUp(contents, { folder })).rejects.toThrow('missing');
  expect(new Directory(`${CARD}2`).list().map(({ uri }) => uri)).toEqual([]);
});

test('room is held back, and given up only for an export that would not fit', async () => {
  jest.useFakeTimers();
  await Promise.all([fillReserve(), jest.advanceTimersByTimeAsync(20_000)]);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  await files.append('sounds/a.wav', 'more');
  expect(reservedBytes()).toBe(24 * 2 ** 20);
  await files.write('tmp/note.txt', 'milk');
  expect(reservedBytes()).toBe(0);
});
