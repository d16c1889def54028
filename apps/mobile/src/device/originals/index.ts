import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { sourceAt } from '../files/native';
import { pick } from '../pickers';
import { MEDIA_TYPES, type Original, type Originals } from './types';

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
    file: sourceAt(uri, { name: fileName ?? undefined, systemType: mimeType }),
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

function discard(entry: File): void {
  if (entry.exists) entry.delete();
}

export const originals: Originals = {
  async pick(place) {
    if (ios && place === 'gallery') return pickFromIosPhotos();
    // Android's photo picker hides which item was chosen; its document picker names it exactly.
    const picked = await pick.files({ types: MEDIA_TYPES[place], multiple: true });
    return picked.map((file) => ({ file, handle: ios ? null : file.uri() }));
  },
  async remove(all) {
    const deleted = all.filter(deleteDocument);
    return [
      ...deleted,
      ...(await deleteFromGallery(all.filter((each) => !deleted.includes(each)))),
    ];
  },
  discardCopies(all) {
    // Both of iOS's pickers hand over copies. Android's hands over the original itself.
    if (ios) for (const { file } of all) discard(new File(file.uri()));
  },
};
