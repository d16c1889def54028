export interface Signal {
  carrierHz: number;
  /** Microseconds on and off in turn, starting and ending with on. */
  pattern: number[];
}

/** `toggle` flips with each press, so that a receiver can tell a new press from a held key. */
export type Encoder = (command: number, toggle: boolean) => Signal;

const lowBitFirst = (value: number, count: number): number[] =>
  Array.from({ length: count }, (_, place) => (value >> place) & 1);

const highBitFirst = (value: number, count: number): number[] =>
  lowBitFirst(value, count).reverse();

const bitsOf = (bytes: number[]): number[] => bytes.flatMap((byte) => lowBitFirst(byte, 8));

/** Equal marks, with each bit in the length of the space after one. */
function bySpaces(bits: number[], mark: number, zero: number, one: number): number[] {
  return [...bits.flatMap((bit) => [mark, bit ? one : zero]), mark];
}

/** The second address byte is the first one inverted, except in extended NEC. */
export function nec(address: number, second = ~address): Encoder {
  return (command) => ({
    carrierHz: 38_000,
    pattern: [
      9000,
      4500,
      ...bySpaces(bitsOf([address, second, command, ~command]), 562, 562, 1687),
    ],
  });
}

export function samsung32(address: number): Encoder {
  return (command) => ({
    carrierHz: 38_000,
    pattern: [
      4500,
      4500,
      ...bySpaces(bitsOf([address, address, command, ~command]), 560, 560, 1690),
    ],
  });
}

/** The top half of `device` is the device; its bottom half is the vendor's parity, 0 for Panasonic. */
export function kaseikyo(vendor: number, device: number): Encoder {
  return (command) => {
    const bits = bitsOf([vendor, vendor >> 8, device, 0, command, device ^ command]);
    return { carrierHz: 37_000, pattern: [3456, 1728, ...bySpaces(bits, 432, 432, 1296)] };
  };
}

/** A frame, then the same with all but its address inverted. */
export function sharp(address: number): Encoder {
  const frame = (data: number): number[] =>
    bySpaces([...lowBitFirst(address, 5), ...lowBitFirst(data, 10)], 320, 680, 1680);
  return (command) => {
    const withExpansionBit = command | 0x100;
    const pattern = [...frame(withExpansionBit), 40_000, ...frame(~withExpansionBit)];
    return { carrierHz: 38_000, pattern };
  };
}

/** The 12-bit form. A Sony TV waits for three frames, 45 ms apart, before it acts. */
export function sirc(address: number): Encoder {
  return (command) => {
    const bits = [...lowBitFirst(command, 7), ...lowBitFirst(address, 5)];
    const frame = [2400, ...bits.flatMap((bit) => [600, bit ? 1200 : 600])];
    const gap = frame.reduce((left, part) => left - part, 45_000);
    return { carrierHz: 40_000, pattern: [...frame, gap, ...frame, gap, ...frame] };
  };
}

/** Mode 0. Each bit is two halves, on then off for a 1; the toggle's halves are twice as long. */
export function rc6(address: number): Encoder {
  const halves = (bits: number[]): string => bits.map((bit) => (bit ? '10' : '01')).join('');
  return (command, toggle) => {
    const levels = [
      '11111100',
      halves([1, 0, 0, 0]),
      toggle ? '1100' : '0011',
      halves(highBitFirst((address << 8) | command, 16)),
    ].join('');
    const runs = levels.replace(/0+$/, '').match(/1+|0+/g) ?? [];
    return { carrierHz: 36_000, pattern: runs.map((run) => run.length * 444) };
  };
}
