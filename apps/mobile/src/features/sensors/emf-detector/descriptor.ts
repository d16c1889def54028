import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('magnetometer', {
  id: 'emf-detector',
  title: 'EMF detector',
  group: 'Sensors',
  icon: 'flash-outline',
  words: ['magnetic field', 'gauss', 'tesla', 'magnetometer', 'electromagnetic'],
  help: [
    'Shows the strength of the magnetic field. It sees only static and slow fields: not mains hum, Wi-Fi or radio, so it cannot tell whether a wire is live.',
    'The Earth’s own field, 25 to 65 µT, is part of the reading.',
  ],
  needs: ['magnetometer'],
  screen: () => import('./EmfDetectorScreen'),
  stores: [storedCalibrations],
});
