import { strToU8, zipSync } from 'fflate';
import { openTable } from '@/core/tables/table';
import { memorySource } from '@/testing/memory/files';
import { ACCELERATION_IN_ZIP, readAcceleration } from './readAcceleration';

const G = 9.80665;

async function read(content, options?) {
  const opened = await openTable(memorySource('log.csv', content), {
    zipped: ACCELERATION_IN_ZIP,
    answers: options?.answers,
  });
  const rows = [];
  const facts = await readAcceleration(
    opened,
    (some) => {
      for (const value of some) rows.push(Number(value.toFixed(4)));
    },
    options,
  );
  return { ...facts, rows };
}

/** Two seconds at 50 Hz. `row` is given the time and a tilted pose in g. */
const table = (header, row) =>
  [header, ...Array.from({ length: 101 }, (_, index) => row(index / 50, 0.28, -0.96, 0.01))].join(
    '\n',
  );
const inUnit = (factor) => (t, x, y, z) => [t, x * factor, y * factor, z * factor].join(',');

test.each([
  ['our own export', table('Time (s),x (g),y (g),z (g),Date,Mark', (...row) => `${row},,`)],
  [
    'phyphox',
    table(
      '"Time (s)";"Acceleration x (m/s^2)";"Acceleration y (m/s^2)";"Acceleration z (m/s^2)";"Absolute acceleration (m/s^2)"',
      (t, x, y, z) =>
        [t, x * G, y * G, z * G, G].map((n) => n.toExponential(9).replace('.', ',')).join(';'),
    ),
  ],
  [
    'Sensor Logger',
    table('time,seconds_elapsed,z,y,x', (t, x, y, z) =>
      [`${17e11 + Math.round(t * 1000)}000000`, t, z * G, y * G, x * G].join(),
    ),
  ],
  ['no header, in g', table('', inUnit(1))],
  ['no header and the time last', table('', (t, ...pose) => [...pose, t].join())],
  ['no header, in m/s²', table('', inUnit(G))],
  ['no units, in ft/s²', table('t,ax,ay,az', inUnit(G / 0.3048))],
  ['milli-g in the names', table('TIME,ACC_X_MG,ACC_Y_MG,ACC_Z_MG', inUnit(1000))],
  ['cm/s², in Polish', table('czas,x [cm/s2],y [cm/s2],z [cm/s2]', inUnit(100 * G))],
  ['axes with other names', table('t,forward,right,down', inUnit(G))],
  [
    'a title, other sensors and another order',
    table('\uFEFFRide 3\n\ngyroX\tgyroY\tgyroZ\tAccZ\tAccY\tAccX\ttime (ms)', (t, x, y, z) =>
      [1, 0, 0, z, y, x, Math.round(t * 1000)].join('\t'),
    ),
  ],
  [
    'linear acceleration beside the whole',
    table('t,linear x,linear y,linear z,gFx,gFy,gFz', (t, ...pose) => [t, 0, 0, 0, ...pose].join()),
  ],
  [
    'rows of another sensor in between',
    table('t,light,x,y,z', (t, ...pose) => `${t - 0.01},5,,,\n${t},,${pose}`),
  ],
])('reads %s', async (_, text) => {
  const { samples, durationS, rows } = await read(text);
  expect([samples, rows.length]).toEqual([101, 404]);
  expect(durationS).toBeCloseTo(2);
  expect(rows.slice(0, 5)).toEqual([0, 0.28, -0.96, 0.01, 0.02]);
});

test('a marked gap stays one', async () => {
  const { rows } = await read('Time (s),x (g),y (g),z (g),Mark\n0,0,0,1,\n0.1,,,,gap\n9,0,0,1,');
  expect(rows).toEqual([0, 0, 0, 1, 0.1, NaN, NaN, NaN, 9, 0, 0, 1]);
});

test('a long silence becomes a gap, but the steps of a slow log do not', async () => {
  const at = async (...times) =>
    (await read(`t (s),x (g),y,z\n${times.join(',0,0,1\n')},0,0,1`)).rows;
  expect((await at(0, 0.1, 60)).slice(8)).toEqual([0.1, NaN, NaN, NaN, 60, 0, 0, 1]);
  expect(await at(0, 60, 120)).toHaveLength(12);
});

test('our own export comes back even if it is all a fall', async () => {
  const header = 'Time (s),Acceleration x (g),Acceleration y (g),Acceleration z (g),Mark';
  expect((await read(table(header, (t) => `${t},0,0,0.01,`))).samples).toBe(101);
});

test('strong vibration does not hide gravity', async () => {
  const { rows } = await read(table('', (t) => [t, 0, 0, G + 15 * Math.sin(t * 75.4)].join()));
  expect(rows[3]).toBe(1);
});

test('a phone that is turned over and never rests still has gravity', async () => {
  const turning = (t) => [t, Math.sin(Math.PI * t), 0.3 * Math.sin(40 * t), Math.cos(Math.PI * t)];
  expect((await read(table('t,x (g),y (g),z (g)', turning))).samples).toBe(101);
});

const wave = (hz, t) => Math.sin(2 * Math.PI * hz * t);
const drop = (at, fallS) => (t) => [
  0,
  0,
  t < at ? 0 : t < at + fallS ? -1 : t < at + fallS + 0.04 ? 9 : 0,
];

// Each is sideways, forward and upward acceleration in g, without gravity.
describe.each([
  ['a drop', 1, drop(0.3, 0.45)],
  ['a drop tower', 3, drop(0.5, 2)],
  ['a walk', 10, (t) => [0.1 * wave(0.9, t), 0.2 * wave(1.8, t + 0.1), 0.3 * wave(1.8, t)]],
  ['a run', 10, (t) => [0.3 * wave(1.4, t), 0, Math.max(0, wave(2.8, t)) * Math.PI - 1]],
  ['a skidpad', 15, (t) => [t > 2 ? 0.85 : 0, 0, 0.05 * wave(7, t)]],
  [
    'a roller coaster',
    30,
    (t) => (t < 3 ? [0, 0, 0] : [0.5 * wave(0.2, t), 0, 0.8 + 1.8 * wave(0.15, t)]),
  ],
])('%s', (_, seconds, motion) => {
  const file = (header, size, gravity) =>
    Array.from({ length: seconds * 50 }, (_, row) => {
      const [x, y, z] = motion(row / 50);
      return `${row ? '' : header}\n${inUnit(size)(row / 50, x, y, z + gravity)}`;
    }).join('');

  test.each([1, G, G / 0.3048])('shows its unit, where 1 g is %d', async (size) => {
    const { rows } = await read(file('t,x,y,z', size, 1));
    expect(rows[3]).toBeCloseTo(1 + motion(0)[2]);
  });

  test.each(['t,x,y,z', 't,x (m/s²),y (m/s²),z (m/s²)'])(
    'is refused without gravity, under %s',
    async (header) => {
      await expect(read(file(header, G, 0))).rejects.toThrow(/Gravity has been removed/);
    },
  );
});

const logged = (size) =>
  table('time,seconds_elapsed,z,y,x', (t, x, y, z) =>
    [17e17 + t * 1e9, t, z * size, y * size, x * size].join(),
  );
const zipOf = (tables) =>
  zipSync(
    Object.fromEntries(Object.entries<string>(tables).map(([name, text]) => [name, strToU8(text)])),
  );

test.each([
  ['phyphox', { 'meta/time.csv': 't,a\n0,1', 'Raw Data.csv': table('t,x,y,z', inUnit(G)) }],
  [
    'Sensor Logger on Android',
    { 'Accelerometer.csv': logged(0.01), 'TotalAcceleration.csv': logged(G) },
  ],
  [
    'Sensor Logger on an iPhone',
    { 'Gravity.csv': logged(-G), 'AccelerometerUncalibrated.csv': logged(-1) },
  ],
])('takes the accelerometer from a zip by %s', async (_, tables) => {
  expect((await read(zipOf(tables))).rows.slice(0, 4)).toEqual([0, 0.28, -0.96, 0.01]);
});

const shaken = (t) => [t, 9 * Math.sin(t * 12.6), 0.1, 0].join();

test('a tool that needs no gravity takes a file without it, if its unit is stated', async () => {
  const linear = table('t,Linear x (m/s^2),Linear y (m/s^2),Linear z (m/s^2)', shaken);
  expect((await read(linear, { needsGravity: false })).samples).toBe(101);
  await expect(read(table('t,x,y,z', shaken), { needsGravity: false })).rejects.toThrow(
    /^The headings give no unit[^.]*\.$/,
  );
});

test.each([
  [
    'named as linear',
    table('t,Linear Acceleration x,Linear Acceleration y,Linear Acceleration z', inUnit(G)),
    /Gravity has been removed.*phyphox/,
  ],
  ['still, without gravity', table('t,x,y,z', inUnit(0.02)), /Gravity has been removed/],
  [
    'shaken, without gravity',
    table('t,x (m/s²),y (m/s²),z (m/s²)', shaken),
    /Gravity has been removed/,
  ],
  [
    'of a lift without gravity',
    table('t,x,y,z', (t) => [t, 0, 0, t < 0.7 ? 1 : 0].join()),
    /Gravity has been removed/,
  ],
  ['zipped with another', zipOf({ 'a.csv': logged(G), 'b.csv': logged(G) }), /holds 2 tables/],
  ['that is a workbook', zipOf({ 'xl/workbook.xml': '<a/>' }), /Save it as CSV/],
  ['zipped and cut short', zipOf({ 'a.csv': logged(G) }).slice(0, 300), /damaged/],
  ['in counts', table('t,x,y,z', inUnit(1024)), /unit cannot be told/],
  ['in m/s², headed g', table('t,x (g),y (g),z (g)', inUnit(G)), /read 9.8 g.*m\/s\^2/],
  ['in g, headed m/s²', table('t,x (m/s²),y (m/s²),z (m/s²)', inUnit(1)), /read 0.10 g/],
  [
    'with an absurd value',
    table('t,x (g),y,z', (t) => [t, t === 1 ? 1e200 : 0, 0, 1].join()),
    /no sensor/,
  ],
  ['of a gyroscope', table('t,x (rad/s),y (rad/s),z (rad/s)', inUnit(1)), /No x, y and z/],
  ['of one axis', table('t,x', (t) => `${t},9.8`), /No x, y and z.*"t", "x"/],
  [
    'timed in bare milliseconds',
    table('t,x,y,z', (t) => `${Math.round(t * 1000)},0,0,1`),
    /about 20 apart/,
  ],
  [
    'timed in nanoseconds since boot',
    table('t,x,y,z', (t) => `${17e11 + Math.round(t * 1e9)},0,0,1`),
    /about 20000000 apart/,
  ],
  [
    'with times rounded to the second',
    table('t,x,y,z', (t) => `10:00:0${Math.floor(t)},0,0,1`),
    /too coarse/,
  ],
])('refuses a file %s', async (_, text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});
