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

test('a backup goes into a chosen folder, and is restored from there', async () => {
  const chosen =
    Platform.OS === 'ios'
      ? new Directory(Paths.cache, 'Card')
      : new Directory('content://com.android.externalstorage.documents/tree/primary%3ACard');
  if (Platform.OS === 'ios') chosen.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(chosen);
  fakeHardware.saveDocument.mockImplementation(async (...[, name, uri]: string[]) => {
    const copy = new File(Paths.cache, encodeURIComponent(name));
    await new File(uri).copy(copy);
    return copy.uri;
  });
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

  const folder = await chooseOutsideFolder();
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

test('room is held back, and given up only for an export that would not fit', async () => {
  jest.useFakeTimers();
  await Promise.all([fillReserve(), jest.advanceTimersByTimeAsync(20_000)]);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  await files.append('sounds/a.wav', 'more');
  expect(reservedBytes()).toBe(24 * 2 ** 20);
  await files.write('tmp/note.txt', 'milk');
  expect(reservedBytes()).toBe(0);
});
