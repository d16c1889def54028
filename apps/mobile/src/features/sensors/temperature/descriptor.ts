import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('thermometer', {
  id: 'temperature',
  title: 'Room temperature',
  group: 'Sensors',
  icon: 'thermometer-outline',
  words: ['thermometer', 'celsius', 'fahrenheit', 'ambient', 'heat'],
  help: [
    'Reads the air thermometer that a few Android phones have. It never guesses from the battery’s temperature.',
    'Your hand and the screen warm it: put the phone down for a few minutes first.',
  ],
  needs: ['thermometer'],
  screen: () => import('./TemperatureScreen'),
  stores: [storedCalibrations],
});
