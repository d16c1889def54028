import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_BODY_BYTES, startSpeedTestServer } from './server';

let server;
beforeAll(async () => (server = await startSpeedTestServer({ port: 0 })));
afterAll(() => server.close());

test.each([0, 70_001, 2 ** 20 + 1])('sends exactly %i bytes that do not compress', async (size) => {
  const response = await fetch(`${server.url}/download?bytes=${size}`);
  const body = Buffer.from(await response.arrayBuffer());
  expect(body).toHaveLength(size);
  expect(gzipSync(body).length).toBeGreaterThan(size);
  expect(response.headers.get('cache-control')).toContain('no-store');
});

test('counts an upload', async () => {
  const body = new Uint8Array(300_000);
  const response = await fetch(`${server.url}/upload`, { method: 'POST', body });
  expect(await response.json()).toEqual({ bytes: 300_000 });
});

test.each(['', '-1', '1.5', '1e3', MAX_BODY_BYTES + 1])(
  'refuses to send "%s" bytes',
  async (size) => {
    expect((await fetch(`${server.url}/download?bytes=${size}`)).status).toBe(400);
  },
);

test.each([
  ['declared', { 'Content-Length': MAX_BODY_BYTES + 1 }, 1],
  ['undeclared', {}, MAX_BODY_BYTES + 1],
])('refuses an oversized upload of %s length before it ends', async (_name, headers, sent) => {
  const status = await new Promise((resolve, reject) =>
    request(`${server.url}/upload`, { method: 'POST', headers }, (reply) =>
      resolve(reply.statusCode),
    )
      .on('error', reject)
      .write(Buffer.alloc(sent)),
  );
  expect(status).toBe(413);
  expect((await fetch(`${server.url}/ping`)).ok).toBe(true);
});
