import type { Rgb } from '@/core/images/pixels';

export interface ColorValues {
  Hex: string;
  RGB: string;
  CMYK: string;
}

/** One color written three ways, all from the same rounded channels. */
export function colorValues({ red, green, blue }: Rgb): ColorValues {
  const channels = [red, green, blue].map(Math.round);
  const brightest = Math.max(...channels);
  const inks = channels.map((level) => (brightest === 0 ? 0 : 1 - level / brightest));
  return {
    Hex: `#${channels.map((level) => level.toString(16).padStart(2, '0').toUpperCase()).join('')}`,
    RGB: channels.join(', '),
    CMYK: [...inks, 1 - brightest / 255].map((ink) => `${Math.round(ink * 100)}%`).join(', '),
  };
}
