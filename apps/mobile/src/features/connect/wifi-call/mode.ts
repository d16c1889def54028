import type { Mode } from '@/runtime/connection/meetings/modes';

export const wifiCall: Mode<'member'> = {
  id: 'wifi-call',
  title: 'Wi-Fi call',
  icon: 'call',
  rings: true,
  streams: true,
  roles: {
    member: {
      meets: 'member',
      invitation: (name) => ({
        title: `${name} is calling`,
        message: 'Accepting turns on your microphone.',
      }),
      activity: 'Wi-Fi call in progress',
      uses: 'microphone',
      runsOn: true,
    },
  },
};
