import { files } from '@/device/files';
import { ObservableValue } from '@toolkit/link/observable';
import { drawings, journalOf, type Drawing } from './drawings.records';
import { journalEntry } from './journal';
import { Sketch, type Content, type Edit } from './Sketch';

/** A drawing in memory, which appends each change to its journal. It has no record until the first. */
export class OpenDrawing {
  readonly sketch: Sketch;
  readonly saving = new ObservableValue(false);
  /** Why the last save failed. The changes wait in memory for the next try. */
  readonly failure = new ObservableValue<Error | null>(null);
  private readonly unsaved: Edit[] = [];
  private noted: Pick<Drawing, 'camera' | 'symmetry'> = {};
  private work = Promise.resolve();

  constructor(
    private readonly opened: Drawing,
    content: Content,
    /** How many of the journal's entries could not be read. */
    readonly damaged = 0,
  ) {
    this.sketch = new Sketch(content, (edit) => {
      this.unsaved.push(edit);
      void this.save();
    });
  }

  record(): Drawing {
    return { ...(drawings.peek(this.opened.id) ?? this.opened), ...this.noted };
  }

  isSaved(): boolean {
    return this.unsaved.length === 0;
  }

  /** Saved with the next edit. */
  note(change: typeof this.noted): void {
    this.noted = { ...this.noted, ...change };
  }

  /** Never rejects: see `failure`. */
  save(): Promise<void> {
    if (!this.saving.get()) this.work = this.drain();
    return this.work;
  }

  private async drain(): Promise<void> {
    this.saving.set(true);
    try {
      while (!this.isSaved()) {
        const count = this.unsaved.length;
        await Promise.all([
          files.append(journalOf(this.opened.id), this.unsaved.map(journalEntry).join('')),
          drawings.put({ ...this.record(), updatedAt: Date.now() }),
        ]);
        this.unsaved.splice(0, count);
      }
      this.failure.set(null);
    } catch (error) {
      this.failure.set(error instanceof Error ? error : new Error(String(error)));
    }
    this.saving.set(false);
  }
}
