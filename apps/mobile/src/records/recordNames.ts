/** The fields in which records keep a name that is the user's to change. */
const NAME_FIELDS = ['name', 'title', 'label', 'text'];

const textIn = (record: object, field: string): string | undefined => {
  const value = (record as Record<string, unknown>)[field];
  return typeof value === 'string' ? value : undefined;
};

export function nameOf(record: object): string | undefined {
  return [...NAME_FIELDS, 'fileName', 'content', 'body']
    .map((field) => textIn(record, field)?.trim())
    .find(Boolean);
}

/** A record with no name of its own is left as it is. */
export function withNameEnding<T extends object>(record: T, ending: string): T {
  const field = NAME_FIELDS.find((each) => textIn(record, each) !== undefined);
  return field ? { ...record, [field]: `${textIn(record, field)} ${ending}`.trim() } : record;
}
