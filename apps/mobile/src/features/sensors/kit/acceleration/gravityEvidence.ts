import { add, magnitude, scale, ZERO, type Vector } from '@/core/signal/vector';
import { STANDARD_GRAVITY } from '@/core/units';
import { USUAL_UNITS } from './axisColumns';

/** Averaging over a block takes out vibration, and over a stretch of them, steps and jumps too. */
const BLOCK_S = 0.25;
const STRETCH_BLOCKS = 8;
const NEAR = 0.12;
const CALM = 0.1;
const WEIGHTLESS_G = 0.3;
/** No push but gravity averages this much over a stretch. */
const LASTING_G = 0.6;
/** From a hard catch to 32 g on each axis. */
const IMPACT_G = { least: 1.9, most: 56 };
const IN_HAND_G = { least: 0.6, most: 2.5 };

const isBetween = (g: number, { least, most }: typeof IMPACT_G): boolean => g > least && g < most;
const isNearOne = (g: number, within = NEAR): boolean => Math.abs(g - 1) < within;

/** Judges from rows of t, x, y and z whether they hold gravity, and so in what unit they are. */
export class GravityEvidence {
  blocks = 0;
  /** For each unit: the blocks near 1 g and near 0, and the stretches of lasting load. */
  private readonly tallies = USUAL_UNITS.map(({ size }) => ({
    size,
    near: 0,
    light: 0,
    lasting: 0,
  }));
  private block = { since: NaN, count: 0, x: 0, y: 0, z: 0, squares: 0, largest: 0 };
  private stretch: Vector[] = [];
  /** Sums over the blocks' means. */
  private whole = ZERO;
  private sizes = 0;
  /** The size of the first block's mean, and whether the phone was still then. Then the last's. */
  private opening = { size: NaN, isCalm: false };
  private closing = this.opening;
  /** The largest magnitude, and the lower RMS of the two blocks before its own. */
  private peak = { size: 0, before: NaN };
  private lastRms = [Infinity, Infinity];

  add(rows: Float64Array): void {
    let { since, count, x, y, z, squares, largest } = this.block;
    for (let at = 0, end = rows.length; at < end; at += 4) {
      const t = rows[at] as number;
      const rowX = rows[at + 1] as number;
      const rowY = rows[at + 2] as number;
      const rowZ = rows[at + 3] as number;
      if (rowX !== rowX) continue;
      if (!(t - since < BLOCK_S)) {
        this.block = { since, count, x, y, z, squares, largest };
        this.endBlock();
        since = t;
        count = x = y = z = squares = largest = 0;
      }
      const square = rowX * rowX + rowY * rowY + rowZ * rowZ;
      if (square > largest) largest = square;
      count++;
      x += rowX;
      y += rowY;
      z += rowZ;
      squares += square;
    }
    this.block = { since, count, x, y, z, squares, largest };
  }

  /** Call it once after the last row. */
  endBlock(): void {
    const { count, squares, largest } = this.block;
    if (count === 0) return;
    const mean = scale(this.block, 1 / count);
    const meanSize = magnitude(mean);
    const isCalm = count > 2 && squares / count - meanSize ** 2 < (CALM * meanSize) ** 2;
    this.closing = { size: meanSize, isCalm };
    if (this.blocks++ === 0) this.opening = this.closing;
    if (largest > this.peak.size ** 2) {
      this.peak = { size: Math.sqrt(largest), before: Math.min(...this.lastRms) };
    }
    this.lastRms = [...this.lastRms.slice(1), Math.sqrt(squares / count)];
    this.whole = add(this.whole, mean);
    this.sizes += meanSize;
    this.stretch = [...this.stretch.slice(1 - STRETCH_BLOCKS), mean];
    const stretchSize = magnitude(this.stretch.reduce(add)) / STRETCH_BLOCKS;
    for (const tally of this.tallies) {
      if (isNearOne(meanSize * tally.size)) tally.near++;
      if (meanSize * tally.size < WEIGHTLESS_G) tally.light++;
      if (stretchSize * tally.size > LASTING_G) tally.lasting++;
    }
  }

  /** The size in g of the one unit in which over `share` of the time reads 1 g. */
  unitReadingOne(share: number): number | undefined {
    // Walking or a lift gives 1 m/s² without gravity, so it takes more to believe in 1 g.
    const couldBeG = (near: number, light: number): boolean =>
      near > Math.max(light, (this.peak.size > IMPACT_G.most ? 0.8 : 0.4) * this.blocks);
    const fitting = this.tallies.filter(
      ({ size, near, light }) =>
        near > share * this.blocks && (size !== 1 || couldBeG(near, light)),
    );
    return fitting.length === 1 ? fitting[0]?.size : undefined;
  }

  /** The size in g of the unit, by the strongest sign that there is. */
  get unitSize(): number | undefined {
    const { meanSize, tallies } = this;
    const ofDrop = tallies.find(({ size }) => this.isDropIn(size));
    // A run or a skip seldom reads 1 g, yet averages it.
    const ofMean = tallies.find(
      ({ size }) =>
        isNearOne(meanSize * size, 2 * NEAR) && (size !== 1 || this.steadfastness > 0.8),
    );
    // A race opens at 1 g, and is then only ever heavier.
    const ofOpening = tallies.find(
      ({ size, light, lasting }) =>
        isNearOne(this.opening.size * size) && light === 0 && lasting > this.blocks / 2,
    );
    return (
      this.unitReadingOne(0.5) ??
      ofDrop?.size ??
      this.unitReadingOne(0.2) ??
      (ofMean ?? ofOpening)?.size
    );
  }

  /** For rows in g. Moments at 1 g prove nothing, since without gravity every fall reads that. */
  get hasGravity(): boolean {
    const { near = 0, light = 0, lasting = 0 } = this.tallies[0] ?? {};
    const { opening, closing, peak, meanSize } = this;
    // To open at 0 is to lie still without gravity, unless the file was cut from the midst of a fall.
    const lands = peak.before < WEIGHTLESS_G && isNearOne(meanSize, 2 * NEAR);
    const soonRests = light < STRETCH_BLOCKS && closing.isCalm && isNearOne(closing.size);
    if (opening.size < WEIGHTLESS_G && !lands && !soonRests) return false;
    return (
      this.opensAtRestIn(1) ||
      this.isDropIn(1) ||
      meanSize > LASTING_G ||
      lasting > this.blocks / 3 ||
      near > 0.8 * this.blocks
    );
  }

  /** For rows in g: what a phone at rest reads, if that betrays another unit than the one taken. */
  get misreadRest(): number | undefined {
    const ratios = [STANDARD_GRAVITY, 1 / STANDARD_GRAVITY];
    const fits = (ratio: number): boolean =>
      this.opensAtRestIn(ratio) && isNearOne(this.meanSize * ratio, 2 * NEAR);
    return ratios.some(fits) ? this.opening.size : undefined;
  }

  get largest(): number {
    return this.peak.size;
  }

  /** For rows in an unknown unit: they open or stay near 0, or point no way more than another. */
  get seemsToLackGravity(): boolean {
    const { light = 0 } = this.tallies[0] ?? {};
    return this.opening.size < WEIGHTLESS_G || light > this.blocks / 3 || this.steadfastness < 0.7;
  }

  private opensAtRestIn(size: number): boolean {
    return this.opening.isCalm && isNearOne(this.opening.size * size);
  }

  /** It has an impact, and either opens at rest, or opens in a hand and falls to that impact. */
  private isDropIn(size: number): boolean {
    const { opening, peak } = this;
    const isThrown = isBetween(opening.size * size, IN_HAND_G) && peak.before * size < WEIGHTLESS_G;
    return isBetween(peak.size * size, IMPACT_G) && (this.opensAtRestIn(size) || isThrown);
  }

  get meanSize(): number {
    return magnitude(this.whole) / this.blocks;
  }

  /** 1 where every block points the same way, and 0 where they cancel. */
  private get steadfastness(): number {
    return magnitude(this.whole) / this.sizes;
  }
}
