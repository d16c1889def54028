import { escaped, fieldsIn, unescaped } from './fields';

export interface WifiNetwork {
  name: string;
  password: string;
  /** As the code states it: `WPA`, `WEP`, `nopass` or another. */
  security: string;
  hidden: boolean;
}

export const OPEN_NETWORK = 'nopass';

/** Some makers put quotes around a value that could be taken for hexadecimal. */
const unquoted = (value = ''): string => unescaped(value.replace(/^"(.*[^\\])"$/, '$1'));

export function wifiIn(text: string): WifiNetwork | null {
  const body = /^\s*WIFI:([^]*)/i.exec(text)?.[1] ?? '';
  const { S, P, T, H } = Object.fromEntries(fieldsIn(body));
  if (!S) return null;
  const open = T ? /^(nopass|none)$/i.test(T) : !P;
  return {
    name: unquoted(S),
    password: open ? '' : unquoted(P),
    security: open ? OPEN_NETWORK : T?.toUpperCase() || 'WPA',
    hidden: H?.toLowerCase() === 'true',
  };
}

export function wifiText({ name, password, security, hidden }: WifiNetwork): string {
  const secret = security === OPEN_NETWORK ? '' : `P:${escaped(password)};`;
  return `WIFI:T:${security};S:${escaped(name)};${secret}${hidden ? 'H:true;' : ''};`;
}

const MOST_NAME_BYTES = 32;
const PASSWORD_RULES: Record<string, [RegExp, string] | undefined> = {
  WPA: [/^(.{8,63}|[\da-f]{64})$/i, 'A WPA password has 8 to 63 characters.'],
  SAE: [/./, 'Enter the password.'],
  WEP: [
    /^(.{5}|.{13}|[\da-f]{10}|[\da-f]{26})$/i,
    'A WEP key has 5 or 13 characters, or 10 or 26 hexadecimal digits.',
  ],
};

/** Why no phone could join by a code of this network, for each field. */
export function wifiProblems({ name, password, security }: WifiNetwork): {
  name?: string;
  password?: string;
} {
  const [rule, refusal] = PASSWORD_RULES[security] ?? [];
  const tooLong = new TextEncoder().encode(name).length > MOST_NAME_BYTES;
  return {
    ...(!name && { name: 'Enter the network’s name.' }),
    ...(tooLong && { name: `A network’s name has at most ${MOST_NAME_BYTES} plain letters.` }),
    ...(rule && !rule.test(password) && { password: refusal }),
  };
}
