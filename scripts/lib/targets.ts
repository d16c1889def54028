/** Prints a figure beside its target. A miss makes the script fail once it has printed the rest. */
export function judge(name: string, figure: string, target: string, met: boolean): void {
  console.log(`${met ? 'ok  ' : 'MISS'} ${name}: ${figure} (target: ${target})`);
  if (!met) process.exitCode = 1;
}

export function atMost(name: string, value: number, limit: number, unit: string, digits = 0): void {
  judge(name, `${value.toFixed(digits)} ${unit}`, `${limit} ${unit} at most`, value <= limit);
}
