import { concatBytes } from '@noble/hashes/utils.js';
import { CHUNK_BYTES, readWhole } from '@toolkit/backup/chunks';
import { LARGEST_INDEX } from '@toolkit/backup/layout';
import { decodeText, parseJson } from '@toolkit/backup/text';
import { ObservableValue } from '@toolkit/link/observable';
import { Cancelled, throwIfCancelled } from '@/core/async';
import { messageOf } from '@/core/errors';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import type { DataFile } from '../contents';
import { fromEntries } from '../restore/fromEntries';
import { restore, type Restorable, type RestoreChoices } from '../restore/restore';
import {
  answer,
  ask,
  done,
  doneSeen,
  ListingSchema,
  offer,
  progress,
  type MoveState,
} from './events';

/** Restores from the old phone, as it would from a file. */
export class NewPhone {
  readonly state = new ObservableValue<MoveState & { offered?: Restorable }>({ fraction: null });
  private readonly ending = new AbortController();
  private readonly waiting = new Map<number, (answer: Uint8Array | Promise<never>) => void>();
  private asked = 0;

  constructor(private readonly meeting: Meeting) {
    meeting.on(offer, ({ listingBytes }) => {
      this.readOffer(listingBytes).catch((error: unknown) => meeting.end('left', messageOf(error)));
    });
    // The link may use its buffer again.
    meeting.on(answer, ({ id }, bytes) => this.waiting.get(id)?.(new Uint8Array(bytes)));
    meeting.on(doneSeen, () => meeting.end('left', 'The move is complete.'));
    meeting.onEnd(() => {
      this.ending.abort();
      for (const settle of this.waiting.values()) settle(Promise.reject(new Cancelled()));
    });
  }

  async copy(offered: Restorable, choices: RestoreChoices): Promise<void> {
    const onProgress = (fraction: number): void =>
      this.showProgress(Math.floor(fraction * 100) / 100);
    onProgress(0);
    try {
      const counts = await restore(offered, choices, { signal: this.ending.signal, onProgress });
      this.state.update({ counts });
      this.meeting.send(done, { counts });
    } finally {
      this.showProgress(null);
    }
  }

  private showProgress(fraction: number | null): void {
    if (fraction === this.state.get().fraction) return;
    this.state.update({ fraction });
    this.meeting.send(progress, { fraction });
  }

  private async readOffer(listingBytes: number): Promise<void> {
    const listing = await readWhole(this.entryAt(0, '', listingBytes), LARGEST_INDEX);
    const entries = parseJson(ListingSchema, listing).map(([name, size], index) =>
      this.entryAt(index + 1, name, size),
    );
    this.state.update({ offered: await fromEntries(entries, { signal: this.ending.signal }) });
  }

  private entryAt(entry: number, name: string, size: number): DataFile {
    return {
      name,
      size,
      read: (offset, length) => this.read(entry, offset, length),
      digest: () => this.ask(entry).then(decodeText),
    };
  }

  /** A vault's block is a little longer than one message holds. */
  private async read(entry: number, offset: number, length: number): Promise<Uint8Array> {
    if (length <= CHUNK_BYTES) return this.ask(entry, [offset, length]);
    const first = await this.ask(entry, [offset, CHUNK_BYTES]);
    if (first.length < CHUNK_BYTES) return first;
    return concatBytes(first, await this.read(entry, offset + CHUNK_BYTES, length - CHUNK_BYTES));
  }

  private async ask(entry: number, range?: [offset: number, length: number]): Promise<Uint8Array> {
    throwIfCancelled(this.ending.signal);
    const id = this.asked++;
    return new Promise<Uint8Array>((settle) => {
      this.waiting.set(id, settle);
      this.meeting.send(ask, { id, entry, range });
    }).finally(() => this.waiting.delete(id));
  }
}
