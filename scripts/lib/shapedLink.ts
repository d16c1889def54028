import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK = '127.0.0.1';
const PIECE_BYTES = 16_384;
/** An idle link saves up this much time, which also makes up for timers that fire late. */
const BURST_MS = 20;

/** One direction of the link, which all connections share. */
function direction(mbps: number, delayMs: number): (from: Socket, to: Socket) => Promise<void> {
  let freeAt = 0;
  return async (from, to) => {
    for await (const chunk of from as AsyncIterable<Buffer>) {
      for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
        const piece = chunk.subarray(at, at + PIECE_BYTES);
        freeAt = Math.max(freeAt, performance.now() - BURST_MS) + (piece.length * 8) / mbps / 1000;
        const wait = freeAt - performance.now();
        if (wait > 0) await sleep(wait);
        setTimeout(() => to.write(piece), delayMs);
      }
    }
  };
}

/** A TCP proxy on loopback that gives a port a rate in each direction, and a round-trip time. */
export async function shapedLink(
  port: number,
  mbps: number,
  roundTripMs: number,
): Promise<{ url: string; close: () => void }> {
  const [up, down] = [direction(mbps, roundTripMs / 2), direction(mbps, roundTripMs / 2)];
  const proxy = createServer({ noDelay: true }, (near) => {
    const far = connect({ port, host: LOOPBACK, noDelay: true });
    const hangUp = (): void => [near, far].forEach((socket) => socket.destroy());
    Promise.race([up(near, far), down(far, near)]).then(hangUp, hangUp);
  });
  await once(proxy.listen(0, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close(),
  };
}
