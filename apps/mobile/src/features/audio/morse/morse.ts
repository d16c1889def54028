// ITU-R M.1677-1, and last the five marks that radio amateurs have added.
const TABLE = `A .- B -... C -.-. D -.. E . É ..-.. F ..-. G --. H .... I .. J .--- K -.- L .-..
M -- N -. O --- P .--. Q --.- R .-. S ... T - U ..- V ...- W .-- X -..- Y -.-- Z --..
1 .---- 2 ..--- 3 ...-- 4 ....- 5 ..... 6 -.... 7 --... 8 ---.. 9 ----. 0 -----
. .-.-.- , --..-- : ---... ? ..--.. ' .----. - -....- / -..-. ( -.--. ) -.--.- " .-..-.
= -...- + .-.-. @ .--.-. ! -.-.-- & .-... ; -.-.-. _ ..--.- $ ...-..-`;

const pairs = [...TABLE.matchAll(/(\S) (\S+)/g)].map(
  ([, character = '', code = '']) => [character, code] as const,
);
export const CODES = new Map(pairs);
const CHARACTERS = new Map(pairs.map(([character, code]) => [code, character]));

export const MAX_CHARACTERS = 50_000;
const UNKNOWN = '?';

/** Words of letters. A letter is its dots and dashes, or whatever stood in its place. */
export type Message = string[][];

export function encode(text: string): Message {
  const plain = text
    .toUpperCase()
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/…/g, '...')
    .replace(/×/g, 'X');
  return (plain.match(/\S+/g) ?? []).map((word) =>
    [...word].map((character) => CODES.get(character) ?? UNKNOWN),
  );
}

export const toMorse = (message: Message): string =>
  message.map((word) => word.join(' ')).join(' / ');

export const toText = (message: Message): string =>
  message.map((word) => word.map((code) => CHARACTERS.get(code) ?? UNKNOWN).join('')).join(' ');

export const isPlayable = (message: Message): boolean =>
  message.some((word) => word.some((code) => CHARACTERS.has(code)));

function split(morse: string, longDash: string): Message {
  return morse
    .replace(/…/g, '...')
    .replace(/[·•∙⋅●*]/g, '.')
    .replace(/[–−‐‑‒_]/g, '-')
    .replace(/—/g, longDash)
    .split(/[/|\n]|\s{3,}/)
    .map((word) => word.match(/\S+/g) ?? [])
    .filter((word) => word.length > 0);
}

const unknownIn = (message: Message): number =>
  message.flat().filter((code) => !CHARACTERS.has(code)).length;

/**
 * A keyboard turns two hyphens into "—", while print uses it for one dash, beside raised dots. The
 * reading that leaves fewer letters unknown wins, and a tie goes by the kind of dots.
 */
export function parse(morse: string): { message: Message; longDash?: 1 | 2 } {
  const single = split(morse, '-');
  if (!morse.includes('—')) return { message: single };
  const double = split(morse, '--');
  const printed = /[·•∙⋅●]/.test(morse) && !morse.includes('-');
  const lead = unknownIn(double) - unknownIn(single);
  return lead > 0 || (lead === 0 && printed)
    ? { message: single, longDash: 1 }
    : { message: double, longDash: 2 };
}

/** Seconds from the start. */
export interface Mark {
  on: number;
  off: number;
}

/** ITU timing: a dot is one unit and a dash three, with gaps of one, three and seven. */
export function timeline(message: Message, wordsPerMinute: number): Mark[] {
  // The standard word, PARIS, is 50 units long.
  const unit = 60 / (50 * wordsPerMinute);
  const marks: Mark[] = [];
  let units = 0;
  for (const word of message) {
    const codes = word.filter((code) => CHARACTERS.has(code));
    for (const code of codes) {
      for (const sign of code) {
        const length = sign === '.' ? 1 : 3;
        marks.push({ on: units * unit, off: (units + length) * unit });
        units += length + 1;
      }
      units += 2;
    }
    if (codes.length > 0) units += 4;
  }
  return marks;
}
