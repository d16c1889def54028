// Metro's development server, behind the two addresses and the socket proxy that pairing needs.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as requestFrom } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServer, type Pages } from '../apps/desktop/src/serve/server';
import { APP, EXPO_SETTINGS } from './lib/run';
import { defaultToLocalSpeedTest, startLocalSpeedTest } from './lib/speedTest';

/** Not `npm start`'s, so that work in progress never opens the data kept there. */
const FIRST_PORT = 4592;
const METRO = { host: 'localhost', port: 4594 };

const fromMetro: Pages = {
  serve(request, response) {
    const { url: path, method, headers } = request;
    const forwarded = requestFrom({ ...METRO, path, method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
    );
    request.pipe(forwarded).on('error', () => response.destroy());
  },
  upgrade({ url, headers }, socket) {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
    const metro = connect(METRO);
    metro.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, metro, socket, () => {});
  },
};

const isMetroUp = (): Promise<boolean> =>
  fetch(`http://${METRO.host}:${METRO.port}/status`).then(
    ({ ok }) => ok,
    () => false,
  );

async function main(): Promise<void> {
  defaultToLocalSpeedTest();
  const lan = process.argv.includes('--lan');
  const server = await startServer({ pages: fromMetro, port: FIRST_PORT, lan });
  const stopSpeedTest = await startLocalSpeedTest();
  const expo = [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', `${METRO.port}`];
  const metro = spawn(process.execPath, expo, {
    cwd: APP,
    env: { ...process.env, ...EXPO_SETTINGS },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const ended = once(metro, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  while (metro.exitCode === null && !metro.killed && !(await isMetroUp())) await sleep(250);
  console.log(`Two devices, with hot reload: ${server.addresses.join(' and ')}`);
  await ended;
  await Promise.all([server.close(), stopSpeedTest()]);
  process.exitCode = metro.exitCode ?? 0;
}

void main();
