import Fuse from 'fuse.js';
import { foldText } from '@/core/foldText';
import type { ToolDescriptor } from '@/runtime/descriptor';

type Searchable = Pick<ToolDescriptor, 'id' | 'title' | 'words' | 'group'>;

/** Pairing is no tool, but people look for it among them. */
export const CONNECT_ENTRY: Searchable = {
  id: 'connect',
  title: 'Connect two phones',
  group: 'Connect',
  words: ['pair', 'host', 'join', 'guest', 'link', 'nearby'],
};

/** The views that are searched for by themselves. `id` is the view's name. */
export const searchableViews = (tool: ToolDescriptor): (Searchable & { tool: ToolDescriptor })[] =>
  Object.entries(tool.views ?? {}).flatMap(([id, { offer, words }]) =>
    offer && words ? { id, title: offer, words, group: tool.group, tool } : [],
  );

const TYPO_TOLERANCE = 0.4;
const ENDING = /^(e?s|.?(ing|ed|er))$/;
const MOST_LETTERS_OFF = 2;

/** "Wi-Fi" counts as "wifi", "wi" and "fi". */
function wordsIn(text: string): string[] {
  const lower = foldText(text);
  return [...lower.replace(/-/g, '').split(' '), ...lower.split(/[ -]/)];
}

/**
 * The known words that start as typed; else its stem, as in "drawing"; else a typo's. Two words run
 * together count only where one tool has both, as in "lightmeter" and unlike "stopwatch".
 */
function readingsOf(term: string, vocabularies: string[][]): string[] {
  const known = [...new Set(vocabularies.flat())];
  const started = known.filter((word) => word.startsWith(term));
  if (started.length > 0) return started;
  const stems = known.filter((word) => {
    const rest = term.slice(word.length);
    const hasBoth = (words: string[]): boolean => words.includes(word) && words.includes(rest);
    return term.startsWith(word) && (ENDING.test(rest) || vocabularies.some(hasBoth));
  });
  if (stems.length > 0) return stems;
  const alike = known.filter(
    (word) => word[0] === term[0] && Math.abs(word.length - term.length) <= MOST_LETTERS_OFF,
  );
  const near = new Fuse(alike, { threshold: TYPO_TOLERANCE, includeScore: true }).search(term);
  return near.filter(({ score }) => score === near[0]?.score).map(({ item }) => item);
}

/** The tools that answer most of the typed words, those that do so in their title first. */
export function searchTools<T extends Searchable>(tools: readonly T[], query: string): T[] {
  const terms = foldText(query).replace(/-/g, '').split(/\s+/).filter(Boolean);
  const entries = tools.map((tool) => ({
    tool,
    words: wordsIn([tool.title, tool.group, ...tool.words].join(' ')),
  }));
  const vocabularies = entries.map(({ words }) => words);
  const readings = terms.map((term) => readingsOf(term, vocabularies));
  const answered = (words: string[]): number =>
    readings.filter((reading) => reading.some((word) => words.includes(word))).length;
  const rank = ({ title, words }: Searchable): number =>
    100 * Number(foldText(title).replace(/[ -]/g, '').startsWith(terms.join(''))) +
    10 * answered(wordsIn(title)) +
    answered(wordsIn(words.join(' ')));
  const most = Math.max(1, ...entries.map(({ words }) => answered(words)));
  return entries
    .filter(({ words }) => answered(words) === most)
    .map(({ tool }) => tool)
    .sort((a, b) => rank(b) - rank(a));
}
