import { kaseikyo, nec, rc6, samsung32, sharp, sirc, type Encoder, type Signal } from './protocols';

const CONTROLS = [
  'Power',
  'Volume up',
  'Volume down',
  'Mute',
  'Channel up',
  'Channel down',
] as const;
const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

export type RemoteKey = (typeof CONTROLS | typeof DIGITS)[number];

/** The protocol, then the commands in hex: in the order of `CONTROLS`, and of `DIGITS`. */
const CODES = {
  Hisense: [nec(0x00, 0xbf), '0D 44 43 0E 4A 4B', '00 01 02 03 04 05 06 07 08 09'],
  LG: [nec(0x04), '08 02 03 09 00 01', '10 11 12 13 14 15 16 17 18 19'],
  Panasonic: [kaseikyo(0x2002, 0x80), '3D 20 21 32 34 35', '19 10 11 12 13 14 15 16 17 18'],
  Philips: [rc6(0x00), '0C 10 11 0D 20 21', '00 01 02 03 04 05 06 07 08 09'],
  Samsung: [samsung32(0x07), '02 07 0B 0F 12 10', '11 04 05 06 08 09 0A 0C 0D 0E'],
  Sharp: [sharp(0x01), '16 14 15 17 11 12', '0A 01 02 03 04 05 06 07 08 09'],
  Sony: [sirc(0x01), '15 12 13 14 10 11', '09 00 01 02 03 04 05 06 07 08'],
  Toshiba: [nec(0x40), '12 1A 1E 10 1B 1F', '00 01 02 03 04 05 06 07 08 09'],
  Vizio: [nec(0x04), '08 02 03 09 00 01', '10 11 12 13 14 15 16 17 18 19'],
} satisfies Record<string, [Encoder, string, string]>;

export type Brand = keyof typeof CODES;

export const BRANDS = Object.keys(CODES) as Brand[];
export const REMOTE_KEYS: readonly RemoteKey[] = [...CONTROLS, ...DIGITS];

export function signalFor(brand: Brand, key: RemoteKey, toggle: boolean): Signal {
  const [encode, controls, digits] = CODES[brand];
  const hex = `${controls} ${digits}`.split(' ')[REMOTE_KEYS.indexOf(key)] ?? '';
  return encode(parseInt(hex, 16), toggle);
}
