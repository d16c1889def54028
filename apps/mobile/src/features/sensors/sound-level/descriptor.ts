import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('sound level meter', {
  id: 'sound-level',
  title: 'Sound level',
  group: 'Sensors',
  icon: 'ear-outline',
  words: ['decibel', 'db', 'noise', 'loudness', 'spl', 'sound meter'],
  help: [
    'Shows how loud it is, from the microphone. Nothing is recorded. Until you calibrate it against a meter, it can be 10 dB out; changes in level are right either way.',
    'Tap the unit to choose dB(A), which weighs pitch as the ear does, or dB(Z), which is flat.',
  ],
  needs: ['microphone'],
  permissions: ['microphone'],
  screen: () => import('./SoundLevelScreen'),
  stores: [storedCalibrations],
});
