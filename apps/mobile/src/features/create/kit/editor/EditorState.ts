import { ObservableValue } from '@toolkit/link/observable';
import type { Box, Point } from '../ink/geometry';
import type { Ink, Mark } from '../ink/mark';
import type { Symmetry } from '../ink/symmetry';
import type { Edit, Sketch } from '../sketch/Sketch';

/** A drawing of more marks is not redrawn in the course of a pan or an erase. */
export const QUICK_TO_DRAW = 600;

export interface WetPiece {
  d: string;
  box: Box;
}

/** A stroke in progress. Only `tip` changes with each sample. */
export interface WetInk extends Ink {
  laid: readonly WetPiece[];
  tip: WetPiece;
}

/** Selected marks on their way: scaled about `pivot`, then shifted. */
export interface SelectionDrag {
  marks: readonly Mark[];
  pivot: Point;
  scale: number;
  shift: Point;
}

/** What tools read, and where they show their work before it becomes an edit. All in paper units. */
export class EditorState {
  readonly frame: ObservableValue<number>;
  readonly symmetry = new ObservableValue<Symmetry | null>(null);
  readonly selection = new ObservableValue<readonly Mark[]>([]);
  readonly wet = new ObservableValue<WetInk | null>(null);
  readonly draft = new ObservableValue<Edit | null>(null);
  readonly eraser = new ObservableValue<(Point & { r: number }) | null>(null);
  readonly loop = new ObservableValue<readonly Point[] | null>(null);
  readonly selectionDrag = new ObservableValue<SelectionDrag | null>(null);

  constructor(readonly sketch: Sketch) {
    this.frame = new ObservableValue(sketch.content.get().setup.frames[0] ?? 0);
  }

  /** The marks on the frame in view. */
  marks(): Mark[] {
    const frame = this.frame.get();
    return this.sketch.content.get().marks.filter((mark) => mark.frame === frame);
  }

  /** Where a new mark goes. */
  place(): Pick<Mark, 'order' | 'frame'> {
    return { order: this.sketch.nextOrder(), frame: this.frame.get() };
  }
}
