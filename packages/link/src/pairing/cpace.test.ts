import { bytesToHex, hexToBytes as hex, utf8ToBytes as text } from '@noble/hashes/utils.js';
import { Cpace } from './cpace';

// The ristretto255 vectors of draft-irtf-cfrg-cpace (its repository's testvectors.md).
const party = (random: string) =>
  new Cpace({
    password: text('Password'),
    channel: hex('6f630b425f726573706f6e6465720b415f696e69746961746f72'),
    sessionId: hex('7e4b4791d6a8ef019b936c79fb7f2c57'),
    random: hex(random),
  });
const a = party('da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08');
const b = party('d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d');
const messages = [
  { share: a.share, associated: text('ADa') },
  { share: b.share, associated: text('ADb') },
] as const;

test('shares and key match the draft’s vectors', () => {
  expect(bytesToHex(a.share)).toBe(
    'd40fb265a7abeaee7939d91a585fe59f7053f982c296ec413c624c669308f87a',
  );
  expect(bytesToHex(b.share)).toBe(
    '08bcf6e9777a9c313a3db6daa510f2d398403319c2341bd506a92e672eb7e307',
  );
  const key =
    '4c5469a16b2364c4b944ebc1a79e51d1674ad47db26e8718154f59faebfaa52d' +
    '8346f30aa58377117eb20d527f2cbc5c76381f7fd372e89df8239f87f2e02ed1';
  expect(bytesToHex(a.key(b.share, ...messages))).toBe(key);
  expect(bytesToHex(b.key(a.share, ...messages))).toBe(key);
});

test.each(['2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c', '00'.repeat(32)])(
  'the draft’s invalid share %s aborts',
  (share) => expect(() => a.key(hex(share), ...messages)).toThrow(),
);
