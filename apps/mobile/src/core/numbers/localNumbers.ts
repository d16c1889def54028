export type Mark = '.' | ',';

let wholes: Intl.NumberFormat | undefined;

/** Digits with the locale's grouping. They stay bare where that would clash with the decimal mark. */
export function grouped(digits: string, mark: Mark): string {
  if (digits.length < 4 || !Number.isSafeInteger(Number(digits))) return digits;
  wholes ??= new Intl.NumberFormat();
  const text = wholes.format(Number(digits));
  return text.replace(/\D/g, '') === digits && !text.includes(mark) ? text : digits;
}

/** A number as JavaScript writes it, such as "-1234.5", as the user would write it. */
export function localNumber(decimal: string, mark: Mark): string {
  return decimal.replace('.', mark).replace(/\d+/, (whole) => grouped(whole, mark));
}
