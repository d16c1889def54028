import { safeFileName } from '@toolkit/link/fileNames';
import { atom } from 'jotai';
import { Cancelled, type Job } from '@/core/async';
import { store } from '@/core/store';
import { isGalleryType, toBytes } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { chooseSavePlace } from '@/device/savePlace';
import type { SavePlace } from '@/device/savePlace/types';
import { sharing } from '@/device/sharing';
import { askToConfirm, showMenu, type MenuItem } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { ensurePermission } from './permissions';
import { NoRoomForFile, writeFile, type FileWriter } from './writeFile';

/** Set by the connection while another phone is connected. */
export const sendToPhoneAtom = atom<{ send: (files: LocalFile[]) => Promise<void> } | null>(null);

/** To the gallery on a phone, and a download in a browser. False if permission was denied. */
async function saveToGallery(file: LocalFile): Promise<boolean> {
  if (!(await ensurePermission('addPhotos'))) return false;
  await sharing.saveToGallery(file);
  return true;
}

interface ShareOptions {
  /** Withdraws the question. */
  signal?: AbortSignal;
  /** Runs the step that may put one of the system's screens in front of the app. */
  outside?: <T>(step: () => Promise<T>) => Promise<T>;
  /** Only in a browser. A share sheet may be dismissed, and another phone may decline, unseen. */
  onDownloaded?: () => void;
}

/** The one way out for a file that exists. It asks only when there is more than one place to go. */
export async function shareFile(
  source: LocalFile,
  { signal, outside = (step) => step(), onDownloaded }: ShareOptions = {},
): Promise<void> {
  const file = { ...source, name: safeFileName(source.name) };
  const phone = store.get(sendToPhoneAtom);
  const { hasShareSheet } = sharing;
  const share = (): Promise<void> =>
    outside(() => sharing.share(file)).then(hasShareSheet ? undefined : onDownloaded);
  const ways: MenuItem[] = [
    {
      label: hasShareSheet ? 'Share or save…' : 'Download',
      icon: hasShareSheet ? 'share-outline' : 'download-outline',
      run: share,
    },
  ];
  if (hasShareSheet && isGalleryType(file.mimeType)) {
    const run = async (): Promise<unknown> =>
      (await outside(() => saveToGallery(file))) && notify('Saved to photos');
    ways.push({ label: 'Save to photos', icon: 'images-outline', run });
  }
  if (phone) {
    ways.push({
      label: 'Send to connected phone',
      icon: 'phone-portrait-outline',
      run: () => phone.send([file]),
    });
  }
  await (ways.length > 1 ? showMenu(file.name, ways, signal) : share());
}

async function askForPlace(
  lack: NoRoomForFile,
  tried: SavePlace | undefined,
  { signal, outside = (step) => step() }: ShareOptions,
): Promise<SavePlace | null> {
  const choose = chooseSavePlace;
  if (!choose) throw lack;
  const agreed = await askToConfirm({
    title: tried ? 'Not enough room there' : 'Not enough room on this device',
    message: `${lack.message} It can go straight to another place, such as a memory card or a USB drive.`,
    confirm: 'Choose a place',
    signal,
  });
  return agreed ? outside(() => choose(lack.fileName)) : null;
}

export interface Written {
  file: LocalFile;
  /** Without one, the file is a temporary one, still to be shared. */
  place?: SavePlace;
}

/** Runs `write` again, at a place that the user picks, for as long as it finds no room. */
export async function writeWhereItFits(
  write: (place?: SavePlace) => Promise<LocalFile | undefined>,
  { place, ...options }: ShareOptions & { place?: SavePlace } = {},
): Promise<Written | undefined> {
  try {
    const file = await write(place);
    return file && { file, place };
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    if (!(error instanceof NoRoomForFile)) throw error;
    const other = await askForPlace(error, place, options);
    return other ? writeWhereItFits(write, { ...options, place: other }) : undefined;
  }
}

interface ExportOptions extends ShareOptions {
  /** Shows the writing's progress and Cancel. */
  run?: (work: (job: Job) => Promise<LocalFile>) => Promise<LocalFile | undefined>;
}

/** The one way out for a file that must first be made. It works with storage full. */
export async function exportInPieces(
  writer: FileWriter,
  { run = (work) => work({}), ...options }: ExportOptions = {},
): Promise<void> {
  const written = await writeWhereItFits(
    (place) => run((job) => writeFile(writer, place, job)),
    options,
  );
  if (written?.place) notify(savedIn(written.place));
  else if (written) await shareFile(written.file, options);
}

export const savedIn = ({ folderName }: SavePlace): string =>
  folderName ? `Saved in ${folderName}` : 'Saved';

/** The same for content that is already in memory. */
export function exportFile(name: string, content: Uint8Array | string): Promise<void> {
  const bytes = toBytes(content);
  return exportInPieces({ name, size: bytes.length, write: (append) => append(bytes) });
}
