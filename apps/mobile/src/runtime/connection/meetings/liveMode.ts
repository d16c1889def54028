import { ObservableValue } from '@toolkit/link/observable';
import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { UserError } from '@/core/errors';
import { store } from '@/core/store';
import { holdMicrophoneService } from '@/device/audio/microphone/service';
import { keepRunning } from '@/device/background';
import { keepAwake } from '@/device/keepAwake';
import { askToChoose } from '@/ui/dialogs';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { useObserved } from '@/ui/hooks/useObserved';
import { attempt, notify } from '@/ui/notices';
import { beginActivity } from '../../activities';
import { linkAtom, useSession } from '../state';
import type { Invite } from './coordinator';
import { ensureHardware } from './hardware';
import type { Meeting, MeetingPlan, MeetingState } from './meeting';
import { invitablePeers, type Mode } from './modes';
import { forgetMissedCall, mayEnd } from './prompts';
import { acceptedInviteAtom, coordinatorAtom, shownModeAtom, urlOf } from './state';

/** The latest meeting, with its engine and state. They stay after it ends, to say why it did. */
export interface Live<Engine> {
  engine: Engine;
  meeting: Meeting;
  state: MeetingState;
}

/** Whether the mode itself should show, rather than its lobby. */
export function isUnderWay<Engine>(live: Live<Engine> | null): live is Live<Engine> {
  if (!live || live.state.ended) return false;
  return live.state.members.length > 0 || live.meeting.staysAlone;
}

export interface StartOptions {
  /** Shown in the invitation. */
  about?: string;
  /** Whom to invite. Otherwise everyone in a group mode, and in any other the phone that the user picks. */
  peerIds?: string[];
}

async function whomToInvite({ group }: Mode): Promise<string[]> {
  const peers = invitablePeers(store.get(linkAtom)?.session.get().peers ?? []);
  if (peers.length === 0) throw new UserError('No other phone is connected.');
  if (group || peers.length === 1) return peers.map(({ id }) => id);
  const options = peers.map(({ id, name }) => ({ value: [id], label: name }));
  return (await askToChoose({ title: 'Which phone?', options })) ?? [];
}

/** Holds the link's small slices, the display and the bar for as long as the meeting lasts. */
function holdFor(meeting: Meeting): void {
  const { mode, rules } = meeting;
  const stop = (): void => meeting.end();
  meeting.onEnd(beginActivity({ label: rules.activity, icon: mode.icon, url: urlOf(mode), stop }));
  // Now, not on the answer: by then the caller may have locked the phone.
  if (rules.uses === 'microphone')
    meeting.onEnd(holdMicrophoneService({ title: rules.activity, button: 'End', onPress: stop }));
  // Without it Android pauses timers in the background, and a lost link would never close the line.
  if (rules.runsOn || rules.uses) meeting.onEnd(keepRunning());
  if (!rules.letsScreenSleep) meeting.onEnd(keepAwake());
  if (mode.streams) meeting.onJoin((peer) => meeting.onEnd(peer.holdLive()));
  if (mode.rings) meeting.onJoin(({ id }) => forgetMissedCall(id));
}

/** A mode with its engine, which does the mode's work until its meeting ends. */
export class LiveMode<Role extends string, Engine, Given> {
  readonly live = new ObservableValue<Live<Engine> | null>(null);
  private screensOpen = 0;

  constructor(
    readonly mode: Mode<Role>,
    private readonly createEngine: (meeting: Meeting, given: Given) => Engine,
  ) {}

  /** Invites, with this phone in `role`. */
  async start(role: Role, given: Given, { about, peerIds }: StartOptions = {}): Promise<void> {
    const hadScreen = this.screensOpen > 0;
    if (!(await ensureHardware(this.mode.roles[role]))) return;
    const invited = peerIds ?? (await whomToInvite(this.mode));
    if (invited.length === 0 || !(await mayEnd(store.get(coordinatorAtom)?.underWay))) return;
    if (!hadScreen || this.screensOpen > 0) this.open({ role, about }, invited, given);
  }

  async accept(invite: Invite, given: Given): Promise<void> {
    const { peerId, peerName, role, about } = invite;
    if (!store.get(coordinatorAtom)?.invites.get().includes(invite))
      throw new UserError(`${peerName} is no longer waiting.`);
    const invited = this.mode.group ? await whomToInvite(this.mode) : [peerId];
    this.open({ role, about, invitedBy: peerId }, invited, given);
  }

  /** Counts one of its screens as open, until the returned function is called. */
  openScreen(): () => void {
    // Whatever ended while the screen was closed is out of date.
    if (this.screensOpen++ === 0 && this.live.get()?.state.ended) this.live.set(null);
    return () => {
      const live = this.live.get();
      if (--this.screensOpen > 0 || (live?.meeting.rules.runsOn && !live.state.ended)) return;
      live?.meeting.end();
      this.live.set(null);
    };
  }

  private open(plan: Omit<MeetingPlan, 'mode'>, peerIds: string[], given: Given): void {
    store.get(coordinatorAtom)?.open({ ...plan, mode: this.mode }, peerIds, (meeting) => {
      holdFor(meeting);
      const engine = this.createEngine(meeting, given);
      const show = (): void => {
        const state = meeting.state.get();
        this.live.set({ engine, meeting, state });
        // The mode's own screen says why it ended. On any other, only its bar would vanish.
        if (state.ended && state.note && store.get(shownModeAtom) !== this.mode.id)
          notify(state.note);
      };
      meeting.state.subscribe(show);
      show();
    });
  }
}

/** `given` is whatever the mode's screen hands to the engine, such as the drawing to share. */
export const defineLiveMode = <Role extends string, Engine, Given = void>(
  mode: Mode<Role>,
  createEngine: (meeting: Meeting, given: Given) => Engine,
): LiveMode<Role, Engine, Given> => new LiveMode(mode, createEngine);

export interface LiveControls<Role, Engine> {
  live: Live<Engine> | null;
  start: (role: Role, options?: StartOptions) => Promise<void>;
}

/**
 * For the mode's screen: follows its meeting, and takes up an invitation that the owner accepted.
 * With `opensAs`, opening the screen invites the others, with this phone in that role.
 */
export function useLiveMode<Role extends string, Engine, Given>(
  liveMode: LiveMode<Role, Engine, Given>,
  { given, opensAs }: { given?: NoInfer<Given>; opensAs?: NoInfer<Role> } = {},
): LiveControls<Role, Engine> {
  const { id, title } = liveMode.mode;
  const live = useObserved(liveMode.live);
  const accepted = useAtomValue(acceptedInviteAtom);
  const connected = invitablePeers(useSession().peers).length > 0;
  const focused = useIsFocused();
  const start: LiveControls<Role, Engine>['start'] = (role, options) =>
    liveMode.start(role, given as Given, options);

  useEffect(() => liveMode.openScreen(), [liveMode]);
  useLeaveGuard(isUnderWay(live) && !live.meeting.rules.runsOn, {
    title: `Leave ${title}?`,
    message: 'Leaving this screen ends it on this phone.',
    confirm: 'Leave',
    cancel: 'Stay',
    danger: true,
  });

  useEffect(() => {
    if (!focused) return;
    store.set(shownModeAtom, id);
    return () => store.set(shownModeAtom, (shown) => (shown === id ? null : shown));
  }, [focused, id]);

  // A screen opened by accepting invites nobody, and no screen does so again after an outage.
  const mayInvite = useRef(accepted?.mode.id !== id);
  const inviteOthers = useEffectEvent(() => {
    if (opensAs && mayInvite.current && !liveMode.live.get()) attempt(() => start(opensAs));
    mayInvite.current = false;
  });
  useEffect(() => void (connected && inviteOthers()), [connected]);

  const takeUp = useEffectEvent((invite: Invite) => {
    store.set(acceptedInviteAtom, null);
    attempt(() => liveMode.accept(invite, given as Given));
  });
  useEffect(() => {
    if (focused && accepted?.mode.id === id) takeUp(accepted);
  }, [accepted, focused, id]);

  return { live, start };
}
