import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'speech-to-text',
  title: 'Speech to text',
  group: 'Audio',
  icon: 'mc:microphone-message',
  words: ['dictation', 'dictate', 'transcribe', 'voice typing', 'stt'],
  help: [
    'Writes down what you say, in the phone’s language, and saves it to Notes. It works only where the phone recognises speech by itself: Android 13 or later, or an iPhone, with your language’s offline model. A browser cannot promise that, so it is off there.',
    'The text is kept here until you save or clear it.',
  ],
  needs: ['microphone'],
  screen: () => import('./SpeechToTextScreen'),
} satisfies ToolDescriptor;
