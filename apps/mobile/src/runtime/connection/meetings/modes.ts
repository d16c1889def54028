import type { PayloadOf } from '@toolkit/link/events';
import type { liveEvents } from './liveEvents';

export type ModeRole = Pick<PayloadOf<typeof liveEvents.invite>, 'mode' | 'part'>;
export type Mode = ModeRole['mode'];
export type Role = ModeRole['part'];
export type EndReason = PayloadOf<typeof liveEvents.hangup>['reason'];

const COUNTERPARTS: Record<Role, Role> = { camera: 'viewer', viewer: 'camera', member: 'member' };

export const counterpartOf = ({ mode, part }: ModeRole): ModeRole => ({
  mode,
  part: COUNTERPARTS[part],
});

export const sameModeRole = (a: ModeRole | undefined, b: ModeRole): boolean =>
  a?.mode === b.mode && a.part === b.part;

/** Group modes gather round the host and take every guest; the others join two phones. */
export const isGroupMode = (mode: Mode): boolean =>
  mode === 'music-group' || mode === 'walkie-talkie';

export const isValidModeRole = ({ mode, part }: ModeRole): boolean =>
  (mode === 'cctv' || mode === 'control-device') === (part !== 'member');

const REFUSALS: EndReason[] = ['declined', 'busy', 'no-permission', 'no-hardware'];

export const isRefusal = (reason: EndReason): boolean => REFUSALS.includes(reason);

/** The hardware, and the permission of the same name, that a mode and role uses. */
export function inputOf({ mode, part }: ModeRole): 'camera' | 'microphone' | null {
  if (part === 'camera') return 'camera';
  return mode === 'walkie-talkie' || mode === 'wifi-call' ? 'microphone' : null;
}

/** What an invitation from this mode and role asks, and what accepting it turns on. */
export function invitationWords(
  { mode, part }: ModeRole,
  name: string,
): { title: string; message: string } {
  if (part === 'camera') {
    return {
      title: `${name} offers its camera`,
      message: 'You will see what it sees. Your own camera stays off.',
    };
  }
  switch (mode) {
    case 'cctv':
      return {
        title: `${name} asks to watch your camera`,
        message: 'It will see what this phone sees, and can take photos, until you stop.',
      };
    case 'control-device':
      return {
        title: `${name} asks to control your camera`,
        message: 'It can see through both cameras, take photos and use the torch, until you stop.',
      };
    case 'wifi-call':
      return { title: `${name} is calling`, message: 'Accepting turns on your microphone.' };
    case 'walkie-talkie':
      return {
        title: `${name} invites you to the walkie-talkie`,
        message:
          'Accepting turns on your microphone. You are heard only while you hold the button.',
      };
    case 'music-group':
      return {
        title: `${name} invites you to Music group`,
        message: 'The host’s music will play on this phone too.',
      };
  }
}

/** Why the phone in `modeRole` is out, as the others read it. */
export function endWords(reason: EndReason, modeRole: ModeRole, name: string): string {
  const input = inputOf(modeRole) ?? 'sound';
  const words: Record<EndReason, string> = {
    left: modeRole.mode === 'wifi-call' ? `${name} hung up.` : `${name} left.`,
    declined: `${name} declined.`,
    busy: `${name} is busy with another mode.`,
    'no-answer': `${name} did not answer.`,
    'no-permission': `${name} has not allowed the app to use its ${input}.`,
    'no-hardware': `${name} has no ${input}.`,
    interrupted: `A call or another app took over the sound on ${name}.`,
    failed: `The ${input} on ${name} stopped working.`,
    lost: `The connection to ${name} was lost.`,
  };
  return words[reason];
}
