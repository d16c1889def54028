import type { PayloadOf } from '@toolkit/link/events';
import type { Timed } from '@/core/signal/source';
import type * as events from './events';

type Layout = PayloadOf<typeof events.samples>;
type Fields = Record<string, unknown>;

/** Keeps a message under the link's limit. */
const MOST_ROWS = 2000;

function layoutOf(sample: Fields): Layout {
  const columns = Object.keys(sample).filter((name) => typeof sample[name] === 'number');
  const others = Object.entries(sample).filter(([name]) => !columns.includes(name));
  return { columns, constants: Object.fromEntries(others) as Layout['constants'] };
}

function fits(sample: Fields, first: Fields): boolean {
  for (const name in sample) {
    const isSame =
      typeof sample[name] === 'number'
        ? typeof first[name] === 'number'
        : sample[name] === first[name];
    if (!isSame) return false;
  }
  return Object.keys(sample).length === Object.keys(first).length;
}

/** Any meter's flat samples, as few messages. JSON would lose NaN, and cost far more to check. */
export function packSamples(samples: readonly object[]): { layout: Layout; bytes: Uint8Array }[] {
  const runs: [Fields, ...Fields[]][] = [];
  for (const sample of samples as Fields[]) {
    const run = runs.at(-1);
    if (run && run.length < MOST_ROWS && fits(sample, run[0])) run.push(sample);
    else runs.push([sample]);
  }
  return runs.map((run) => {
    const layout = layoutOf(run[0]);
    const numbers = run.flatMap((sample) => layout.columns.map((name) => sample[name] as number));
    return { layout, bytes: new Uint8Array(new Float64Array(numbers).buffer) };
  });
}

export function unpackSamples({ columns, constants }: Layout, bytes: Uint8Array): Timed[] {
  const numbers = new Float64Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 3);
  return Array.from({ length: Math.floor(numbers.length / columns.length) }, (_, row) => {
    const sample: Timed & Fields = { ...constants, t: NaN };
    columns.forEach((name, column) => (sample[name] = numbers[row * columns.length + column]));
    return sample;
  });
}

/** A sample like this one that says "no reading from `t` on". */
export function noReading<S extends Timed>(like: S, t: number): S {
  const fields = Object.entries(like).map(([name, value]) => [
    name,
    typeof value === 'number' ? NaN : (value as unknown),
  ]);
  return { ...(Object.fromEntries(fields) as S), t };
}
