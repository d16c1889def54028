import { Vibration } from 'react-native';
import { beep, type Beep } from '@/device/audio/tones';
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
