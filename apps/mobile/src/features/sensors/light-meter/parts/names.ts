/** The number for a name such as "Point 5" that none of the others has, and that is past `used`. */
export function unusedNumber(noun: string, others: readonly { name: string }[], used = 0): number {
  const names = new Set(others.map(({ name }) => name));
  let number = Math.max(used, others.length) + 1;
  while (names.has(`${noun} ${number}`)) number++;
  return number;
}
