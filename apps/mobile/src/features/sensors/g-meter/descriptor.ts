import { remoteMeter } from '../kit/remote/mode';
import { storedCalibrations, storedRecordings } from '../kit/stores';

export default remoteMeter('accelerometer', {
  id: 'g-meter',
  title: 'G-meter',
  group: 'Sensors',
  icon: 'mc:axis-arrow',
  words: [
    'g-force',
    'accelerometer',
    'acceleration',
    'braking',
    'cornering',
    'friction circle',
    '0-100',
    '0-60',
    'quarter mile',
    'drag timer',
    'lap timer',
    'oscillation',
    'flight',
    'free fall',
    'drop',
    'impact',
    'roller coaster',
    'lift',
  ],
  help: [
    'Measures the forces on the phone: 1 g at rest, and 0 in free fall. It is not a flight instrument, and it cannot see past the sensor’s limit, where it shows “≥”.',
    'Drive and Flight work from any rigid mount, once levelled. The frame then stays fixed, so a hill or a leaning body reads as a small load: a 5% slope is 0.05 g.',
    'Runs arms itself at rest and times a launch or a stop, from the accelerometer and GPS. Laps, in Drive, times laps and adds position and speed to recordings. Only these two use your location.',
    'Peaks depend on the filter, which is named beneath them. Recordings are never filtered. The alarm watches the view that is on screen.',
    'Record can start after a delay, with the screen dimmed and locked, for a pocket or a ride. A recording lists free falls and impacts. Started in Drive or Flight, it keeps that view’s peaks too. Set everything up before you move.',
  ],
  needs: ['accelerometer'],
  screen: () => import('./GMeterScreen'),
  views: {
    recordings: { screen: () => import('./recording/RecordingsScreen'), offer: 'Open recordings' },
    recording: { screen: () => import('./recording/RecordingScreen') },
    runs: { screen: () => import('./runs/KeptRunsScreen') },
  },
  stores: [
    ...storedRecordings,
    storedCalibrations,
    { title: 'Timed runs', owner: 'user', records: () => import('./runs/run.records') },
    {
      title: 'Mounts and the start line',
      owner: 'device',
      preferences: ['gMeter.carMount', 'gMeter.flightUp', 'gMeter.laps', 'gMeter.startLine'],
    },
  ],
});
