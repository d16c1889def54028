import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { sourceAt } from '../files/native';
import type { FileSource } from '../files/types';
import { displayName, pickDirectory } from './directories';
import type { Pickers } from './types';

function filesUnder(folder: Directory, above: string[]): FileSource[] {
  const folders = [...above, displayName(folder)];
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? filesUnder(entry, folders)
        : sourceAt(entry.uri, { name: displayName(entry), folders }),
    );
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
    return folder ? filesUnder(folder, []) : [];
  },
};
