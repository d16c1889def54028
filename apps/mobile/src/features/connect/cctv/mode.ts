import type { Mode } from '@/runtime/connection/meetings/modes';

export const cctv: Mode<'camera' | 'viewer'> = {
  id: 'cctv',
  title: 'CCTV',
  icon: 'videocam',
  streams: true,
  roles: {
    camera: {
      meets: 'viewer',
      invitation: (name) => ({
        title: `${name} asks to watch your camera`,
        message: 'It will see what this phone sees, and can take photos, until you stop.',
      }),
      activity: 'CCTV is on',
      uses: 'camera',
    },
    viewer: {
      meets: 'camera',
      invitation: (name) => ({
        title: `${name} offers its camera`,
        message: 'You will see what it sees. Your own camera stays off.',
      }),
      activity: 'Watching CCTV',
      runsOn: true,
      letsScreenSleep: true,
    },
  },
};
