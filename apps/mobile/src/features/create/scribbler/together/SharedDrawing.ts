import type { Peer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { ObservableValue } from '@toolkit/link/observable';
import { oneAtATime } from '@/core/async';
import { messageOf, UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { editorOf } from '../../kit/editor/DrawingEditor';
import { hidesSomething, redactionsAmong } from '../../kit/sketch/content';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import type { Change, Replica } from '../../kit/sketch/Replica';
import { ChangeStream } from './ChangeStream';
import * as events from './events';
import { Presence } from './Presence';
import { SharedFiles } from './SharedFiles';

export type Offer = PayloadOf<typeof events.offer>;

export interface Copies {
  /** This device's copy of a drawing that is offered. */
  open: (offer: Offer) => Promise<OpenDrawing>;
  /** Keeps the drawing as it is now, since undo cannot reverse what `name` is about to erase. */
  keep: (drawing: OpenDrawing, name: string) => Promise<void>;
}

/** So many marks gone at once are a clearing. */
const MANY_MARKS = 25;

const offerOf = (drawing: OpenDrawing): Offer => {
  const { sharedId = '', name } = drawing.record();
  return { sharedId, name };
};

function marksLost(replica: Replica, changes: readonly Change[]): number {
  const gone = changes.flatMap(({ remove = [] }) => remove).filter(({ id }) => replica.mark(id));
  const pieces = changes.flatMap(({ remove, add = [] }) => (remove ? add : []));
  return gone.length - pieces.filter(({ id }) => !replica.mark(id)).length;
}

/** Undo can bring back a box together with what it covers, and a late joiner gets a PDF whole. */
function hides({ add = [], pages = [] }: Change): boolean {
  const cutsPdf = pages.some(({ removed, source }) => removed && source !== undefined);
  return cutsPdf || redactionsAmong(add).length > 0;
}

/**
 * Keeps one drawing the same on every device in a meeting. Two devices send each other all that
 * they have once they agree on the drawing, and then each change. The host passes changes on.
 */
export class SharedDrawing {
  /** Null until the drawing is agreed, and after the end. */
  readonly presence = new ObservableValue<Presence | null>(null);
  private readonly streams = new Map<string, ChangeStream>();
  private files?: SharedFiles;

  /** The device that invites gives its drawing. Any other opens its own copy of what it is offered. */
  constructor(
    private readonly meeting: Meeting,
    private drawing: OpenDrawing | undefined,
    private readonly copies: Copies,
  ) {
    const inTurn = oneAtATime();
    const fail = (error: unknown): void => meeting.end('failed', messageOf(error));
    if (drawing && meeting.isHost) inTurn(() => this.attach(drawing)).catch(fail);
    meeting.onJoin((peer) => void (this.drawing && peer.send(events.offer, offerOf(this.drawing))));
    meeting.on(
      events.offer,
      (offer, _, peer) => void inTurn(() => this.consider(offer, peer)).catch(fail),
    );
    meeting.on(
      events.changes,
      (slice, _, peer) => void inTurn(() => this.receive(slice, peer)).catch(fail),
    );
    meeting.onSync(
      (peer) => void (this.streams.has(peer.id) && this.presence.get()?.catchUp(peer)),
    );
    meeting.onLeave(({ id }) => this.closeStream(id));
    meeting.onEnd(() => {
      for (const id of this.streams.keys()) this.closeStream(id);
      this.presence.set(null);
    });
  }

  /** When host and guest invite each other at once, the host's drawing is the one. */
  private async consider(offer: Offer, peer: Peer): Promise<void> {
    const { meeting } = this;
    const isOther = this.drawing?.record().sharedId !== offer.sharedId;
    if (isOther && (this.files || !meeting.isMember(peer.id))) return;
    const drawing = isOther || !this.drawing ? await this.copies.open(offer) : this.drawing;
    if (!this.files) await this.attach(drawing);
    if (isOther) meeting.send(events.offer, offerOf(drawing));
    if (!meeting.isMember(peer.id) || this.streams.has(peer.id)) return;

    const stream = new ChangeStream(peer);
    this.streams.set(peer.id, stream);
    stream.send(drawing.sketch.replica.history());
    this.files?.askForAwaited(peer);
    this.presence.get()?.catchUp(peer);
    if (isOther) this.presence.get()?.follow(peer.id);
  }

  private async attach(drawing: OpenDrawing): Promise<void> {
    const { meeting, streams } = this;
    const present = (await files.list(drawing.folder)).map(({ name }) => name);
    if (meeting.state.get().ended) return;
    // A guest that invites can go on editing while it waits for the answer.
    if (drawing === this.drawing && hidesSomething(drawing.sketch.content.get()))
      return this.leaveToHide();
    this.drawing = drawing;
    this.files = new SharedFiles(meeting, drawing, present);
    meeting.onEnd(
      drawing.sketch.changed.subscribe((changes, from) => {
        if (!from && changes.some(hides)) return this.leaveToHide();
        for (const [id, stream] of streams) if (id !== from) stream.send(changes);
      }),
    );
    const peers = (): Peer[] => [...streams.values()].map(({ peer }) => peer);
    this.presence.set(new Presence(meeting, editorOf(drawing), peers));
  }

  private leaveToHide(): void {
    this.meeting.end('left', 'Sharing has stopped, so that what you hid stays here. Invite again.');
  }

  private closeStream(peerId: string): void {
    this.streams.get(peerId)?.close();
    this.streams.delete(peerId);
  }

  private async receive(slice: PayloadOf<typeof events.changes>, peer: Peer): Promise<void> {
    const [{ drawing }, stream, { name }] = [this, this.streams.get(peer.id), peer.status.get()];
    if (!drawing || !stream) return;
    // The first changes were made while apart, and so unseen.
    const notable = stream.hasDelivered ? MANY_MARKS : 1;
    const changes = stream.receive(slice);
    if (!changes)
      throw new UserError(`${name} sent what this Toolkit cannot read. Update both phones.`);
    if (marksLost(drawing.sketch.replica, changes) >= notable)
      await this.copies.keep(drawing, name);
    drawing.sketch.merge(changes, peer.id);
  }
}
