import type { Mode } from '@/runtime/connection/meetings/modes';

export const drawTogetherMode: Mode<'member'> = {
  id: 'draw-together',
  title: 'Draw together',
  icon: 'people-outline',
  url: '/tool/scribbler',
  roles: {
    member: {
      meets: 'member',
      invitation: (name, about) => ({
        title: `${name} invites you to draw`,
        message: `You will all draw on “${about}”, and each keep it. If you kept it before, your copy is merged in. Nothing else is shared.`,
      }),
      activity: 'Drawing together',
      runsOn: true,
    },
  },
  group: true,
  outlastsOutage: true,
  hostStaysAlone: true,
};
