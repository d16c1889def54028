import { ObservableValue, Signal } from '@toolkit/link/observable';
import { keysOf, partOf, type Content, type Edit, type Key, type Setup } from './content';
import type { Change, Replica } from './Replica';

/** What reverses an action, and the values that the action left. */
interface Step {
  reversal: Edit;
  left: Map<Key, unknown>;
}

const UNDO_DEPTH = 1000;

const same = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** A drawing's content, and the history of this device's own work on it. */
export class Sketch {
  readonly content: ObservableValue<Content>;
  readonly canUndo = new ObservableValue(false);
  readonly canRedo = new ObservableValue(false);
  /** Every change, an undo as much as a stroke, with the device that it came from if not this one. */
  readonly changed = new Signal<[changes: readonly Change[], from?: string]>();
  private readonly undos: Step[] = [];
  private redos: Step[] = [];

  constructor(readonly replica: Replica) {
    this.content = new ObservableValue(replica.content);
  }

  edit(edit: Edit): void {
    if (keysOf(edit).length === 0) return;
    this.redos = [];
    this.apply(edit, this.undos);
    if (this.undos.length > UNDO_DEPTH) this.undos.shift();
  }

  /** Changes the paper, photo or frames, with any marks that go with the change. */
  arrange(setup: Partial<Setup>, marks: Omit<Edit, 'setup'> = {}): void {
    this.edit({ ...marks, setup });
  }

  /** Takes in another device's work, which is no part of this one's history. */
  merge(changes: readonly Change[], from: string): void {
    const newChanges = this.replica.merge(changes);
    this.content.set(this.replica.content);
    if (newChanges.length > 0) this.changed.emit(newChanges, from);
  }

  /** Gives the page or frame on which a mark changed, if one did. */
  undo(): number | undefined {
    return this.reverse(this.undos, this.redos);
  }

  redo(): number | undefined {
    return this.reverse(this.redos, this.undos);
  }

  /** Whatever someone else has changed since stays as they left it. A step with nothing else is passed over. */
  private reverse(steps: Step[], opposite: Step[]): number | undefined {
    for (let step = steps.pop(); step; step = steps.pop()) {
      const { reversal, left } = step;
      const edit = partOf(reversal, (key) => same(this.replica.valueAt(key), left.get(key)));
      if (keysOf(edit).length === 0) continue;
      const back = this.apply(edit, opposite);
      return (edit.add?.[0] ?? back.add?.[0])?.frame;
    }
    this.showHistory();
    return undefined;
  }

  private reversalOf({ add = [], remove = [], pages = [], setup = {} }: Edit): Edit {
    const { replica } = this;
    const ids = new Set([...remove, ...add].map(({ id }) => id));
    return {
      add: [...ids].flatMap((id) => replica.mark(id) ?? []),
      remove: add.filter(({ id }) => !replica.mark(id)),
      pages: pages.map((page) => replica.page(page.id) ?? { ...page, removed: true }),
      setup: partOf({ setup: replica.content.setup }, (key) => key in setup).setup,
    };
  }

  private apply(edit: Edit, steps: Step[]): Edit {
    const { replica } = this;
    const reversal = this.reversalOf(edit);
    const newChanges = replica.merge([{ ...edit, stamp: replica.nextStamp() }]);
    steps.push({ reversal, left: new Map(keysOf(edit).map((key) => [key, replica.valueAt(key)])) });
    this.content.set(replica.content);
    this.showHistory();
    this.changed.emit(newChanges);
    return reversal;
  }

  private showHistory(): void {
    this.canUndo.set(this.undos.length > 0);
    this.canRedo.set(this.redos.length > 0);
  }
}
