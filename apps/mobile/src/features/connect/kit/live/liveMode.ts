import { atom, useAtomValue, type PrimitiveAtom } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { store } from '@/core/store';
import { keepRunning } from '@/device/background';
import { keepAwake } from '@/device/keepAwake';
import { beginActivity, type Activity } from '@/runtime/activities';
import type { Invite } from '@/runtime/connection/meetings/coordinator';
import type { Meeting, MeetingState } from '@/runtime/connection/meetings/meeting';
import {
  counterpartOf,
  inputOf,
  isGroupMode,
  type Mode,
  type Role,
} from '@/runtime/connection/meetings/modes';
import {
  acceptedInviteAtom,
  coordinatorAtom,
  shownModeAtom,
} from '@/runtime/connection/meetings/prompts';
import { linkAtom, useSession } from '@/runtime/connection/state';
import { hasCapability } from '@/runtime/capabilities';
import { ensurePermission } from '@/runtime/permissions';
import { UserError } from '@/core/errors';
import { askToChoose, askToConfirm } from '@/ui/dialogs';
import { attempt, notify } from '@/ui/notices';
import { useActive } from '@/ui/hooks/useActive';

export interface LiveMode<Engine> {
  mode: Mode;
  /** Does the mode's work until its meeting ends. */
  engine: (meeting: Meeting) => Engine;
  /** The bar that other screens show meanwhile. */
  activity: Pick<Activity, 'label' | 'icon'>;
  /** It goes on after its screen is closed, and with the display off. */
  runsOn?: boolean;
  /** Opening the screen invites the others, with this phone in this part. */
  opensAs?: Role;
}

export interface Live<Engine> {
  /** The latest meeting's engine and state. They stay after it ends, to say why it did. */
  engine: Engine;
  meeting: Meeting;
  state: MeetingState;
}

export interface LiveControls<Engine> {
  live: Live<Engine> | null;
  start: (part: Role) => Promise<void>;
}

async function whomToInvite(mode: Mode): Promise<string[]> {
  const peers =
    store
      .get(linkAtom)
      ?.session.get()
      .peers.filter(({ state }) => state !== 'closed') ?? [];
  if (isGroupMode(mode) || peers.length < 2) return peers.map(({ id }) => id);
  const options = peers.map(({ id, name }) => ({ value: [id], label: name }));
  return (await askToChoose({ title: 'Which phone?', options })) ?? [];
}

/** The bar's words for the mode that this phone is in. */
let presentMode: string | undefined;

const mayEndPresentMode = async (): Promise<boolean> =>
  presentMode === undefined ||
  askToConfirm({
    title: presentMode,
    message: 'A phone can be in only one live mode at a time.',
    confirm: 'End it',
    danger: true,
  });

/** Holds the link's small slices, the display and the bar for as long as the meeting lasts. */
function holdFor<Engine>(meeting: Meeting, { mode, activity, runsOn }: LiveMode<Engine>): void {
  presentMode = activity.label;
  meeting.onEnd(() => (presentMode = undefined));
  meeting.onEnd(beginActivity({ ...activity, tool: mode, stop: () => meeting.end() }));
  // Without it Android pauses timers in the background, and a lost link would never close the line.
  if (runsOn || inputOf(meeting.modeRole) === 'microphone') meeting.onEnd(keepRunning());
  if (mode !== 'music-group') meeting.onEnd(keepAwake());
  meeting.onSync((peer) => meeting.onEnd(peer.holdLive()));
}

/** The mode's own screen says why it ended. On any other, only its bar would vanish. */
function tellEndElsewhere(meeting: Meeting): void {
  meeting.state.subscribe(() => {
    const { ended, note } = meeting.state.get();
    if (ended && note && store.get(shownModeAtom) !== meeting.modeRole.mode) notify(note);
  });
}

async function begin<Engine>(
  liveMode: LiveMode<Engine>,
  liveAtom: PrimitiveAtom<Live<Engine> | null>,
  part: Role,
  invite?: Invite,
): Promise<void> {
  const coordinator = store.get(coordinatorAtom);
  const modeRole = { mode: liveMode.mode, part };
  const input = inputOf(modeRole);
  if (input && !hasCapability(input)) throw new UserError(`This device has no ${input}.`);
  const onDenied = (): void => invite && coordinator?.decline(invite, 'no-permission');
  if (input && !(await ensurePermission(input, onDenied))) return;
  if (invite && !coordinator?.invites.get().includes(invite))
    throw new UserError(`${invite.peerName} is no longer waiting.`);
  const peerIds =
    invite && !isGroupMode(modeRole.mode) ? [invite.peerId] : await whomToInvite(modeRole.mode);
  if (peerIds.length === 0 || !(invite ?? (await mayEndPresentMode()))) return;
  if (!screensOpen.has(modeRole.mode)) return;
  coordinator?.open(modeRole, peerIds, (meeting) => {
    holdFor(meeting, liveMode);
    tellEndElsewhere(meeting);
    const engine = liveMode.engine(meeting);
    const show = (): void => {
      const shown = store.get(liveAtom);
      if (!meeting.state.get().ended || shown?.meeting === meeting)
        store.set(liveAtom, { engine, meeting, state: meeting.state.get() });
    };
    meeting.state.subscribe(show);
    show();
  });
}

/** How many screens each mode has in the stack. */
const screensOpen = new Map<Mode, number>();

/** Makes the hook through which a mode's screen starts, follows and ends its meetings. */
export function defineLiveMode<Engine>(liveMode: LiveMode<Engine>): () => LiveControls<Engine> {
  const { mode, opensAs, runsOn } = liveMode;
  const liveAtom = atom<Live<Engine> | null>(null);
  const start = (part: Role): Promise<void> => begin(liveMode, liveAtom, part);

  function closeScreen(): void {
    const left = (screensOpen.get(mode) ?? 1) - 1;
    if (left > 0) return void screensOpen.set(mode, left);
    screensOpen.delete(mode);
    const live = store.get(liveAtom);
    if (runsOn && live && !live.state.ended) return;
    live?.meeting.end();
    store.set(liveAtom, null);
  }

  return function useLiveMode() {
    const live = useAtomValue(liveAtom);
    const accepted = useAtomValue(acceptedInviteAtom);
    const connected = useSession().state === 'connected';
    const active = useActive();

    useEffect(() => {
      screensOpen.set(mode, (screensOpen.get(mode) ?? 0) + 1);
      // Whatever ended while the screen was closed is out of date.
      if (store.get(liveAtom)?.state.ended) store.set(liveAtom, null);
      return closeScreen;
    }, []);

    useEffect(() => {
      if (!active) return;
      store.set(shownModeAtom, mode);
      return () => store.set(shownModeAtom, (shown) => (shown === mode ? null : shown));
    }, [active]);

    // A screen opened by accepting invites nobody, and no screen does so again after an outage.
    const mayInvite = useRef(accepted?.modeRole.mode !== mode);
    const inviteOthers = useEffectEvent(() => {
      if (opensAs && mayInvite.current && !store.get(liveAtom)) attempt(() => start(opensAs));
      mayInvite.current = false;
    });
    useEffect(() => void (connected && inviteOthers()), [connected]);

    useEffect(() => {
      if (accepted?.modeRole.mode !== mode || store.get(acceptedInviteAtom) !== accepted) return;
      store.set(acceptedInviteAtom, null);
      attempt(() => begin(liveMode, liveAtom, counterpartOf(accepted.modeRole).part, accepted));
    }, [accepted]);

    return { live, start };
  };
}
