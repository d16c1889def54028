import { Directory, File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { transferHistory } from '@/runtime/connection/transfers.records';
import { fakeHardware } from '@/testing/hardware';
import { files } from '../files';
import { nativeFile } from '../files/native';
import { permissions } from '../permissions';
import { receivedFiles } from '.';

const FOLDER = 'content://com.android.externalstorage.documents/tree/primary%3AInbox';
const onAndroid = Platform.OS === 'android' ? test : test.skip;
const onIos = Platform.OS === 'ios' ? test : test.skip;

async function arrive(name, { folders = [], folderUri = null, content = name } = {}) {
  await files.write('parts/key', content);
  return receivedFiles
    .target(folderUri)
    .place('parts/key', { folders, name, modifiedAt: 1_086_048_000_000 });
}

async function textAt(location, name) {
  const file = await receivedFiles.source(location, name);
  return new TextDecoder().decode(await file.read(0, file.size));
}

beforeEach(() => {
  permissions.isGranted = async () => true;
});

test('the private store keeps odd names, writes in place, and replaces files whole', async () => {
  const path = 'notes/100% #1?.txt';
  await files.write(path, 'first');
  await files.write(path, 'ab');
  await files.append(path, 'cd');
  await files.writeAt(path, 1, new TextEncoder().encode('X'));
  expect(await files.readText(path)).toBe('aXcd');
  expect(await files.list('notes')).toMatchObject([{ name: '100% #1?.txt', size: 4 }]);
  await files.remove('notes');
  expect(await files.size(path)).toBeNull();
});

test('a replacement that a kill cut short is finished at the next read', async () => {
  await files.write('drawing.whole', 'new');
  expect(await files.readText('drawing')).toBe('new');
});

test('a photo goes to the gallery under its name, with its old date', async () => {
  const asset = { id: 'asset-1', getUri: async () => 'file:///DCIM/1.jpg' } as Asset;
  const create = jest.spyOn(Asset, 'create').mockResolvedValueOnce(asset);
  expect(await arrive('IMG 1.jpg')).toBe('gallery:asset-1');
  expect(create.mock.calls[0][0]).toMatch(/\/IMG%201\.jpg$/);
  if (Platform.OS === 'android')
    expect(fakeHardware.flushToDisk).toHaveBeenCalledWith(['file:///DCIM/1.jpg']);
  expect(fakeHardware.setModifiedTime).toHaveBeenCalledWith(
    nativeFile('parts/key').uri,
    1_086_048_000_000,
  );
});

test('a photo that the gallery refuses is kept, and nothing is overwritten', async () => {
  jest.spyOn(Asset, 'create').mockRejectedValue(new Error('Unsupported'));
  const location = await arrive('odd.webp', { content: 'first' });
  expect(await arrive('odd.webp', { content: 'second' })).toBeNull();
  expect(await textAt(location, 'odd.webp')).toBe('first');
});

test('a finished file opens from its folder’s list, at the place that it was given', async () => {
  const location = await arrive('notes.txt', { folders: ['Work'] });
  const [entry] = await receivedFiles.target(null).list(['Work']);
  const file = await entry.open();
  expect([file.location, new TextDecoder().decode(await file.read(0, file.size))]).toEqual([
    location,
    'notes.txt',
  ]);
});

onIos(
  'other files show in Files, private ones do not, and the stored place is relative',
  async () => {
    expect(await arrive('plan.pdf', { folders: ['Trip'] })).toBe('documents:Trip/plan.pdf');
    expect(new File(Paths.document, 'Trip', 'plan.pdf').textSync()).toBe('plan.pdf');
    expect(nativeFile('vault/a').uri.startsWith(Paths.document.uri)).toBe(false);
  },
);

onAndroid(
  'other files go to the chosen folder, into the subfolder that is there or a new one',
  async () => {
    fakeHardware.listDocuments.mockImplementation(async (uri) =>
      uri === FOLDER ? [{ name: 'Trip', isFolder: true, uri: `${FOLDER}/document/trip` }] : [],
    );
    const made = jest
      .spyOn(Directory.prototype, 'createDirectory')
      .mockReturnValue({ uri: `${FOLDER}/document/day` } as Directory);
    expect(await arrive('a.jpg', { folders: ['Trip', 'Day 1'], folderUri: FOLDER })).toBe(
      `${FOLDER}/document/day/a.jpg`,
    );
    expect(made.mock.calls).toEqual([['Day 1']]);
    expect(await files.size('parts/key')).toBeNull();
  },
);

test('an empty folder is made and flushed, also before a folder is chosen', async () => {
  const target = receivedFiles.target(null);
  expect(await target.makeFolder(['Album', 'Day 2'])).toMatch(
    /^(store:received\/|documents:)Album\/Day 2$/,
  );
  await target.flush();
  expect(await target.list(['Album'])).toMatchObject([{ name: 'Day 2', isFolder: true }]);
  expect(fakeHardware.flushToDisk).toHaveBeenLastCalledWith(
    expect.arrayContaining([expect.stringMatching(/\/Album$/)]),
  );
});

test('a history entry is flushed, since a file inside the app is found only by it', async () => {
  const entry = { id: 'a', peerName: 'Ann', fileName: 'a', bytes: 1, checksum: '', at: 1 };
  await transferHistory.put({ ...entry, direction: 'incoming', location: 'store:received/a' });
  expect(fakeHardware.flushToDisk).toHaveBeenLastCalledWith([
    expect.stringMatching(/\/mmkv\/records\.transfer$/),
    expect.stringMatching(/\/mmkv\/records\.transfer\.crc$/),
  ]);
});
