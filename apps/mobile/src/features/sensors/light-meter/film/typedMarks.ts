export interface TypedMarks {
  values: number[];
  error?: string;
}

const MOST_MARKS = 80;
const LONGEST_SHUTTER_S = 32;
const SHORTEST_SHUTTER_S = 1 / 64_000;
const BULB = /\b(b|bulb|t)\b/gi;
const NUMBER = /^\d+([.,]\d+)?$/;

const numberIn = (text: string): number =>
  NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;

/** One comma inside a word with one digit after it is a decimal mark. Any other parts the list. */
const wordsOf = (text: string): string[] =>
  text
    .split(/[\s;]+/)
    .map((word) => word.replace(/,$/, ''))
    .flatMap((word) => (/^[^,.]*\d,(\d|95)[s"″]?$/.test(word) ? word : word.split(',')))
    .filter(Boolean);

function parseMarks(words: string[], read: (word: string) => number, advice: string): TypedMarks {
  const wrong = words.find((word) => Number.isNaN(read(word)));
  if (wrong) return { values: [], error: `“${wrong}” cannot be read. ${advice}` };
  if (words.length > MOST_MARKS) return { values: [], error: `List at most ${MOST_MARKS}` };
  return { values: [...new Set(words.map(read))], error: words.length ? undefined : advice };
}

const within = (value: number, least: number, most: number): number =>
  value >= least && value <= most ? value : NaN;

/** In seconds, from a list such as "B 1 1/2 1/4". */
export function parseShutters(text: string): TypedMarks & { bulb: boolean } {
  const timed = text.replace(BULB, '');
  function read(word: string): number {
    const bare = word.replace(/[s"″]$/i, '');
    const seconds = bare.startsWith('1/') ? 1 / numberIn(bare.slice(2)) : numberIn(bare);
    return within(seconds, SHORTEST_SHUTTER_S, LONGEST_SHUTTER_S);
  }
  const words = wordsOf(timed).filter((word) => word !== 's');
  const advice = 'Write speeds as 1/125, or as 2 for two seconds';
  return { ...parseMarks(words, read, advice), bulb: timed !== text };
}

/** F-numbers, from a list such as "f/3.5 5.6 8". */
export function parseApertures(text: string): TypedMarks {
  const read = (word: string): number => within(numberIn(word.replace(/^f\/?/i, '')), 0.5, 1000);
  return parseMarks(wordsOf(text), read, 'Write f-numbers as 2.8 4 5.6');
}
