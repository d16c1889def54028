import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import * as v from 'valibot';
import { judgeFlicker, type Flicker } from '@/features/sensors/light-meter/flicker/flicker';
import { frameLines } from '@/features/sensors/light-meter/flicker/frameLines';
import { film, sineLamp, type Filming, type Lamp } from '@/testing/rollingShutter';
import { dataPath } from '../../lib/fileSource';
import { atMost, judge } from '../../lib/targets';

const Truth = v.record(
  v.string(),
  v.object({
    frequency_hz: v.nullable(v.number()),
    computed: v.object({ percent_flicker: v.optional(v.number(), 100) }),
  }),
);

const EXPOSURES_S = [8000, 4000, 2000, 1000, 500, 250, 120, 60, 30].map((speed) => 1 / speed);
const CAMERAS: Partial<Filming>[] = [
  { readoutS: 0.006, framesASecond: 29, curve: 'sRGB' },
  { readoutS: 0.016, framesASecond: 29.8, curve: 'gamma 2.2' },
  { readoutS: 0.031, framesASecond: 30.15, curve: 'sRGB' },
];

/** Whole cycles of an oscilloscope's trace. */
function readLamp(name: string, hz: number): Lamp {
  const rows = readFileSync(dataPath('flicker', name), 'utf8').trim().split('\n');
  const cells = rows.map((row) => row.split(',').map(Number) as [number, number]);
  const stepS = (cells.at(-1)![0] - cells[0]![0]) / (cells.length - 1);
  const spanS = Math.floor(cells.length * stepS * hz) / hz;
  const levels = cells.slice(0, Math.round(spanS / stepS)).map(([, volts]) => Math.max(0, volts));
  return { levels, spanS };
}

let seed = 0;
const check = (lamp: Lamp, filming: Filming): Flicker =>
  judgeFlicker(film(lamp, { ...filming, seed: ++seed }).map(frameLines), filming);

const percentOf = (result: Flicker): number =>
  'bands' in result ? Math.floor(100 * result.bands.depth) : -Infinity;

function never(name: string, results: Flicker[], wrong: (result: Flicker) => boolean): void {
  const count = results.filter(wrong).length;
  judge(name, `${count} of ${results.length}`, 'never', count === 0);
}

function judgeLamps(): void {
  const truth = v.parse(Truth, JSON.parse(readFileSync(dataPath('flicker/truth.json'), 'utf8')));
  const lamps = Object.entries(truth)
    .filter(([name]) => name.endsWith('.csv'))
    .map(([name, { frequency_hz: hz, computed }]) => ({
      name,
      hz,
      percent: computed.percent_flicker,
      lamp: readLamp(name, hz ?? 120),
    }));
  const runs = lamps.flatMap((known) =>
    EXPOSURES_S.flatMap((exposureS) =>
      CAMERAS.map((camera) => {
        const filming = { ...camera, exposureS };
        return { ...known, ...filming, result: check(known.lamp, filming) };
      }),
    ),
  );
  const resultsOf = (some: typeof runs): Flicker[] => some.map(({ result }) => result);
  const short = runs.filter(({ hz, exposureS }) => hz && exposureS <= 1 / 2000);
  const depthErrors = short
    .filter(({ hz }) => hz === 120)
    .map(({ result, percent }) => Math.abs(percentOf(result) - percent));
  const hzErrors = short.map(({ result, hz, readoutS }) =>
    'bands' in result ? Math.abs(result.bands.count / readoutS! / hz! - 1) : Infinity,
  );
  const worst = (what: string, errors: number[]): [string, number] => [
    `Flicker at 1/2000 s or less, worst ${what} of ${errors.length} checks`,
    Math.max(...errors),
  ];
  atMost(...worst('depth at 120 Hz', depthErrors), 3, 'points', 1);
  atMost(
    ...worst(
      'frequency',
      hzErrors.map((error) => 100 * error),
    ),
    5,
    '%',
    1,
  );

  const flickering = runs.filter(({ hz }) => hz);
  const steady = runs.filter(({ hz }) => !hz);
  never('The steady lamp reads as flicker', resultsOf(steady), (result) => 'bands' in result);
  never(
    'The steady lamp at 1/2000 s or less is other than "none seen"',
    resultsOf(steady.filter(({ exposureS }) => exposureS <= 1 / 2000)),
    ({ verdict }) => verdict !== 'none',
  );
  never(
    'A flickering lamp is "none seen"',
    resultsOf(flickering),
    ({ verdict }) => verdict === 'none',
  );
  never(
    'A flickering lamp at 1/30 s is other than "cannot tell"',
    resultsOf(flickering.filter(({ exposureS }) => exposureS === 1 / 30)),
    ({ verdict }) => verdict !== 'unknown',
  );

  const mains = lamps.filter(({ hz }) => hz === 120);
  const inStep = mains.flatMap(({ lamp }) =>
    CAMERAS.map((camera) => check(lamp, { ...camera, exposureS: 1 / 2000, framesASecond: 30 })),
  );
  never(
    'A lamp in step with the frames is "none seen"',
    inStep,
    ({ verdict }) => verdict === 'none',
  );
  const excess = mains.map(
    ({ lamp, percent }) =>
      percentOf(check(lamp, { exposureS: 1 / 4000, curve: 'BT.709' })) - percent,
  );
  console.log(
    `     With BT.709's steeper curve, depth reads up to ${Math.max(...excess).toFixed(1)} points high`,
  );
}

/** Still or in a shaking hand, and square to the camera or not. Only a leaning one is panned over. */
function judgeWalls(): void {
  const hands = [
    { lean: 0, move: () => 0 },
    { lean: 0, move: (t: number) => 0.03 * Math.sin(9 * t) + 0.05 * Math.sin(2.3 * t) },
    { lean: 0, move: (t: number) => 0.3 * Math.sin(4 * t) },
    { lean: 0.02, move: (t: number) => 0.3 * t },
    { lean: 0.3, move: (t: number) => 0.3 * t },
  ];
  const results = hands.flatMap(({ lean, move }) =>
    [2, 3.7, 8, 15.7, 40].flatMap((stripes) =>
      [1 / 4000, 1 / 250].map((exposureS) =>
        check(sineLamp(120, 0), {
          exposureS,
          view: (x, y, t) =>
            1 + 0.4 * Math.tanh(4 * Math.sin(Math.PI * stripes * (x + lean * y + move(t)))),
        }),
      ),
    ),
  );
  never('A striped wall reads as flicker', results, (result) => 'bands' in result);
}

function judgeRealFrame(): void {
  const frame = PNG.sync.read(readFileSync(dataPath('flicker/banding-1000hz.png')));
  const result = judgeFlicker([frameLines({ ...frame, time: 0 })], { exposureS: 1 / 16_000 });
  const count = (result.verdict === 'unknown' && result.unproven?.count) || NaN;
  judge(
    'Bands in the real frame',
    count.toFixed(2),
    '15.7 within 2%',
    Math.abs(count / 15.7 - 1) <= 0.02,
  );
}

export function judgeFlickerCheck(): void {
  judgeLamps();
  judgeWalls();
  judgeRealFrame();
}
