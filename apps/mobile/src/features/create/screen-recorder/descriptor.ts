import type { ToolDescriptor } from '@/runtime/descriptor';

const screen: ToolDescriptor['screen'] = () => import('./ScreenRecorderScreen');

export default {
  id: 'screen-recorder',
  title: 'Screen recorder',
  group: 'Create',
  icon: 'mc:record-circle-outline',
  words: ['screen capture', 'screencast', 'video', 'record screen'],
  help: [
    'Records the screen as a video, with or without the microphone. Phones can write only MP4, at 1080p, 720p or 480p; browsers write WebM, and MP4 where they can.',
    'The system asks before each recording. On an iPhone, also turn on the microphone in that question; the sound of apps is recorded there too.',
    'Apps can hide their content from a recording, and then show as black.',
  ],
  needs: ['screenRecording'],
  screen,
  views: {
    recordings: { screen, offer: 'Open recordings' },
    watch: { screen: () => import('./WatchScreen') },
  },
  stores: [
    {
      title: 'Screen videos',
      owner: 'user',
      records: () => import('./screenVideos.records'),
      folders: ['screen-videos'],
    },
  ],
} satisfies ToolDescriptor;
