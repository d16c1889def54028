import { Vibration } from 'react-native';
import { repeat } from '@/core/repeat';
import { openOutput, type AudioOutput } from '@/device/audio/output';
import { beep, type Beep } from '@/device/audio/tones';
import { report } from '@/device/report';
import { askUrgently, type UrgentQuestion } from '@/ui/dialogs/urgent';

interface Pattern {
  /** Played in turn. */
  beeps: Beep[];
  everyMs: number;
}

const RING: Pattern = { beeps: [{ hz: 660, ms: 700, volume: 0.4 }], everyMs: 2000 };
const SIREN: Pattern = {
  beeps: [1320, 990].map((hz) => ({ hz, ms: 420, volume: 1 })),
  everyMs: 500,
};

async function askAloud(question: UrgentQuestion, { beeps, everyMs }: Pattern): Promise<boolean> {
  let count = 0;
  function sound(): void {
    beep(beeps[count++ % beeps.length]);
    Vibration.vibrate();
  }
  const repeating = setInterval(sound, everyMs);
  sound();
  return askUrgently(question).finally(() => clearInterval(repeating));
}

/** Rings over everything until the owner answers, or the question is withdrawn. */
export const ringAndAsk = (question: UrgentQuestion): Promise<boolean> => askAloud(question, RING);

/** Sounds over everything until the owner silences it, or the returned function is called. */
export function soundAlarm(words: Pick<UrgentQuestion, 'icon' | 'title' | 'message'>): () => void {
  const alarm = new AbortController();
  void askAloud({ ...words, confirm: 'Silence', danger: true, signal: alarm.signal }, SIREN);
  return () => alarm.abort();
}

/** One loud note, for what is worth a look but needs no answer. */
export function chime(): void {
  beep({ hz: 1047, ms: 600, volume: 1 });
  Vibration.vibrate();
}

/**
 * Keeps a silent output open until the returned function is called. Without one, iOS suspends an
 * app soon after its screen goes off, and no alarm could sound.
 */
export function keepAlarmReady(): () => void {
  let output: AudioOutput | undefined;
  async function reopen(signal: AbortSignal): Promise<void> {
    // It is refused for as long as a phone call lasts.
    output ??= await openOutput('alert', () => (output = undefined)).catch(() => undefined);
    if (signal.aborted) await output?.close();
  }
  const stop = repeat(1, reopen, report);
  return () => {
    stop();
    void output?.close();
  };
}
