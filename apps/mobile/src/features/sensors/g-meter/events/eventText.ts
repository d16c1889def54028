import type { ShownUnit } from '../../kit/shownUnit';
import type { Analysis } from './events';
import type { GEvent } from './thresholdDetector';
import { formatLoad } from '../units';

export const EVENT_NAMES: Record<GEvent['kind'], string> = {
  'free-fall': 'Free fall',
  impact: 'Impact',
  'high-g': 'Sustained load',
  braking: 'Hard braking',
  acceleration: 'Hard acceleration',
  cornering: 'Hard cornering',
};

export const formatDuration = (seconds: number): string =>
  seconds < 0.9995 ? `${Math.round(seconds * 1000)} ms` : `${seconds.toFixed(2)} s`;

/** The one figure that an event is known by. */
export function eventFigure({ kind, durationS, peakG, clipped }: GEvent, unit: ShownUnit): string {
  return kind === 'free-fall'
    ? formatDuration(durationS)
    : `${formatLoad(unit, peakG, clipped)} ${unit.symbol}`;
}

export interface Highlight {
  /** The longest free fall, or the strongest of any other kind. */
  best: GEvent;
  count: number;
}

export function highlightsOf({ events }: Analysis): Highlight[] {
  const scoreOf = (event: GEvent): number =>
    event.kind === 'free-fall' ? event.durationS : event.peakG;
  const byKind = new Map<GEvent['kind'], Highlight>();
  for (const event of events) {
    const { best, count } = byKind.get(event.kind) ?? { best: event, count: 0 };
    byKind.set(event.kind, {
      best: scoreOf(event) > scoreOf(best) ? event : best,
      count: count + 1,
    });
  }
  return [...byKind.values()];
}
