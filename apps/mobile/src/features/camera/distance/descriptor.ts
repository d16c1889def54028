import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'distance',
  title: 'Distance',
  group: 'Camera',
  icon: 'mc:arrow-expand-horizontal',
  words: ['rangefinder', 'how far', 'range', 'measure'],
  help: [
    'Estimates how far away something is from the angle to its base, which must be on the same level ground as you. Aim at its top next for its height.',
    'Enter how high the camera is above the ground, and keep it there as you tilt. The error grows with distance: at 10 m, half a degree is about 6%.',
  ],
  needs: ['camera', 'accelerometer'],
  permissions: ['camera'],
  screen: () => import('./DistanceScreen'),
} satisfies ToolDescriptor;
