import { boxAround, boxOf, type Box } from '../ink/geometry';
import { figurePath, mapSpine, type Ink, type InkPoint } from '../ink/mark';
import { copiesUnder, type Symmetry } from '../ink/symmetry';

export interface WetPiece {
  d: string;
  box: Box;
}

/** A pen's path so far. */
export interface PenPath {
  /** The same list for the whole stroke. It only grows. */
  spine: readonly InkPoint[];
  /** From the spine's end to the pen. */
  ahead: readonly InkPoint[];
  symmetry: Symmetry | null;
}

/** A stroke in progress. Only `tip` changes with each sample. */
export interface WetInk extends Ink {
  /** The older pieces, joined several to one. */
  settled: readonly WetPiece[];
  /** The few pieces since. */
  laid: readonly WetPiece[];
  tip: WetPiece;
  path?: PenPath;
}

/** A stroke in progress is drawn in pieces this long, so that a long one costs no more to extend. */
const PIECE_POINTS = 32;
const PIECES_JOINED = 8;

function pieceOf(points: readonly InkPoint[], symmetry: Symmetry | null): WetPiece {
  const spines = copiesUnder(symmetry).map((copy) => mapSpine(points, copy));
  return { d: spines.map((spine) => figurePath({ spine })).join(''), box: boxOf(spines.flat()) };
}

function joined(pieces: readonly WetPiece[]): WetPiece {
  return { d: pieces.map(({ d }) => d).join(''), box: boxAround(pieces) };
}

/** Gives what outlines a growing path, and keeps the pieces that it has already made. */
export function wetOutliner(): (ink: Ink, path: PenPath) => WetInk {
  let [settled, laid, laidTo]: [WetPiece[], WetPiece[], number] = [[], [], 0];
  let stroke: PenPath['spine'] | undefined;
  return ({ color, highlight }, path) => {
    const { spine, ahead, symmetry } = path;
    if (spine !== stroke) [stroke, settled, laid, laidTo] = [spine, [], [], 0];
    if (spine.length - laidTo > PIECE_POINTS) {
      laid = [...laid, pieceOf(spine.slice(laidTo), symmetry)];
      laidTo = spine.length - 1;
    }
    if (laid.length === PIECES_JOINED) [settled, laid] = [[...settled, joined(laid)], []];
    const tip = pieceOf([...spine.slice(laidTo), ...ahead], symmetry);
    return { color, highlight, settled, laid, tip, path };
  };
}
