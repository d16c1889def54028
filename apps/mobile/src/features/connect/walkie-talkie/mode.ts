import type { Mode } from '@/runtime/connection/meetings/modes';

export const walkieTalkie: Mode<'member'> = {
  id: 'walkie-talkie',
  title: 'Walkie-talkie',
  icon: 'radio',
  group: true,
  streams: true,
  roles: {
    member: {
      meets: 'member',
      invitation: (name) => ({
        title: `${name} invites you to the walkie-talkie`,
        message:
          'Accepting turns on your microphone. You are heard only while you hold the button.',
      }),
      activity: 'Walkie-talkie is on',
      uses: 'microphone',
    },
  },
};
