import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedMusic } from '@/runtime/music/stores';
import { musicGroup } from './mode';

export default {
  id: 'music-group',
  title: 'Music group',
  group: 'Connect',
  icon: 'musical-notes-outline',
  words: ['party', 'sync', 'speakers', 'together', 'multiroom', 'songs'],
  help: [
    'Plays the host’s track on every phone in the group, in step. It plays files that are on the host’s phone, not streaming services.',
    'Each phone has its own volume. If one sounds late, as Bluetooth speakers often do by about 200 ms, raise its speaker delay until the echo goes.',
  ],
  usesLink: true,
  liveMode: musicGroup,
  screen: () => import('./MusicGroupScreen'),
  stores: [
    storedMusic,
    {
      title: 'Speaker delay',
      owner: 'device',
      preferences: ['musicGroup.delayMs', 'musicGroup.startUpMs'],
    },
  ],
} satisfies ToolDescriptor;
