import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

const { reducedMotion, ...phone } = PHONE;

/** CI shares its machine. Only a failure waits for the whole of a limit. */
const SLOWDOWN = process.env.CI ? 3 : 1;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  // Sound, sensors and outages run in real time. A test that needs a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000 * SLOWDOWN,
  expect: { timeout: 10_000 * SLOWDOWN },
  reporter: 'list',
  use: {
    ...phone,
    contextOptions: { reducedMotion },
    launchOptions: launchOptions(),
    actionTimeout: 10_000 * SLOWDOWN,
    screenshot: 'only-on-failure',
  },
});
