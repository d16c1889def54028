import { atom } from 'jotai';
import { store } from '@/core/store';
import { toolUrl } from '../../navigation';
import type { Invite, MeetingCoordinator } from './coordinator';
import type { Mode } from './modes';

export const coordinatorAtom = atom<MeetingCoordinator | null>(null);
/** The invitation that the owner has just accepted, until its mode's screen takes it up. */
export const acceptedInviteAtom = atom<Invite | null>(null);
/** The id of the mode whose screen is showing. */
export const shownModeAtom = atom<string | null>(null);

export const urlOf = ({ id, url }: Mode): string => url ?? toolUrl(id);

/** For the question before a disconnection from this peer, or from all: the live mode that it ends. */
export function liveModeWarning(peerId?: string): string | null {
  const meeting = store.get(coordinatorAtom)?.underWay;
  if (!meeting) return null;
  if (peerId === undefined) return `${meeting.mode.title} will end.`;
  return meeting.isMember(peerId) ? `${meeting.mode.title} with it will end.` : null;
}
