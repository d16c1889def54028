import type { Mode } from '@/runtime/connection/meetings/modes';

export const musicGroup: Mode<'member'> = {
  id: 'music-group',
  title: 'Music group',
  icon: 'musical-notes',
  group: true,
  hostStaysAlone: true,
  roles: {
    member: {
      meets: 'member',
      invitation: (name) => ({
        title: `${name} invites you to Music group`,
        message: 'The host’s music will play on this phone too.',
      }),
      activity: 'Music group is on',
      runsOn: true,
      letsScreenSleep: true,
    },
  },
};
