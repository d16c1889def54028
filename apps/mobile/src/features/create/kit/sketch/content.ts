import type { Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import type { Paper } from './paper';

export interface Setup {
  paper: Paper;
  /** `file` is a JPEG in the drawing's folder. */
  photo: { file: string; box: Box } | null;
  /** The PDF that the pages show. */
  pdf: { file: string; pageCount: number; locked: boolean } | null;
  /** The ids of an animation's frames, in order. */
  frames: number[];
  fps: number;
}

/** A page of a notebook. Its marks are measured from its top left corner. */
export interface Page {
  id: number;
  /** Pages sort by this, so that one is added or moved without changing the others. */
  order: number;
  /** In paper units. */
  width: number;
  height: number;
  /** Which page of the PDF it shows, from 0. */
  source?: number;
  /** Such a page still shows while it has marks, as when someone drew on it during an outage. */
  removed?: boolean;
}

export interface Content {
  /** By page or frame, oldest first. */
  marks: ReadonlyMap<number, readonly Mark[]>;
  /** In order. Without any, the paper is unbounded, or its tool's one size. */
  pages: readonly Page[];
  setup: Setup;
}

/** One action, and so one undo. A mark or page takes the place of any with its id. */
export interface Edit {
  add?: readonly Mark[];
  remove?: readonly Pick<Mark, 'id'>[];
  pages?: readonly Page[];
  setup?: Partial<Setup>;
}

/** What an edit can change: a mark or page, by its id, or a field of the setup. */
export type Key = number | keyof Setup;

const NO_MARKS: readonly Mark[] = [];

export const byOrder = (a: Mark | Page, b: Mark | Page): number => a.order - b.order || a.id - b.id;
export const marksOn = ({ marks }: Content, frame: number): readonly Mark[] =>
  marks.get(frame) ?? NO_MARKS;
export const allMarks = ({ marks }: Content): Mark[] => [...marks.values()].flat();

export function isBlank({ marks, pages, setup }: Content): boolean {
  return marks.size === 0 && pages.length === 0 && !setup.photo;
}

/** The edit that makes this content from nothing. */
export function wholeEdit(content: Content): Edit {
  return { add: allMarks(content), pages: content.pages, setup: content.setup };
}

export function picturesAmong(marks: readonly Mark[]): { id: number; file: string; box: Box }[] {
  return marks.flatMap(({ id, block, box }) =>
    block?.kind === 'picture' ? { id, file: block.file, box } : [],
  );
}

/** The photo and pictures that hide the paper. A PNG is mostly clear. */
export function groundsAmong(
  photo: Setup['photo'] | undefined,
  marks: readonly Mark[],
): { box: Box }[] {
  return [photo ?? [], picturesAmong(marks)].flat().filter(({ file }) => !file.endsWith('.png'));
}

export function redactionsAmong(marks: readonly Mark[]): Box[] {
  return marks.flatMap(({ block, box }) => (block?.kind === 'redaction' ? box : []));
}

export const hasRedactions = (content: Content): boolean =>
  redactionsAmong(allMarks(content)).length > 0;

/** The pages of the drawing's PDF, from 0, that it no longer shows. */
export function deletedPdfPages({ pages, setup }: Content): number[] {
  const shown = new Set(pages.map(({ source }) => source));
  return [...Array(setup.pdf?.pageCount ?? 0).keys()].filter((source) => !shown.has(source));
}

/** Whether the drawing's files hold more than it shows: what is redacted, or a deleted page of its PDF. */
export function hidesSomething(content: Content): boolean {
  return hasRedactions(content) || deletedPdfPages(content).length > 0;
}

/** The files in the drawing's folder that an edit refers to. */
export function filesIn({ add = [], setup }: Edit): string[] {
  const pictures = picturesAmong(add).map(({ file }) => file);
  return [...new Set([setup?.photo?.file ?? [], setup?.pdf?.file ?? [], pictures].flat())];
}

export function keysOf({ add = [], remove = [], pages = [], setup = {} }: Edit): Key[] {
  const ids = [...add, ...remove, ...pages].map(({ id }) => id);
  return [...ids, ...(Object.keys(setup) as Key[])];
}

/** The part of an edit that concerns the keys which pass the test. Additions are tested first. */
export function partOf(edit: Edit, test: (key: Key) => boolean): Edit {
  function passing<T extends { id: number }>(items: readonly T[] = []): T[] | undefined {
    const passed = items.filter(({ id }) => test(id));
    return passed.length > 0 ? passed : undefined;
  }
  const fields = Object.entries(edit.setup ?? {}).filter(([key]) => test(key as Key));
  return {
    add: passing(edit.add),
    remove: passing(edit.remove),
    pages: passing(edit.pages),
    setup: fields.length > 0 ? Object.fromEntries(fields) : undefined,
  };
}

/** One page's marks after an edit to them. */
export function applied(marks: readonly Mark[], { add = [], remove = [] }: Edit): Mark[] {
  const gone = new Set([...remove, ...add].map(({ id }) => id));
  const kept = marks.filter(({ id }) => !gone.has(id));
  const added = [...add].sort(byOrder);
  const result = kept.concat(added);
  const [top, first] = [kept[kept.length - 1], added[0]];
  return top && first && byOrder(top, first) > 0 ? result.sort(byOrder) : result;
}
