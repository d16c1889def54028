import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('speedometer', {
  id: 'speedometer',
  title: 'Speedometer',
  group: 'Sensors',
  icon: 'speedometer-outline',
  words: ['speed', 'gps', 'km/h', 'mph', 'knots', 'car', 'boat', 'bike'],
  help: [
    'Shows your speed over the ground from satellites, in km/h, mph or knots. It needs a view of the sky, but no internet.',
    'It waits when the receiver gives no speed, or nothing for ten seconds.',
  ],
  needs: ['location'],
  permissions: ['location'],
  screen: () => import('./SpeedometerScreen'),
  stores: [storedCalibrations],
});
