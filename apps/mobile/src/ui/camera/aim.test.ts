import { Aim } from './aim';

/** Frames are half a second apart. Each gives how far its codes are from the middle of a box of 200. */
function reported(frames: Record<string, number>[]) {
  const aim = new Aim();
  return frames
    .map((frame, index) => {
      const codes = Object.entries(frame).map(([text, x]) => ({
        text,
        format: 'QR',
        offset: { x, y: 0 },
      }));
      return aim.newCodeAmong(codes, index / 2, 200)?.text ?? '-';
    })
    .join('');
}

test.each([
  [
    'one outside the box replaces nothing',
    [{ a: 9 }, { b: 150, a: 9 }, { b: 150 }, { b: 150 }],
    'a---',
  ],
  ['of two, the nearer is read', [{ b: -60, a: 20 }], 'a'],
  ['a blurred frame changes nothing', [{ a: 9, b: 80 }, { b: 80 }, { a: 9, b: 80 }], 'a--'],
  [
    'aiming across and back reads each',
    [{ a: 0 }, { a: 70, b: -80 }, { a: 150, b: 0 }, { a: 0 }, { a: 0 }],
    'a-b-a',
  ],
  [
    'a lone code is read anywhere, and again after a while',
    [{ a: 300 }, {}, {}, {}, {}, {}, { a: 0 }],
    'a-----a',
  ],
])('%s', (_name, frames, expected) => {
  expect(reported(frames)).toBe(expected);
});
