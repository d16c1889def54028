/** A way to show a quantity. Each quantity's base unit is the first of its table. */
export interface Unit {
  symbol: string;
  name: string;
  fromBase: (base: number) => number;
  toBase: (value: number) => number;
}

/** A unit that is `size` base units large. */
export function scaledUnit(symbol: string, name: string, size: number): Unit {
  return { symbol, name, fromBase: (base) => base / size, toBase: (value) => value * size };
}

export const STANDARD_GRAVITY = 9.80665;

const FOOT = 0.3048;
const MILE = 1609.344;
const NAUTICAL_MILE = 1852;
const POUND = 0.45359237;

export const length = {
  m: scaledUnit('m', 'Metre', 1),
  mm: scaledUnit('mm', 'Millimetre', 0.001),
  cm: scaledUnit('cm', 'Centimetre', 0.01),
  km: scaledUnit('km', 'Kilometre', 1000),
  in: scaledUnit('in', 'Inch', 0.0254),
  ft: scaledUnit('ft', 'Foot', FOOT),
  yd: scaledUnit('yd', 'Yard', 0.9144),
  mi: scaledUnit('mi', 'Mile', MILE),
  nmi: scaledUnit('nmi', 'Nautical mile', NAUTICAL_MILE),
};

export const mass = {
  kg: scaledUnit('kg', 'Kilogram', 1),
  mg: scaledUnit('mg', 'Milligram', 1e-6),
  g: scaledUnit('g', 'Gram', 0.001),
  t: scaledUnit('t', 'Tonne', 1000),
  oz: scaledUnit('oz', 'Ounce', POUND / 16),
  lb: scaledUnit('lb', 'Pound', POUND),
  st: scaledUnit('st', 'Stone', POUND * 14),
  usTon: scaledUnit('US ton', 'US (short) ton', POUND * 2000),
  imperialTon: scaledUnit('imp ton', 'Imperial (long) ton', POUND * 2240),
};

export const speed = {
  ms: scaledUnit('m/s', 'Metres a second', 1),
  kmh: scaledUnit('km/h', 'Kilometres an hour', 1000 / 3600),
  mph: scaledUnit('mph', 'Miles an hour', MILE / 3600),
  knots: scaledUnit('knots', 'Knots', NAUTICAL_MILE / 3600),
  fts: scaledUnit('ft/s', 'Feet a second', FOOT),
};

export const acceleration = {
  g: scaledUnit('g', 'Standard gravity', 1),
  ms2: scaledUnit('m/s²', 'Metres a second squared', 1 / STANDARD_GRAVITY),
  fts2: scaledUnit('ft/s²', 'Feet a second squared', FOOT / STANDARD_GRAVITY),
};

export const temperature = {
  celsius: scaledUnit('°C', 'Celsius', 1),
  fahrenheit: {
    symbol: '°F',
    name: 'Fahrenheit',
    fromBase: (celsius) => (celsius * 9) / 5 + 32,
    toBase: (fahrenheit) => ((fahrenheit - 32) * 5) / 9,
  },
  kelvin: {
    symbol: 'K',
    name: 'Kelvin',
    fromBase: (celsius) => celsius + 273.15,
    toBase: (kelvin) => kelvin - 273.15,
  },
} satisfies Record<string, Unit>;

export const pressure = {
  hPa: scaledUnit('hPa', 'Hectopascal', 1),
  Pa: scaledUnit('Pa', 'Pascal', 0.01),
  kPa: scaledUnit('kPa', 'Kilopascal', 10),
  bar: scaledUnit('bar', 'Bar', 1000),
  atm: scaledUnit('atm', 'Atmosphere', 1013.25),
  psi: scaledUnit('psi', 'Pounds a square inch', (POUND * STANDARD_GRAVITY) / 0.0254 ** 2 / 100),
  mmHg: scaledUnit('mmHg', 'Millimetre of mercury', 1.33322387415),
  inHg: scaledUnit('inHg', 'Inch of mercury', 1.33322387415 * 25.4),
};

export const illuminance = {
  lux: scaledUnit('lx', 'Lux', 1),
  footCandle: scaledUnit('fc', 'Foot-candle', 10.7639),
};

export const magneticField = {
  microtesla: scaledUnit('µT', 'Microtesla', 1),
  milligauss: scaledUnit('mG', 'Milligauss', 0.1),
};
