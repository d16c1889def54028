import { cellMeans, greyLevels, type Pixels, type Point } from '@/core/images/pixels';
import { inkOf, type Plane } from './ink';
import { levelled, tiltOf, unlevelled } from './tilt';
import { movedWord, type ReadWord, type Word } from './words';

export interface PageText {
  text: string;
  words: Word[];
}

export interface Attempt extends PageText {
  words: ReadWord[];
  /** From 0 to 100. */
  confidence: number;
}

/** Reads level ink, either column by column or in rows that run right across. */
export type Recognise = (
  ink: Plane,
  layout: 'columns' | 'rows',
  onProgress: (fraction: number) => void,
) => Attempt;

/** Upright print scores about 90; print the wrong way up, and patterns, under 50. */
const SURE = 70;
const PLAUSIBLE = 50;
/** Upright always comes first, since what seem to be sideways lines may be a table's columns. */
const TURNS = { level: [0, 180, 90, 270], sideways: [-90, 180, 0, 90] };
/** Shrunk to this many pixels, letters that fill a picture have strokes as thin as print's. */
const SIGN_SIDE = 200;
/** Each attempt fills this share of what is left of the bar, since it may be the last. */
const SHARE = 0.75;
/** Fewer characters than this can score well by chance. */
const ENOUGH_CHARACTERS = 8;
const SHORTEST_CLEAR_WORD = 3;
const TABLE = { leastCells: 6, mostWordsEach: 3.5 };

const characters = (text: string): number => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

const isClear = ({ text, confidence }: ReadWord): boolean =>
  confidence >= SURE && characters(text) >= SHORTEST_CLEAR_WORD;

/** Many lines of few words are a receipt or a table, whose rows have been cut apart. */
function isTable(text: string): boolean {
  const cells = text.match(/\S.*/g)?.length ?? 0;
  return (
    cells >= TABLE.leastCells && text.trim().split(/\s+/).length <= TABLE.mostWordsEach * cells
  );
}

interface View {
  ink: Plane;
  toPicture: (point: Point) => Point;
}

function* eachWayUp(grey: Plane, shrink = 1): Generator<View> {
  const ink = inkOf(grey);
  const tilt = tiltOf(ink);
  for (const turn of tilt < 45 ? TURNS.level : TURNS.sideways) {
    yield {
      ink: levelled(ink, tilt + turn),
      toPicture(point) {
        const { x, y } = unlevelled(point, ink, tilt + turn);
        return { x: x * shrink, y: y * shrink };
      },
    };
  }
}

function* viewsOf(picture: Pixels): Generator<View> {
  const { width, height } = picture;
  const levels = greyLevels(picture);
  yield* eachWayUp({ levels, width, height });
  const shrink = Math.min(Math.round(Math.max(width, height) / SIGN_SIDE), width, height);
  if (shrink < 2) return;
  const { means, across, down } = cellMeans(levels, picture, shrink);
  yield* eachWayUp({ levels: Uint8ClampedArray.from(means), width: across, height: down }, shrink);
}

/**
 * Reads a picture each way up until one is clearly right. If none is plausible as a whole, the text is
 * empty and the words are the few clear ones, such as a heading's above blurred print.
 */
export function readPage(
  picture: Pixels,
  recognise: Recognise,
  progress: (fraction: number) => void,
): PageText {
  let best: { found?: PageText; score: number } = { score: 0 };
  let clearest: Word[] = [];
  let done = 0;
  let told = 0;

  function read(view: View, layout: 'columns' | 'rows'): Attempt {
    const [from, span] = [done, (1 - done) * SHARE];
    done += span;
    return recognise(view.ink, layout, (fraction) => {
      const now = from + span * fraction;
      if (now - told >= 0.01) progress((told = now));
    });
  }

  for (const view of viewsOf(picture)) {
    const first = read(view, 'columns');
    const rows = first.confidence > PLAUSIBLE && isTable(first.text) ? read(view, 'rows') : first;
    const { text, words, confidence } = rows.confidence >= SURE ? rows : first;
    const inPicture = (word: Word): Word => movedWord(word, view.toPicture);
    const found = { text: text.trim(), words: words.map(inPicture) };
    const count = characters(text);
    if (confidence >= SURE && count >= ENOUGH_CHARACTERS) return found;
    const score = (confidence - (count < ENOUGH_CHARACTERS ? SURE : PLAUSIBLE)) * count;
    if (score > best.score) best = { found, score };
    const clear = words.filter(isClear);
    if (clear.length > clearest.length) clearest = clear.map(inPicture);
  }
  return best.found ?? { text: '', words: clearest };
}
