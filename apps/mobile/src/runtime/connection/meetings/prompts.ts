import { router } from 'expo-router';
import { formatTimeOfDay } from '@/core/dates';
import { store } from '@/core/store';
import { haptic } from '@/device/haptics';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { beginActivity } from '../../activities';
import { ringAndAsk } from '../../alarm';
import { askAboutEach } from '../askAboutEach';
import type { Invite, MeetingCoordinator } from './coordinator';
import { ensureHardware, missingHardware } from './hardware';
import type { Meeting } from './meeting';
import { rulesOf } from './modes';
import { acceptedInviteAtom, coordinatorAtom, shownModeAtom, urlOf } from './state';

export const mayEnd = async (meeting: Meeting | undefined): Promise<boolean> =>
  !meeting ||
  askToConfirm({
    title: meeting.rules.activity,
    message: 'A phone can be in only one live mode at a time.',
    confirm: 'End it',
    danger: true,
  });

/** What takes away each peer's missed call. */
const missedCalls = new Map<string, () => void>();

/** A bar on every screen, until it is dismissed or the two phones meet. */
function showMissedCall({ peerId, peerName, mode }: Invite): void {
  forgetMissedCall(peerId);
  const hide = beginActivity({
    label: `Missed call from ${peerName}, ${formatTimeOfDay(new Date())}`,
    icon: 'mc:phone-missed',
    url: urlOf(mode),
    everywhere: true,
    stop: () => hide(),
    stopLabel: 'Dismiss',
  });
  missedCalls.set(peerId, hide);
}

export const forgetMissedCall = (peerId: string): void => missedCalls.get(peerId)?.();

/** The question names the meeting that accepting would end. */
function ask(invite: Invite, present: Meeting | undefined, signal: AbortSignal): Promise<boolean> {
  const { mode, role, peerName, about } = invite;
  const { title, message } = rulesOf(mode, role).invitation(peerName, about);
  const question = {
    title,
    message: present ? `${message} ${present.mode.title} will end.` : message,
    confirm: present ? 'End and accept' : 'Accept',
    cancel: 'Decline',
    signal,
  };
  if (mode.rings) return ringAndAsk({ ...question, icon: mode.icon });
  haptic('warn');
  return askToConfirm(question);
}

async function askAbout(
  coordinator: MeetingCoordinator,
  invite: Invite,
  signal: AbortSignal,
): Promise<void> {
  const { mode, role, peerId, peerName } = invite;
  const rules = rulesOf(mode, role);
  const missing = missingHardware(rules);
  if (missing) {
    notify(`${peerName} invited you, but this device has no ${missing}.`);
    return coordinator.decline(invite, 'no-hardware');
  }
  const named = coordinator.underWay;
  const accepted = await ask(invite, named, signal);
  const present = coordinator.underWay;
  // Of two who call each other at once, neither misses the call.
  if (signal.aborted)
    return mode.rings && !present?.isMember(peerId) ? showMissedCall(invite) : undefined;
  if (!accepted || !(present === named || (await mayEnd(present))))
    return coordinator.decline(invite);
  if (!(await ensureHardware(rules, () => coordinator.decline(invite, 'no-permission')))) return;
  store.set(acceptedInviteAtom, invite);
  signal.addEventListener('abort', () =>
    store.set(acceptedInviteAtom, (kept) => (kept === invite ? null : kept)),
  );
  if (store.get(shownModeAtom) !== mode.id) router.push(urlOf(mode));
}

/** Asks on whatever screen is showing. */
export function askAboutInvites(coordinator: MeetingCoordinator): void {
  askAboutEach(
    coordinator.invites,
    (invite) => invite,
    (invite, signal) => askAbout(coordinator, invite, signal),
  );
  store.set(coordinatorAtom, coordinator);
}
