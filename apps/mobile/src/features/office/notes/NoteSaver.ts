import { notes, type Note } from '@/runtime/notes/notes.records';

/** Stores each change at once. Changes made while a write is under way share the next write. */
export class NoteSaver {
  private waiting?: Note;
  private writing?: Promise<void>;

  /** Resolves when this change, or a later one, is stored. */
  save(note: Note): Promise<void> {
    this.waiting = { ...note, updatedAt: Date.now() };
    return (this.writing ??= this.drain());
  }

  /** So that no late write brings back a note that is about to be deleted. */
  async settle(): Promise<void> {
    await this.writing?.catch(() => undefined);
  }

  private async drain(): Promise<void> {
    try {
      while (this.waiting) {
        const note = this.waiting;
        this.waiting = undefined;
        await (note.title || note.body ? notes.put(note) : notes.remove(note.id));
      }
    } finally {
      this.writing = undefined;
    }
  }
}
