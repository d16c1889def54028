import type { Clock, Link, Peer, PeerStatus } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { Derived } from '@toolkit/link/observable';
import { liveEvents } from './liveEvents';
import { Meeting } from './meeting';
import {
  counterpartOf,
  endWords,
  inputOf,
  isGroupMode,
  isValidModeRole,
  isRefusal,
  sameModeRole,
  type EndReason,
  type ModeRole,
} from './modes';

export interface Invite {
  peerId: string;
  peerName: string;
  /** The inviter's own mode and role. */
  modeRole: ModeRole;
}

const RING_MS = 45_000;

/**
 * Who is in which live mode with this phone. Two phones meet when each has told the other of a mode and role
 * that matches, so nothing starts here until this phone's owner has opened or accepted it.
 */
export class MeetingCoordinator {
  /** Those that wait for the owner's answer. */
  readonly invites = new Derived<Invite[]>(() => [...this.waiting.values()]);

  private readonly waiting = new Map<string, Invite>();
  private readonly partings = new WeakMap<Peer, PayloadOf<typeof liveEvents.hangup>>();
  private known = new Map<string, PeerStatus>();
  private current?: Meeting;

  constructor(
    private readonly link: Link,
    private readonly clock: Clock,
  ) {
    link.on(liveEvents.invite, (invite, _, peer) => this.onInvite(invite, peer));
    link.on(liveEvents.hangup, (hangup, _, peer) => this.onHangup(hangup, peer));
    link.session.subscribe(() => this.onSession());
    this.onSession();
  }

  /** Ends any other meeting. `attach` runs before anyone is told, so that it misses no message. */
  open<T>(modeRole: ModeRole, peerIds: string[], attach: (meeting: Meeting) => T): T {
    this.current?.end();
    const meeting = new Meeting(this.link, modeRole, (peer, reason) => {
      this.partings.set(peer, { ...modeRole, reason });
      this.tellStanding(peer);
    });
    this.current = meeting;
    meeting.onEnd(() => (this.current = undefined));
    const attached = attach(meeting);
    for (const id of peerIds) this.invite(meeting, id);
    return attached;
  }

  invite(meeting: Meeting, peerId: string): void {
    const peer = this.link.peer(peerId);
    if (!peer || meeting !== this.current || meeting.includes(peerId)) return;
    if (sameModeRole(this.waiting.get(peerId)?.modeRole, counterpartOf(meeting.modeRole)))
      return this.meet(meeting, peer);
    meeting.expect(
      peer,
      this.clock.after(RING_MS, () => this.lose(peerId, 'no-answer')),
    );
    this.tellStanding(peer);
  }

  decline({ peerId, modeRole }: Invite, reason: EndReason = 'declined'): void {
    if (!sameModeRole(this.waiting.get(peerId)?.modeRole, modeRole)) return;
    this.withdraw(peerId);
    this.link.peer(peerId)?.send(liveEvents.hangup, { ...counterpartOf(modeRole), reason });
  }

  /**
   * Said at each change, and again on each new connection. It replaces all that was said before, so
   * it does not matter what an outage lost.
   */
  private tellStanding(peer: Peer): void {
    const meeting = this.current;
    const parting = this.partings.get(peer);
    if (meeting?.includes(peer.id))
      peer.send(liveEvents.invite, { ...meeting.modeRole, reply: meeting.isMember(peer.id) });
    else if (parting) peer.send(liveEvents.hangup, parting);
  }

  private meet(meeting: Meeting, peer: Peer, answer = true): void {
    const { modeRole } = meeting;
    this.withdraw(peer.id);
    if (answer) peer.send(liveEvents.invite, { ...modeRole, reply: true });
    meeting.admit(peer);
    for (const other of this.invites.get())
      if (!isGroupMode(modeRole.mode) || other.modeRole.mode !== modeRole.mode)
        this.decline(other, 'busy');
  }

  private withdraw(peerId: string): void {
    if (this.waiting.delete(peerId)) this.invites.changed();
  }

  private onInvite({ reply, ...modeRole }: PayloadOf<typeof liveEvents.invite>, peer: Peer): void {
    if (!isValidModeRole(modeRole)) return;
    const meeting = this.current;
    const mine = counterpartOf(modeRole);
    const isWelcome = meeting?.includes(peer.id) || (isGroupMode(modeRole.mode) && !reply);
    if (meeting && isWelcome && sameModeRole(meeting.modeRole, mine))
      return this.meet(meeting, peer, !reply);
    // A peer that speaks of another mode and role has left whatever it was in.
    if (meeting?.isMember(peer.id)) this.lose(peer.id, 'left');
    if (reply || this.current?.members().length) {
      this.withdraw(peer.id);
      if (!reply) peer.send(liveEvents.hangup, { ...mine, reason: 'busy' });
    } else if (!sameModeRole(this.waiting.get(peer.id)?.modeRole, modeRole)) {
      this.waiting.set(peer.id, { peerId: peer.id, peerName: peer.status.get().name, modeRole });
      this.invites.changed();
    }
  }

  /** Only a refusal answers an invitation: any other hang-up that crosses one is of an earlier meeting. */
  private onHangup({ reason, ...modeRole }: PayloadOf<typeof liveEvents.hangup>, peer: Peer): void {
    const meeting = this.current;
    if (isRefusal(reason)) {
      if (sameModeRole(meeting?.modeRole, counterpartOf(modeRole))) this.lose(peer.id, reason);
      return;
    }
    this.withdraw(peer.id);
    if (meeting?.isMember(peer.id)) this.lose(peer.id, reason);
  }

  private lose(peerId: string, reason: EndReason): void {
    const meeting = this.current;
    if (!meeting?.includes(peerId)) return;
    const { modeRole } = meeting;
    const name = this.known.get(peerId)?.name ?? 'The other phone';
    const note = endWords(reason, counterpartOf(modeRole), name);
    const wasMember = meeting.isMember(peerId);
    meeting.drop(peerId, reason === 'lost' ? reason : 'left', note);
    const { members, awaited } = meeting.state.get();
    // A host's music plays on alone, but its microphone must not stay on for nobody.
    const isDeserted = members.length === 0 && (wasMember || awaited.length === 0);
    if (!(isGroupMode(modeRole.mode) && meeting.isHost) || (isDeserted && inputOf(modeRole)))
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
    for (const status of present.values()) {
      const peer = this.link.peer(status.id);
      // A guest may redial before the host has missed it, and then only the status object is new.
      if (!peer || status.state !== 'connected' || status === before.get(status.id)) continue;
      this.tellStanding(peer);
      const meeting = this.current;
      if (!before.has(peer.id) && meeting?.isHost && isGroupMode(meeting.modeRole.mode))
        this.invite(meeting, peer.id);
    }
  }
}
