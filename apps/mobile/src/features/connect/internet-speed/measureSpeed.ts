import { clamp } from '@/core/numbers/format';
import { secondsNow } from '@/core/signal/source';
import { median } from '@/core/signal/stats';
import type { SpeedClient } from './client';

export interface Speeds {
  pingMs: number;
  downMbps: number;
  upMbps: number;
}

export interface SpeedProgress extends Partial<Speeds> {
  stage: 'Ping' | 'Download' | 'Upload';
  /** Of the whole test, from 0 to 1. */
  fraction: number;
}

const PINGS = 5;
/** One connection cannot fill a fast link that is also long. */
const LANES = 4;
const FIRST_BYTES = 2 ** 13;
const LARGEST_BYTES = 2 ** 23;
const GROWTH = 4;
const AIM_S = 1.2;
/** A shorter round measures TCP's slow start, so it only warms up. */
const LEAST_S = 0.8;
/** Their median leaves out the one that used up a link's burst allowance, or met a stall. */
const ROUNDS = 3;

async function timed(work: () => Promise<unknown>): Promise<number> {
  const start = secondsNow();
  await work();
  return secondsNow() - start;
}

/** Mbit/s, from rounds of parallel requests that grow until they last long enough to trust. */
async function throughput(
  move: (bytes: number) => Promise<void>,
  roundTripS: number,
  onRound: (mbps: number, fraction: number) => void,
): Promise<number> {
  const counted: number[] = [];
  for (let size = FIRST_BYTES; ;) {
    const taken = await timed(() => Promise.all(Array.from({ length: LANES }, () => move(size))));
    const seconds = Math.max(taken - roundTripS, taken / 2, 1e-4);
    const mbps = (size * LANES * 8) / seconds / 1e6;
    if (seconds >= LEAST_S || size === LARGEST_BYTES) counted.push(mbps);
    if (counted.length === ROUNDS) return median(counted);
    onRound(mbps, counted.length / ROUNDS);
    const growth = Math.min(GROWTH, AIM_S / seconds);
    size = clamp(Math.round(size * growth), FIRST_BYTES, LARGEST_BYTES);
  }
}

export async function measureSpeed(
  client: SpeedClient,
  onProgress: (progress: SpeedProgress) => void = () => undefined,
): Promise<Speeds> {
  onProgress({ stage: 'Ping', fraction: 0 });
  // The first request also pays for the name lookup and the handshake.
  await client.ping();
  const trips: number[] = [];
  while (trips.length < PINGS) trips.push(await timed(client.ping));
  const roundTripS = median(trips);
  const pingMs = Math.round(roundTripS * 1000);

  onProgress({ stage: 'Download', fraction: 0.1, pingMs });
  const downMbps = await throughput(client.download, roundTripS, (mbps, done) =>
    onProgress({ stage: 'Download', fraction: 0.1 + 0.45 * done, pingMs, downMbps: mbps }),
  );
  onProgress({ stage: 'Upload', fraction: 0.55, pingMs, downMbps });
  const upMbps = await throughput(client.upload, roundTripS, (mbps, done) =>
    onProgress({ stage: 'Upload', fraction: 0.55 + 0.45 * done, pingMs, downMbps, upMbps: mbps }),
  );
  return { pingMs, downMbps, upMbps };
}
