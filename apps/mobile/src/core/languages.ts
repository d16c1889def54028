const normal = (tag: string): string => tag.toLowerCase().replace(/_/g, '-');
const languageOf = (tag: string): string | undefined => normal(tag).split('-')[0];

/** 2 for the same language and region, 1 for the same language, and 0 otherwise. */
export function languageMatch(tag: string, wanted: string): number {
  return Number(normal(tag) === normal(wanted)) + Number(languageOf(tag) === languageOf(wanted));
}
