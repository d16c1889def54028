import { frameOf } from '@/testing/scenes';
import { readPage } from './readPage';
import { wordsIn } from './words';

const NOISE = ['|| ~ ee aq 3 wi oo', 30];

/** Each attempt gets the next answer. */
function readWith(answers, picture = frameOf(() => 255)) {
  const [views, layouts, told] = [[], [], []];
  const { text } = readPage(
    picture,
    (ink, layout, progress) => {
      const [found, confidence] = answers[views.length] ?? NOISE;
      views.push(ink);
      layouts.push(layout);
      [0.3, 1].forEach(progress);
      return { text: found, words: [], confidence };
    },
    (fraction) => told.push(fraction),
  );
  expect(told).toEqual([...told].sort());
  return { text, views, layouts };
}

test('it stops at the first clear reading, else takes the best, and never gives noise', () => {
  const { text, views } = readWith([NOISE, ['A clear line\n', 93]]);
  expect([text, views.length]).toEqual(['A clear line', 2]);
  expect(readWith([['I', 80], NOISE, ['A dim photograph', 62]]).text).toBe('A dim photograph');
  expect(readWith([['rl', 60]]).text).toBe('');
});

test('a word that is read upside down is placed where it lies in the picture', () => {
  const word = {
    text: 'Agreement',
    start: { x: 10, y: 30 },
    end: { x: 50, y: 30 },
    top: { x: 10, y: 20 },
  };
  const confidences = [30, 93];
  const recognise = () => ({ text: word.text, words: [word], confidence: confidences.shift() });
  const [{ start, end, top }] = readPage(
    frameOf(() => 255, 100, 60),
    recognise,
    jest.fn(),
  ).words;
  expect([start, end, top].flatMap(({ x, y }) => [x, y].map(Math.round))).toEqual([
    90, 30, 50, 30, 90, 40,
  ]);
});

test('a blurred page keeps its clear words, also in a line that runs upwards', () => {
  const rows = [
    [4, 10, 5, 8, 50, -1, ''],
    [5, 10, 30, 6, 25, 91, 'Lease'],
    [5, 10, 5, 8, 20, 12, 'rnvv'],
  ];
  const words = wordsIn(
    rows.map(([level, ...rest]) => [level, 1, 1, 1, 1, 1, ...rest].join('\t')).join('\n'),
  );
  expect(words[0]).toMatchObject({
    start: { x: 18, y: 55 },
    end: { x: 18, y: 30 },
    top: { x: 10, y: 55 },
  });
  const found = readPage(
    frameOf(() => 255),
    () => ({ text: 'Lease rnvv', words, confidence: 40 }),
    jest.fn(),
  );
  expect(found).toMatchObject({ text: '', words: [{ text: 'Lease' }] });
});

test('a table that was cut into columns is read again in rows', () => {
  const rows = 'Milk 1.99\nBread 3.36\nTea 4.73';
  const answers = [
    ['Milk\nBread\nTea\n\n1.99\n3.36\n4.73', 92],
    [rows, 85],
  ];
  expect(readWith(answers)).toMatchObject({ text: rows, layouts: ['columns', 'rows'] });
});

test.each([
  ['black on white', 0, (inked) => (inked ? 0 : 255)],
  ['white on black', 7, (inked) => (inked ? 235 : 15)],
  ['faded', -20, (inked) => (inked ? 155 : 205)],
  ['shaded', 35, (inked, x) => (inked ? 0.2 : 1) * (250 - x)],
])('%s lines, tilted by %d°, reach the recogniser level and strong', (_name, degrees, shade) => {
  const [sin, cos] = [Math.sin, Math.cos].map((part) => part((degrees * Math.PI) / 180));
  const isInked = (x, y) => {
    const [along, down] = [x * cos + y * sin, y * cos - x * sin];
    return Math.abs(along) < 40 && Math.abs(down) < 30 && (down + 30) % 15 < 4;
  };
  const picture = frameOf((x, y) => shade(isInked(x - 59.5, y - 59.5), x), 120, 120);
  const [{ levels, width, height }] = readWith([['A clear line', 93]], picture).views;
  const rows = Array.from({ length: height }, (_, y) =>
    levels.subarray(y * width, (y + 1) * width).filter((level) => level > 160).length > 75 ? 1 : 0,
  );
  expect(rows.join('').match(/1+/g)).toHaveLength(4);
  expect(levels.filter((level) => level > 128).length / (4 * 80 * 4)).toBeCloseTo(1, 1);
});
