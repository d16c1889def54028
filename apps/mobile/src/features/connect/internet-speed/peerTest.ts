import type { Clock, Link, Peer } from '@toolkit/link';
import { liveEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { Cancelled, throwIfCancelled } from '@/core/async';
import { UserError } from '@/core/errors';
import type { SpeedClient } from './client';

export const SPEED_TEST = 'speed-test';
const PIECE_BYTES = 256 * 1024;
/** Twice what a test has in flight. */
const MOST_BACKLOG_BYTES = 8 * PIECE_BYTES;
const TIMEOUT_MS = 10_000;

/** Both carry filler as their bytes: `wanted` is how much the reply should. */
const request = liveEvent(
  'speed-request',
  v.object({
    id: v.number(),
    wanted: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(PIECE_BYTES)),
  }),
);
const reply = liveEvent('speed-reply', v.object({ id: v.number() }));

/** It asks nothing of the owner, since it shows nothing of this phone. */
export function answerSpeedTests(link: Link): void {
  link.on(request, ({ id, wanted }, _, peer) => {
    if (peer.backlog() < MOST_BACKLOG_BYTES) peer.send(reply, { id }, new Uint8Array(wanted));
  });
  link.declare(SPEED_TEST);
}

let requests = 0;

/** Tests the link to a paired phone. Zeros do as filler, since they cross encrypted. */
export function peerClient(peer: Peer, clock: Clock, stop: AbortSignal): SpeedClient {
  function exchange(sent: number, wanted: number): Promise<void> {
    const id = requests++;
    return new Promise((resolve, reject) => {
      function finish(arrived: boolean): void {
        cancelTimeout();
        stopListening();
        stop.removeEventListener('abort', giveUp);
        if (arrived) resolve();
        else if (stop.aborted) reject(new Cancelled());
        else reject(new UserError(`${peer.status.get().name} is not answering.`));
      }
      const giveUp = (): void => finish(false);
      throwIfCancelled(stop);
      stop.addEventListener('abort', giveUp);
      const cancelTimeout = clock.after(TIMEOUT_MS, giveUp);
      const stopListening = peer.on(reply, (answer) => answer.id === id && finish(true));
      if (!peer.send(request, { id, wanted }, new Uint8Array(sent))) giveUp();
    });
  }

  async function inPieces(bytes: number, move: (piece: number) => Promise<void>): Promise<void> {
    for (let left = bytes; left > 0; left -= PIECE_BYTES) await move(Math.min(left, PIECE_BYTES));
  }

  return {
    ping: () => exchange(0, 0),
    download: (bytes) => inPieces(bytes, (piece) => exchange(0, piece)),
    upload: (bytes) => inPieces(bytes, (piece) => exchange(piece, 0)),
  };
}
