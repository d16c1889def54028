import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('rotation sensor', {
  id: 'rpm-meter',
  title: 'RPM meter',
  group: 'Sensors',
  icon: 'sync-outline',
  words: ['tachometer', 'revolutions', 'rotation', 'turntable', 'spin', 'rev counter'],
  help: [
    'Measures how fast something turns, in one of two ways. Each shows its range, and gives no reading beyond it.',
    'Gyroscope: fix the phone firmly to a slow part, such as a turntable. Magnet: fix one magnet to the part, near its axle, and hold the phone still beside its path. Then start it turning: a magnet that is already over four times the range can seem slow, as a wheel does on film.',
  ],
  needs: [['gyroscope', 'magnetometer']],
  screen: () => import('./RpmMeterScreen'),
  stores: [storedCalibrations],
});
