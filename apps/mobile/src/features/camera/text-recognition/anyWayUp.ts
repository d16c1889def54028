export interface Attempt {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Upright print scores about 90; print the wrong way up, and patterns, under 50. */
const SURE = 70;
const PLAUSIBLE = 50;
/** Sideways is more common than upside down. */
const TURNS = [0, 1, 3, 2];
/** Each attempt fills this share of what is left of the bar, since it may be the last. */
const SHARE = 0.75;
/** Fewer characters than this can score well by chance. */
const ENOUGH_CHARACTERS = 8;

const characters = (text: string): number => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** Reads a page at each quarter turn until one is clearly right. Empty if none gives text. */
export function readAnyWayUp(
  read: (turns: number, onProgress: (fraction: number) => void) => Attempt,
  progress: (fraction: number) => void,
): string {
  let best = { text: '', score: 0 };
  let done = 0;
  let told = 0;
  for (const turns of TURNS) {
    const span = (1 - done) * SHARE;
    const from = done;
    const { text, confidence } = read(turns, (fraction) => {
      const now = from + span * fraction;
      if (now - told >= 0.01) progress((told = now));
    });
    done += span;
    const count = characters(text);
    if (confidence >= SURE && count >= ENOUGH_CHARACTERS) return text.trim();
    const score = (confidence - PLAUSIBLE) * count;
    if (score > best.score) best = { text, score };
  }
  return best.text.trim();
}
