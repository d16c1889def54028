import { correctedTime, filmById, FILMS, meteredTime } from './films';
import { parseApertures, parseShutters } from './typedMarks';

test.each([
  ['hp5', 10, 20.4],
  ['hp5', 0.5, 0.5],
  ['hp5', 100, 416.9],
  ['tri-x', 100, 1200],
  ['t-max-100', 10, 15],
  ['acros-2', 100, 100],
  ['acros-2', 200, 282.8],
  ['velvia-50', 32, 64],
  ['velvia-100', 240, 339.4],
  ['fomapan-400', 10, 60],
  ['portra-400', 30, 30],
])('%s metered at %d s needs %d s', (id, meteredS, neededS) => {
  expect(correctedTime(filmById(id), meteredS)).toBeCloseTo(neededS, 1);
});

test('no film needs less than metered, and each correction can be undone', () => {
  for (const film of FILMS) {
    for (let seconds = 0.01; seconds < 5000; seconds *= 1.7) {
      const neededS = correctedTime(film, seconds);
      expect(neededS).toBeGreaterThanOrEqual(seconds);
      expect(meteredTime(film, neededS)).toBeCloseTo(seconds, 6);
    }
  }
});

test('a camera’s settings are read as people type them', () => {
  expect(parseShutters('b, 2s, 1", 0,5; 1/25,1/50 1/300 s')).toEqual({
    values: [2, 1, 0.5, 1 / 25, 1 / 50, 1 / 300],
    bulb: true,
  });
  expect(parseShutters('1 2 4 8 15 30 60 125').error).toMatch(/“60”.*1\/125/);
  expect(parseShutters('B').error).toBeDefined();
  expect(parseApertures('F/3,5 f5.6, 8,11,16 8').values).toEqual([3.5, 5.6, 8, 11, 16]);
  expect(parseApertures('0 wide').error).toMatch(/“0”/);
});
