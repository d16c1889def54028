import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedCalibrations } from '../kit/stores';

export default {
  id: 'leveler',
  title: 'Leveler',
  group: 'Sensors',
  icon: 'mc:spirit-level',
  words: ['spirit level', 'bubble', 'tilt', 'slope', 'angle', 'inclinometer', 'gradient'],
  help: [
    'Shows how far a surface is from level, with the phone lying flat or standing on any edge. A camera bump, a button or a case tilts it by up to a degree or two.',
    'To take that out, calibrate on a surface that you know to be level: once flat, and once on the edge that you use.',
  ],
  needs: ['accelerometer'],
  screen: () => import('./LevelerScreen'),
  stores: [storedCalibrations],
} satisfies ToolDescriptor;
