import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'ir-remote',
  title: 'IR remote',
  group: 'Connect',
  icon: 'mc:remote',
  words: ['infrared', 'tv', 'television', 'remote control', 'blaster'],
  help: [
    'Sends a TV’s power, volume, channel and number keys through the phone’s infrared emitter. It cannot learn from another remote, or tell whether the TV heard.',
    'Point the top of the phone at the TV. Each brand has its commonest codes, which some models do not follow.',
  ],
  needs: ['infrared'],
  screen: () => import('./IrRemoteScreen'),
} satisfies ToolDescriptor;
