import { readWhole } from '@toolkit/backup/chunks';
import type { VaultItem } from '@toolkit/backup/vaultItem';
import { fromByteArray } from 'base64-js';
import type { Job } from '@/core/async';
import { mimeTypeOf } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { serveMedia } from '@/device/mediaServer';
import { NoRoomForFile } from '@/runtime/writeFile';
import type { OpenVault, PlainFile } from './OpenVault';

const LARGEST_IMAGE_IN_MEMORY = 40e6;

export interface Viewable {
  file: LocalFile;
  /** Missing when there was no room for one. */
  copy?: PlainFile;
}

/** With no room for a plain copy, the item is decrypted as it is shown, until the job is aborted. */
export async function openToView(
  vault: OpenVault,
  { id, type, originalName: name }: VaultItem,
  job: Job & { signal: AbortSignal },
): Promise<Viewable> {
  try {
    const copy = await vault.decrypt(id, job);
    return { file: copy.file, copy };
  } catch (error) {
    if (!(error instanceof NoRoomForFile)) throw error;
    const source = { ...vault.plainSource(id), name, mimeType: mimeTypeOf(name) };
    // Android would keep a served image in its cache.
    const uri =
      type === 'image'
        ? source.size <= LARGEST_IMAGE_IN_MEMORY &&
          `data:${source.mimeType};base64,${fromByteArray(await readWhole(source, source.size))}`
        : await serveMedia?.(source, job.signal);
    if (!uri) throw error;
    return { file: { ...source, uri: () => uri } };
  }
}
