import { foldText } from '@/core/foldText';

/** Makes a search for the records whose text holds every word of a query, in any case or accent. */
export function searchBy<T extends object>(
  textOf: (record: T) => string,
): (all: readonly T[], query: string) => readonly T[] {
  const texts = new WeakMap<T, string>();
  return (all, query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return all;
    return all.filter((record) => {
      const text = texts.get(record) ?? foldText(textOf(record));
      texts.set(record, text);
      return words.every((word) => text.includes(word));
    });
  };
}
