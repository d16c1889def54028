import type { Link, Peer, Unsubscribe } from '@toolkit/link';
import type { LinkEvent } from '@toolkit/link/events';
import { Derived, Signal } from '@toolkit/link/observable';
import type { EndReason, ModeRole } from './modes';

export interface MeetingState {
  members: { id: string; name: string }[];
  /** The names of those invited who have not answered. */
  awaited: string[];
  /** Why someone is out, or why it ended. */
  note: string | null;
  ended: boolean;
}

/** This phone's mode and role in a live mode. Only peers whose owners accepted are heard, or sent anything. */
export class Meeting {
  readonly state = new Derived<MeetingState>(() => ({
    members: this.members().map((peer) => ({ id: peer.id, name: peer.status.get().name })),
    awaited: [...this.invited.values()].map(({ peer }) => peer.status.get().name),
    note: this.note,
    ended: this.ended,
  }));

  private readonly invited = new Map<string, { peer: Peer; stopWaiting: () => void }>();
  private readonly joined = new Map<string, Peer>();
  private readonly synced = new Signal<[Peer]>();
  private readonly cleanups: Unsubscribe[] = [];
  private note: string | null = null;
  private ended = false;

  constructor(
    readonly link: Link,
    readonly modeRole: ModeRole,
    private readonly tellParted: (peer: Peer, reason: EndReason) => void,
  ) {}

  get isHost(): boolean {
    return this.link.session.get().role === 'host';
  }

  members(): Peer[] {
    return [...this.joined.values()];
  }

  isMember(peerId: string): boolean {
    return this.joined.has(peerId);
  }

  includes(peerId: string): boolean {
    return this.joined.has(peerId) || this.invited.has(peerId);
  }

  send<P>(event: LinkEvent<P>, payload: NoInfer<P>): void {
    for (const peer of this.joined.values()) peer.send(event, payload);
  }

  on<P>(event: LinkEvent<P>, listener: (payload: P, bytes: Uint8Array, peer: Peer) => void): void {
    this.onEnd(
      this.link.on(
        event,
        (payload, bytes, peer) => void (this.isMember(peer.id) && listener(payload, bytes, peer)),
      ),
    );
  }

  /** When a member joins, and again after each reconnection, in which messages may have been lost. */
  onSync(listener: (peer: Peer) => void): void {
    this.onEnd(this.synced.subscribe(listener));
  }

  /** Runs at once if it has already ended. */
  onEnd(cleanup: () => void): void {
    if (this.ended) cleanup();
    else this.cleanups.push(cleanup);
  }

  end(reason: EndReason = 'left', note: string | null = null): void {
    if (this.ended) return;
    this.ended = true;
    this.note = note;
    for (const id of [...this.joined.keys(), ...this.invited.keys()]) this.part(id, reason);
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
    this.state.changed();
  }

  expect(peer: Peer, stopWaiting: () => void): void {
    this.invited.set(peer.id, { peer, stopWaiting });
    this.note = null;
    this.state.changed();
  }

  admit(peer: Peer): void {
    this.uninvite(peer.id);
    this.note = null;
    this.joined.set(peer.id, peer);
    this.state.changed();
    this.synced.emit(peer);
  }

  /** The peer is told `reason`, and this phone's owner reads `note`. */
  drop(peerId: string, reason: EndReason, note: string): void {
    this.part(peerId, reason);
    this.note = note;
    this.state.changed();
  }

  private uninvite(peerId: string): Peer | undefined {
    const invitation = this.invited.get(peerId);
    this.invited.delete(peerId);
    invitation?.stopWaiting();
    return invitation?.peer;
  }

  private part(peerId: string, reason: EndReason): void {
    const peer = this.uninvite(peerId) ?? this.joined.get(peerId);
    this.joined.delete(peerId);
    if (peer) this.tellParted(peer, reason);
  }
}
