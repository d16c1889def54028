import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { sourceAt } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';
import { loadLate } from '../loadLate';
import { folderName, pickDirectory } from './directories';
import { pickedCopy, pickedDocument } from './picked';
import type { OnEmptyFolder, Pickers } from './types';

type DocumentPicker = typeof import('expo-document-picker');
type ImagePicker = typeof import('expo-image-picker');

/** iOS lists a file that is only in the cloud as `.name.icloud`. */
const CLOUD_STUB = /(?<=^|\/)\.([^/]+)\.icloud$/;

async function filesUnder(
  folder: Directory,
  folders: string[],
  onEmpty?: OnEmptyFolder,
): Promise<LocalFile[]> {
  const found: (LocalFile | LocalFile[])[] = [];
  const entries = folder.list();
  if (entries.length === 0) onEmpty?.(folders);
  for (const entry of entries) {
    const name = entry.name.replace(CLOUD_STUB, '$1');
    if (entry instanceof Directory)
      found.push(await filesUnder(entry, [...folders, entry.name], onEmpty));
    else if (name === entry.name) found.push(sourceAt(entry.uri, { folders }));
    else found.push(await pickedDocument(entry.uri.replace(CLOUD_STUB, '$1'), { name, folders }));
  }
  return found.flat();
}

/** On Android the library gives no names, and asks the provider once for each fact of each file. */
async function documentsUnder(
  folderUri: string,
  folders: string[],
  onEmpty?: OnEmptyFolder,
): Promise<LocalFile[]> {
  const found: (LocalFile | LocalFile[])[] = [];
  const entries = await hardware().listDocuments(folderUri);
  if (entries.length === 0) onEmpty?.(folders);
  for (const { uri, isFolder, ...known } of entries) {
    found.push(
      isFolder
        ? await documentsUnder(uri, [...folders, known.name], onEmpty)
        : await pickedDocument(uri, { ...known, folders }),
    );
  }
  return found.flat();
}

export const pick: Pickers = {
  async files({ types = ['*/*'], multiple = false } = {}) {
    const { getDocumentAsync } = loadLate(() => require('expo-document-picker') as DocumentPicker);
    const { assets } = await getDocumentAsync({
      type: types,
      multiple,
      copyToCacheDirectory: false,
    });
    const take = Platform.OS === 'ios' ? pickedCopy : pickedDocument;
    return Promise.all(
      (assets ?? []).map(async ({ uri, name, size, mimeType }) =>
        // The picker's own date is the present moment wherever it finds none.
        take(uri, { name, size, systemType: mimeType }),
      ),
    );
  },
  async photos({ videos = false, multiple = false } = {}) {
    if (videos && Platform.OS === 'android')
      return pick.files({ types: ['image/*', 'video/*'], multiple });
    const picker = loadLate(() => require('expo-image-picker') as ImagePicker);
    const { assets } = await picker.launchImageLibraryAsync({
      mediaTypes: videos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: multiple,
      // Anything else makes the picker encode the photo again.
      quality: 1,
      preferredAssetRepresentationMode:
        picker.UIImagePickerPreferredAssetRepresentationMode.Current,
      // Without it, a video that iOS has moved to iCloud fails once photo access is granted.
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName }) =>
      pickedCopy(uri, { name: fileName ?? undefined }),
    );
  },
  async folder(onEmpty) {
    const folder = await pickDirectory();
    if (!folder) return [];
    const folders = [folderName(folder)];
    return folder.uri.startsWith('content:')
      ? documentsUnder(folder.uri, folders, onEmpty)
      : filesUnder(folder, folders, onEmpty);
  },
  discardCopies() {
    const folders = ['ImagePicker', 'ImageManipulator'].map(
      (name) => new Directory(Paths.cache, name),
    );
    const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
    const inboxes =
      Platform.OS === 'ios' && temporary.exists
        ? temporary.list().filter(({ name }) => name.endsWith('-Inbox'))
        : [];
    for (const entry of [...folders, ...inboxes]) if (entry.exists) entry.delete();
  },
};
