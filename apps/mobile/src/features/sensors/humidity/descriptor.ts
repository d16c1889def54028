import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('humidity sensor', {
  id: 'humidity',
  title: 'Humidity',
  group: 'Sensors',
  icon: 'water-outline',
  words: ['hygrometer', 'damp', 'moisture', 'air'],
  help: [
    'Reads relative humidity from the sensor that a few Android phones have. It takes minutes to settle in a new room.',
  ],
  needs: ['hygrometer'],
  screen: () => import('./HumidityScreen'),
  stores: [storedCalibrations],
});
