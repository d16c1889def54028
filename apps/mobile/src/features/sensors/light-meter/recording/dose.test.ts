import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { openTable } from '@/core/tables/table';
import { wallClock } from '../../kit/recordings/store/wallClock';
import { memorySource } from '@/testing/memory/files';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { Meter } from '../../kit/meter';
import { dailyDose, doseAnalyser, percentCovered } from './dose';
import { importLux } from './importLux';

function doseOf(rows, start = null, level = undefined) {
  const analyser = doseAnalyser(start, level);
  analyser.add(Float64Array.from(rows));
  return analyser.result();
}

async function imported(content) {
  const blocks = [];
  const table = await openTable(memorySource('a.csv', content));
  const { start } = await importLux(table, (rows) => void blocks.push([...rows]));
  return { start, ...doseOf(blocks.flat(), start) };
}

test('100 lx for 59 s, then 10,000 lx for 1 s, has a mean of 265 however many events came', () => {
  const times = fc.array(fc.integer({ min: 0, max: 5999 }), { maxLength: 200 });
  fc.assert(
    fc.property(times, (extra) => {
      const events = [0, 5900, ...extra]
        .sort((a, b) => a - b)
        .map((tick) => [tick / 100, tick < 5900 ? 100 : 10_000]);
      const live = new Meter({}, true);
      for (const [t, value] of events) live.add({ t, value }, t);
      expect(live.view(60).mean).toBeCloseTo(265, 6);
      expect(doseOf([...events.flat(), 60, NaN]).meanLux).toBeCloseTo(265, 6);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('a gap counts in no mean or total', () => {
  const dose = doseOf([0, 2000, 1800, NaN, 5400, 0, 7200, NaN], null, 1000);
  expect(dose).toMatchObject({ samples: 2, meanLux: 1000, luxHours: 1000, aboveS: 1800 });
  expect(percentCovered(dose.coveredS, dose.durationS)).toBe(50);
  expect(percentCovered(9998, 10_000)).toBe(99);
});

test('darkness, and a single sample, give plain numbers', () => {
  expect(doseOf([0, 0, 60, 0])).toMatchObject({ minLux: 0, maxLux: 0, meanLux: 0, luxHours: 0 });
  expect(doseOf([0, 7])).toMatchObject({ meanLux: 7, luxHours: 0, durationS: 0 });
  expect(percentCovered(0, 0)).toBe(100);
});

test('a value that stands over midnight is shared between its written days', async () => {
  const dose = await imported('time,lux\n2026-03-28 23:00,10\n2026-03-30 02:00,0\n');
  expect(dose.days.map(({ luxHours }) => luxHours)).toEqual([10, 240, 20]);
  expect(dailyDose(dose)).toEqual({ luxHours: 240 });
});

test('a missing day is a gap, but a steady light in the app’s own export is not', async () => {
  const rows = [0, 60, 120, 180, 240, 86_400, 86_460].map((t) => `${t},6000,`).join('\n');
  expect((await imported(`Time (s),Lux,Note\n${rows}`)).luxHours).toBe(600);
  expect((await imported(`Time (s),Illuminance (lx),Mark\n${rows}`)).luxHours).toBe(144_100);
});

test.each([1, 15])(
  'a spreadsheet’s days, %d min apart and with a gap, are days',
  async (minutes) => {
    const days = [0, 1, 2, 3, 4, 1000].map((step) =>
      (45_444.5 + (step * minutes) / 1440).toFixed(8),
    );
    const { durationS } = await imported(`Time,Lux\n${days.join(',600\n')},600`);
    expect(durationS).toBeCloseTo(60_000 * minutes);
  },
);

test('a live recording’s days end at local midnight', () => {
  const start = { epochMs: new Date(2026, 5, 1, 18).getTime(), written: false };
  const dose = doseOf([0, 100, 86_400, NaN], start);
  expect(dose.days.map(({ luxHours }) => luxHours)).toEqual([600, 1800]);
  expect(dailyDose(dose)).toEqual({ luxHours: 2400 });
});

test('a recording from dawn to dusk is a day’s light, and one of an hour is not', () => {
  expect(dailyDose(doseOf([0, 100, 36_000, NaN]))).toEqual({ luxHours: 1000, partS: 36_000 });
  expect(dailyDose(doseOf([0, 100, 3600, NaN]))).toBeNull();
});

test.each([
  ['"Time (s)","Illuminance (lx)"\n0,10\n1,10', 10],
  ['time,seconds_elapsed,lux\n1700000000000000000,0,10\n1700000001000000000,1,10', 10],
  ['t,Light (FC)\n0,10\n1,10', 107.639],
  ['t,foot-candles\n0,10\n1,10', 107.639],
  ['t,E [klx]\n0,10\n1,10', 10_000],
  ['t,light\ns,-\n0,10\n1,10', 10],
  ['t,melanopic lux,temp (°C),lux\n0,1,2,10\n1,1,2,10', 10],
  ['0 10\n1 10', 10],
  ['t,Light\n0,10 fc\n1,10 fc', 107.639],
  ['t;Light (lx)\n0;10,5LUX\n1;10,5LUX', 10.5],
  ['Lux meter 1330\nUnit: FC\n\nt,Value\n0,10\n1,10', 107.639],
  ['# Measured in the hall, in foot-candles\nt,Illuminance\n0,10\n1,10', 107.639],
  ['Lux/FC meter\nt,Value\n0,10\n1,10', 10],
  ['No.,t,Reading\n1,0,10\n2,1,10', 10],
  [',t,value\n0,0,10\n1,1,10', 10],
  ['t,Illuminance dose (lx·h),E (lx)\n0,0,10\n1,3,10', 10],
  ['t,Illuminance ft-c\n0,10\n1,10', 107.639],
  ['t,Light (lumen/ft²)\n0,10\n1,10', 107.639],
  ['t,kLux\n0,10\n1,10', 10_000],
  ['t,"Temp, °F (S/N: 7)","Intensity, lum/ft² (S/N: 7)"\n0,70,10\n1,70,10', 107.639],
  ['t,Value,Unit\n0,10,Ft cd\n1,107.6,LUX', 107.639],
  ['Place,t,Ch1_Value,Ch1_Unit,Ch2_Value,Ch2_Unit\n1,0,21,°C,10,LUX\n2,1,21,°C,10,LUX', 10],
  ['t,lux_min,lux_avg,lux_max\n0,1,10,99\n1,1,10,99', 10],
  ['t,Screen brightness,Ambient light\n0,255,10\n1,255,10', 10],
  ['t,Lights on,Desk (lx)\n0,1,10\n1,1,10', 10],
  ['t,Light (lx),Light (fc)\n0,10,0.93\n1,10,0.93', 10],
])('finds the light and its unit in %j', async (content, lux) => {
  expect(await imported(content)).toMatchObject({ meanLux: expect.closeTo(lux), durationS: 1 });
});

test.each([
  ['t,Light (W/m²)\n0,1\n1,1', /No column of light/],
  ['t,temperature\n0,1\n1,1', /No column of light/],
  ['t,Value,Unit\n0,21,°C\n1,21,°C', /No column of light/],
  ['t,light_percent\n0,1\n1,1', /No column of light/],
  ['t,Lux (x100)\n0,1\n1,1', /No column of light/],
  ['t,Sill (lx),Desk (lx)\n0,1,2\n1,1,2', /Both "Sill \(lx\)" and "Desk \(lx\)"/],
  ['0,1,2\n1,1,2', /no header/],
  ['t,lux\n0,1\n1,-9999', /Line 3.*below zero/],
  ['t,lux\n0,1\n1e15,1', /over 10 years/],
])('refuses %j', async (content, message) => {
  await expect(imported(content)).rejects.toThrow(message);
});

describeWithData('week-long logs', () => {
  test.each(['wearable_10s.csv', 'rooftop_30s.csv'])('%s has its daily totals', async (name) => {
    const expected = JSON.parse(readFileSync(dataPath('lux-logs/computed.json'), 'utf8'))[name];
    const { start, days, samples } = await imported(readFileSync(dataPath('lux-logs', name)));
    expect([samples, days.length]).toEqual([expected.rows, 8]);
    for (const { fromS, luxHours } of days) {
      const date = wallClock(start, fromS).toISOString().slice(0, 10);
      expect(Math.abs(luxHours / expected.lux_hours_by_day[date] - 1)).toBeLessThan(0.001);
    }
  });
});
