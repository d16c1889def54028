import Fuse from 'fuse.js';
import type { ToolDescriptor } from '@/runtime/descriptor';

type Searchable = Pick<ToolDescriptor, 'title' | 'words'>;

const TYPO_TOLERANCE = 0.4;

const simplified = (text: string): string => text.toLowerCase().replace(/-/g, '');

/** Tools with a word that starts as typed, titles first; failing that, those within a typo of it. */
export function searchTools<T extends Searchable>(tools: readonly T[], query: string): T[] {
  const terms = simplified(query).split(/\s+/).filter(Boolean);
  const hasAll = (texts: string[]): boolean => {
    const all = texts.join(' ');
    const words = ` ${simplified(all)} ${all.toLowerCase().replace(/-/g, ' ')}`;
    return terms.every((term) => words.includes(` ${term}`));
  };
  const exact = new Set([
    ...tools.filter(({ title }) => simplified(title).startsWith(terms.join(' '))),
    ...tools.filter(({ title }) => hasAll([title])),
    ...tools.filter(({ title, words }) => hasAll([title, ...words])),
  ]);
  if (exact.size > 0) return [...exact];
  const keys = [{ name: 'title', weight: 2 }, 'words'];
  return new Fuse(tools, { keys, threshold: TYPO_TOLERANCE, ignoreLocation: true })
    .search(query.trim())
    .map(({ item }) => item);
}
