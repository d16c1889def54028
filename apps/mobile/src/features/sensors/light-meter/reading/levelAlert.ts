export interface AlertLevel {
  when: 'off' | 'above' | 'below';
  lux: number;
}

/** The light must come back by this share before the alert can sound again. */
const HYSTERESIS = 0.05;

/** Whether the alert is on after this reading, given whether it was before. */
export function isAlerting({ when, lux: level }: AlertLevel, lux: number, was: boolean): boolean {
  const slack = was ? level * HYSTERESIS : 0;
  if (when === 'above') return lux > level - slack;
  return when === 'below' && lux < level + slack;
}
