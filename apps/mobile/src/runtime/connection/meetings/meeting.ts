import type { Link, Peer, Unsubscribe } from '@toolkit/link';
import type { LinkEvent } from '@toolkit/link/events';
import { Derived, Signal } from '@toolkit/link/observable';
import { hangup, invite, LONGEST_TEXT, type EndReason } from './events';
import { rulesOf, type Mode, type RoleRules } from './modes';

export interface MeetingState {
  members: { id: string; name: string }[];
  /** The names of those invited who have not answered. */
  awaited: string[];
  /** The name of the peer that may come and go. */
  returning: string | null;
  /** Why someone is out, or why it ended. */
  note: string | null;
  ended: boolean;
}

export interface MeetingPlan {
  mode: Mode;
  role: string;
  /** Shown in its invitations, such as a drawing's title. */
  about?: string;
  /** The peer whose invitation this phone accepted. */
  invitedBy?: string;
}

const nameOf = (peer: Peer): string => peer.status.get().name;

/** This phone's part in a live mode. Only peers whose owners accepted are heard, or sent anything. */
export class Meeting {
  readonly state = new Derived<MeetingState>(() => ({
    members: this.members().map((peer) => ({ id: peer.id, name: nameOf(peer) })),
    awaited: [...this.invited.values()].map(({ peer }) => nameOf(peer)),
    returning: this.returning && nameOf(this.returning),
    note: this.note,
    ended: this.ended,
  }));
  readonly mode: Mode;
  readonly role: string;
  readonly rules: RoleRules;
  readonly invitedBy: string | null;
  /** As its mode says, until its engine says otherwise. */
  outlastsOutage: boolean;

  private readonly about: string;
  private readonly invited = new Map<string, { peer: Peer; stopWaiting: () => void }>();
  private readonly joined = new Map<string, Peer>();
  private readonly arrivals = new Signal<[Peer]>();
  private readonly departures = new Signal<[Peer, EndReason]>();
  private readonly synced = new Signal<[Peer]>();
  private readonly cleanups: Unsubscribe[] = [];
  private returning: Peer | null = null;
  private note: string | null = null;
  private ended = false;

  constructor(
    readonly link: Link,
    { mode, role, about = '', invitedBy }: MeetingPlan,
  ) {
    this.mode = mode;
    this.role = role;
    this.rules = rulesOf(mode, role);
    this.about = about.slice(0, LONGEST_TEXT);
    this.invitedBy = invitedBy ?? null;
    this.outlastsOutage = mode.outlastsOutage ?? false;
  }

  get isHost(): boolean {
    return this.link.session.get().role === 'host';
  }

  /** Whether it goes on with no member. */
  get staysAlone(): boolean {
    return this.returning !== null || (this.isHost && this.mode.hostStaysAlone === true);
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

  /** Lets one peer leave and come back with no question, until the end. Null takes that back. */
  letReturn(peer: Peer | null): void {
    this.returning = peer;
    this.outlastsOutage = peer !== null;
    if (this.staysAlone || this.joined.size > 0) this.state.changed();
    else this.end('left', this.note);
  }

  mayReturn(peerId: string): boolean {
    return this.returning?.id === peerId;
  }

  send<P>(event: LinkEvent<P>, payload: NoInfer<P>, bytes?: Uint8Array): void {
    for (const peer of this.joined.values()) peer.send(event, payload, bytes);
  }

  on<P>(event: LinkEvent<P>, listener: (payload: P, bytes: Uint8Array, peer: Peer) => void): void {
    this.onEnd(
      this.link.on(
        event,
        (payload, bytes, peer) => void (this.isMember(peer.id) && listener(payload, bytes, peer)),
      ),
    );
  }

  onJoin(listener: (peer: Peer) => void): void {
    this.onEnd(this.arrivals.subscribe(listener));
  }

  /** When a member goes or is lost, but not when this phone ends the meeting. */
  onLeave(listener: (peer: Peer, reason: EndReason) => void): void {
    this.onEnd(this.departures.subscribe(listener));
  }

  /** When a member joins, and after each reconnection, in which live events may have been lost. */
  onSync(listener: (peer: Peer) => void): void {
    this.onEnd(this.synced.subscribe(listener));
  }

  /** Runs at once if it has already ended. */
  onEnd(cleanup: () => void): void {
    if (this.ended) cleanup();
    else this.cleanups.push(cleanup);
  }

  /** The others are told `reason`, and this phone's owner reads `note`. */
  end(reason: EndReason = 'left', note: string | null = null): void {
    if (this.ended) return;
    this.ended = true;
    this.note = note;
    this.returning = null;
    for (const id of [...this.joined.keys(), ...this.invited.keys()]) this.hangUpOn(id, reason);
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
    this.state.changed();
  }

  // The rest is for the coordinator.

  expect(peer: Peer, stopWaiting: () => void): void {
    this.invited.set(peer.id, { peer, stopWaiting });
    this.sendInvite(peer, false);
    this.note = null;
    this.state.changed();
  }

  /** `answer` is false where the peer's own message was the answer. */
  admit(peer: Peer, answer: boolean): void {
    if (answer) this.sendInvite(peer, true);
    if (this.isMember(peer.id)) return;
    this.uninvite(peer.id);
    this.note = null;
    this.joined.set(peer.id, peer);
    this.state.changed();
    this.arrivals.emit(peer);
    this.synced.emit(peer);
  }

  resync(peer: Peer): void {
    // Its name may have changed.
    this.state.changed();
    this.synced.emit(peer);
  }

  drop(peerId: string, reason: EndReason, note: string): void {
    const member = this.joined.get(peerId);
    this.hangUpOn(peerId, reason === 'lost' ? reason : 'left');
    this.note = note;
    this.state.changed();
    if (member) this.departures.emit(member, reason);
  }

  private sendInvite(peer: Peer, reply: boolean): void {
    peer.send(invite, { mode: this.mode.id, role: this.role, about: this.about, reply });
  }

  private uninvite(peerId: string): Peer | undefined {
    const invitation = this.invited.get(peerId);
    this.invited.delete(peerId);
    invitation?.stopWaiting();
    return invitation?.peer;
  }

  private hangUpOn(peerId: string, reason: EndReason): void {
    const peer = this.uninvite(peerId) ?? this.joined.get(peerId);
    this.joined.delete(peerId);
    peer?.send(hangup, { mode: this.mode.id, role: this.role, reason });
  }
}
