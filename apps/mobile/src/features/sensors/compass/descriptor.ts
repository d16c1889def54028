import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('compass', {
  id: 'compass',
  title: 'Compass',
  group: 'Sensors',
  icon: 'compass-outline',
  words: ['north', 'heading', 'bearing', 'direction', 'azimuth'],
  help: [
    'Shows where the top of the phone points, from magnetic north, even when the phone is tilted. True north can differ by many degrees, and nearby magnets or steel turn the needle.',
    'Held upright, it shows where the back of the phone faces. If it seems wrong, calibrate it away from metal. Your calibration replaces the phone’s own until you reset it, so repeat it after changing the case.',
  ],
  needs: ['magnetometer', 'accelerometer'],
  screen: () => import('./CompassScreen'),
  stores: [storedCalibrations],
});
