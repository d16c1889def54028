import Fuse from 'fuse.js';
import type { ToolDescriptor } from '@/runtime/descriptor';

type Searchable = Pick<ToolDescriptor, 'title' | 'words' | 'group'>;

const TYPO_TOLERANCE = 0.4;
const ENDING = /^(e?s|.?(ing|ed|er))$/;
const MOST_LETTERS_OFF = 2;

/** "Wi-Fi" counts as "wifi", "wi" and "fi". */
function wordsIn(text: string): string[] {
  const lower = text.toLowerCase();
  return [...lower.replace(/-/g, '').split(' '), ...lower.split(/[ -]/)];
}

/** The known words that start as typed; else its stem, as in "drawing" or "lightmeter"; else a typo's. */
function readingsOf(term: string, known: string[]): string[] {
  const started = known.filter((word) => word.startsWith(term));
  if (started.length > 0) return started;
  const stems = known.filter((word) => {
    const rest = term.slice(word.length);
    return term.startsWith(word) && (ENDING.test(rest) || known.includes(rest));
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
  const terms = query.toLowerCase().replace(/-/g, '').split(/\s+/).filter(Boolean);
  const entries = tools.map((tool) => ({
    tool,
    words: wordsIn([tool.title, tool.group, ...tool.words].join(' ')),
  }));
  const known = [...new Set(entries.flatMap(({ words }) => words))];
  const readings = terms.map((term) => readingsOf(term, known));
  const answered = (words: string[]): number =>
    readings.filter((reading) => reading.some((word) => words.includes(word))).length;
  const rank = ({ title, words }: Searchable): number =>
    100 * Number(title.toLowerCase().replace(/[ -]/g, '').startsWith(terms.join(''))) +
    10 * answered(wordsIn(title)) +
    answered(wordsIn(words.join(' ')));
  const most = Math.max(1, ...entries.map(({ words }) => answered(words)));
  return entries
    .filter(({ words }) => answered(words) === most)
    .map(({ tool }) => tool)
    .sort((a, b) => rank(b) - rank(a));
}
