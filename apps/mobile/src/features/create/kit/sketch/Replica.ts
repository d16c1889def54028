import type { Mark } from '../ink/mark';
import {
  applied,
  byOrder,
  keysOf,
  marksOn,
  partOf,
  type Content,
  type Edit,
  type Key,
  type Page,
  type Setup,
} from './content';

/** An edit as it is stored and sent. Of two changes to one thing, the higher stamp holds. */
export interface Change extends Edit {
  stamp: number;
}

/** A stamp is a count that passes every count seen, times this, plus a number for the device. */
const DEVICES = 2 ** 24;

/**
 * One device's copy of a drawing. Changes may come in any order, and more than once: copies that
 * have merged the same ones are identical.
 */
export class Replica {
  content: Content;
  private readonly marks = new Map<number, Mark>();
  private readonly pages = new Map<number, Page>();
  /** Of the last change to each thing, removed marks included. */
  private readonly stamps = new Map<Key, number>();
  private highest = 0;

  constructor(
    setup: Setup,
    changes: readonly Change[] = [],
    private readonly device = Math.floor(Math.random() * DEVICES),
  ) {
    this.content = { marks: new Map(), pages: [], setup };
    this.merge(changes);
  }

  nextStamp(): number {
    return (Math.floor(this.highest / DEVICES) + 1) * DEVICES + this.device;
  }

  mark(id: number): Mark | undefined {
    return this.marks.get(id);
  }

  page(id: number): Page | undefined {
    return this.pages.get(id);
  }

  valueAt(key: Key): unknown {
    return typeof key === 'number' ? (this.mark(key) ?? this.page(key)) : this.content.setup[key];
  }

  /** Gives the parts of the changes that were new. */
  merge(changes: readonly Change[]): Change[] {
    const newChanges = changes
      .map((change) => this.newerPart(change))
      .filter((each) => keysOf(each).length > 0);
    if (newChanges.length === 0) return newChanges;
    const marks = this.marksAfter(newChanges);
    let { setup } = this.content;
    for (const change of newChanges) {
      for (const page of change.pages ?? []) this.pages.set(page.id, page);
      if (change.setup) setup = { ...setup, ...change.setup };
    }
    this.content = { marks, pages: this.pagesShown(marks), setup };
    return newChanges;
  }

  /** The fewest changes that bring any other copy up to this one. */
  history(): Change[] {
    type Growing = Change & { add: Mark[]; remove: { id: number }[]; pages: Page[] };
    const changes = new Map<number, Growing>();
    for (const [key, stamp] of this.stamps) {
      const change = changes.get(stamp) ?? { stamp, add: [], remove: [], pages: [] };
      changes.set(stamp, change);
      if (typeof key === 'string') change.setup = { ...change.setup, [key]: this.valueAt(key) };
      else if (this.marks.has(key)) change.add.push(this.mark(key)!);
      else if (this.pages.has(key)) change.pages.push(this.page(key)!);
      else change.remove.push({ id: key });
    }
    return [...changes.values()];
  }

  private newerPart(change: Change): Change {
    const { stamp } = change;
    this.highest = Math.max(this.highest, stamp);
    const part = partOf(change, (key) => {
      const isNewer = stamp > (this.stamps.get(key) ?? -1);
      if (isNewer) this.stamps.set(key, stamp);
      return isNewer;
    });
    return { ...part, stamp };
  }

  /** Only the pages that changed get new lists, so an edit costs the same however many others there are. */
  private marksAfter(newChanges: readonly Change[]): Content['marks'] {
    const before = new Map<number, Mark | undefined>();
    for (const { add = [], remove = [] } of newChanges) {
      for (const { id } of [...remove, ...add]) if (!before.has(id)) before.set(id, this.mark(id));
      for (const { id } of remove) this.marks.delete(id);
      for (const mark of add) this.marks.set(mark.id, mark);
    }
    const edits = new Map<number, Record<'add' | 'remove', Mark[]>>();
    const note = (list: 'add' | 'remove', mark?: Mark): void => {
      if (!mark) return;
      if (!edits.has(mark.frame)) edits.set(mark.frame, { add: [], remove: [] });
      edits.get(mark.frame)![list].push(mark);
    };
    for (const [id, was] of before) {
      note('remove', was);
      note('add', this.mark(id));
    }
    const marks = new Map(this.content.marks);
    for (const [frame, edit] of edits) {
      const list = applied(marksOn(this.content, frame), edit);
      if (list.length > 0) marks.set(frame, list);
      else marks.delete(frame);
    }
    return marks;
  }

  /** The same list while it is unchanged, since the layout is kept for each list. */
  private pagesShown(marks: Content['marks']): readonly Page[] {
    const shown = [...this.pages.values()].filter(({ id, removed }) => !removed || marks.has(id));
    const before = new Set(this.content.pages);
    const same = shown.length === before.size && shown.every((page) => before.has(page));
    return same ? this.content.pages : shown.sort(byOrder);
  }
}
