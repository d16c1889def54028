import { seededNoise } from '@/testing/physics';
import { makeBlackAndWhite } from './blackAndWhite';
import { isConvex, WHOLE_PHOTO, type Corners } from './corners';
import { findPage } from './findPage';
import { pageSize, straighten } from './straighten';

const SIZE = { width: 240, height: 180 };

function picture(colorAt, { width, height } = SIZE) {
  const [data, noise] = [new Uint8ClampedArray(4 * width * height), seededNoise(1)];
  for (let at = 0; at < width * height; at++) {
    const color = colorAt((at % width) + 0.5, Math.floor(at / width) + 0.5);
    data.set(
      color.map((level) => level + 2 * noise()),
      4 * at,
    );
  }
  return { data, width, height };
}

/** A pinhole camera that slants by 30° over an A4 page, which is turned on the table. */
const [FOCAL, RANGE, SLANT, TURN] = [192, 470, Math.PI / 6, 0.25];
const turned = (x, y, by) => [
  x * Math.cos(by) - y * Math.sin(by),
  x * Math.sin(by) + y * Math.cos(by),
];

function inPhoto({ x: u, y: v }) {
  const [x, y] = turned(210 * (u - 0.5), 297 * (v - 0.5), TURN);
  const scale = FOCAL / (RANGE - y * Math.sin(SLANT));
  return {
    x: 0.5 + (x * scale) / SIZE.width,
    y: 0.5 + (y * Math.cos(SLANT) * scale) / SIZE.height,
  };
}

function photoOn(table) {
  return picture((column, row) => {
    const [right, down] = [column - SIZE.width / 2, row - SIZE.height / 2];
    const y = (down * RANGE) / (FOCAL * Math.cos(SLANT) + down * Math.sin(SLANT));
    const [u, v] = turned((right * (RANGE - y * Math.sin(SLANT))) / FOCAL, y, -TURN);
    if (Math.abs(u) > 105 || Math.abs(v) > 148.5) return table;
    return u > -70 && u < 0 && v > -99 && v < 0 ? [20, 20, 20] : [200, 200, 215];
  });
}

const TRUE_CORNERS = WHOLE_PHOTO.map(inPhoto) as Corners;

test.each([
  ['wood', [150, 100, 60]],
  ['a table as light as the paper', [208, 200, 196]],
])('a page on %s is found to a pixel and a half', (_name, table) => {
  const misses = findPage(photoOn(table)).map(({ x, y }, at) =>
    Math.hypot((x - TRUE_CORNERS[at].x) * SIZE.width, (y - TRUE_CORNERS[at].y) * SIZE.height),
  );
  expect(Math.max(...misses)).toBeLessThan(1.5);
});

const inBox = (x, y, margin = 0) =>
  Math.abs(x - 120) < 70 + margin && Math.abs(y - 90) < 50 + margin;

test.each([
  ['nothing', () => null],
  ['a ruled box', (x, y) => inBox(x, y, 2) && !inBox(x, y) && [0, 0, 0]],
  ['a dark picture', (x, y) => inBox(x, y) && [60, 90, 40]],
  ['a tinted panel', (x, y) => inBox(x, y) && [205, 220, 235]],
])('a page that fills the photo is not cropped to %s on it', (_name, print) => {
  expect(findPage(picture((x, y) => print(x, y) || [235, 235, 235]))).toBeNull();
});

test('a slanting page comes out in its true shape, with its print in place', () => {
  const { width, height } = pageSize(TRUE_CORNERS, SIZE);
  expect(width / height).toBeCloseTo(210 / 297, 2);
  expect(pageSize(WHOLE_PHOTO, SIZE)).toEqual(SIZE);

  const page = picture(() => [], { width: 6, height: 6 });
  straighten(photoOn([0, 0, 0]), TRUE_CORNERS, page);
  const inked = [...page.data.filter((_, at) => at % 4 === 0)].map((red) => (red < 99 ? '#' : '.'));
  expect(inked.join('').match(/.{6}/g)).toEqual([
    '......',
    '.##...',
    '.##...',
    '......',
    '......',
    '......',
  ]);
});

test('black and white takes out a shadow, and keeps print and wide black areas', () => {
  const isInk = (x, y) => (y % 12 < 2 && y < 80) || (y > 100 && x > 40 && x < 120);
  const page = picture((x, y) =>
    [230, 210, 170].map((level) => level * (1 - x / 480) * (isInk(x, y) ? 0.15 : 1)),
  );
  makeBlackAndWhite(page);
  const right = picture((x, y) => Array(3).fill(isInk(x, y) ? 0 : 255));
  expect(page.data.filter((level, at) => Math.abs(level - right.data[at]) > 20)).toHaveLength(0);
});

test('corners that cross or are pushed in are no page', () => {
  const [a, b, c, d] = WHOLE_PHOTO;
  expect([TRUE_CORNERS, [b, a, c, d], [a, b, { x: 0.3, y: 0.3 }, d]].map(isConvex)).toEqual([
    true,
    false,
    false,
  ]);
});
