import { formatSignificant } from '@/core/numbers/format';
import type { NumberRules } from '@/core/numbers/parseNumber';
import * as units from '@/core/units';
import type { Unit } from '@/core/units';

export interface Category {
  name: string;
  units: Unit[];
  /** The pair that it opens on. */
  from: Unit;
  to: Unit;
}

function category<Key extends string>(
  name: string,
  table: Record<Key, Unit>,
  from: NoInfer<Key>,
  to: NoInfer<Key>,
): Category {
  return { name, units: Object.values(table), from: table[from], to: table[to] };
}

const TEMPERATURE = category('Temperature', units.temperature, 'celsius', 'fahrenheit');
const FUEL_ECONOMY = category('Fuel economy', units.fuelEconomy, 'l100km', 'usMpg');

export const CATEGORIES: [Category, ...Category[]] = [
  category('Length', units.length, 'm', 'ft'),
  category('Area', units.area, 'm2', 'ft2'),
  category('Volume', units.volume, 'l', 'usGallon'),
  category('Mass', units.mass, 'kg', 'lb'),
  TEMPERATURE,
  category('Speed', units.speed, 'kmh', 'mph'),
  category('Time', units.time, 'h', 'min'),
  category('Pressure', units.pressure, 'bar', 'psi'),
  category('Energy', units.energy, 'kcal', 'kJ'),
  category('Power', units.power, 'kW', 'hp'),
  category('Data', units.dataSize, 'GB', 'GiB'),
  category('Angle', units.angle, 'degree', 'radian'),
  FUEL_ECONOMY,
];

const DIGITS = 10;

export function inputRules(chosen: Category, from: Unit): NumberRules {
  const unit = from.symbol;
  if (chosen === FUEL_ECONOMY) return { unit, above: 0 };
  if (chosen !== TEMPERATURE) return { unit };
  const absoluteZero = from.fromBase(units.temperature.kelvin.toBase(0));
  return { unit, min: Number(absoluteZero.toFixed(2)) };
}

/** The result as it is shown, or null when it is too large to hold. */
export function convert(chosen: Category, value: number, from: Unit, to: Unit): string | null {
  const result = from === to ? value : to.fromBase(from.toBase(value));
  if (!Number.isFinite(result)) return null;
  // Subtracting an offset leaves rounding dust where the answer is zero, as in −459.67 °F to K.
  return formatSignificant(
    chosen === TEMPERATURE ? Number(result.toFixed(DIGITS)) : result,
    DIGITS,
  );
}
