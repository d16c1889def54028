import { PNG } from 'pngjs';
import { memorySource } from '@/testing/memory/files';
import { checkImageSize } from './limits';

function png(width, height) {
  const bytes = PNG.sync.write(new PNG({ width: 1, height: 1 }));
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

function jpeg(width, height) {
  const profile = Buffer.concat([Buffer.from('ffe2fff0', 'hex'), Buffer.alloc(0xffee)]);
  const frame = Buffer.from('ffc000110800000000030000', 'hex');
  frame.writeUInt16BE(height, 5);
  frame.writeUInt16BE(width, 7);
  return Buffer.concat([Buffer.from('ffd8', 'hex'), ...Array(8).fill(profile), frame]);
}

test.each([png, jpeg])('a %p that is too large is refused from its header', async (make) => {
  await expect(checkImageSize(memorySource('a.jpg', make(20_000, 20_000)))).rejects.toThrow(
    '“a.jpg” has 400 megapixels, and the limit is 120.',
  );
  await expect(checkImageSize(memorySource('a.jpg', make(12_000, 9000)))).resolves.toBeUndefined();
});

test('what has no known header is left to the decoder', async () => {
  await expect(checkImageSize(memorySource('a.raw', ''))).resolves.toBeUndefined();
});

test('the refusal ends with its caller’s advice', () =>
  expect(checkImageSize(memorySource('a.png', png(20_000, 20_000)), 'Export it.')).rejects.toThrow(
    /the limit is 120\. Export it\.$/,
  ));
