import { ObservableValue } from '@toolkit/link/observable';
import type { Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Paper } from './paper';

export interface Setup {
  paper: Paper;
  /** `file` is a JPEG in the drawing's folder. */
  photo: { file: string; box: Box } | null;
  /** The ids of an animation's frames, in order. */
  frames: number[];
  fps: number;
}

export interface Content {
  /** Oldest first. */
  marks: readonly Mark[];
  setup: Setup;
}

/** One action, and so one undo. A changed mark is removed and added. */
export interface Edit {
  add?: readonly Mark[];
  remove?: readonly Mark[];
  setup?: Setup;
}

const UNDO_DEPTH = 1000;

export const byOrder = (a: Mark, b: Mark): number => a.order - b.order || a.id - b.id;

export function applied(content: Content, { add = [], remove = [], setup }: Edit): Content {
  const gone = new Set([...remove, ...add].map(({ id }) => id));
  const kept = content.marks.filter(({ id }) => !gone.has(id));
  const added = [...add].sort(byOrder);
  const marks = kept.concat(added);
  const [top, first] = [kept[kept.length - 1], added[0]];
  if (top && first && byOrder(top, first) > 0) marks.sort(byOrder);
  return { marks, setup: setup ?? content.setup };
}

/** A drawing's content and its history. */
export class Sketch {
  readonly content: ObservableValue<Content>;
  readonly canUndo = new ObservableValue(false);
  readonly canRedo = new ObservableValue(false);
  private readonly undos: Edit[] = [];
  private redos: Edit[] = [];

  /** `onChange` hears every change, an undo as much as a stroke. */
  constructor(
    content: Content,
    private readonly onChange: (edit: Edit) => void = () => undefined,
  ) {
    this.content = new ObservableValue(content);
  }

  nextOrder(): number {
    const { marks } = this.content.get();
    return (marks[marks.length - 1]?.order ?? -1) + 1;
  }

  edit(edit: Edit): void {
    if (!edit.add?.length && !edit.remove?.length && !edit.setup) return;
    this.redos = [];
    this.apply(edit, this.undos);
    if (this.undos.length > UNDO_DEPTH) this.undos.shift();
  }

  /** Changes the paper, photo or frames, with any marks that go with the change. */
  arrange(change: Partial<Setup>, marks: Omit<Edit, 'setup'> = {}): void {
    this.edit({ ...marks, setup: { ...this.content.get().setup, ...change } });
  }

  /** Gives the change that it made. */
  undo(): Edit | undefined {
    return this.apply(this.undos.pop(), this.redos);
  }

  redo(): Edit | undefined {
    return this.apply(this.redos.pop(), this.undos);
  }

  private apply(edit: Edit | undefined, reversals: Edit[]): Edit | undefined {
    if (!edit) return undefined;
    const before = this.content.get();
    reversals.push({ add: edit.remove, remove: edit.add, setup: edit.setup && before.setup });
    this.content.set(applied(before, edit));
    this.canUndo.set(this.undos.length > 0);
    this.canRedo.set(this.redos.length > 0);
    this.onChange(edit);
    return edit;
  }
}
