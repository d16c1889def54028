import * as v from 'valibot';
import { Cancelled, type Job } from '@/core/async';
import { messageOf } from '@/core/errors';
import { counted } from '@/core/numbers/format';
import type { LocalFile } from '@/device/files/types';
import { images } from '@/device/images';
import { originals } from '@/device/originals';
import type { Original, Place } from '@/device/originals/types';
import { videoPoster } from '@/device/poster';
import { definePreference } from '@/records/preferences';
import { openSettings } from '@/runtime/navigation';
import { explainDenial, obtainPermission } from '@/runtime/permissions';
import { askToConfirm } from '@/ui/dialogs';
import { attempt } from '@/ui/notices';
import type { AutoLock } from './autoLock';
import { mediaType, type OpenVault } from './OpenVault';

const THUMBNAIL = { side: 360, quality: 0.7 };
const NO_THUMBNAIL = new Uint8Array();
const NAMES_SHOWN = 3;

const backupOffered = definePreference('vault.backupOffered', v.boolean(), false);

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

interface Copied extends Original {
  /** The vault holds every part of it, so that removing it loses nothing. */
  isWhole: boolean;
}

/** An original of several files, such as a Live Photo, becomes an item for each. */
async function copyOne(vault: OpenVault, original: Original, job: Job): Promise<Copied> {
  const { files, isWhole, discard } = await originals.partsOf(original);
  try {
    const media = files.filter(mediaType);
    const taken = media.length > 0 ? media : [original.file];
    for (const [index, file] of taken.entries()) {
      const onProgress = (done: number): void => job.onProgress?.((index + done) / taken.length);
      await vault.add(file, await thumbnailOf(file), { ...job, onProgress });
    }
    return { ...original, isWhole: isWhole && media.length === files.length };
  } finally {
    discard();
  }
}

async function copyIn(
  vault: OpenVault,
  picked: Original[],
  { signal, onProgress }: Job,
): Promise<{ copied: Copied[]; failures: Outcome[] }> {
  const copied: Copied[] = [];
  const failed = new Map<string, Original[]>();
  for (const [index, original] of picked.entries()) {
    const job = {
      signal,
      onProgress: (part: number) => onProgress?.((index + part) / picked.length),
    };
    try {
      job.onProgress(0);
      copied.push(await copyOne(vault, original, job));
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

async function offerBackup({ signal }: OpenVault): Promise<void> {
  const wanted = await askToConfirm({
    title: 'Back up the vault?',
    message:
      'It now holds your only copy, which would go with a lost phone. In a backup it stays encrypted.',
    confirm: 'Back up',
    cancel: 'Not now',
    signal,
  });
  if (wanted) openSettings('backup');
  // A question that a lock took away was never answered.
  if (wanted || !signal.aborted) await backupOffered.set(true);
}

async function offerRemoval(
  vault: OpenVault,
  autoLock: AutoLock,
  whole: Copied[],
): Promise<Outcome> {
  const title = `${counted(whole.length, 'item')} encrypted and verified`;
  const removable = whole.filter(({ handle }) => handle !== null);
  let gone: Original[] = [];
  if (removable.length > 0) {
    const agreed = await askToConfirm({
      title: `Remove ${counted(removable.length, 'original')}?`,
      message: `${title}. The vault will hold the only copy on this phone.`,
      confirm: 'Remove',
      cancel: 'Keep',
      danger: true,
      signal: vault.signal,
    });
    if (!agreed) return { tone: 'good', title, text: 'The originals were kept.' };
    gone = await autoLock.errand(() => originals.remove(removable));
  }
  if (gone.length > 0 && !backupOffered.get()) attempt(() => offerBackup(vault));
  const left = whole.filter((original) => !gone.includes(original));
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

function keptInPart(partial: Copied[]): Outcome {
  return {
    tone: 'caution',
    title: `${counted(partial.length, 'item')} encrypted, perhaps in part`,
    text: `Keep the ${partial.length > 1 ? 'originals' : 'original'} of ${named(partial)}. The system may have held back a place or other frames, as it does without full photo access.`,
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
    if (place === 'files' && picked.some(originals.needsPhotoAccess)) {
      await autoLock.errand(() => obtainPermission('readPhotos'));
    }
    result = await watch((job) => copyIn(vault, picked, job));
  } finally {
    originals.discardCopies(picked);
  }
  const { copied, failures } = result;
  const [whole, partial] = [
    copied.filter((each) => each.isWhole),
    copied.filter((each) => !each.isWhole),
  ];
  return [
    ...(whole.length > 0 ? [await offerRemoval(vault, autoLock, whole)] : []),
    ...(partial.length > 0 ? [keptInPart(partial)] : []),
    ...failures,
  ];
}
