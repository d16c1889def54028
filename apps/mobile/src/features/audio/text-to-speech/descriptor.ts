import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'text-to-speech',
  title: 'Text to speech',
  group: 'Audio',
  icon: 'mc:account-voice',
  words: ['tts', 'read aloud', 'speak', 'voice', 'narrator'],
  help: [
    'Reads text aloud, and on a phone saves it as a WAV file. Only voices that work offline are offered, so the text stays on this device.',
    'More voices can be installed in the system’s settings. It takes up to 100,000 characters.',
  ],
  needs: ['speechSynthesis'],
  screen: () => import('./TextToSpeechScreen'),
  stores: [{ title: 'Voice', owner: 'device', preferences: ['speech.voice'] }],
} satisfies ToolDescriptor;
