import { once } from 'node:events';
import { createServer } from 'node:http';
import { startSpeedTestServer } from '@toolkit/speed-test';
import { speedClient } from './client';
import { measureSpeed } from './measureSpeed';
import { parseServerAddress, serverAddressProblem } from '@/core/serverAddress';

const never = new AbortController().signal;

describe('on a link with fixed timings', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Requests queue for one pipe, whose first `burst` bytes are free. */
  function pipe(mbps, pingMs, burst) {
    let freeAt = 0;
    const move = (bytes) => {
      const paid = Math.max(0, bytes - Math.max(0, burst - move.total));
      move.total += bytes;
      freeAt = Math.max(freeAt, performance.now()) + (paid * 8) / mbps / 1000;
      return new Promise<void>((done) => setTimeout(done, freeAt - performance.now() + pingMs));
    };
    move.total = 0;
    return move;
  }

  test.each([
    [0.2, 0.05, 600, 30_000],
    [5, 1, 40, 30_000],
    [5, 5, 40, 625_000],
    [5, 5, 40, 1_500_000],
    [100, 20, 12, 30_000],
    [100, 100, 12, 5_000_000],
    [900, 900, 3, 30_000],
  ])('reads %f down, %f up and %i ms, after %i free bytes', async (down, up, pingMs, burst) => {
    const [download, upload] = [pipe(down, pingMs, burst), pipe(up, pingMs, burst)];
    const ping = () => new Promise<void>((done) => setTimeout(done, pingMs));
    const measuring = measureSpeed({ ping, download, upload });
    await jest.runAllTimersAsync();
    const speeds = await measuring;
    expect(speeds.pingMs).toBe(pingMs);
    expect(speeds.downMbps / down).toBeCloseTo(1, 1);
    expect(speeds.upMbps / up).toBeCloseTo(1, 1);
    expect(download.total + upload.total).toBeLessThan(230e6);
  });
});

test('the client and the real server agree', async () => {
  const server = await startSpeedTestServer({ port: 0 });
  const client = speedClient(server.url, never);
  await Promise.all([client.ping(), client.download(200_000), client.upload(200_000)]);
  await server.close();
  await expect(client.ping()).rejects.toThrow('could not be reached');
});

test.each([
  ['a sign-in page', (response) => response.end('<h1>Sign in</h1>'), 'Something other', 15_000],
  ['a refusal', (response) => response.writeHead(503).end(), 'refused the test (503)', 15_000],
  ['silence', () => undefined, 'too long', 50],
])('%s gives a message, and no figure', async (_name, answer, message, timeoutMs) => {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = speedClient(`http://127.0.0.1:${server.address()['port']}`, never, timeoutMs);
  await expect(client.ping()).rejects.toThrow(message);
  await expect(client.download(8192)).rejects.toThrow(message);
  server.close().closeAllConnections();
});

test('an address is tidied, and anything else is refused', () => {
  expect(parseServerAddress(' HTTPS://Speed.Example.org/Test/ ')).toBe(
    'https://speed.example.org/Test',
  );
  expect(parseServerAddress('http://[::1]:8790')).toBe('http://[::1]:8790');
  expect(['192.168.1.20:8790', 'nas', 'example.org'].map(parseServerAddress)).toEqual([
    'http://192.168.1.20:8790',
    'http://nas',
    'https://example.org',
  ]);
  expect(serverAddressProblem('')).toBeUndefined();
  for (const text of ['ftp://example.org', 'http://', 'http://a b', 'http://a:70000']) {
    expect(serverAddressProblem(text)).toMatch('Enter an address');
  }
});
