import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { sourceAt } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';
import { folderName, pickDirectory } from './directories';
import type { Pickers } from './types';

function filesUnder(folder: Directory, folders: string[]): LocalFile[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? filesUnder(entry, [...folders, entry.name])
        : sourceAt(entry.uri, { folders }),
    );
}

/** On Android the library gives no names, and asks the provider once for each fact of each file. */
async function documentsUnder(folderUri: string, folders: string[]): Promise<LocalFile[]> {
  const found: LocalFile[][] = [];
  for (const { uri, name, isFolder, size, modifiedAt } of await hardware().listDocuments(
    folderUri,
  )) {
    found.push(
      isFolder
        ? await documentsUnder(uri, [...folders, name])
        : [sourceAt(uri, { name, size, modifiedAt, folders })],
    );
  }
  return found.flat();
}

export const pick: Pickers = {
  async files({ types = ['*/*'], multiple = false } = {}) {
    const { assets } = await getDocumentAsync({
      type: types,
      multiple,
      copyToCacheDirectory: false,
    });
    // The picker's own date is the present moment wherever it finds none.
    return (assets ?? []).map(({ uri, name, size, mimeType }) =>
      sourceAt(uri, { name, size, systemType: mimeType }),
    );
  },
  async photos({ videos = false, multiple = false } = {}) {
    if (videos && Platform.OS === 'android')
      return pick.files({ types: ['image/*', 'video/*'], multiple });
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: videos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: multiple,
      // Anything else makes the picker encode the photo again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      // Without it, a video that iOS has moved to iCloud fails once photo access is granted.
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName }) =>
      sourceAt(uri, { name: fileName ?? undefined }),
    );
  },
  async folder() {
    const folder = await pickDirectory();
    if (!folder) return [];
    const folders = [folderName(folder)];
    return folder.uri.startsWith('content:')
      ? documentsUnder(folder.uri, folders)
      : filesUnder(folder, folders);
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
