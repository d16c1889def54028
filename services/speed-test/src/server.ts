import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

export const MAX_BODY_BYTES = 32 * 2 ** 20;
const MAX_CONNECTIONS = 512;
const PATIENCE_MS = 60_000;

/** Random, so that no link can compress it. */
const block = randomBytes(2 ** 20);

function* testFile(bytes: number): Generator<Buffer> {
  for (let left = bytes; left > 0; left -= block.length) yield block.subarray(0, left);
}

function reply(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function refuse(response: ServerResponse, status: number, error: string): void {
  response.setHeader('Connection', 'close');
  reply(response, status, { error });
}

function download(response: ServerResponse, size: string): void {
  if (!/^\d+$/.test(size) || Number(size) > MAX_BODY_BYTES) {
    return refuse(response, 400, `bytes must be a whole number up to ${MAX_BODY_BYTES}`);
  }
  const bytes = Number(size);
  response.writeHead(200, { 'Content-Type': 'application/octet-stream', 'Content-Length': bytes });
  // A client that hangs up has only cancelled its test.
  pipeline(testFile(bytes), response, () => undefined);
}

function upload(request: IncomingMessage, response: ServerResponse): void {
  const tooLarge = (): void => refuse(response, 413, `The limit is ${MAX_BODY_BYTES} bytes`);
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) return tooLarge();
  let bytes = 0;
  request.on('data', (chunk: Buffer) => {
    bytes += chunk.length;
    if (bytes > MAX_BODY_BYTES && !response.headersSent) tooLarge();
  });
  request.on('end', () => {
    if (!response.headersSent) reply(response, 200, { bytes });
  });
}

function answer(request: IncomingMessage, response: ServerResponse): void {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Cache-Control', 'no-store, no-transform');
  const [path, query] = (request.url ?? '').split('?');
  switch (`${request.method} ${path}`) {
    case 'GET /ping':
      return reply(response, 200, { bytes: 0 });
    case 'GET /download':
      return download(response, new URLSearchParams(query).get('bytes') ?? '');
    case 'POST /upload':
      return upload(request, response);
    default:
      return refuse(response, 404, 'Use GET /ping, GET /download?bytes=N or POST /upload');
  }
}

export interface SpeedTestServer {
  url: string;
  close: () => Promise<void>;
}

/** Port 0 picks a free one. It listens on loopback unless given another host. */
export async function startSpeedTestServer({
  port,
  host = '127.0.0.1',
}: {
  port: number;
  host?: string;
}): Promise<SpeedTestServer> {
  const server = createServer({ requestTimeout: PATIENCE_MS }, answer).setTimeout(PATIENCE_MS);
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(port, host), 'listening');
  const name = host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${name}:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((done) => server.close(() => done()).closeAllConnections()),
  };
}
