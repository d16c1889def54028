import { Platform } from 'react-native';
import { Cancelled, type Job } from '@/core/async';
import { messageOf } from '@/core/errors';
import { counted } from '@/core/numbers/format';
import type { LocalFile } from '@/device/files/types';
import { images } from '@/device/images';
import { originals } from '@/device/originals';
import type { Original, Place } from '@/device/originals/types';
import { videoPoster } from '@/device/poster';
import { explainDenial, obtainPermission } from '@/runtime/permissions';
import { askToConfirm } from '@/ui/dialogs';
import type { AutoLock } from './autoLock';
import { mediaType, type OpenVault } from './OpenVault';

const THUMBNAIL = { side: 360, quality: 0.7 };
const NO_THUMBNAIL = new Uint8Array();
const NAMES_SHOWN = 3;
const LIVE_PHOTOS = ' Of a Live Photo it keeps the still, not the motion.';

/** A line for the user about how an import went. */
export interface Outcome {
  tone: 'good' | 'caution' | 'danger';
  title: string;
  text: string;
}

/** A file that this device cannot draw still goes in, under an icon. */
async function thumbnailOf(file: LocalFile): Promise<Uint8Array> {
  try {
    if (mediaType(file) === 'image') return (await images.uprightJpeg(file, THUMBNAIL)).bytes;
    return mediaType(file) === 'video' ? await videoPoster(file, THUMBNAIL) : NO_THUMBNAIL;
  } catch {
    return NO_THUMBNAIL;
  }
}

function named(all: Original[]): string {
  const shown = all.slice(0, NAMES_SHOWN).map(({ file }) => `“${file.name}”`);
  return (
    shown.join(', ') + (all.length > NAMES_SHOWN ? ` and ${all.length - NAMES_SHOWN} more` : '')
  );
}

async function copyIn(
  vault: OpenVault,
  picked: Original[],
  { signal, onProgress }: Job,
): Promise<{ copied: Original[]; failures: Outcome[] }> {
  const copied: Original[] = [];
  const failed = new Map<string, Original[]>();
  for (const [index, original] of picked.entries()) {
    const job = {
      signal,
      onProgress: (part: number) => onProgress?.((index + part) / picked.length),
    };
    try {
      job.onProgress(0);
      await vault.add(original.file, await thumbnailOf(original.file), job);
      copied.push(original);
    } catch (error) {
      if (error instanceof Cancelled) {
        const why = signal?.aborted ? 'The import was cancelled.' : 'The vault locked first.';
        failed.set(why, picked.slice(index));
        break;
      }
      // Not reported: the system's message may hold the file's name.
      failed.set(messageOf(error), [...(failed.get(messageOf(error)) ?? []), original]);
    }
  }
  const failures = [...failed].map(([why, all]): Outcome => ({
    tone: 'danger',
    title: `${counted(all.length, 'file')} not imported`,
    text: `${named(all)}: ${why}`,
  }));
  return { copied, failures };
}

async function offerRemoval(
  vault: OpenVault,
  autoLock: AutoLock,
  copied: Original[],
): Promise<Outcome> {
  const title = `${counted(copied.length, 'item')} encrypted and verified`;
  const removable = copied.filter(({ handle }) => handle !== null);
  let gone: Original[] = [];
  if (removable.length > 0) {
    const agreed = await askToConfirm({
      title: `Remove ${counted(removable.length, 'original')}?`,
      message: `${title}. The vault will hold the only copy on this phone.${Platform.OS === 'ios' ? LIVE_PHOTOS : ''}`,
      confirm: 'Remove',
      cancel: 'Keep',
      danger: true,
      signal: vault.signal,
    });
    if (!agreed) return { tone: 'good', title, text: 'The originals were kept.' };
    gone = await autoLock.errand(() => originals.remove(removable));
  }
  const left = copied.filter((original) => !gone.includes(original));
  return left.length === 0
    ? {
        tone: 'good',
        title,
        text: 'Originals removed. Your gallery’s bin or cloud may still hold them.',
      }
    : {
        tone: 'caution',
        title,
        text: `The system did not let this app delete ${named(left)}. Delete ${left.length > 1 ? 'the originals' : 'the original'} yourself.`,
      };
}

/** Picks, encrypts and verifies, and only then offers to remove the originals. */
export async function importInto(
  vault: OpenVault,
  autoLock: AutoLock,
  place: Place,
  watch: <T>(work: (job: Job) => Promise<T>) => Promise<T>,
): Promise<Outcome[]> {
  if (place === 'gallery' && !(await autoLock.errand(() => obtainPermission('readPhotos')))) {
    await explainDenial('readPhotos');
    return [];
  }
  let picked: Original[] = [];
  let result: Awaited<ReturnType<typeof copyIn>>;
  try {
    picked = await autoLock.errand(() => originals.pick(place));
    result = await watch((job) => copyIn(vault, picked, job));
  } finally {
    originals.discardCopies(picked);
  }
  const { copied, failures } = result;
  return copied.length > 0 ? [await offerRemoval(vault, autoLock, copied), ...failures] : failures;
}
