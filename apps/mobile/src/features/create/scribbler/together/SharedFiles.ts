import type { Peer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { messageOf, UserError } from '@/core/errors';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { filesIn, wholeEdit } from '../../kit/sketch/content';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { LARGEST_FILE_BYTES } from '../../kit/sketch/pdfFile';
import * as events from './events';

const PART_BYTES = 512 * 1024;

/** Passes a drawing's pictures and PDF, a part at a time, to whoever asks. It gives out no other file. */
export class SharedFiles {
  /** Those that the shared drawing has named, and that are whole here. */
  private readonly whole = new Set<string>();
  private readonly arriving = new Map<string, { from: Peer; path: string; offset: number }>();
  /** Who has asked for a file that is still on its way here. */
  private readonly asking = new Map<string, Set<Peer>>();

  /** `present` lists the drawing's folder. */
  constructor(
    private readonly meeting: Meeting,
    private readonly drawing: OpenDrawing,
    present: readonly string[],
  ) {
    const named = filesIn(wholeEdit(drawing.sketch.content.get()));
    for (const file of named) if (present.includes(file)) this.whole.add(file);
    drawing.awaitedFiles.set(named.filter((file) => !this.whole.has(file)));
    meeting.on(events.want, ({ file, offset }, _, peer) =>
      this.guard(this.serve(peer, file, offset)),
    );
    meeting.on(events.part, (part, bytes, peer) => this.guard(this.keep(peer, part, bytes)));
    meeting.onEnd(
      drawing.sketch.changed.subscribe((changes, from) => {
        const added = changes.flatMap(filesIn).filter((file) => !this.whole.has(file));
        const peer = meeting.members().find(({ id }) => id === from);
        for (const file of added) {
          if (peer) this.ask(peer, file);
          else if (!drawing.awaitedFiles.get().includes(file)) this.whole.add(file);
        }
      }),
    );
  }

  /** For a peer that has just joined, which may hold what an earlier meeting left unfinished. */
  askForAwaited(peer: Peer): void {
    for (const [file, { from }] of this.arriving) {
      if (from === peer || !this.meeting.isMember(from.id)) this.arriving.delete(file);
    }
    for (const file of this.drawing.awaitedFiles.get()) this.ask(peer, file);
  }

  private ask(from: Peer, file: string): void {
    if (this.arriving.has(file)) return;
    const { awaitedFiles } = this.drawing;
    this.arriving.set(file, { from, path: `tmp/${newId()}`, offset: 0 });
    awaitedFiles.set([...new Set([...awaitedFiles.get(), file])]);
    from.send(events.want, { file, offset: 0 });
  }

  private async serve(peer: Peer, file: string, offset: number): Promise<void> {
    if (!this.whole.has(file)) {
      if (this.drawing.awaitedFiles.get().includes(file))
        this.asking.set(file, new Set(this.asking.get(file)).add(peer));
      return;
    }
    const path = `${this.drawing.folder}/${file}`;
    const size = (await files.size(path)) ?? 0;
    const bytes = await files.read(path, offset, Math.max(0, Math.min(PART_BYTES, size - offset)));
    if (this.meeting.isMember(peer.id)) peer.send(events.part, { file, offset, size }, bytes);
  }

  private async keep(
    peer: Peer,
    { file, offset, size }: PayloadOf<typeof events.part>,
    bytes: Uint8Array,
  ): Promise<void> {
    const arrival = this.arriving.get(file);
    if (arrival?.from !== peer || arrival.offset !== offset || bytes.length === 0) return;
    // A redacted copy can be larger than the PDF that it was made from.
    if (size > 2 * LARGEST_FILE_BYTES) throw new UserError('A file in the drawing is too large.');
    arrival.offset += bytes.length;
    await files.append(arrival.path, bytes);
    if (arrival.offset < size) return void peer.send(events.want, { file, offset: arrival.offset });

    await files.move(arrival.path, `${this.drawing.folder}/${file}`);
    this.arriving.delete(file);
    this.whole.add(file);
    const { awaitedFiles } = this.drawing;
    awaitedFiles.set(awaitedFiles.get().filter((other) => other !== file));
    for (const asker of this.asking.get(file) ?? []) await this.serve(asker, file, 0);
    this.asking.delete(file);
  }

  private guard(work: Promise<void>): void {
    work.catch((error: unknown) => this.meeting.end('failed', messageOf(error)));
  }
}
