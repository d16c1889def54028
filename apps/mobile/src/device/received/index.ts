import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { UserError } from '@/core/errors';
import { mimeTypeOf } from '../files/names';
import { nativeFile, sourceAt, uriUnder } from '../files/native';
import { permissions } from '../permissions';
import { folderName, pickDirectory } from '../pickers/directories';
import { sharing } from '../sharing';
import { privatePathOf } from './privateTarget';
import { chosenFolderTarget, documentsTarget, privateFolderTarget, withGallery } from './targets';
import type { Location, ReceivedFiles } from './types';

const GONE = 'This file has been moved or deleted.';
const GRANT_READ_PERMISSION = 1;
const android = Platform.OS === 'android';

async function galleryFileUri(id: string): Promise<string> {
  // Android lets an app read what it added; iOS does not.
  if (!android && !(await permissions.request('readPhotos'))) {
    throw new UserError('It is in Photos. Allow photo access in Settings to open it from here.');
  }
  return new Asset(id).getUri().catch(() => Promise.reject(new UserError(GONE)));
}

async function uriOf(location: Location): Promise<string> {
  const [kind, rest] = [
    location.slice(0, location.indexOf(':')),
    location.slice(location.indexOf(':') + 1),
  ];
  const path = privatePathOf(location);
  if (path) return nativeFile(path).uri;
  if (kind === 'gallery') return galleryFileUri(rest);
  return kind === 'documents' ? uriUnder(Paths.document, rest) : location;
}

export const receivedFiles: ReceivedFiles = {
  chooseFolder: android
    ? async () => {
        const folder = await pickDirectory();
        return folder && { uri: folder.uri, name: folderName(folder) };
      }
    : null,
  canUseFolder: (uri) => new Directory(uri).exists,
  target: (folderUri) =>
    withGallery(
      android ? (folderUri ? chosenFolderTarget(folderUri) : privateFolderTarget) : documentsTarget,
    ),
  async source(location, name) {
    const uri = await uriOf(location);
    if (!new File(uri).exists) throw new UserError(GONE);
    return sourceAt(uri, { name });
  },
  async sourceIfAllowed(location, name) {
    const needsAccess = !android && location.startsWith('gallery:');
    if (needsAccess && !(await permissions.isGranted('readPhotos'))) return null;
    return receivedFiles.source(location, name).catch(() => null);
  },
  downloadAll: null,
  async view(location, name) {
    const file = await receivedFiles.source(location, name);
    // The share sheet of iOS offers a preview and every app that opens the type.
    if (!android) return sharing.share(file);
    const data = location.startsWith('gallery:')
      ? location.slice('gallery:'.length)
      : new File(file.uri()).contentUri;
    await startActivityAsync('android.intent.action.VIEW', {
      data,
      type: mimeTypeOf(name),
      flags: GRANT_READ_PERMISSION,
    }).catch(() => sharing.share(file));
  },
};
