import { atom, useAtomValue } from 'jotai';
import { AppState } from 'react-native';
import type { SensorSource, Timed } from '@/core/signal/source';
import { store } from '@/core/store';
import { haptic } from '@/device/haptics';
import { keepAwake } from '@/device/keepAwake';
import { attempt, notify, notifyError } from '@/ui/notices';
import { beginActivity } from '@/runtime/activities';
import { openTool } from '@/runtime/navigation';
import { recoverRecordings } from './library';
import type { Recording, RecordingFormat } from './recording.records';
import { RecordingWriter, type Amendment } from './writer';

export interface RecordingPlan<S extends Timed> {
  format: RecordingFormat;
  /** Calibrated and unfiltered. The recording subscribes for itself, and outlives the screen. */
  source: SensorSource<S>;
  /** A value for each channel, in the channel's unit. */
  values: (sample: S) => number[];
  /** Timed by `secondsNow`, with a value for each of `FIX_CHANNELS`. The recording outlives their failure. */
  fixes?: SensorSource<Timed & { values: number[] }>;
  notes?: Recording['notes'];
}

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

/** Records until stopped, on whatever screen. A pause or an interval in the background leaves a gap. */
export function startRecording<S extends Timed>(
  { format, source, values, fixes, notes }: RecordingPlan<S>,
  { label, delayS = 0, locked = false }: StartOptions,
): void {
  const { tool } = format;
  if (store.get(runningAtom)[tool]) return;
  const writer = new RecordingWriter({ ...format, notes, onChange: source.onChange }, fail);
  const { id } = writer;
  let state = { countdownS: delayS, elapsedS: 0, paused: false, locked };
  let stopped = false;
  let failed = false;
  let unsubscribe: (() => void) | undefined;

  function fail(error: unknown): void {
    failed = true;
    notifyError(error);
    // A source may fail while it is still being subscribed to.
    attempt(() => Promise.resolve().then(stop));
  }

  function listen(): () => void {
    const stops = [
      source.subscribe((sample) => writer.add(sample.t, values(sample)), fail),
      fixes?.subscribe((fix) => writer.addFix(fix.t, fix.values), notifyError),
    ];
    return () => stops.forEach((release) => release?.());
  }

  function change(changes: Partial<typeof state> = {}): void {
    state = { ...state, ...changes };
    const running = stopped ? undefined : { ...state, id, change, stop };
    store.set(runningAtom, (all) => ({ ...all, [tool]: running }));
    if (running?.countdownS === 0 && !state.paused && AppState.currentState !== 'background') {
      unsubscribe ??= listen();
    } else if (unsubscribe) {
      unsubscribe();
      unsubscribe = undefined;
      if (!stopped) writer.markGap();
    }
  }

  async function stop(): Promise<void> {
    if (stopped) return;
    stopped = true;
    clearInterval(ticker);
    for (const release of held) release();
    change();
    const saved = await writer.finish().finally(() => unfinished.delete(id));
    if (!saved && !failed) notify('Nothing was recorded');
    if (!saved) return recoverAbandoned();
    const open = (): void => openTool(tool, { view: 'recording', item: id });
    // A notice would replace the one that says why it stopped.
    if (!failed) notify('Recording saved', { label: 'Open', run: open });
  }

  const ticker = setInterval(() => {
    writer.flush();
    if (state.countdownS === 1) haptic('succeed');
    change({ countdownS: Math.max(0, state.countdownS - 1), elapsedS: writer.durationS });
  }, TICK_MS);
  const appState = AppState.addEventListener('change', () => change());
  const held = [
    () => appState.remove(),
    keepAwake(),
    beginActivity({ label, icon: 'radio-button-on', tool, stop }),
  ];
  unfinished.set(id, writer);
  try {
    change();
  } catch (error) {
    fail(error);
  }
}
