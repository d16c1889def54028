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
