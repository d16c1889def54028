import { UserError } from '@/core/errors';
import type { Size } from '@/core/images/pixels';
import { MOST_PAGES } from '@/device/pdfReader/types';
import { UNIT, whole } from '../../kit/ink/geometry';
import { makeMark, newItemId } from '../../kit/ink/mark';
import { marksOn, type Edit, type Page } from '../../kit/sketch/content';
import type { Sketch } from '../../kit/sketch/Sketch';

/** In paper units. */
export const PAGE_SIZES = {
  A4: { width: 59_528, height: 84_189 },
  Letter: { width: 61_200, height: 79_200 },
} satisfies Record<string, Size>;

export function newNotebook(size: Size): Edit {
  return { pages: [{ id: newItemId(), order: 0, ...size }], setup: { paper: 'lined' } };
}

/** A page for each of a PDF's, given their sizes in points. */
export function pagesOfPdf(sizes: readonly Size[]): Page[] {
  return sizes.map(({ width, height }, index) => ({
    id: newItemId(),
    order: index,
    width: whole(width * UNIT),
    height: whole(height * UNIT),
    source: index,
  }));
}

/** The changes that put a page at `index` among the others. They are numbered afresh only when there is no room. */
function putAt(others: readonly Page[], page: Page, index: number): Page[] {
  const [before, after] = [others[index - 1]?.order, others[index]?.order];
  const order = before === undefined ? (after ?? 1) - 1 : (before + (after ?? before + 2)) / 2;
  if (order !== before && order !== after) return [{ ...page, order }];
  return [...others.slice(0, index), page, ...others.slice(index)].map((each, at) => ({
    ...each,
    order: at,
  }));
}

export function checkPageCount(count: number): void {
  if (count > MOST_PAGES) throw new UserError(`A notebook holds up to ${MOST_PAGES} pages.`);
}

function insert(sketch: Sketch, like: Omit<Page, 'id'>, index: number, from?: Page): number {
  const content = sketch.content.get();
  checkPageCount(content.pages.length + 1);
  const id = newItemId();
  const add = from && marksOn(content, from.id).map((mark) => makeMark({ ...mark, frame: id }));
  sketch.edit({ pages: putAt(content.pages, { ...like, id }, index), add });
  return id;
}

const indexOf = (sketch: Sketch, page: Page): number =>
  sketch.content.get().pages.findIndex(({ id }) => id === page.id);

/** A blank page of the same size. Gives its id. */
export function addPageAfter(sketch: Sketch, page: Page): number {
  const { order, width, height } = page;
  return insert(sketch, { order, width, height }, indexOf(sketch, page) + 1);
}

export function duplicatePage(sketch: Sketch, page: Page): void {
  insert(sketch, page, indexOf(sketch, page) + 1, page);
}

export function movePage(sketch: Sketch, page: Page, index: number): void {
  if (index === indexOf(sketch, page)) return;
  const others = sketch.content.get().pages.filter(({ id }) => id !== page.id);
  sketch.edit({ pages: putAt(others, page, index) });
}

export function deletePage(sketch: Sketch, page: Page): void {
  const content = sketch.content.get();
  if (content.pages.length > 1)
    sketch.edit({ pages: [{ ...page, removed: true }], remove: marksOn(content, page.id) });
}
