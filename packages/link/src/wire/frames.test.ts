import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { Sender } from 'ws';
import { FrameReader, frameHeader } from './frames';

const theirFrame = (payload: Buffer, mask: boolean): Buffer[] =>
  (Sender as any).frame(payload, { fin: true, opcode: 2, mask, readOnly: true });

test.each([0, 125, 126, 65535, 65536])(
  'the header for %i bytes is the one that ws writes',
  (length) => {
    expect([...frameHeader(2, length, false)]).toEqual([
      ...theirFrame(Buffer.alloc(length), false)[0]!,
    ]);
  },
);

test('frames written by ws are read whole, masked or not, wherever the stream is cut', () => {
  const frame = fc.tuple(fc.constantFrom(0, 1, 2, 3, 125, 126, 1001, 65536), fc.boolean());
  const property = fc.property(
    fc.array(frame),
    fc.integer({ min: 1, max: 3000 }),
    (frames, step) => {
      const payloads = frames.map(([length]) => randomBytes(length));
      const stream = Buffer.concat(
        frames.flatMap(([, mask], index) => theirFrame(payloads[index]!, mask)),
      );
      const read: Uint8Array[] = [];
      const reader = new FrameReader(65536, (_, payload) => read.push(payload));
      for (let at = 0; at < stream.length; at += step) reader.push(stream.subarray(at, at + step));
      expect(read.map((payload, index) => payloads[index]!.equals(payload))).toEqual(
        frames.map(() => true),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});

const framed = (...frames: [opcode: number, fin: boolean, text: string][]) =>
  Buffer.concat(
    frames.flatMap(([opcode, fin, text]) =>
      (Sender as any).frame(Buffer.from(text), { fin, opcode, mask: true, readOnly: true }),
    ),
  );

test('a browser’s fragments make one message, with a ping between them', () => {
  const read = [];
  new FrameReader(8, (opcode, payload) =>
    read.push([opcode, Buffer.from(payload).toString()]),
  ).push(
    framed([2, false, 'abc'], [9, true, '?'], [0, false, 'de'], [0, true, 'fgh'], [1, true, 'i']),
  );
  expect(read).toEqual([
    [9, '?'],
    [2, 'abcdefgh'],
    [1, 'i'],
  ]);
});

test.each([
  ['Oversized', framed([2, false, 'abcde'], [0, true, 'fghi'])],
  ['out of place', framed([0, true, 'a'])],
  ['out of place', framed([2, false, 'a'], [2, true, 'b'])],
  ['out of place', framed([9, false, 'a'])],
  ['Too many', framed([2, false, ''], ...Array(1024).fill([0, false, '']))],
])('refuses with “%s”', (cause, stream) =>
  expect(() => new FrameReader(8, () => {}).push(stream)).toThrow(cause),
);
