import path from 'node:path';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { probes } from '@/device/capabilities';
import { permissions } from '@/device/permissions';
import { probeCapabilities } from '@/runtime/capabilities';

interface Phone {
  /** Capabilities that the phone lacks. It has all the others. */
  lacks?: string[];
  /** Permissions that the user refuses. They grant all the others. */
  denies?: string[];
}

// With a cold cache, transforming the app would otherwise count against the first test's time.
beforeAll(() => void [require('../app/_layout'), require('../app')], 180_000);

/** Opens the whole app at a URL, such as `/tool/bmi`. Jest's timers are fake from here on. */
export async function renderApp(url: string, { lacks = [], denies = [] }: Phone = {}) {
  for (const name of Object.keys(probes)) probes[name] = () => !lacks.includes(name);
  permissions.isGranted = permissions.request = async (kind) => !denies.includes(kind);
  await probeCapabilities();
  const app = renderRouter(path.join(__dirname, '../app'), { initialUrl: url });
  await act(() => jest.advanceTimersByTimeAsync(50));
  return app;
}
