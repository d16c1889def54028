import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('tilt sensor', {
  id: 'pendulum',
  title: 'Pendulum bob',
  group: 'Sensors',
  icon: 'mc:angle-acute',
  words: ['plumb bob', 'plumb line', 'vertical', 'angle', 'incline', 'protractor'],
  help: [
    'Hangs a bob from the middle of the screen, and shows how far the phone’s long edge leans from vertical. It cannot work with the phone lying flat.',
    'The angle is positive when the top leans to the right.',
  ],
  needs: ['accelerometer'],
  screen: () => import('./PendulumScreen'),
  stores: [storedCalibrations],
});
