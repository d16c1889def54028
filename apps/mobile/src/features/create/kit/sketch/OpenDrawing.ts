import { files } from '@/device/files';
import { report } from '@/device/report';
import { holdPage } from '@/device/holdPage';
import { ObservableValue } from '@toolkit/link/observable';
import { drawings, folderOf, journalOf, type Drawing } from './drawings.records';
import { journalEntry, type JournalReading } from './journal';
import { KINDS } from './kinds';
import { Replica, type Change } from './Replica';
import { Sketch } from './Sketch';

/** A drawing in memory, which appends each change to its journal. It has no record until the first. */
export class OpenDrawing {
  readonly sketch: Sketch;
  readonly folder: string;
  /** How many of the journal's entries could not be read. */
  readonly damaged: number;
  readonly saving = new ObservableValue(false);
  /** Why the last save failed. The changes wait in memory for the next try. */
  readonly failure = new ObservableValue<Error | null>(null);
  /** The files that another device has yet to send. */
  readonly awaitedFiles = new ObservableValue<readonly string[]>([]);
  private readonly unsaved: Change[] = [];
  /** How new paper starts. It is written with the first edit. */
  private readonly initial: Change[];
  private noted: Pick<Drawing, 'camera' | 'symmetry' | 'sharedId'> = {};
  private work = Promise.resolve();
  private stopWarning?: () => void;

  constructor(
    private readonly opened: Drawing,
    { changes = [], damaged = 0 }: Partial<JournalReading> = {},
  ) {
    this.folder = folderOf(opened.id);
    this.damaged = damaged;
    this.initial = drawings.peek(opened.id) ? [] : [...changes];
    this.sketch = new Sketch(new Replica(KINDS[opened.kind].setup, changes));
    this.sketch.changed.subscribe((newChanges) => {
      for (const change of [...this.initial.splice(0), ...newChanges]) this.unsaved.push(change);
      void this.save();
    });
  }

  record(): Drawing {
    return { ...(drawings.peek(this.opened.id) ?? this.opened), ...this.noted };
  }

  isSaved(): boolean {
    return this.unsaved.length === 0;
  }

  /** Whether it is new paper that nobody has touched. */
  isNew(): boolean {
    return this.isSaved() && !drawings.peek(this.opened.id);
  }

  /** Saved with the next edit, or by `saveNoted`. */
  note(change: typeof this.noted): void {
    this.noted = { ...this.noted, ...change };
  }

  saveNoted(): void {
    const stored = drawings.peek(this.opened.id);
    if (!stored || JSON.stringify(stored) === JSON.stringify(this.record())) return;
    drawings.putEvenIfFull(this.record()).catch(report);
  }

  /** Never rejects: see `failure`. */
  save(): Promise<void> {
    if (!this.saving.get()) this.work = this.drain();
    return this.work;
  }

  /** For a drawing that has been deleted, which a late save would bring back. */
  dropUnsaved(): void {
    this.unsaved.length = 0;
    this.setFailure(null);
  }

  private setFailure(failure: Error | null): void {
    this.stopWarning?.();
    this.stopWarning = failure ? holdPage() : undefined;
    this.failure.set(failure);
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
      this.setFailure(null);
    } catch (error) {
      this.setFailure(error instanceof Error ? error : new Error(String(error)));
    }
    this.saving.set(false);
  }
}
