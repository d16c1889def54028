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
export const DEGREES_PER_RADIAN = 180 / Math.PI;

const FOOT = 0.3048;
const MILE = 1609.344;
const NAUTICAL_MILE = 1852;
const POUND = 0.45359237;
const US_GALLON = 3.785411784;
const IMPERIAL_GALLON = 4.54609;
const BTU = 1055.05585262;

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

export const area = {
  m2: scaledUnit('m²', 'Square metre', 1),
  mm2: scaledUnit('mm²', 'Square millimetre', 1e-6),
  cm2: scaledUnit('cm²', 'Square centimetre', 1e-4),
  ha: scaledUnit('ha', 'Hectare', 1e4),
  km2: scaledUnit('km²', 'Square kilometre', 1e6),
  in2: scaledUnit('in²', 'Square inch', 0.0254 ** 2),
  ft2: scaledUnit('ft²', 'Square foot', FOOT ** 2),
  yd2: scaledUnit('yd²', 'Square yard', 0.9144 ** 2),
  acre: scaledUnit('ac', 'Acre', MILE ** 2 / 640),
  mi2: scaledUnit('mi²', 'Square mile', MILE ** 2),
};

export const volume = {
  l: scaledUnit('L', 'Litre', 1),
  ml: scaledUnit('mL', 'Millilitre', 0.001),
  m3: scaledUnit('m³', 'Cubic metre', 1000),
  in3: scaledUnit('in³', 'Cubic inch', 0.254 ** 3),
  ft3: scaledUnit('ft³', 'Cubic foot', (FOOT * 10) ** 3),
  usTeaspoon: scaledUnit('US tsp', 'US teaspoon', US_GALLON / 768),
  usTablespoon: scaledUnit('US tbsp', 'US tablespoon', US_GALLON / 256),
  usFluidOunce: scaledUnit('US fl oz', 'US fluid ounce', US_GALLON / 128),
  usCup: scaledUnit('US cup', 'US cup', US_GALLON / 16),
  usPint: scaledUnit('US pt', 'US pint', US_GALLON / 8),
  usQuart: scaledUnit('US qt', 'US quart', US_GALLON / 4),
  usGallon: scaledUnit('US gal', 'US gallon', US_GALLON),
  imperialFluidOunce: scaledUnit('imp fl oz', 'Imperial fluid ounce', IMPERIAL_GALLON / 160),
  imperialPint: scaledUnit('imp pt', 'Imperial pint', IMPERIAL_GALLON / 8),
  imperialQuart: scaledUnit('imp qt', 'Imperial quart', IMPERIAL_GALLON / 4),
  imperialGallon: scaledUnit('imp gal', 'Imperial gallon', IMPERIAL_GALLON),
};

export const time = {
  s: scaledUnit('s', 'Second', 1),
  ms: scaledUnit('ms', 'Millisecond', 0.001),
  min: scaledUnit('min', 'Minute', 60),
  h: scaledUnit('h', 'Hour', 3600),
  day: scaledUnit('d', 'Day', 86_400),
  week: scaledUnit('wk', 'Week', 7 * 86_400),
  year: scaledUnit('yr', 'Year of 365.25 days', 365.25 * 86_400),
};

export const energy = {
  J: scaledUnit('J', 'Joule', 1),
  kJ: scaledUnit('kJ', 'Kilojoule', 1000),
  cal: scaledUnit('cal', 'Calorie (thermochemical)', 4.184),
  kcal: scaledUnit('kcal', 'Kilocalorie (food Calorie)', 4184),
  Wh: scaledUnit('Wh', 'Watt-hour', 3600),
  kWh: scaledUnit('kWh', 'Kilowatt-hour', 3.6e6),
  btu: scaledUnit('BTU', 'British thermal unit (IT)', BTU),
  footPound: scaledUnit('ft·lbf', 'Foot-pound', FOOT * POUND * STANDARD_GRAVITY),
};

export const power = {
  W: scaledUnit('W', 'Watt', 1),
  kW: scaledUnit('kW', 'Kilowatt', 1000),
  MW: scaledUnit('MW', 'Megawatt', 1e6),
  hp: scaledUnit('hp', 'Mechanical horsepower', 550 * FOOT * POUND * STANDARD_GRAVITY),
  ps: scaledUnit('PS', 'Metric horsepower', 75 * STANDARD_GRAVITY),
  btuh: scaledUnit('BTU/h', 'BTU an hour', BTU / 3600),
};

export const dataSize = {
  B: scaledUnit('B', 'Byte', 1),
  kB: scaledUnit('kB', 'Kilobyte', 1e3),
  MB: scaledUnit('MB', 'Megabyte', 1e6),
  GB: scaledUnit('GB', 'Gigabyte', 1e9),
  TB: scaledUnit('TB', 'Terabyte', 1e12),
  KiB: scaledUnit('KiB', 'Kibibyte', 2 ** 10),
  MiB: scaledUnit('MiB', 'Mebibyte', 2 ** 20),
  GiB: scaledUnit('GiB', 'Gibibyte', 2 ** 30),
  TiB: scaledUnit('TiB', 'Tebibyte', 2 ** 40),
  bit: scaledUnit('bit', 'Bit', 1 / 8),
  Mbit: scaledUnit('Mbit', 'Megabit', 1e6 / 8),
  Gbit: scaledUnit('Gbit', 'Gigabit', 1e9 / 8),
};

export const angle = {
  degree: scaledUnit('°', 'Degree', 1),
  radian: scaledUnit('rad', 'Radian', DEGREES_PER_RADIAN),
  gradian: scaledUnit('gon', 'Gradian', 0.9),
  arcminute: scaledUnit('′', 'Minute of arc', 1 / 60),
  arcsecond: scaledUnit('″', 'Second of arc', 1 / 3600),
  turn: scaledUnit('turn', 'Turn', 360),
};

export const fuelEconomy = {
  kmL: scaledUnit('km/L', 'Kilometres a litre', 1),
  l100km: {
    symbol: 'L/100 km',
    name: 'Litres per 100 km',
    fromBase: (kmPerLitre) => 100 / kmPerLitre,
    toBase: (litres) => 100 / litres,
  },
  usMpg: scaledUnit('US mpg', 'Miles a US gallon', MILE / 1000 / US_GALLON),
  imperialMpg: scaledUnit('imp mpg', 'Miles an imperial gallon', MILE / 1000 / IMPERIAL_GALLON),
} satisfies Record<string, Unit>;
