import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'color-detector',
  title: 'Color detector',
  group: 'Camera',
  icon: 'eyedrop-outline',
  words: ['colour', 'picker', 'rgb', 'hex', 'cmyk', 'eyedropper'],
  help: [
    'Gives the color under the crosshair as hex, RGB and CMYK. It is the color that the camera sees, which changes with the light, so it cannot match paint exactly.',
    'CMYK is worked out from RGB, with no printer profile.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./ColorScreen'),
} satisfies ToolDescriptor;
