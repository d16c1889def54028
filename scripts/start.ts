import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startSpeedTestServer } from '@toolkit/speed-test';
import { ROOT, run } from './lib/run';

const SPEED_TEST_PORT = 8790;

async function main(): Promise<void> {
  process.env.EXPO_PUBLIC_SPEED_TEST_URL ??= `http://127.0.0.1:${SPEED_TEST_PORT}`;
  run('npm', ['run', 'build']);
  const speedTest = await startSpeedTestServer({ port: SPEED_TEST_PORT }).catch(() =>
    console.warn(`Port ${SPEED_TEST_PORT} is in use, so the speed test's server was not started.`),
  );
  const command = path.join(ROOT, 'apps/desktop/bin/phone-toolkit.js');
  const serving = spawn(process.execPath, [command, 'serve', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => serving.kill(signal));
  await once(serving, 'exit');
  await speedTest?.close();
  process.exitCode = serving.exitCode ?? 0;
}

void main();
