import { Directory, File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';
import { privateRoot, sourceAt, uriUnder } from '../files/native';
import type { LocalFile } from '../files/types';
import { newId } from '../ids';
import { pick } from '../pickers';
import { pickedCopy } from '../pickers/picked';
import { photosModule } from './photosModule';
import { asOnePart, MEDIA_TYPES, type Original, type Originals, type Parts } from './types';

const ios = Platform.OS === 'ios';
const MEDIA_DOCUMENT =
  /^content:\/\/com\.android\.providers\.media\.documents\/document\/(image|video|audio)(?::|%3A)(\d+)$/i;

async function pickFromIosPhotos(): Promise<Original[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, assetId }) => ({
    file: pickedCopy(uri, { name: fileName ?? undefined, systemType: mimeType }),
    handle: assetId ? `ph://${assetId}` : null,
  }));
}

/** The gallery's own id for an original, if it is in the gallery. */
function assetOf({ handle }: Original): Asset | null {
  if (ios) return handle ? new Asset(handle) : null;
  const [, kind, id] = MEDIA_DOCUMENT.exec(handle ?? '') ?? [];
  return id
    ? new Asset(`content://media/external/${kind === 'image' ? 'images' : kind}/media/${id}`)
    : null;
}

const isInGallery = (asset: Asset): Promise<boolean> =>
  asset.getFilename().then(
    () => true,
    () => false,
  );

/** Android lets an app delete a picked document wherever its provider agrees. */
function deleteDocument({ handle }: Original): boolean {
  if (ios || !handle) return false;
  try {
    new File(handle).delete();
    return !new File(handle).exists;
  } catch {
    return false;
  }
}

async function deleteFromGallery(all: Original[]): Promise<Original[]> {
  const found: { original: Original; asset: Asset }[] = [];
  for (const original of all) {
    // With limited access, iOS reports success for a photo that it neither shows nor deletes.
    const asset = assetOf(original);
    if (asset && (await isInGallery(asset))) found.push({ original, asset });
  }
  if (found.length === 0) return [];
  // A refusal at the system's question rejects. Either way, what is left decides the answer.
  await Asset.delete(found.map(({ asset }) => asset)).catch(() => undefined);
  const gone: Original[] = [];
  for (const { original } of found) {
    // Asked anew, since an asset remembers what it once read.
    const asset = assetOf(original);
    if (asset && !(await isInGallery(asset))) gone.push(original);
  }
  return gone;
}

/** Both of iOS's pickers hand over copies. Android's gives the original, unless that is in the cloud. */
const isCopy = (file: LocalFile): boolean => !file.uri().startsWith('content:');

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A Live Photo's video, a RAW half, and what an edit started from are files of their own. */
async function partsInIosPhotos(original: Original, handle: string): Promise<Parts> {
  const folder = new Directory(uriUnder(privateRoot(), `tmp/${newId()}`));
  folder.create({ intermediates: true });
  const copies = await photosModule()
    .copyResources(handle.replace('ph://', ''), folder.uri)
    // As when a part is only in iCloud, and the phone is offline.
    .catch(() => []);
  const files = copies.map(({ uri, name, mimeType }) =>
    sourceAt(uri, { name, systemType: mimeType }),
  );
  const parts = files.length > 0 ? { files, isWhole: true } : asOnePart(original, false);
  return { ...parts, discard: () => discard(folder) };
}

/** From Android 10, an app without this permission reads a photo or video with its place blanked. */
const seesPlaces = async (): Promise<boolean> =>
  Number(Platform.Version) < 29 ||
  PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION');

export const originals: Originals = {
  async pick(place) {
    if (ios && place === 'gallery') return pickFromIosPhotos();
    // Android's photo picker hides which item was chosen; its document picker names it exactly.
    const picked = await pick.files({ types: MEDIA_TYPES[place], multiple: true });
    return picked.map((file) => ({ file, handle: isCopy(file) ? null : file.uri() }));
  },
  needsPhotoAccess: ({ file }) => !ios && !(file.systemType ?? file.mimeType).startsWith('audio/'),
  async partsOf(original) {
    if (ios && original.handle) return partsInIosPhotos(original, original.handle);
    return asOnePart(original, !originals.needsPhotoAccess(original) || (await seesPlaces()));
  },
  async remove(all) {
    const deleted = all.filter(deleteDocument);
    return [
      ...deleted,
      ...(await deleteFromGallery(all.filter((each) => !deleted.includes(each)))),
    ];
  },
  discardCopies(all) {
    for (const { file } of all) if (isCopy(file)) discard(new File(file.uri()));
  },
};
