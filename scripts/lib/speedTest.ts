import { startSpeedTestServer } from '@toolkit/speed-test';

const PORT = 8790;

/** Makes this computer's server the default of the builds that follow. */
export function defaultToLocalSpeedTest(): void {
  process.env.EXPO_PUBLIC_SPEED_TEST_URL ??= `http://127.0.0.1:${PORT}`;
}

/** Returns the way to stop it. */
export async function startLocalSpeedTest(): Promise<() => Promise<void>> {
  const server = await startSpeedTestServer({ port: PORT }).catch(() =>
    console.warn(`Port ${PORT} is in use, so the speed test's server was not started.`),
  );
  return async () => server?.close();
}
