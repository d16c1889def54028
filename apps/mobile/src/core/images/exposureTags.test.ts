import { readFileSync } from 'node:fs';
import { withExposureTags } from '@/testing/exif';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { readExposureTags } from './exposureTags';

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

test('an exposure needs all three tags', async () => {
  const settings = { iso: 400, seconds: 1 / 250, aperture: 5.6 };
  expect(await readExposureTags(withExposureTags(EMPTY_JPEG, settings))).toEqual(settings);
  const manualLens = withExposureTags(EMPTY_JPEG, { ...settings, aperture: 0 });
  for (const photo of [manualLens, EMPTY_JPEG, new Uint8Array(9), new Uint8Array()])
    expect(await readExposureTags(photo)).toBeNull();
});

describeWithData('Android phones’ photos', () => {
  test('give their exposure in either byte order', async () => {
    const truth = JSON.parse(readFileSync(dataPath('exif/truth.json'), 'utf8'));
    for (const name of Object.keys(truth)) {
      const { ISO, ExposureTime, FNumber } = truth[name].tags;
      expect(await readExposureTags(readFileSync(dataPath('exif', name)))).toEqual({
        iso: ISO,
        seconds: expect.closeTo(ExposureTime, 8),
        aperture: FNumber,
      });
    }
  });
});
