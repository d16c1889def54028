import { cellMeans, greyLevels, type Pixels } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { levelAt } from '../../kit/text/tilt';
import { withoutMarks } from './filters';

/** The paper's shade is found at this many places along the shorter edge. */
const PLACES = 150;
/** In places. A dark shape more than twice this wide is taken for a shadow. */
const PRINT_REACH = 8;
/** No shadow is darker than this share of the lightest paper, so a wide black area stays black. */
const DEEPEST_SHADOW = 0.35;
/** Shares of the paper's shade. Greys between them keep letters' edges smooth, and pencil visible. */
const [BLACK, WHITE] = [0.5, 0.9];

/** Makes the paper white, under any shadow or tint, and the print black. */
export function makeBlackAndWhite(page: Pixels): void {
  const { data, width, height } = page;
  const grey = greyLevels(page);
  const cell = Math.ceil(Math.min(width, height) / PLACES);
  const { means, across, down } = cellMeans(grey, page, cell);
  const grid = { width: across, height: down };
  const shades = withoutMarks(means, grid, PRINT_REACH);
  const darkest = DEEPEST_SHADOW * shades.reduce((a, b) => Math.max(a, b));
  const paper = {
    ...grid,
    levels: Uint8ClampedArray.from(shades, (shade) => Math.max(shade, darkest)),
  };
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const share = grey[at]! / levelAt(paper, x / cell - 0.5, y / cell - 0.5);
      data[4 * at] =
        data[4 * at + 1] =
        data[4 * at + 2] =
          clamp((255 * (share - BLACK)) / (WHITE - BLACK), 0, 255);
    }
  }
}
