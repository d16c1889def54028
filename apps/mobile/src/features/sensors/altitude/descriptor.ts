import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('altimeter', {
  id: 'altitude',
  title: 'Altitude',
  group: 'Sensors',
  icon: 'mc:image-filter-hdr-outline',
  words: ['altimeter', 'elevation', 'height', 'sea level', 'gps'],
  help: [
    'Shows your height above sea level from satellites, in metres or feet. It is often 10 m or more out, and needs a view of the sky, but no internet.',
  ],
  needs: ['location'],
  permissions: ['location'],
  screen: () => import('./AltitudeScreen'),
  stores: [storedCalibrations],
});
