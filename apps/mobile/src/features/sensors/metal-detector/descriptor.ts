import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('magnetometer', {
  id: 'metal-detector',
  title: 'Metal detector',
  group: 'Sensors',
  icon: 'magnet-outline',
  words: ['iron', 'steel', 'nail', 'screw', 'stud finder', 'magnet'],
  help: [
    'Finds iron, steel and magnets within a few centimetres, by how they change the magnetic field. It cannot find gold, silver, copper or aluminium, and cannot show that a wall is safe to drill.',
    'Open it away from metal, or tap Calibrate there, then sweep slowly without turning the phone.',
  ],
  needs: ['magnetometer'],
  screen: () => import('./MetalDetectorScreen'),
  stores: [storedCalibrations],
});
