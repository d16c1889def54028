import { fieldsIn, unescaped } from './fields';

export interface ContactField {
  label: string;
  value: string;
}

const LABELS = {
  FN: 'Name',
  N: 'Name',
  TITLE: 'Title',
  ORG: 'Company',
  TEL: 'Phone',
  EMAIL: 'Email',
  ADR: 'Address',
  URL: 'Website',
  BDAY: 'Birthday',
  NOTE: 'Note',
};

function fromQuotedPrintable(value: string): string {
  return value.replace(/(=[\da-f]{2})+/gi, (run) =>
    new TextDecoder().decode(Uint8Array.from(run.slice(1).split('='), (hex) => parseInt(hex, 16))),
  );
}

function vCardFields(text: string): [string, string][] {
  const unfolded = text
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .replace(/QUOTED-PRINTABLE(.*=\n)+/gi, (lines) => lines.replaceAll('=\n', ''));
  const lines = unfolded.matchAll(/^(?:\w+\.)?([\w-]+)([^:\n]*):(.*)/gm);
  return Array.from(lines, ([, key = '', settings = '', value = '']) => [
    key.toUpperCase(),
    /QUOTED-PRINTABLE/i.test(settings)
      ? fromQuotedPrintable(value)
      : value.replace(/\\./g, (pair) => (/n/i.test(pair) ? '\n' : pair)),
  ]);
}

/** A vCard divides a value's parts with semicolons, and a MECARD its name's with a comma. */
function readable(key: string, value: string): string {
  const divider = key === 'N' || key === 'ADR' ? /(?<!\\)[;,]/ : /(?<!\\);/;
  if (!['N', 'ADR', 'ORG'].includes(key)) return unescaped(value).replace(/^tel:/i, '').trim();
  const parts = value.split(divider).map((part) => unescaped(part).trim());
  if (key !== 'N') return parts.filter(Boolean).join(', ');
  const [family, given, middle, title, suffix] = parts;
  return [title, given, middle, family, suffix].filter(Boolean).join(' ');
}

/** What a vCard or MECARD says, the name first. Empty for any other text. */
export function contactIn(text: string): ContactField[] {
  const fields = /^\s*BEGIN:VCARD/i.test(text)
    ? vCardFields(text)
    : fieldsIn(/^\s*MECARD:([^]*)/i.exec(text)?.[1] ?? '');
  const named = fields.some(([key, value]) => key === 'FN' && value.trim());
  return Object.entries(LABELS)
    .filter(([wanted]) => !(named && wanted === 'N'))
    .flatMap(([wanted, label]) =>
      fields.flatMap(([key, value]) =>
        key === wanted ? { label, value: readable(key, value) } : [],
      ),
    )
    .filter(({ value }) => value);
}
