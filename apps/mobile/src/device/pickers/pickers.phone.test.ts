import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fakeHardware } from '@/testing/hardware';
import { pick } from '.';
import { files } from '../files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const onIos = Platform.OS === 'ios' ? test : test.skip;
const DOCUMENT = 'content://drive.example/document/7';

const textOf = async (file) => new TextDecoder().decode(await file.read(0, file.size));
const picks = (asset) =>
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

function written(content, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

onAndroid(
  'a cloud document of unknown size and date is read whole, and given no date',
  async () => {
    const handle = { size: 3, close: jest.fn(), readBytes: jest.fn(() => Uint8Array.of(1, 2, 3)) };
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

test('photos are picked as they are, from iCloud too, and leave nothing in the cache', async () => {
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
  expect(copy.exists).toBe(false);
  const leftover = written('', Paths.cache, 'ImagePicker', '2.heic');
  pick.discardCopies();
  expect(leftover.exists).toBe(false);
});

onAndroid('a document that arrives as a pipe is read and copied whole', async () => {
  const drain = async (_uri, copyUri) => written('streamed', copyUri).uri;
  fakeHardware.makeSeekable.mockImplementationOnce(drain).mockImplementationOnce(drain);
  picks({ uri: DOCUMENT, name: 'log.csv', size: 4096 });
  const [file] = await pick.files();
  expect([file.name, file.size, await textOf(file)]).toEqual(['log.csv', 8, 'streamed']);
  await files.copyIn({ ...file, uri: () => DOCUMENT }, 'tmp/kept');
  expect(await files.readText('tmp/kept')).toBe('streamed');
});

onIos('a picked file outlasts the emptying of the inbox', async () => {
  const copy = written('frames', Paths.cache, 'org.phonetoolkit.app-Inbox', 'Trip.mov');
  picks({ uri: copy.uri, name: 'Trip.mov', size: 6 });
  const [file] = await pick.files();
  copy.parentDirectory.delete();
  expect([file.name, await textOf(file)]).toEqual(['Trip.mov', 'frames']);
});

onIos('the files of a cloud folder are downloaded, or the one that fails is named', async () => {
  const folder = written('stub', Paths.cache, 'Cloud', '.plan.pdf.icloud').parentDirectory;
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  fakeHardware.makeSeekable
    .mockRejectedValueOnce(new Error('Offline'))
    .mockImplementationOnce(async (uri) => written('pages', uri).uri);
  await expect(pick.folder()).rejects.toThrow('“plan.pdf” could not be read');
  const [file, ...others] = await pick.folder();
  expect([file.name, await textOf(file), others]).toEqual(['plan.pdf', 'pages', []]);
});
