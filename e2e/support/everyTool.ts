import type { Page } from '@playwright/test';
import { emulateSensors } from './sensors';

/** Options for `newDevice`: all the hardware and permissions that a browser can have. */
export const WELL_EQUIPPED = {
  camera: true as const,
  microphone: true as const,
  permissions: [
    'camera',
    'microphone',
    'geolocation',
    'notifications',
    'accelerometer',
    'gyroscope',
    'magnetometer',
    'ambient-light-sensor',
  ],
  geolocation: { latitude: 51.4779, longitude: -0.0015, accuracy: 8 },
};

/** At full rate, four sensors' readings can queue up ahead of a test's own commands. */
const SLOW_STEP_MS = 100;

export const addSensors = (page: Page) =>
  emulateSensors(
    page,
    {
      accelerometer: (seconds) => [0.02 * Math.sin(seconds * 40), 0.3, 0.95],
      gyroscope: [0, 0, 0.1],
      magnetometer: [12, 18, -40],
      light: 400,
    },
    SLOW_STEP_MS,
  );

export const tilesOf = (page: Page, group: string) =>
  page.getByRole('heading', { name: group, exact: true }).locator('..').getByRole('button');
