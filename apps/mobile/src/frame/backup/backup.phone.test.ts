import { Platform } from 'react-native';
import { files } from '@/device/files';
import { chooseSavePlace } from '@/device/savePlace';
import { notes } from '@/runtime/notes/notes.records';
import { CARD, leaveFree, willPick } from '@/testing/volumes';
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

test.each([
  { where: 'a card', uri: CARD },
  ...(Platform.OS === 'android'
    ? [{ where: 'a cloud drive', uri: 'content://drive/tree/a%3ACard' }]
    : []),
])('with storage full, a backup goes to $where, and is restored from there', async ({ uri }) => {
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

  leaveFree(0);
  willPick(uri);
  const place = await chooseSavePlace();
  const file = await backUp(await takeSnapshot({}), { password: 'a password', place });
  expect([place.folderName, file.uri(), await files.list('tmp')]).toEqual([
    'Card',
    expect.stringMatching(/\.ptbackup$/),
    [],
  ]);
  leaveFree(1e9);
  await notes.remove('n');
  await files.remove('received');
  await restore(await openBackup(file, 'a password'));
  expect([await notes.all(), await files.readText('received/50% #1?.txt')]).toEqual([
    [note],
    'half',
  ]);
});

test('a backup that fails half-way leaves nothing in the folder', async () => {
  const folder = willPick(`${CARD}2`);
  await files.write('received/gone.txt', 'soon');
  const contents = await takeSnapshot({});
  await files.remove('received/gone.txt');
  await expect(backUp(contents, { place: await chooseSavePlace() })).rejects.toThrow('missing');
  expect(folder.list().map(({ uri }) => uri)).toEqual([]);
});
