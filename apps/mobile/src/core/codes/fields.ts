/** The `KEY:value;` pairs of a Wi-Fi code or a MECARD with their escapes left in. */
export function fieldsIn(body: string): [key: string, value: string][] {
  return Array.from(body.matchAll(/([\w-]+):((?:\\[^]|[^;])*)/g), ([, key = '', value = '']) => [
    key.toUpperCase(),
    value,
  ]);
}

/** A backslash before any other character stays, since some makers of codes escape nothing. */
export const unescaped = (value: string): string => value.replace(/\\([\\;,:"])/g, '$1');

export const escaped = (value: string): string => value.replace(/[\\;,:"]/g, '\\$&');
