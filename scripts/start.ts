import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { buildCommand, buildWeb } from './lib/builds';
import { ROOT } from './lib/run';
import { defaultToLocalSpeedTest, startLocalSpeedTest } from './lib/speedTest';

async function main(): Promise<void> {
  defaultToLocalSpeedTest();
  buildCommand();
  buildWeb();
  const stopSpeedTest = await startLocalSpeedTest();
  const command = path.join(ROOT, 'apps/desktop/bin/phone-toolkit.js');
  const serving = spawn(process.execPath, [command, 'serve', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => serving.kill(signal));
  await once(serving, 'exit');
  await stopSpeedTest();
  process.exitCode = serving.exitCode ?? 0;
}

void main();
