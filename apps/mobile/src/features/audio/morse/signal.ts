import { messageOf } from '@/core/errors';
import { openOutput } from '@/device/audio/output';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { scheduleBeep } from '@/device/audio/tones';
import { setTorch } from '@/device/torch';
import type { Mark } from './morse';

const PITCH_HZ = 700;
// Seconds. The look-ahead is longer than the longest gap, so that one timer serves both outputs.
const START_DELAY = 0.3;
const LOOK_AHEAD = 4;
const TAIL = 0.4;

/** Sends marks against one clock, so that a late timer never pushes the later ones back. */
export async function sendMarks(
  marks: Mark[],
  { sound, torch }: { sound: boolean; torch: boolean },
  end: (message?: string) => void,
): Promise<{ close: () => unknown }> {
  const output = sound ? await openOutput('playback', (loss) => end(LOSS_MESSAGES[loss])) : null;
  const clock = (): number => output?.context.currentTime ?? performance.now() / 1000;
  const start = clock() + START_DELAY;
  const finish = (marks.at(-1)?.off ?? 0) + TAIL;
  let [scheduled, current, lit] = [0, 0, false];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function light(on: boolean): void {
    if (torch && on !== lit) setTorch(on).catch((error: unknown) => end(messageOf(error)));
    lit = on;
  }

  function step(): void {
    const now = clock() - start;
    for (let next = marks[scheduled]; output && next; next = marks[++scheduled]) {
      if (next.on > now + LOOK_AHEAD) break;
      scheduleBeep(output, start + next.on, { hz: PITCH_HZ, ms: (next.off - next.on) * 1000 });
    }
    while ((marks[current]?.off ?? Infinity) <= now) current++;
    const mark = marks[current];
    light(mark !== undefined && mark.on <= now);
    if (now >= finish) return end();
    const edge = mark ? (lit ? mark.off : mark.on) : finish;
    timer = setTimeout(step, Math.ceil((edge - now) * 1000));
  }

  step();
  return {
    close() {
      clearTimeout(timer);
      light(false);
      return output?.close();
    },
  };
}
