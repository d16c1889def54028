import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('accelerometer', {
  id: 'vibrometer',
  title: 'Vibrometer',
  group: 'Sensors',
  icon: 'pulse-outline',
  words: ['vibration', 'frequency', 'hertz', 'shake', 'machine', 'seismometer'],
  help: [
    'Shows how hard a surface vibrates, as RMS velocity, and the frequency that carries most of it. Faster vibration than the sensor can see is missed, or shows as a slower one.',
    'Lay the phone on the surface, out of its case, and let go.',
  ],
  needs: ['accelerometer'],
  screen: () => import('./VibrometerScreen'),
  stores: [storedCalibrations],
});
