import type { Size } from '@/core/images/pixels';
import { boxAround, overlap, UNIT, whole, type Box } from '../ink/geometry';
import type { Page } from './content';

/** Where a page lies in its notebook. */
export interface PlacedPage {
  page: Page;
  index: number;
  box: Box;
}

export interface Layout {
  places: PlacedPage[];
  box: Box;
}

const GAP = 16 * UNIT;
const layouts = new WeakMap<readonly Page[], Layout>();

/** A page as its own marks see it. */
export const pageBox = ({ width, height }: Size): Box => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

/** Pages lie one beneath another, centred. */
export function layoutOf(pages: readonly Page[]): Layout {
  let layout = layouts.get(pages);
  if (!layout) {
    let bottom = -GAP;
    const places = pages.map((page, index) => {
      const [left, top] = [whole(-page.width / 2), bottom + GAP];
      bottom = top + page.height;
      return { page, index, box: { left, top, right: left + page.width, bottom } };
    });
    layouts.set(pages, (layout = { places, box: boxAround(places) }));
  }
  return layout;
}

export function pagesIn(pages: readonly Page[], view: Box): PlacedPage[] {
  return layoutOf(pages).places.filter(({ box }) => overlap(view, box));
}

/** The page nearest to a height. */
export function pageAt(pages: readonly Page[], y: number): PlacedPage | undefined {
  const { places } = layoutOf(pages);
  return places.find(({ box }) => y < box.bottom + GAP / 2) ?? places[places.length - 1];
}

export function placeOf(pages: readonly Page[], id: number): PlacedPage | undefined {
  return layoutOf(pages).places.find(({ page }) => page.id === id);
}
