import { cipher } from './cipher';

const bytes = Uint8Array.from({ length: 40 }, (_, index) => index);
const [nonce, associated] = [new Uint8Array(12), Uint8Array.of(1)];

test.each([
  ['one view', [bytes.subarray(3, 9)]],
  ['views end to end', [bytes.subarray(3, 9), bytes.subarray(9, 20)]],
  ['views with a gap', [bytes.subarray(3, 9), bytes.subarray(10, 20)]],
  ['views out of order', [bytes.subarray(9, 20), bytes.subarray(3, 9)]],
  ['views of two buffers', [bytes.subarray(0, 9), bytes.toReversed().subarray(9, 20)]],
  ['nothing', []],
])('it seals exactly the pieces given: %s', async (_, pieces) => {
  const key = await cipher.importKey(new Uint8Array(32));
  const sealed = await key.seal(nonce, associated, pieces);
  const expected = pieces.flatMap((piece) => [...piece]);
  for (const tag of [sealed.tag, sealed.tag.slice()])
    expect([...(await key.open(nonce, associated, { ...sealed, tag }))]).toEqual(expected);
});
