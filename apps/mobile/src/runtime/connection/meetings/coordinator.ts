import type { Clock, Link, Peer, PeerStatus } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { Derived } from '@toolkit/link/observable';
import { endWords } from './endWords';
import * as events from './events';
import type { EndReason } from './events';
import { Meeting, type MeetingPlan } from './meeting';
import { LIVE_MODES, type Mode } from './modes';

export interface Invite {
  peerId: string;
  peerName: string;
  mode: Mode;
  /** The role that this phone is asked to take. */
  role: string;
  about: string;
}

const RING_MS = 45_000;
const REFUSALS: EndReason[] = [
  'declined',
  'busy',
  'no-answer',
  'no-permission',
  'no-hardware',
  'unknown-mode',
];

/**
 * Who is in which live mode with this phone. Two phones meet when each has told the other of a
 * matching mode and role, so nothing starts here until this phone's owner has opened or accepted it.
 */
export class MeetingCoordinator {
  /** Those that wait for the owner's answer. */
  readonly invites = new Derived<Invite[]>(() => [...this.waiting.values()]);

  private readonly waiting = new Map<string, Invite>();
  private known = new Map<string, PeerStatus>();
  private current?: Meeting;
  /** Those who left or declined the present meeting. Only the owner invites them again. */
  private readonly optedOut = new Set<string>();

  constructor(
    private readonly link: Link,
    private readonly clock: Clock,
    private readonly knownModes: () => readonly Mode[],
  ) {
    link.on(
      events.invite,
      (invite, _, peer) => peer.can(LIVE_MODES) && this.onInvite(invite, peer),
    );
    link.on(events.hangup, (hangup, _, peer) => this.onHangup(hangup, peer));
    link.onPeer((peer) => peer.onRestart(() => this.onRestart(peer)));
    link.session.subscribe(() => this.onSession());
    link.declare(LIVE_MODES);
    this.onSession();
  }

  /** The meeting that is under way, which another would end. */
  get underWay(): Meeting | undefined {
    const meeting = this.current;
    return meeting?.staysAlone || meeting?.members().length ? meeting : undefined;
  }

  /** Ends any other meeting. `attach` runs before anyone is told, so that it misses no message. */
  open<T>(plan: MeetingPlan, peerIds: string[], attach: (meeting: Meeting) => T): T {
    this.current?.end();
    const meeting = new Meeting(this.link, plan);
    this.current = meeting;
    this.optedOut.clear();
    meeting.onEnd(() => (this.current = undefined));
    const attached = attach(meeting);
    for (const id of peerIds) this.invite(meeting, id);
    return attached;
  }

  invite(meeting: Meeting, peerId: string): void {
    const peer = this.link.peer(peerId);
    if (!peer?.can(LIVE_MODES) || meeting !== this.current || meeting.includes(peerId)) return;
    const asked = this.waiting.get(peerId);
    if (asked?.mode.id === meeting.mode.id && asked.role === meeting.role)
      return this.meet(meeting, peer, true);
    meeting.expect(
      peer,
      this.clock.after(RING_MS, () => this.lose(peerId, 'no-answer')),
    );
  }

  decline(invite: Invite, reason: EndReason = this.underWay ? 'busy' : 'declined'): void {
    const { peerId, mode, role } = invite;
    if (this.waiting.get(peerId) !== invite) return;
    this.withdraw(peerId);
    this.link.peer(peerId)?.send(events.hangup, { mode: mode.id, role, reason });
  }

  private meet(meeting: Meeting, peer: Peer, answer: boolean): void {
    this.withdraw(peer.id);
    this.optedOut.delete(peer.id);
    meeting.admit(peer, answer);
  }

  private withdraw(peerId: string): void {
    if (this.waiting.delete(peerId)) this.invites.changed();
  }

  /** The present meeting, if a peer in this mode and role would fit it. */
  private meetingFor({ mode, role }: { mode: string; role: string }): Meeting | undefined {
    const meeting = this.current;
    return meeting?.mode.id === mode && meeting.rules.meets === role ? meeting : undefined;
  }

  private onInvite(invite: PayloadOf<typeof events.invite>, peer: Peer): void {
    const meeting = this.meetingFor(invite);
    const mayWalkIn = !invite.reply && (meeting?.mode.group || meeting?.mayReturn(peer.id));
    if (meeting && (meeting.includes(peer.id) || mayWalkIn))
      return this.meet(meeting, peer, !invite.reply);
    // A reply that fits no meeting crossed this phone's hang-up.
    if (!invite.reply) this.askOwner(invite, peer);
  }

  private askOwner(invite: PayloadOf<typeof events.invite>, peer: Peer): void {
    const mode = this.knownModes().find(({ id }) => id === invite.mode);
    const role = mode?.roles[invite.role]?.meets;
    if (!mode || !role)
      return void peer.send(events.hangup, { mode: invite.mode, role: '', reason: 'unknown-mode' });
    const peerName = peer.status.get().name;
    this.waiting.set(peer.id, { peerId: peer.id, peerName, mode, role, about: invite.about });
    this.invites.changed();
  }

  /** Only a refusal answers an invitation: any other hang-up that crosses one is of an earlier meeting. */
  private onHangup(hangup: PayloadOf<typeof events.hangup>, peer: Peer): void {
    const { mode, reason } = hangup;
    if (!REFUSALS.includes(reason)) {
      this.withdraw(peer.id);
      if (this.current?.isMember(peer.id)) this.lose(peer.id, reason);
    } else if (reason === 'unknown-mode' ? this.current?.mode.id === mode : this.meetingFor(hangup))
      this.lose(peer.id, reason);
  }

  /** It remembers no meeting, so it is treated as a newcomer. */
  private onRestart({ id }: Peer): void {
    this.withdraw(id);
    this.lose(id, 'lost');
    this.known.delete(id);
  }

  private lose(peerId: string, reason: EndReason, name = this.known.get(peerId)?.name): void {
    const meeting = this.current;
    if (!meeting?.includes(peerId)) return;
    const note = endWords(reason, meeting.mode, meeting.rules.meets, name ?? 'The other phone');
    const wasMember = meeting.isMember(peerId);
    if (reason === 'left' || reason === 'declined') this.optedOut.add(peerId);
    meeting.drop(peerId, reason, note);
    const { members, awaited } = meeting.state.get();
    const isDeserted = members.length === 0 && (wasMember || awaited.length === 0);
    if (isDeserted && !meeting.staysAlone) meeting.end('left', note);
  }

  private onSession(): void {
    const { peers, state } = this.link.session.get();
    if (state === 'idle') this.current?.end('disconnected', 'You disconnected.');
    const before = this.known;
    this.known = new Map(peers.map((peer) => [peer.id, peer]));
    for (const { id, name } of before.values()) {
      if (this.known.has(id)) continue;
      this.withdraw(id);
      this.lose(id, 'disconnected', name);
      if (this.current?.mayReturn(id)) this.current.letReturn(null);
    }
    for (const status of peers) {
      if (status.state === 'closed') this.onSilent(status.id);
      // A guest may redial before the host has missed it, and then only the status object is new.
      else if (status.state === 'connected' && status !== before.get(status.id))
        this.onConnected(status.id, (before.get(status.id)?.state ?? 'closed') === 'closed');
    }
  }

  private onSilent(peerId: string): void {
    const invite = this.waiting.get(peerId);
    if (invite) this.decline(invite, 'no-answer');
    const meeting = this.current;
    if (!meeting?.outlastsOutage || !meeting.isMember(peerId)) this.lose(peerId, 'lost');
    else if (!this.link.session.get().redialling) this.link.reconnect();
  }

  private onConnected(peerId: string, isNew: boolean): void {
    const [meeting, peer] = [this.current, this.link.peer(peerId)];
    if (!meeting || !peer) return;
    if (meeting.isMember(peerId)) meeting.resync(peer);
    else if (isNew && meeting.isHost && meeting.mode.group && !this.optedOut.has(peerId))
      this.invite(meeting, peerId);
  }
}
