import { recordings, type Recording } from '../../kit/recordings/store/recording.records';
import { readLog } from '../gps/readDrive';
import type { TrackFix } from '../gps/track';
import { circumstancesOf, withCircumstances } from '../recording/circumstances';
import { mountFromGps } from './roadFit';

const LOG_STEP_S = 0.1;

/** An import has had its turn at this already. */
const lacksMount = ({ state, notes }: Recording): boolean =>
  ['saved', 'recovered'].includes(state) && circumstancesOf(notes).mounts.length === 0;

/** Gives the car's axes to a drive that was recorded with GPS but no mount, as one from Runs is. */
export async function adoptMountFromGps(
  recording: Recording,
  track: readonly TrackFix[],
): Promise<void> {
  if (track.length === 0 || !lacksMount(recording)) return;
  const mount = mountFromGps(track, await readLog(recording, { stepS: LOG_STEP_S, job: {} }));
  const stored = await recordings.get(recording.id);
  if (!mount || !stored || !lacksMount(stored)) return;
  const notes = withCircumstances(stored.notes, { mounts: [{ ...mount, fromS: 0 }] });
  await recordings.put({ ...stored, notes });
}
