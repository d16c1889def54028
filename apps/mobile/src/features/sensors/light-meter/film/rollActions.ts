import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { usePreferenceValue } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { askForText } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { changeRecord } from '../parts/changeRecord';
import { unusedNumber } from '../parts/names';
import type { ExposurePair } from '../photo/photo';
import { changePhotoSettings } from '../photo/useMetering';
import { loadedRollId, photoSettings } from '../preferences';
import { rolls, type Frame, type Roll } from './film.records';
import { describeFilm, nextFrameNumber } from './rollLog';

export const useLoadedRoll = (): Roll | null | undefined =>
  useRecord(rolls, usePreferenceValue(loadedRollId));

export const showRoll = ({ id }: Roll): void => openTool('light-meter', { view: 'roll', item: id });

/** It takes the film, ISO and camera that are set, and frames are then logged on it. */
export async function startRoll(): Promise<Roll | undefined> {
  const { film, iso, camera } = photoSettings.get();
  const name = await askForText({
    title: 'New roll',
    message: describeFilm({ film, iso }),
    label: 'Name',
    initial: `Roll ${unusedNumber('Roll', await rolls.all())}`,
    confirm: 'Load',
  });
  if (!name) return undefined;
  const roll = { id: newId(), name, film, iso, camera, frames: [], createdAt: Date.now() };
  await rolls.put(roll);
  await loadedRollId.set(roll.id);
  return roll;
}

export async function loadRoll({ id, film, iso, camera }: Roll): Promise<void> {
  await Promise.all([loadedRollId.set(id), changePhotoSettings({ film, iso, camera })]);
}

export function changeFrame(rollId: string, id: string, changes: Partial<Frame>): Promise<void> {
  return changeRecord(rolls, rollId, ({ frames }) => ({
    frames: frames.map((frame) => (frame.id === id ? { ...frame, ...changes } : frame)),
  }));
}

export async function askForNote(rollId: string, { id, number, note }: Frame): Promise<void> {
  const question = { title: `Frame ${number}`, label: 'Note', initial: note };
  const answer = await askForText({ ...question, check: () => undefined });
  if (answer !== undefined) await changeFrame(rollId, id, { note: answer });
}

/** A roll holds one film in one camera, so after its first frame another of either needs a new roll. */
async function rollToLogOn(): Promise<Roll | undefined> {
  const { film, camera } = photoSettings.get();
  const roll = await rolls.get(loadedRollId.get());
  const fits = roll && (roll.frames.length === 0 || (roll.film === film && roll.camera === camera));
  return fits ? roll : startRoll();
}

export async function logFrame({ aperture, shutter }: ExposurePair, ev100: number): Promise<void> {
  const { film, camera, iso, filter, compensation } = photoSettings.get();
  const exposure = { aperture, shutter, iso, ev100, filter, compensation, at: Date.now() };
  const roll = await rollToLogOn();
  if (!roll) return;
  const frame = { ...exposure, id: newId(), number: nextFrameNumber(roll), note: '' };
  await changeRecord(rolls, roll.id, ({ frames }) => ({
    ...(frames.length === 0 && { film, camera, iso }),
    frames: [...frames, frame],
  }));
  haptic('succeed');
  notify(`Frame ${frame.number}: ${aperture} at ${shutter}`, {
    label: 'Add a note',
    run: () => askForNote(roll.id, frame),
  });
}
