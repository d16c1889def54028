import { atom } from 'jotai';
import { oneAtATime } from '@/core/async';
import { store } from '@/core/store';
import { openMicrophone } from '@/device/audio/microphone';
import type { Microphone } from '@/device/audio/microphone/types';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { beginActivity } from '@/runtime/activities';
import { ensurePermission } from '@/runtime/permissions';
import { attempt, notify, notifyError } from '@/ui/notices';
import type { Recording } from './recordings.records';
import { RecordingWriter } from './recordingWriter';

export const WAVEFORM_BARS = 80;

/** The recording in progress. It outlives the screen. */
export const writerAtom = atom<{ writer: RecordingWriter; paused: boolean; why?: string } | null>(
  null,
);
/** The peak of each of its latest blocks, 0 to 1, and its length. */
export const liveAtom = atom({ peaks: [] as number[], seconds: 0 });

let microphone: Microphone | undefined;
let endActivity: (() => void) | undefined;

/** Opening and closing the microphone take time, and a second tap must wait for the first. */
const inTurn = oneAtATime();

function show(state: { writer: RecordingWriter; paused: boolean; why?: string } | null): void {
  store.set(writerAtom, state);
  endActivity?.();
  const label = state?.paused ? 'Recording paused' : 'Recording sound';
  endActivity = state
    ? beginActivity({ label, icon: 'mic', tool: 'recorder', stop: stopRecording })
    : undefined;
}

function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  }
  return peak;
}

async function listen(writer: RecordingWriter): Promise<void> {
  let failed = false;
  microphone = await openMicrophone({
    purpose: 'record',
    sampleRate: writer.format.sampleRate,
    onSamples(samples) {
      writer.add(samples).catch(() => {
        // Stopping meets the same failure, and shows it.
        if (!failed) stopRecording().catch(notifyError);
        failed = true;
      });
      store.set(liveAtom, ({ peaks }) => ({
        peaks: [...peaks.slice(1 - WAVEFORM_BARS), peakOf(samples)],
        seconds: writer.seconds,
      }));
    },
    onLost: (loss) => attempt(() => pauseRecording(LOSS_MESSAGES[loss])),
  });
  show({ writer, paused: false });
}

/** Starts a recording, or goes on with the paused one. */
export function record(mode: Recording['mode']): Promise<void> {
  return inTurn(async () => {
    const current = store.get(writerAtom);
    if (current?.paused === false || !(await ensurePermission('microphone'))) return;
    await listen(current?.writer ?? new RecordingWriter(mode));
  });
}

/** Lets go of the microphone, and stores all that was heard. */
export function pauseRecording(why?: string): Promise<void> {
  return inTurn(async () => {
    const writer = store.get(writerAtom)?.writer;
    if (!writer) return;
    await microphone?.close();
    show({ writer, paused: true, why });
    await writer.flush();
  });
}

export function stopRecording(): Promise<void> {
  return inTurn(async () => {
    const writer = store.get(writerAtom)?.writer;
    if (!writer) return;
    await microphone?.close();
    await writer.flush().finally(() => {
      show(null);
      store.set(liveAtom, { peaks: [], seconds: 0 });
    });
    notify(writer.seconds > 0 ? 'Recording saved' : 'Nothing was recorded');
  });
}
