import { FILE_UNITS } from './axisColumns';

/** Averaging over this long takes out vibration, and leaves gravity if it is there. */
const BLOCK_S = 0.25;
const NEAR = 0.12;
const CALM = 0.1;
const WEIGHTLESS_G = 0.3;

/** Judges from rows of t, x, y and z whether they hold gravity, and so in what unit they are. */
export class GravityEvidence {
  blocks = 0;
  /** For each unit, the blocks that would read about 1 g, a calm 1 g, and nearly 0. */
  private readonly tallies = FILE_UNITS.map(({ size }) => ({ size, near: 0, calm: 0, light: 0 }));
  private readonly whole = { x: 0, y: 0, z: 0, squares: 0 };
  private block = { since: NaN, count: 0, x: 0, y: 0, z: 0, squares: 0 };

  add(rows: Float64Array): void {
    for (let at = 0; at < rows.length; at += 4) {
      const t = rows[at] as number;
      const x = rows[at + 1] as number;
      const y = rows[at + 2] as number;
      const z = rows[at + 3] as number;
      if (x !== x) continue;
      if (!(t - this.block.since < BLOCK_S)) this.endBlock(t);
      const { block } = this;
      block.count++;
      block.x += x;
      block.y += y;
      block.z += z;
      block.squares += x * x + y * y + z * z;
    }
  }

  endBlock(next = NaN): void {
    const { count, x, y, z, squares } = this.block;
    this.block = { since: next, count: 0, x: 0, y: 0, z: 0, squares: 0 };
    if (count === 0) return;
    const mean = Math.hypot(x, y, z) / count;
    const isCalm = squares / count - mean ** 2 < (CALM * mean) ** 2;
    this.blocks++;
    this.whole.x += x / count;
    this.whole.y += y / count;
    this.whole.z += z / count;
    this.whole.squares += squares / count;
    for (const tally of this.tallies) {
      const isNear = Math.abs(mean * tally.size - 1) < NEAR;
      if (isNear) tally.near++;
      if (isNear && isCalm) tally.calm++;
      if (mean * tally.size < WEIGHTLESS_G) tally.light++;
    }
  }

  /** The size in g of the one unit in which at least `share` of the time reads 1 g. */
  unitSize(share: number): number | undefined {
    // Walking or a lift gives 1 m/s² without gravity, so it takes more to believe in 1 g.
    const mostly = (near: number, light: number): boolean =>
      near > Math.max(light, 0.4 * this.blocks);
    const fitting = this.tallies.filter(
      ({ size, near, light }) => near > share * this.blocks && (size !== 1 || mostly(near, light)),
    );
    return fitting.length === 1 ? fitting[0]?.size : undefined;
  }

  /** For rows in g: they never rest at 1 g, seldom pass through it, and average to little. */
  get lacksGravity(): boolean {
    const { calm = 0, near = 0 } = this.tallies[0] ?? {};
    return calm < 0.02 * this.blocks && near < 0.15 * this.blocks && this.meanSize < 0.5;
  }

  /** For rows in an unknown unit: they are mostly near 0, or point no way more than another. */
  get seemsToLackGravity(): boolean {
    const rms = Math.sqrt(this.whole.squares / this.blocks);
    return (this.tallies[0]?.light ?? 0) > this.blocks / 3 || this.meanSize < 0.4 * rms;
  }

  private get meanSize(): number {
    return Math.hypot(this.whole.x, this.whole.y, this.whole.z) / this.blocks;
  }
}
