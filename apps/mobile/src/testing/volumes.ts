import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { privateRoot } from '@/device/files/native';
import { fakeHardware } from './hardware';

const android = Platform.OS === 'android';
const DISK_FULL = android
  ? "Unable to write to a file handle: 'No space left on device'"
  : 'The file couldn’t be saved because there isn’t enough space.';
/** Android's `File.freeSpace` counts blocks that only the system may use. */
const SYSTEM_BYTES = android ? 128e6 : 0;

export const CARD = android
  ? 'content://com.android.externalstorage.documents/tree/primary%3ACard'
  : `${Paths.cache.uri}Card`;

const capacities = new Map<Directory, number>();
const usedIn = (folder: Directory): number =>
  folder.list().reduce((sum, each) => sum + (each instanceof File ? each.size : usedIn(each)), 0);

function freeAt(uri: string): number {
  const volume = [...capacities.keys()].findLast((each) => uri.startsWith(each.uri));
  return volume ? capacities.get(volume) - usedIn(volume) : Infinity;
}

// As on a real disk, a write that does not fit fills it before it fails.
const { open } = File.prototype;
File.prototype.open = function (mode) {
  const handle = open.call(this, mode);
  const write = handle.writeBytes.bind(handle);
  handle.writeBytes = (bytes) => {
    const room = freeAt(this.uri) + handle.size - handle.offset;
    write(bytes.subarray(0, room));
    if (bytes.length > room) throw new Error(DISK_FULL);
  };
  return handle;
};

fakeHardware.renameDocument.mockImplementation(async (uri, name) => {
  const renamed = new File(uri.replace(/[^/]+$/, encodeURIComponent(name)));
  await new File(uri).move(renamed, { overwrite: true });
  return renamed.uri;
});

/** Fills the phone's own storage, but for this much. */
export function leaveFree(bytes: number) {
  const root = privateRoot();
  capacities.set(root, usedIn(root) + bytes);
  jest
    .spyOn(jest.requireMock('expo-file-system/legacy'), 'getFreeDiskStorageAsync')
    .mockImplementation(async () => freeAt(root.uri));
  jest
    .spyOn(Paths, 'availableDiskSpace', 'get')
    .mockImplementation(() => freeAt(root.uri) + SYSTEM_BYTES);
}

/** Makes a folder with this much room, which the user will pick next. */
export function willPick(uri: string, room = Infinity): Directory {
  const folder = new Directory(uri);
  folder.create({ intermediates: true, idempotent: true });
  capacities.set(folder, room);
  // Android escapes a new document's name in its URI, and the library's mock does not.
  const createFile = folder.createFile.bind(folder);
  folder.createFile = (name, type) => createFile(encodeURIComponent(name), type);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  return folder;
}
