import type TcpSocket from 'react-native-tcp-socket';
import { extensionOf, mimeTypeOf } from '../files/names';
import { newId } from '@/device/ids';
import { loadLate } from '../loadLate';
import type { Media, ServeMedia } from './types';

type Socket = InstanceType<typeof TcpSocket.Socket>;

const HOST = '127.0.0.1';
const LONGEST_REQUEST = 8192;
const STEP_BYTES = 2 ** 18;

/** Resolves once the system has taken the data, so a paused player holds the reading back. */
const send = (socket: Socket, data: Uint8Array | string): Promise<void> =>
  new Promise((resolve, reject) =>
    socket.write(data, undefined, (error) => (error ? reject(error) : resolve())),
  );

const headOf = (status: string, ...fields: string[]): string =>
  [`HTTP/1.1 ${status}`, ...fields, 'Cache-Control: no-store', 'Connection: close', '\r\n'].join(
    '\r\n',
  );

async function answer(socket: Socket, request: string, { name, size, read }: Media): Promise<void> {
  const range = /^Range: *bytes=(\d+)-(\d*)\r$/im.exec(request);
  const start = Number(range?.[1] ?? 0);
  const end = range?.[2] ? Math.min(size, Number(range[2]) + 1) : size;
  if (start >= end)
    return send(socket, headOf('416 Range Not Satisfiable', `Content-Range: bytes */${size}`));
  const fields = [
    `Content-Type: ${mimeTypeOf(name)}`,
    `Content-Length: ${end - start}`,
    'Accept-Ranges: bytes',
    ...(range ? [`Content-Range: bytes ${start}-${end - 1}/${size}`] : []),
  ];
  await send(socket, headOf(range ? '206 Partial Content' : '200 OK', ...fields));
  for (let at = start; at < end; at += STEP_BYTES)
    await send(socket, await read(at, Math.min(STEP_BYTES, end - at)));
}

function attend(socket: Socket, path: string, media: Media): void {
  const close = (): void => void socket.destroy();
  let request = '';
  socket.on('error', close).on('data', function take(data) {
    request += data.toString();
    if (request.length <= LONGEST_REQUEST && !request.includes('\r\n\r\n')) return;
    socket.off('data', take);
    if (request.startsWith(`GET ${path} `)) answer(socket, request, media).then(close, close);
    else close();
  });
}

export const serveMedia: ServeMedia = async (media, signal) => {
  const { createServer } = loadLate(() => require('react-native-tcp-socket') as typeof TcpSocket);
  // Other apps can reach the port too, so the path is a secret.
  const path = `/${newId()}${extensionOf(media.name)}`;
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    attend(socket, path, media);
  });
  await new Promise<void>((resolve, reject) => {
    // The library's errors are bare strings.
    server.on('error', (error) => reject(new Error(String(error))));
    server.listen({ port: 0, host: HOST }, resolve);
  });
  const url = `http://${HOST}:${server.address()?.port}${path}`;
  function stop(): void {
    if (server.listening) server.close();
    for (const socket of sockets) socket.destroy();
  }
  if (signal.aborted) stop();
  else signal.addEventListener('abort', stop);
  return url;
};
