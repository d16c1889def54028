import type { Mode } from '@/runtime/connection/meetings/modes';

export const moveMode: Mode<'old' | 'new'> = {
  id: 'move',
  title: 'Move to a new phone',
  icon: 'swap-horizontal-outline',
  url: '/settings/move',
  outlastsOutage: true,
  roles: {
    old: {
      meets: 'new',
      invitation: (name) => ({
        title: `${name} asks for a copy of your Toolkit data`,
        message: 'Accept only if it is your own new phone. You then choose what to send.',
      }),
      activity: 'Copying to a new phone',
      runsOn: true,
    },
    new: {
      meets: 'old',
      invitation: (name) => ({
        title: `${name} offers its Toolkit data`,
        message: 'You then choose what to add to this phone. Nothing here is replaced.',
      }),
      activity: 'Copying from an old phone',
      runsOn: true,
    },
  },
};
