import type { Page } from '@playwright/test';

const G = 9.80665;
const STEP_MS = 16;

type Xyz = [number, number, number];

/** In the app's own units: g, rad/s, µT and lux. A function is given the seconds since it was set. */
export interface SensorValues {
  accelerometer?: Xyz | ((seconds: number) => Xyz) | null;
  gyroscope?: Xyz | ((seconds: number) => Xyz) | null;
  magnetometer?: Xyz | ((seconds: number) => Xyz) | null;
  light?: number | ((seconds: number) => number) | null;
}

const cdpType = (name: string) => (name === 'light' ? 'ambient-light' : name);

function cdpReading(name: string, value) {
  if (name === 'light') return { single: { value } };
  const [x, y, z] = value.map((part) => part * (name === 'accelerometer' ? G : 1));
  return { xyz: { x, y, z } };
}

/**
 * Gives the page the named sensors, and feeds them until it closes. Call it before `goto`. Null is
 * a sensor that exists but is silent. Chromium rounds acceleration to 0.1 m/s² and light to 50 lx.
 */
export async function emulateSensors(page: Page, initial: SensorValues, stepMs = STEP_MS) {
  const cdp = await page.context().newCDPSession(page);
  const feeds = new Map<string, { value; since: number }>();

  const send = () =>
    Promise.all(
      [...feeds].map(([name, { value, since }]) => {
        const now = typeof value === 'function' ? value((Date.now() - since) / 1000) : value;
        const reading = { type: cdpType(name) as any, reading: cdpReading(name, now) };
        return cdp.send('Emulation.setSensorOverrideReadings', reading);
      }),
    );

  async function set(values: SensorValues) {
    for (const [name, value] of Object.entries(values)) {
      if (value === null) feeds.delete(name);
      else feeds.set(name, { value, since: Date.now() });
    }
    await send();
  }

  for (const name of Object.keys(initial)) {
    await cdp.send('Emulation.setSensorOverrideEnabled', {
      enabled: true,
      type: cdpType(name) as any,
    });
  }
  await set(initial);
  // A reading can be in flight as the page closes.
  const timer = setInterval(() => send().catch(() => undefined), stepMs).unref();
  page.once('close', () => clearInterval(timer));
  return { set };
}
