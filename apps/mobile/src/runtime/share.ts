import { safeFileName } from '@toolkit/link/fileNames';
import { atom } from 'jotai';
import { store } from '@/core/store';
import { files } from '@/device/files';
import { extensionOf, isGalleryType } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { sharing } from '@/device/sharing';
import { showMenu, type MenuItem } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { ensurePermission } from './permissions';

/** Set by the connection while another phone is connected. */
export const sendToPhoneAtom = atom<{ send: (files: LocalFile[]) => Promise<void> } | null>(null);

/** A fresh path that is swept at the next launch. Its name keeps only the extension. */
export function temporaryPath(name: string): string {
  return `tmp/${newId()}${extensionOf(name)}`;
}

/** Puts content in a temporary file. Build a large one with `files.append` on a `temporaryPath`. */
export async function temporaryFile(
  name: string,
  content: Uint8Array | string,
): Promise<LocalFile> {
  const path = temporaryPath(name);
  await files.write(path, content);
  return files.open(path, safeFileName(name));
}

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

/** The one way out for every export. It asks only when there is more than one place to go. */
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
