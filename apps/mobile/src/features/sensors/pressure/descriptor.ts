import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('barometer', {
  id: 'pressure',
  title: 'Pressure',
  group: 'Sensors',
  icon: 'mc:gauge',
  words: ['barometer', 'air pressure', 'atmospheric', 'hpa', 'atm', 'weather'],
  help: [
    'Shows the air pressure where you are, in hPa or atm. Forecasts give it at sea level, about 12 hPa higher for each 100 m that you are above the sea.',
  ],
  needs: ['barometer'],
  screen: () => import('./PressureScreen'),
  // iOS counts the barometer as motion data.
  permissions: process.env.EXPO_OS === 'ios' ? ['activity'] : [],
  stores: [storedCalibrations],
});
