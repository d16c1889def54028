import type { Mode } from '@/runtime/connection/meetings/modes';

export const controlDevice: Mode<'camera' | 'viewer'> = {
  id: 'control-device',
  title: 'Control device',
  icon: 'game-controller',
  streams: true,
  roles: {
    camera: {
      meets: 'viewer',
      invitation: (name) => ({
        title: `${name} asks to control your camera`,
        message: 'It can see through both cameras, take photos and use the torch, until you stop.',
      }),
      activity: 'Control device is on',
      uses: 'camera',
    },
    viewer: {
      meets: 'camera',
      invitation: (name) => ({
        title: `${name} offers control of its camera`,
        message: 'Your own camera stays off.',
      }),
      activity: 'Control device is on',
    },
  },
};
