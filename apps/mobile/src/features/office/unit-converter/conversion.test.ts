import { CATEGORIES, convert, inputRules } from './conversion';

function find(name: string, ...symbols: string[]) {
  const category = CATEGORIES.find((each) => each.name === name);
  return [
    category,
    ...symbols.map((symbol) => category.units.find((unit) => unit.symbol === symbol)),
  ] as any[];
}

test.each([
  ['Length', 1, 'mi', 'km', '1.609344'],
  ['Length', 12, 'in', 'ft', '1'],
  ['Area', 1, 'ac', 'ft²', '43560'],
  ['Area', 1, 'ac', 'm²', '4046.856422'],
  ['Volume', 1, 'US gal', 'in³', '231'],
  ['Volume', 1, 'imp pt', 'mL', '568.26125'],
  ['Volume', 1, 'US cup', 'US tsp', '48'],
  ['Volume', 1, 'ft³', 'L', '28.31684659'],
  ['Mass', 1, 'st', 'kg', '6.35029318'],
  ['Temperature', 37, '°C', '°F', '98.6'],
  ['Temperature', -40, '°F', '°C', '-40'],
  ['Temperature', -459.67, '°F', 'K', '0'],
  ['Speed', 1, 'knots', 'km/h', '1.852'],
  ['Time', 1, 'wk', 'h', '168'],
  ['Pressure', 1, 'atm', 'psi', '14.69594878'],
  ['Energy', 1, 'kWh', 'BTU', '3412.141633'],
  ['Power', 1, 'hp', 'W', '745.6998716'],
  ['Power', 1, 'PS', 'W', '735.49875'],
  ['Data', 1, 'GiB', 'B', '1073741824'],
  ['Data', 100, 'Mbit', 'MB', '12.5'],
  ['Angle', 180, '°', 'rad', '3.141592654'],
  ['Fuel economy', 10, 'L/100 km', 'US mpg', '23.52145833'],
  ['Fuel economy', 10, 'L/100 km', 'imp mpg', '28.24809363'],
])('%s: %d %s in %s is %s', (name, value, fromSymbol, toSymbol, result) => {
  const [category, from, to] = find(name, fromSymbol, toSymbol);
  expect(convert(category, value, from, to)).toBe(result);
});

test('every unit converts back, and has a name and symbol of its own', () => {
  for (const { units } of CATEGORIES) {
    for (const unit of units) expect(unit.fromBase(unit.toBase(7.25))).toBeCloseTo(7.25, 10);
    expect(new Set(units.map(({ name }) => name)).size).toBe(units.length);
    expect(new Set(units.map(({ symbol }) => symbol)).size).toBe(units.length);
  }
});

test('refuses what has no answer', () => {
  const [temperature, fahrenheit] = find('Temperature', '°F');
  expect(inputRules(temperature, fahrenheit).min).toBe(-459.67);
  const [fuel, litres] = find('Fuel economy', 'L/100 km');
  expect(inputRules(fuel, litres).above).toBe(0);
  const [length, miles, millimetres] = find('Length', 'mi', 'mm');
  expect(convert(length, 1e308, miles, millimetres)).toBeNull();
});
