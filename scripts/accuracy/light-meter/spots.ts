import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { readExposureTags } from '@/core/images/exposureTags';
import { ev100Of } from '@/features/sensors/light-meter/photo/photo';
import { greyCardLux } from '@/features/sensors/light-meter/reading/cameraEstimate';
import { MID_GREY } from '@/features/sensors/light-meter/reading/linearLight';
import { readSpot } from '@/features/sensors/light-meter/spot/spots';
import { stepWedge } from '@/testing/stepWedge';
import { dataPath } from '../../lib/fileSource';
import { atMost } from '../../lib/targets';

const EXPOSURES = [
  { aperture: 1.8, seconds: 1 / 15, iso: 1600 },
  { aperture: 2.4, seconds: 1 / 120, iso: 50 },
  { aperture: 11, seconds: 1 / 250, iso: 100 },
];
const STEPS = Array.from({ length: 72 }, (_, third) => third / 3 - 4);

export function judgeSpots(): void {
  for (const curve of ['sRGB', 'gamma 2.2'] as const) {
    const errors = EXPOSURES.flatMap((exposure) => {
      // Three steps to a picture keep each wider than a spot.
      return STEPS.flatMap((ev100) => {
        const pixels = stepWedge([ev100 - 1, ev100, ev100 + 1], exposure, curve);
        const spot = readSpot({ pixels, exposure, gain: 1 }, { x: 0.5, y: 0.5 });
        return 'ev100' in spot ? Math.abs(spot.ev100 - ev100) : [];
      });
    });
    atMost(
      `Step wedge in ${curve}, worst of ${errors.length} spots`,
      Math.max(...errors),
      0.33,
      'stop',
      2,
    );
  }
}

export async function judgeExposureTags(): Promise<void> {
  const Truth = v.record(v.string(), v.object({ computed_ev100: v.number() }));
  const truth = v.parse(Truth, JSON.parse(readFileSync(dataPath('exif/truth.json'), 'utf8')));
  const errors = await Promise.all(
    Object.entries(truth).map(async ([name, { computed_ev100: ev100 }]) => {
      const tags = await readExposureTags(readFileSync(dataPath('exif', name)));
      return tags ? Math.abs(ev100Of(greyCardLux(tags, MID_GREY)) - ev100) : Infinity;
    }),
  );
  atMost(`EV100 from EXIF, worst of ${errors.length} phones`, Math.max(...errors), 0.01, 'stop', 3);
}
