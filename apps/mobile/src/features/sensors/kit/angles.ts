/** The turn from one angle to another by the shorter way round, from −180 to 180. */
export function shorterTurn(from: number, to: number): number {
  return to - from - 360 * Math.round((to - from) / 360);
}
