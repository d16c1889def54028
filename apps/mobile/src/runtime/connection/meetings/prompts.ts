import { atom } from 'jotai';
import { store } from '@/core/store';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { hasCapability } from '../../capabilities';
import { openTool } from '../../navigation';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { askAboutEach } from '../askAboutEach';
import type { Invite, MeetingDesk } from './desk';
import { counterpartOf, inputOf, invitationWords, type Mode } from './modes';

export const deskAtom = atom<MeetingDesk | null>(null);
/** The invitation that the owner has just accepted, until its mode's screen takes it up. */
export const acceptedInviteAtom = atom<Invite | null>(null);
/** The mode whose screen is showing. */
export const shownModeAtom = atom<Mode | null>(null);

const RING_EVERY_MS = 2000;

function ring(): void {
  haptic('warn');
  beep({ hz: 660, ms: 700, volume: 0.4 });
}

async function askAbout(desk: MeetingDesk, invite: Invite, signal: AbortSignal): Promise<void> {
  const { seat, peerName } = invite;
  const input = inputOf(counterpartOf(seat));
  if (input && !hasCapability(input)) {
    notify(`${peerName} invited you, but this device has no ${input}.`);
    return desk.decline(invite, 'no-hardware');
  }
  const isCall = seat.mode === 'wifi-call';
  const ringing = isCall ? setInterval(ring, RING_EVERY_MS) : undefined;
  if (isCall) ring();
  else haptic('warn');
  const accepted = await askToConfirm({
    ...invitationWords(seat, peerName),
    confirm: 'Accept',
    cancel: 'Decline',
    signal,
  });
  clearInterval(ringing);
  if (signal.aborted) return isCall ? notify(`Missed call from ${peerName}`) : undefined;
  if (!accepted) return desk.decline(invite);
  store.set(acceptedInviteAtom, invite);
  if (store.get(shownModeAtom) !== seat.mode) openTool(seat.mode);
}

/** Asks on whatever screen is showing. */
export function askAboutInvites(desk: MeetingDesk): void {
  askAboutEach(
    desk.invites,
    (invite) => invite,
    (invite, signal) => askAbout(desk, invite, signal),
  );
  store.set(deskAtom, desk);
}
