import type { Clock, Link, LivePayload, Peer, PeerStatus } from '@toolkit/link';
import { Derived } from '@toolkit/link/observable';
import { Meeting } from './meeting';
import {
  counterpartOf,
  endWords,
  inputOf,
  isGroupMode,
  isRealSeat,
  sameSeat,
  type EndReason,
  type Seat,
} from './modes';

export interface Invite {
  peerId: string;
  peerName: string;
  /** The inviter's own seat. */
  seat: Seat;
}

const RING_MS = 45_000;

/**
 * Who is in which live mode with this phone. Two phones meet when each has told the other of a seat
 * that matches, so nothing starts here until this phone's owner has opened or accepted it.
 */
export class MeetingDesk {
  /** Those that wait for the owner's answer. */
  readonly invites = new Derived<Invite[]>(() => [...this.waiting.values()]);

  private readonly waiting = new Map<string, Invite>();
  /** The last thing said to each peer, said again after a reconnection. */
  private readonly lastWord = new Map<string, () => void>();
  private known = new Map<string, PeerStatus>();
  private current?: Meeting;

  constructor(
    private readonly link: Link,
    private readonly clock: Clock,
  ) {
    link.on('invite', (invite, _, peer) => this.onInvite(invite, peer));
    link.on('hangup', (hangup, _, peer) => this.onHangup(hangup, peer));
    link.session.subscribe(() => this.onSession());
    this.onSession();
  }

  /** Ends any other meeting. `attach` runs before anyone is told, so that it misses no message. */
  open<T>(seat: Seat, peerIds: string[], attach: (meeting: Meeting) => T): T {
    this.current?.end();
    const meeting: Meeting = new Meeting(this.link, seat, (peers, reason) => {
      if (this.current === meeting) this.current = undefined;
      for (const peer of peers) this.sayOut(peer, seat, reason);
    });
    this.current = meeting;
    const attached = attach(meeting);
    for (const id of peerIds) this.invite(meeting, id);
    if (!isGroupMode(seat.mode))
      meeting.onEnd(this.clock.after(RING_MS, () => this.giveUp(meeting)));
    return attached;
  }

  invite(meeting: Meeting, peerId: string): void {
    const peer = this.link.peer(peerId);
    if (!peer || meeting !== this.current || meeting.includes(peerId)) return;
    if (sameSeat(this.waiting.get(peerId)?.seat, counterpartOf(meeting.seat)))
      return this.meet(meeting, peer);
    meeting.expect(peer);
    this.say(peer, () => peer.send('invite', { ...meeting.seat, reply: false }));
  }

  decline({ peerId, seat }: Invite, reason: EndReason = 'declined'): void {
    const peer = this.link.peer(peerId);
    if (peer && this.withdraw(peerId, seat))
      peer.send('hangup', { ...counterpartOf(seat), reason });
  }

  private say(peer: Peer, word: () => void): void {
    this.lastWord.set(peer.id, word);
    word();
  }

  private sayOut(peer: Peer, seat: Seat, reason: EndReason): void {
    this.say(peer, () => peer.send('hangup', { ...seat, reason }));
  }

  private meet(meeting: Meeting, peer: Peer, answer = true): void {
    const reply = (): unknown => peer.send('invite', { ...meeting.seat, reply: true });
    this.withdraw(peer.id);
    this.lastWord.set(peer.id, reply);
    if (answer) reply();
    meeting.admit(peer);
  }

  private withdraw(peerId: string, seat?: Seat): boolean {
    const invite = this.waiting.get(peerId);
    if (!invite || (seat && !sameSeat(invite.seat, seat))) return false;
    this.waiting.delete(peerId);
    this.invites.changed();
    return true;
  }

  private giveUp(meeting: Meeting): void {
    const [name] = meeting.state.get().awaited;
    if (name !== undefined) meeting.end('no-answer', endWords('no-answer', meeting.seat, name));
  }

  private onInvite({ reply, ...seat }: LivePayload<'invite'>, peer: Peer): void {
    if (!isRealSeat(seat)) return;
    const meeting = this.current;
    const mine = counterpartOf(seat);
    if (
      meeting &&
      sameSeat(meeting.seat, mine) &&
      (isGroupMode(seat.mode) || meeting.includes(peer.id))
    ) {
      return this.meet(meeting, peer, !reply);
    }
    // A peer that invites us to something else has left whatever it was in.
    if (!reply && meeting?.isMember(peer.id)) this.lose(peer.id, 'left');
    if (reply || this.current?.members().length) {
      peer.send('hangup', { ...mine, reason: reply ? 'left' : 'busy' });
    } else if (!sameSeat(this.waiting.get(peer.id)?.seat, seat)) {
      // An earlier hang-up, said again after a reconnection, would end this new invitation.
      if (!this.current?.includes(peer.id)) this.lastWord.delete(peer.id);
      this.waiting.set(peer.id, { peerId: peer.id, peerName: peer.status.get().name, seat });
      this.invites.changed();
    }
  }

  private onHangup({ reason, ...seat }: LivePayload<'hangup'>, peer: Peer): void {
    this.withdraw(peer.id, seat);
    if (sameSeat(this.current?.seat, counterpartOf(seat))) this.lose(peer.id, reason);
  }

  private lose(peerId: string, reason: EndReason): void {
    const meeting = this.current;
    if (!meeting?.includes(peerId)) return;
    const note = endWords(
      reason,
      counterpartOf(meeting.seat),
      this.known.get(peerId)?.name ?? 'The other phone',
    );
    const { seat } = meeting;
    const wasMember = meeting.isMember(peerId);
    const peer = this.link.peer(peerId);
    // A phone whose timers were paused has not noticed the silence, and must be told on its return.
    if (peer && reason === 'lost') this.sayOut(peer, seat, reason);
    else this.lastWord.delete(peerId);
    meeting.drop(peerId, note);
    const { members, awaited } = meeting.state.get();
    // A host's music plays on alone, but its microphone must not stay on for nobody.
    const isDeserted = members.length === 0 && (wasMember || awaited.length === 0);
    if (!(isGroupMode(seat.mode) && meeting.isHost) || (isDeserted && inputOf(seat)))
      meeting.end('left', note);
  }

  private onSession(): void {
    const { peers, state } = this.link.session.get();
    const present = new Map(
      peers.filter((peer) => peer.state !== 'closed').map((peer) => [peer.id, peer]),
    );
    const before = this.known;
    for (const id of before.keys()) {
      if (present.has(id)) continue;
      this.withdraw(id);
      this.lose(id, peers.some((peer) => peer.id === id) ? 'lost' : 'left');
    }
    this.known = present;
    if (state === 'idle') this.current?.end();
    for (const peer of present.values()) {
      const meeting = this.current;
      if (peer.state !== 'connected' || before.get(peer.id)?.state === 'connected') continue;
      this.lastWord.get(peer.id)?.();
      if (!before.has(peer.id) && meeting?.isHost && isGroupMode(meeting.seat.mode))
        this.invite(meeting, peer.id);
    }
  }
}
