import { files } from '@/device/files';
import { videoWriter } from './videoWriter';

const BEFORE_INFO = '1a45dfa3874282847765626d' + '1853806701ffffffffffffff';
const TIME_SCALE = '2ad7b1830f4240';
const CLUSTER = '1f43b67501ffffffffffffffe78100';

test.each([
  ['no length, as Chromium writes it', `1549a96687${TIME_SCALE}`],
  [
    'a length of 0, as Firefox does',
    `1549a9660100000000000012448988${'00'.repeat(8)}${TIME_SCALE}`,
  ],
])('WebM with %s, has its true one however the header is sliced', async (name, info) => {
  const stream = Uint8Array.from(Buffer.from(BEFORE_INFO + info + CLUSTER, 'hex'));
  for (let cut = 1; cut < stream.length; cut++) {
    const path = `tmp/${name}${cut}.webm`;
    const write = videoWriter({ path, format: { id: '', label: '', extension: 'webm' } });
    await write(stream.subarray(0, cut), 1000);
    await write(stream.subarray(cut), 2000);
    expect(Buffer.from(await files.read(path)).toString('hex')).toBe(
      `${BEFORE_INFO}1549a9664012${TIME_SCALE}448988409f400000000000${CLUSTER}`,
    );
  }
});
