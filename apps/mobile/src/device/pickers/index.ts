import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { sourceAt } from '../files/native';
import type { FileSource } from '../files/types';
import { hardware } from '../hardware';
import { folderName, pickDirectory } from './directories';
import type { Pickers } from './types';

function filesUnder(folder: Directory, folders: string[]): FileSource[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? filesUnder(entry, [...folders, entry.name])
        : sourceAt(entry.uri, { folders }),
    );
}

/** On Android the library gives no names, and asks the provider once for each fact of each file. */
async function documentsUnder(folderUri: string, folders: string[]): Promise<FileSource[]> {
  const found: FileSource[][] = [];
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
    return (assets ?? []).map(({ uri, name, size, lastModified }) =>
      sourceAt(uri, { name, size, modifiedAt: lastModified }),
    );
  },
  async photos({ videos = false, multiple = false } = {}) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: videos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: multiple,
      // Anything else makes the picker encode the photo again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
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
};
