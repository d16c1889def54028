import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'height',
  title: 'Height',
  group: 'Camera',
  icon: 'mc:arrow-expand-vertical',
  words: ['tall', 'tree', 'building', 'clinometer', 'measure'],
  help: [
    'Estimates how tall something is from the angles to its base and its top. It must stand upright, on the same level ground as you.',
    'Enter how high the camera is above the ground, and keep it there as you tilt. The error grows with distance: at 10 m, half a degree is about 6%.',
  ],
  needs: ['camera', 'accelerometer'],
  permissions: ['camera'],
  screen: () => import('./HeightScreen'),
} satisfies ToolDescriptor;
