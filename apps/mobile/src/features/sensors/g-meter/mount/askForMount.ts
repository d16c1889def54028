import { UserError } from '@/core/errors';
import { formatClock } from '@/core/numbers/format';
import { scale, type Vector } from '@/core/signal/vector';
import { askToChoose, type Option } from '@/ui/dialogs';
import type { Recording } from '../../kit/recordings/store/recording.records';
import type { LongWork } from '../../kit/recordings/view/useLongWork';
import type { AccelerationLog } from '../gps/accelerationLog';
import { readLog, readTrack } from '../gps/readDrive';
import { changeCircumstances } from '../recording/changeCircumstances';
import { circumstancesOf } from '../recording/circumstances';
import { findLevel, findPush } from './findMount';
import { EDGES, forwardFromEdge, type Levelled } from './mount';
import { mountFromGps } from './roadFit';

type Heading = Vector | 'launch' | 'none' | 'level again';

const LOG_STEP_S = 0.05;

/** The accelerometer cannot tell a launch from a brake, so the user is asked. */
async function askAboutPush(
  log: AccelerationLog,
  up: Vector,
  fromS: number,
  toS: number,
): Promise<Vector | undefined> {
  const found = findPush(log, up, fromS, toS);
  if (!found)
    throw new UserError('No straight launch was found. Choose the side that faced forward.');
  return askToChoose({
    title: `What was the car doing at ${formatClock(found.atS)}?`,
    message:
      'That is the first straight push. Without GPS, braking feels the same as a launch the other way.',
    options: [
      { value: found.push, label: 'Speeding up' },
      { value: scale(found.push, -1), label: 'Braking or reversing' },
    ],
  });
}

function askForHeading(
  { up }: Levelled,
  byGps: Vector | undefined,
  wasLevelled: boolean,
): Promise<Heading | undefined> {
  const options: Option<Heading | null | undefined>[] = [
    { value: byGps, label: 'As GPS shows', detail: 'From the changes of speed' },
    {
      value: byGps ? null : 'launch',
      label: 'The first launch',
      detail: 'From the first straight push',
    },
    { value: 'none', label: 'Only the vertical load', detail: 'For a flight, a ride or a lift' },
    ...EDGES.map((edge) => ({ value: forwardFromEdge(edge, up), label: edge.label })),
    {
      value: wasLevelled ? 'level again' : null,
      label: 'Level it again',
      detail: 'On the recording’s first rest',
    },
  ];
  return askToChoose({
    title: 'Which way was forward?',
    message: wasLevelled ? 'The level stays as it is.' : 'The recording has been levelled.',
    options: options.filter((option): option is Option<Heading> => Boolean(option.value)),
  });
}

/** Sets a recording's mount, or changes the last one that it has. */
export async function askForMount(
  recording: Recording,
  run: LongWork['run'],
  mounts = circumstancesOf(recording.notes).mounts,
): Promise<void> {
  const log = await run('Levelling', (job) => readLog(recording, { stepS: LOG_STEP_S, job }));
  if (!log) return;
  const kept = mounts.at(-1);
  const track = await readTrack(recording);
  const level = kept ?? mountFromGps(track, log) ?? findLevel(log, recording.durationS);
  if (!level) {
    throw new UserError(
      'The phone is never still for two seconds in this recording, so it cannot be levelled.',
    );
  }
  const { up, restG, fromS } = { fromS: 0, ...level };
  const heading = await askForHeading(
    level,
    mountFromGps(track, log, level)?.forward,
    kept !== undefined,
  );
  if (heading === 'level again') return askForMount(recording, run, []);
  const forward =
    heading === 'launch' ? await askAboutPush(log, up, fromS, recording.durationS) : heading;
  if (!forward) return;
  const mount = { fromS, up, restG, ...(forward !== 'none' && { forward }) };
  await changeCircumstances(recording, { mounts: [...mounts.slice(0, -1), mount] }, 'Mount set');
}
