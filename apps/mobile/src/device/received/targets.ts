import { Directory, File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { oneAtATime } from '@/core/async';
import { files } from '../files';
import { isGalleryType, mimeTypeOf } from '../files/names';
import { fileUnder, nativeFile, privateRoot, sourceAt, uriUnder } from '../files/native';
import { hardware } from '../hardware';
import { newId } from '../ids';
import { permissions } from '../permissions';
import { report } from '../report';
import { entryAt } from './entry';
import { privateLocation, RECEIVED_FOLDER } from './privateTarget';
import type { SaveTarget } from './types';

/** A folder of the app's own. A location is the prefix, and then the path under that folder. */
function ownFolderTarget(root: () => Directory, prefix: string): SaveTarget {
  const unflushed = new Set<string>();
  const uriOf = (folders: readonly string[]): string => uriUnder(root(), folders.join('/'));

  function noteChangeIn(folders: readonly string[]): void {
    unflushed.add(uriOf(folders));
    if (folders.length > 0) noteChangeIn(folders.slice(0, -1));
  }

  return {
    async list(folders) {
      const folder = new Directory(uriOf(folders));
      return (folder.exists ? folder.list() : []).map((entry) =>
        entryAt(
          prefix + [...folders, entry.name].join('/'),
          { name: entry.name, isFolder: entry instanceof Directory },
          () => sourceAt(entry.uri),
        ),
      );
    },
    async place(path, { folders, name }) {
      const relative = [...folders, name].join('/');
      const target = fileUnder(root(), relative);
      if (Paths.info(target.uri).exists) return null;
      nativeFile(path).moveSync(target);
      noteChangeIn(folders);
      return prefix + relative;
    },
    async makeFolder(folders) {
      new Directory(uriOf(folders)).create({ intermediates: true, idempotent: true });
      noteChangeIn(folders);
      return prefix + folders.join('/');
    },
    async flush() {
      const uris = [...unflushed];
      unflushed.clear();
      await hardware().flushToDisk(uris);
    },
  };
}

/** The app's folder in the iOS Files app. */
export const documentsTarget = ownFolderTarget(() => Paths.document, 'documents:');

/** On Android, until a folder is chosen. */
export const privateFolderTarget = ownFolderTarget(
  () => new Directory(uriUnder(privateRoot(), RECEIVED_FOLDER)),
  privateLocation(`${RECEIVED_FOLDER}/`),
);

/** What `saveDocument` leaves behind if the app is killed while it copies. */
const DRAFT = /^\.toolkit-[\da-f-]{36}\.part$/;

/** A folder that the user chose on Android. Its provider renames a file sooner than overwrite one. */
export function chosenFolderTarget(rootUri: string): SaveTarget {
  const written = new Set<string>();
  const known = new Map([['', rootUri]]);

  async function folderUri(
    folders: readonly string[],
    create: boolean,
  ): Promise<string | undefined> {
    const key = folders.join('/');
    const name = folders.at(-1);
    if (known.has(key) || name === undefined) return known.get(key);
    const parent = await folderUri(folders.slice(0, -1), create);
    if (!parent) return undefined;
    const entries = await hardware().listDocuments(parent);
    const found = entries.find((entry) => entry.isFolder && entry.name === name)?.uri;
    const uri = found ?? (create ? new Directory(parent).createDirectory(name).uri : undefined);
    if (uri) known.set(key, uri);
    return uri;
  }

  return {
    async list(folders) {
      // The link lists a folder when a batch first needs it, and the user may have removed it since.
      if (folders.length > 0) known.delete(folders.join('/'));
      const uri = await folderUri(folders, false);
      if (!uri) return [];
      const entries = await hardware().listDocuments(uri);
      if (!written.has(uri)) {
        for (const left of entries.filter(({ name }) => DRAFT.test(name)))
          new File(left.uri).delete();
      }
      return entries.map((entry) => entryAt(entry.uri, entry, () => sourceAt(entry.uri)));
    },
    makeFolder: async (folders) => (await folderUri(folders, true)) ?? rootUri,
    async place(path, { folders, name }) {
      const folder = (await folderUri(folders, true)) ?? rootUri;
      written.add(folder);
      const saved = await hardware().saveDocument(folder, name, nativeFile(path).uri);
      await files.remove(path);
      return saved;
    },
  };
}

const flushAsset = async (asset: Asset): Promise<void> =>
  hardware().flushToDisk([await asset.getUri()]);

async function intoGallery(path: string, name: string): Promise<string | null> {
  // The gallery takes the name and the type from the file itself.
  const folder = `tmp/${newId()}`;
  await files.move(path, `${folder}/${name}`);
  const asset = await Asset.create(nativeFile(`${folder}/${name}`).uri).catch(() => null);
  if (!asset) await files.move(`${folder}/${name}`, path);
  // Android's gallery takes a plain copy. On iOS, Photos has committed it by now.
  if (asset && Platform.OS === 'android') await flushAsset(asset).catch(report);
  await files.remove(folder);
  return asset && `gallery:${asset.id}`;
}

/** Loose photos and videos go to the gallery. A folder stays whole, and what the gallery refuses is kept too. */
export function withGallery(saveTarget: SaveTarget): SaveTarget {
  // So that photos keep their order, and only one file at a time needs room for a copy.
  const inTurn = oneAtATime();
  const place: SaveTarget['place'] = async (path, destination) => {
    const { folders, name, modifiedAt } = destination;
    if (modifiedAt !== null) hardware().setModifiedTime(nativeFile(path).uri, modifiedAt);
    const loosePicture = folders.length === 0 && isGalleryType(mimeTypeOf(name));
    const inGallery =
      loosePicture && (await permissions.isGranted('addPhotos'))
        ? await intoGallery(path, name)
        : null;
    return inGallery ?? saveTarget.place(path, destination);
  };
  return { ...saveTarget, place: (path, destination) => inTurn(() => place(path, destination)) };
}
