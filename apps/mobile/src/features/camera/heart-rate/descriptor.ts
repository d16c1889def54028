import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'heart-rate',
  title: 'Heart rate',
  group: 'Camera',
  icon: 'heart-outline',
  words: ['pulse', 'bpm', 'heartbeat', 'health'],
  help: [
    'Estimates your pulse, from 40 to 200 beats a minute, by how the light through a fingertip changes. It is not a medical or certified measurement, and cannot judge heart rhythm.',
    'Rest a fingertip lightly over the back lens and the torch, and keep still for 15 seconds. With no torch, face a bright lamp. Cold fingers and firm pressure hide the pulse.',
  ],
  needs: ['camera'],
  permissions: ['camera'],
  screen: () => import('./HeartRateScreen'),
} satisfies ToolDescriptor;
