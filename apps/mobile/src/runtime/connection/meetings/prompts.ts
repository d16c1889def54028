import { atom } from 'jotai';
import { store } from '@/core/store';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { hasCapability } from '../../capabilities';
import { openTool } from '../../navigation';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { askAboutEach } from '../askAboutEach';
import type { Invite, MeetingCoordinator } from './coordinator';
import { counterpartOf, inputOf, invitationWords, type Mode } from './modes';

export const coordinatorAtom = atom<MeetingCoordinator | null>(null);
/** The invitation that the owner has just accepted, until its mode's screen takes it up. */
export const acceptedInviteAtom = atom<Invite | null>(null);
/** The mode whose screen is showing. */
export const shownModeAtom = atom<Mode | null>(null);

const RING_EVERY_MS = 2000;

function ring(): void {
  haptic('warn');
  beep({ hz: 660, ms: 700, volume: 0.4 });
}

async function askAbout(
  coordinator: MeetingCoordinator,
  invite: Invite,
  signal: AbortSignal,
): Promise<void> {
  const { modeRole, peerName } = invite;
  const input = inputOf(counterpartOf(modeRole));
  if (input && !hasCapability(input)) {
    notify(`${peerName} invited you, but this device has no ${input}.`);
    return coordinator.decline(invite, 'no-hardware');
  }
  const isCall = modeRole.mode === 'wifi-call';
  const ringing = isCall ? setInterval(ring, RING_EVERY_MS) : undefined;
  if (isCall) ring();
  else haptic('warn');
  const accepted = await askToConfirm({
    ...invitationWords(modeRole, peerName),
    confirm: 'Accept',
    cancel: 'Decline',
    signal,
  });
  clearInterval(ringing);
  if (signal.aborted) return isCall ? notify(`Missed call from ${peerName}`) : undefined;
  if (!accepted) return coordinator.decline(invite);
  store.set(acceptedInviteAtom, invite);
  if (store.get(shownModeAtom) !== modeRole.mode) openTool(modeRole.mode);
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
