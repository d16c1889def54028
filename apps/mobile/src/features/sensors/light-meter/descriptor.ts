import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedRecordings } from '../kit/stores';

export default {
  id: 'light-meter',
  title: 'Light meter',
  group: 'Sensors',
  icon: 'sunny-outline',
  words: ['light intensity', 'lux', 'foot-candles', 'brightness', 'exposure', 'plants', 'ppfd'],
  help: [
    'Tells whether a room is bright enough, what exposure to set and whether a plant gets enough light. No reading has been compared with a reference meter, and phones differ widely: calibrate against one if the number matters.',
    'The light sensor sits near the top of the screen. Lay the phone face up where the light is wanted, and keep your shadow off it. A delayed Hold gives you time to step away.',
    'An iPhone has no sensor that apps can read, so there the light is estimated from the camera’s exposure. Fill the back camera’s picture with a grey card, or lay white paper over the front camera and calibrate.',
    '“≥” means that the sensor is at the top of its range, and there may be more light.',
    'A recording runs on while you use other tools, and keeps the screen awake. Time in the background is a gap, which counts in no mean or total.',
  ],
  needs: [['light', 'cameraExposure']],
  screen: () => import('./LightMeterScreen'),
  views: {
    typed: { screen: () => import('./reading/TypedScreen'), offer: 'Type a light level' },
    recordings: { screen: () => import('./recording/RecordingsScreen'), offer: 'Recordings' },
    recording: { screen: () => import('./recording/RecordingScreen') },
    surveys: { screen: () => import('./survey/SurveysScreen') },
    survey: { screen: () => import('./survey/SurveyScreen') },
  },
  stores: [
    ...storedRecordings,
    { title: 'Light surveys', owner: 'user', records: () => import('./survey/survey.records') },
    {
      title: 'Light calibrations',
      owner: 'device',
      records: () => import('./calibration/profile.records'),
      preferences: ['lightProfiles', 'lightCamera'],
    },
  ],
} satisfies ToolDescriptor;
