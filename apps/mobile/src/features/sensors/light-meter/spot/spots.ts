import type { ExposureSettings } from '@/core/images/exposureTags';
import type { Pixels, Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { statsOf } from '@/core/signal/stats';
import { ev100Of } from '../photo/photo';
import { greyCardLux } from '../reading/cameraEstimate';
import { levelAt } from '../reading/linearLight';

/** A picture whose exposure is known. */
export interface Scene {
  pixels: Pixels;
  exposure: ExposureSettings;
  /** The camera's calibration, or 1. */
  gain: number;
}

/** Both run from 0 to 1, from the picture's top left corner. */
export interface Aim {
  x: number;
  y: number;
}

export type SpotReading = { ev100: number } | { trouble: 'burnt out' | 'black' };

export interface Spot {
  number: number;
  ev100: number;
  /** Left out once its picture is no longer shown. */
  aim?: Aim;
}

/** The spot that sets the exposure, and the zone that it is to fall on. */
export interface Placing {
  number: number;
  zone: number;
}

export const ZONES = [
  ['0', 'Pure black'],
  ['I', 'Near black, with no texture'],
  ['II', 'The first hint of texture'],
  ['III', 'Dark, with full detail'],
  ['IV', 'Open shadow, dark foliage'],
  ['V', 'Middle grey'],
  ['VI', 'Light stone, shadows on snow'],
  ['VII', 'Light, with full detail'],
  ['VIII', 'White with texture'],
  ['IX', 'Near white, with no texture'],
  ['X', 'Pure white'],
] as const;
const MIDDLE_ZONE = 5;

/** Of the picture's longer edge, which is about 2° through a phone's main lens. */
export const SPOT_WIDTH = 0.025;
/** JPEG's noise keeps a clipped channel from being exactly 255. */
const CLIPPED_BYTE = 250;
const MOST_CLIPPED = 0.25;
/** Some three stops under middle grey. Further down, cameras' curves part by over a third of a stop. */
const DARKEST = 0.018;
const AVERAGE_STEP = 6;

function readArea(
  { pixels: { data, width }, exposure, gain }: Scene,
  area: Size & Aim,
  step: number,
): SpotReading {
  let [sum, clipped, count] = [0, 0, 0];
  for (let y = area.y; y < area.y + area.height; y += step) {
    for (let x = area.x; x < area.x + area.width; x += step, count++) {
      const at = 4 * (y * width + x);
      sum += levelAt(data, at);
      // A blue sky clips its blue, which is too little of its luminance to matter.
      if (Math.max(data[at]!, data[at + 1]!) >= CLIPPED_BYTE) clipped++;
    }
  }
  if (clipped > MOST_CLIPPED * count) return { trouble: 'burnt out' };
  if (sum < DARKEST * count) return { trouble: 'black' };
  return { ev100: ev100Of(gain * greyCardLux(exposure, sum / count)) };
}

export function readSpot(scene: Scene, aim: Aim): SpotReading {
  const { width, height } = scene.pixels;
  const side = Math.min(Math.ceil(SPOT_WIDTH * Math.max(width, height)), width, height);
  const x = clamp(Math.round(aim.x * width - side / 2), 0, width - side);
  const y = clamp(Math.round(aim.y * height - side / 2), 0, height - side);
  return readArea(scene, { x, y, width: side, height: side }, 1);
}

/** What a reflected-light meter reads of the whole view. */
export function readAverage(scene: Scene): SpotReading {
  const { width, height } = scene.pixels;
  return readArea(scene, { x: 0, y: 0, width, height }, AVERAGE_STEP);
}

export interface SpotSummary {
  /** The mean is of stops, as a spot meter's is. */
  meanEv: number;
  rangeStops: number;
  /** The EV100 to expose for, which falls on the middle zone. */
  exposeEv: number;
}

export function summariseSpots(spots: readonly Spot[], placing?: Placing): SpotSummary | null {
  if (spots.length === 0) return null;
  const { mean, min, max } = statsOf(spots.map(({ ev100 }) => ev100));
  const placed = spots.find(({ number }) => number === placing?.number);
  const exposeEv = placed && placing ? placed.ev100 + MIDDLE_ZONE - placing.zone : mean;
  return { meanEv: mean, rangeStops: max - min, exposeEv };
}

export const zoneOf = ({ ev100 }: Spot, exposeEv: number): number =>
  clamp(MIDDLE_ZONE + ev100 - exposeEv, 0, ZONES.length - 1);

export const zoneName = (zone: number): string => `Zone ${ZONES[Math.round(zone)]?.[0] ?? ''}`;

/** Where a picture lies in a box that it is centred in. */
export function pictureIn(box: Size, picture: Size, fit: 'cover' | 'contain'): Size & Aim {
  const scales = [box.width / picture.width, box.height / picture.height];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { x: (box.width - width) / 2, y: (box.height - height) / 2, width, height };
}
