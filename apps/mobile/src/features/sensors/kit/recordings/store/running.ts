import { atom, useAtomValue } from 'jotai';
import { AppState } from 'react-native';
import { Cancelled } from '@/core/async';
import { secondsNow, type Timed } from '@/core/signal/source';
import { store } from '@/core/store';
import { haptic } from '@/device/haptics';
import { keepAwake } from '@/device/keepAwake';
import { attempt, notify, notifyError } from '@/ui/notices';
import { beginActivity } from '@/runtime/activities';
import { deviceName } from '@/runtime/deviceName';
import { openTool } from '@/runtime/navigation';
import { recoverRecordings } from './library';
import { Recorder, type RecordingPlan } from './recorder';
import type { Amendment, RecordingWriter, Zero } from './writer';

export type { RecordingPlan };

export interface StartOptions {
  /** For the bar that shows on other screens. */
  label: string;
  delayS?: number;
  locked?: boolean;
}

export interface RunningRecording {
  id: string;
  /** Seconds until it starts, or 0 once it has. */
  countdownS: number;
  elapsedS: number;
  paused: boolean;
  /** The screen is dimmed and takes no touches. */
  locked: boolean;
  change: (changes: { paused?: boolean; locked?: boolean }) => void;
  stop: () => Promise<void>;
}

const TICK_MS = 1000;

const runningAtom = atom<Record<string, RunningRecording | undefined>>({});
/** Outlasts the entry above, until the last write is done. */
const unfinished = new Map<string, RecordingWriter>();

export function useRunningRecording(tool: string): RunningRecording | undefined {
  return useAtomValue(runningAtom)[tool];
}

/** Does nothing unless the tool is recording. */
export function amendRunningRecording(tool: string, change: Amendment): void {
  unfinished.get(store.get(runningAtom)[tool]?.id ?? '')?.amend(change);
}

export function recoverAbandoned(): Promise<void> {
  return recoverRecordings((id) => unfinished.has(id));
}

/** Records until stopped, on whatever screen. Several phones get a recording each, on one clock. */
export function startRecording<S extends Timed>(
  planned: RecordingPlan<S> | RecordingPlan<S>[],
  { label, delayS = 0, locked = false }: StartOptions,
): void {
  const plans = [planned].flat();
  const tool = plans[0]?.format.tool ?? '';
  if (!tool || store.get(runningAtom)[tool]) return;
  const isShared = plans.length > 1;
  const recorders = plans.map(
    (plan) => new Recorder(plan, onFailure, isShared ? deviceName() : undefined),
  );
  const writers = recorders.map(({ writer }) => writer);
  const id = writers[0]?.id ?? '';
  let state = { countdownS: delayS, elapsedS: 0, paused: false, locked };
  let zero: Zero | undefined;
  let stopped = false;
  let failed = false;

  function onFailure(error: unknown): void {
    // The user stopped reading another phone, which is no fault.
    const isFault = !(error instanceof Cancelled);
    if (isFault) notifyError(error);
    if (!recorders.every(({ hasFailed }) => hasFailed)) return;
    failed = isFault;
    // A source may fail while it is still being subscribed to.
    attempt(() => Promise.resolve().then(stop));
  }

  function change(changes: Partial<typeof state> = {}): void {
    if (stopped) return;
    state = { ...state, ...changes };
    store.set(runningAtom, (all) => ({ ...all, [tool]: { ...state, id, change, stop } }));
    const wanted = state.countdownS === 0 && !state.paused;
    if (wanted && isShared) zero ??= { seconds: secondsNow(), epochMs: Date.now() };
    for (const recorder of recorders) {
      recorder.writer.zero = zero;
      recorder.follow(wanted, AppState.currentState === 'background');
    }
  }

  async function stop(): Promise<void> {
    if (stopped) return;
    stopped = true;
    clearInterval(ticker);
    for (const release of held) release();
    store.set(runningAtom, (all) => ({ ...all, [tool]: undefined }));
    const results = await Promise.all(
      recorders.map((recorder) =>
        recorder.finish().finally(() => unfinished.delete(recorder.writer.id)),
      ),
    );
    const item = results.find(Boolean)?.id;
    // A notice would replace the one that says why it stopped.
    if (!failed && !item) notify('Nothing was recorded');
    if (!failed && item)
      notify('Recording saved', {
        label: 'Open',
        run: () => openTool(tool, { view: 'recording', item }),
      });
    if (results.includes(null)) await recoverAbandoned();
  }

  const ticker = setInterval(() => {
    for (const writer of writers) writer.flush();
    if (state.countdownS === 1) haptic('succeed');
    const elapsedS = Math.max(...writers.map(({ durationS }) => durationS));
    change({ countdownS: Math.max(0, state.countdownS - 1), elapsedS });
  }, TICK_MS);
  const appState = AppState.addEventListener('change', () => change());
  const held = [
    () => appState.remove(),
    keepAwake(),
    beginActivity({ label, icon: 'radio-button-on', tool, stop }),
  ];
  for (const writer of writers) unfinished.set(writer.id, writer);
  change();
}
