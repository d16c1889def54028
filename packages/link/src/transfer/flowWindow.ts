import { CHUNK_BYTES } from '../wire/messages';

const KIB = 1024;
export const MAX_WINDOW_BYTES = 8 * CHUNK_BYTES;
/** What a message costs beyond its bytes, so that empty files fill the window too. */
export const SLICE_OVERHEAD_BYTES = KIB;

const PACES = {
  bulk: { queueMs: 150, start: 512 * KIB, least: 256 * KIB, slice: CHUNK_BYTES },
  live: { queueMs: 20, start: 32 * KIB, least: 8 * KIB, slice: 64 * KIB },
};

/**
 * How many bytes may be in flight. It grows until round trips show a set length of queue, which
 * is then the most that a heartbeat or a syllable waits behind chunks, on a link of any speed.
 */
export class FlowWindow {
  bytes = PACES.bulk.start;
  private pace = PACES.bulk;
  private shortestTrip = Infinity;

  setLive(isLive: boolean): void {
    const pace = isLive ? PACES.live : PACES.bulk;
    if (pace === this.pace) return;
    this.pace = pace;
    if (isLive) this.bytes = pace.start;
  }

  /** A quarter of the window or less, as a power of two so that slices divide a chunk. */
  get sliceBytes(): number {
    return Math.min(this.pace.slice, 2 ** Math.floor(Math.log2(this.bytes / 4)));
  }

  confirm(bytes: number, tripMs: number): void {
    this.shortestTrip = Math.min(this.shortestTrip, tripMs);
    const slack = 1 - tripMs / (this.shortestTrip + this.pace.queueMs);
    const next = this.bytes + bytes * Math.max(slack, -0.5);
    this.bytes = Math.min(MAX_WINDOW_BYTES, Math.max(this.pace.least, next));
  }
}
