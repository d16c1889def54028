import { bytesSource, digestOf, type ByteSource } from '@toolkit/backup/chunks';
import type { PayloadOf } from '@toolkit/link/events';
import { ObservableValue } from '@toolkit/link/observable';
import { checkpoint } from '@/core/async';
import { messageOf } from '@/core/errors';
import { toBytes } from '@/device/files/names';
import { secrets } from '@/device/secrets';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import type { Contents } from '../contents';
import { toEntries } from '../toEntries';
import { answer, ask, done, doneSeen, offer, progress, type MoveState } from './events';

/** Lets the new phone read what this one's owner chose, and nothing else. It writes nothing. */
export class OldPhone {
  readonly state = new ObservableValue<MoveState & { offered?: boolean }>({ fraction: null });
  private entries: ByteSource[] = [];
  private readonly ending = new AbortController();
  private readonly job = { signal: this.ending.signal };

  constructor(private readonly meeting: Meeting) {
    meeting.onEnd(() => this.ending.abort());
    meeting.on(ask, (question) => {
      this.bytesFor(question).then(
        (bytes) => meeting.send(answer, { id: question.id }, bytes),
        (error: unknown) => meeting.end('left', messageOf(error)),
      );
    });
    meeting.on(progress, ({ fraction }) => this.state.update({ fraction }));
    meeting.on(done, ({ counts }) => {
      this.state.update({ counts });
      meeting.send(doneSeen, {});
      meeting.end('left', 'The move is complete.');
    });
  }

  offer(contents: Contents): void {
    if (this.state.get().offered) return;
    const entries = toEntries(contents);
    const listing = toBytes(JSON.stringify(entries.map(({ name, size }) => [name, size])));
    this.entries = [bytesSource(listing), ...entries];
    this.state.update({ offered: true });
    this.meeting.send(offer, { listingBytes: listing.length });
  }

  private async bytesFor({ entry, range }: PayloadOf<typeof ask>): Promise<Uint8Array> {
    const source = this.entries[entry];
    if (!source) throw new Error('The other phone asked for something that was not offered.');
    if (range) return source.read(...range);
    return toBytes(await digestOf(secrets.cipher, source, () => checkpoint(this.job, 0)));
  }
}
