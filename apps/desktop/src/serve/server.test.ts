import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLink, type FoundHost } from '@toolkit/link';
import { fileOf, MemoryInbox, MIB } from '@toolkit/link/testing/files';
import { upgradeRequest } from '@toolkit/link/upgrade';
import { WebSocket } from 'ws';
import { linkPlatform } from '@/device/link/index.web';
import { nodePlatform } from '../platform';
import { mayDial } from '../platform/network';
import { pagesIn, startServer, type RunningServer } from './server';

const appDir = mkdtempSync(join(tmpdir(), 'app-'));
let server: RunningServer;
let origin: string;
let token: string;

beforeAll(async () => {
  writeFileSync(join(appDir, 'index.html'), 'a'.repeat(5000));
  writeFileSync(join(appDir, 'reader.wasm'), '');
  server = await startServer({ pages: pagesIn(appDir), port: 0, lan: false });
  [origin] = server.addresses;
  ({ token } = await (await fetch(`${origin}/socket-proxy/info`)).json());
});
afterAll(async () => {
  await server.close();
  rmSync(appDir, { recursive: true });
});

function openProxy(proxied: object, options = { token, origin }) {
  const query = new URLSearchParams({ token: options.token, proxied: JSON.stringify(proxied) });
  return new WebSocket(`${origin.replace('http', 'ws')}/socket-proxy/?${query}`, options);
}

test('routes fall back to the gzipped page, and files keep their types', async () => {
  const [route, wasm, absent] = await Promise.all(
    ['/tool/torch', '/reader.wasm', '/absent.js'].map((path) => fetch(origin + path)),
  );
  expect([route!.headers.get('content-encoding'), (await route!.text()).length]).toEqual([
    'gzip',
    5000,
  ]);
  expect([wasm!.headers.get('content-type'), absent!.status]).toEqual(['application/wasm', 404]);
});

test('another host name, origin or token gets nothing', async () => {
  const [response] = await once(
    get(`${origin}/socket-proxy/info`, { headers: { host: 'other.test' } }),
    'response',
  );
  expect(response.resume().statusCode).toBe(403);
  for (const options of [
    { token, origin: 'http://other.test' },
    { token: '0'.repeat(token.length), origin },
    { token: '', origin },
  ]) {
    await expect(once(openProxy({ service: 'browse' }, options), 'open')).rejects.toThrow('403');
  }
});

test('loopback is dialled, private addresses only with --lan, and public ones never', () => {
  const allowed = (lan: boolean) =>
    ['127.0.0.1', '192.168.1.9', '203.0.113.9'].map((address) =>
      mayDial({ address, port: 1 }, lan),
    );
  expect([allowed(false), allowed(true)]).toEqual([
    [true, false, false],
    [true, true, false],
  ]);
});

const opening = upgradeRequest(new Uint8Array(16));
test.each([
  ['anything but the link’s request', ['DELETE / HTTP/1.1\r\n\r\n'], ''],
  ['more, before a host has accepted the request', [opening, 'more'], opening],
])('a dialled socket does not carry %s', async (_, messages, carried) => {
  const service = createServer();
  await once(service.listen(0, '127.0.0.1'), 'listening');
  const page = openProxy({
    service: 'dial',
    address: '127.0.0.1',
    port: (service.address() as any).port,
  });
  const [[socket]] = await Promise.all([once(service, 'connection'), once(page, 'message')]);
  for (const message of messages) page.send(Buffer.from(message));
  expect(Buffer.concat(await socket.toArray()).toString()).toBe(carried);
  service.close();
});

test('the app’s browser platform finds, pairs and trades files with the command’s', async () => {
  class PageWebSocket extends WebSocket {
    constructor(url: string) {
      // As in a browser, each message is a task of its own.
      super(url, { origin, allowSynchronousEvents: false });
    }
  }
  Object.assign(globalThis, { location: new URL(origin), WebSocket: PageWebSocket });
  const inbox = new MemoryInbox();
  const host = createLink({
    platform: linkPlatform,
    inbox,
    acceptAll: true,
    deviceName: () => 'Page',
  });
  const guests = [linkPlatform, await nodePlatform(false)].map((platform) =>
    createLink({ platform, deviceName: () => 'Guest' }),
  );
  const { code } = await host.host();
  let stopFinding = () => {};
  const found = await new Promise<FoundHost>((resolve) => {
    stopFinding = guests[0]!.findHosts(([first]) => first && resolve(first));
  });
  stopFinding();
  const file = fileOf('a.bin', 2 * MIB + 3);
  for (const [number, guest] of guests.entries()) {
    guest.transfers.send((await guest.join({ ...found, code })).id, [
      { ...file, name: `${number}.bin` },
    ]);
    await new Promise((resolve) => guest.transfers.onSettled(resolve));
    await guest.leave();
  }
  await host.leave();
  expect([found.name, inbox.holds('0.bin', file), inbox.holds('1.bin', file)]).toEqual([
    'Page',
    true,
    true,
  ]);
});
