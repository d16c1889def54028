import { ObservableValue } from '@toolkit/link/observable';
import type { Point } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Disc } from '../ink/outline';
import type { Symmetry } from '../ink/symmetry';
import { marksOn, type Content, type Edit } from '../sketch/content';
import type { Sketch } from '../sketch/Sketch';
import { Paced } from './Paced';
import type { WetInk } from './wetInk';

/** A page of more marks is not redrawn in the course of a pan or an erase. */
export const QUICK_TO_DRAW = 600;

/** Selected marks on their way: scaled about `pivot`, then shifted. */
export interface SelectionDrag {
  marks: readonly Mark[];
  pivot: Point;
  scale: number;
  shift: Point;
}

/** The ids of a notebook's pages, or of an animation's frames. */
export function frameIds({ pages, setup }: Content): readonly number[] {
  return pages.length > 0 ? pages.map(({ id }) => id) : setup.frames;
}

/** What tools read, and where they show their work before it becomes an edit. All in the page's units. */
export class EditorState {
  /** The page or frame that tools work on. */
  readonly frame: ObservableValue<number>;
  readonly symmetry = new ObservableValue<Symmetry | null>(null);
  readonly selection = new ObservableValue<readonly Mark[]>([]);
  readonly draft = new ObservableValue<Edit | null>(null);
  readonly wet = new Paced<WetInk | null>(null);
  /** One for each copy under symmetry. */
  readonly erasers = new Paced<readonly Disc[]>([]);
  readonly loop = new Paced<readonly Point[] | null>(null);
  readonly selectionDrag = new Paced<SelectionDrag | null>(null);

  constructor(readonly sketch: Sketch) {
    this.frame = new ObservableValue(frameIds(sketch.content.get())[0] ?? 0);
  }

  marks(): readonly Mark[] {
    return marksOn(this.sketch.content.get(), this.frame.get());
  }

  /** Where a new mark goes. */
  place(): Pick<Mark, 'order' | 'frame'> {
    const marks = this.marks();
    return { order: (marks[marks.length - 1]?.order ?? -1) + 1, frame: this.frame.get() };
  }
}
