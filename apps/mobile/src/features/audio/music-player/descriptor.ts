import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedMusic } from '@/runtime/music/stores';

export default {
  id: 'music-player',
  title: 'Music player',
  group: 'Audio',
  icon: 'musical-note-outline',
  words: ['mp3', 'songs', 'tracks', 'audio player', 'listen'],
  help: [
    'Plays MP3 files that you import, with no network. Other kinds of file are not taken.',
    'Imported files are copied into the app, and the originals stay where they are. Music plays on with the screen off, with controls on the lock screen.',
  ],
  screen: () => import('./MusicScreen'),
  stores: [storedMusic],
} satisfies ToolDescriptor;
