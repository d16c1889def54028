import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations } from '../kit/stores';

export default remoteMeter('tilt sensor', {
  id: 'leveler',
  title: 'Leveler',
  group: 'Sensors',
  icon: 'mc:spirit-level',
  words: ['spirit level', 'bubble', 'tilt', 'slope', 'angle', 'inclinometer', 'gradient'],
  help: [
    'Lay the phone on a surface to read its slope. Upright, it has two angles: its edge from level, on the dial, and its back from plumb, as against a wall. The large figure is the greater one.',
    'A camera bump, a button or a case tilts it by a degree or two. To take that out, calibrate on a surface that you know to be level: once flat, and once on the edge that you use.',
  ],
  needs: ['accelerometer'],
  screen: () => import('./LevelerScreen'),
  stores: [storedCalibrations],
});
