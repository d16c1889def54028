import type { ReactElement } from 'react';
import { Hint } from '@/ui/display/states';
import { LiveChart } from '../../kit/LiveChart';
import { LiveReading } from '../../kit/LiveReading';
import { RangeStrip } from '../../kit/RangeStrip';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { atLeast, figureAgainst, isSteady, LIGHT_UNITS, sceneLike } from './lux';
import type { LiveLight } from './useLight';

export function LuxReading({
  light: { reading, waiting, error },
  targetLux = 0,
}: {
  light: LiveLight;
  targetLux?: number;
}): ReactElement {
  const [unit, nextUnit] = useUnit(LIGHT_UNITS);
  return (
    <LiveReading
      value={reading && atLeast(figureAgainst(unit, reading.lux, targetLux), reading.saturated)}
      unit={unit.symbol}
      onPressUnit={nextUnit}
      waiting={waiting}
      error={error}
    />
  );
}

/** Why there is no reading, for a view that leads with something else. */
export function NoReading({ light }: { light: LiveLight }): ReactElement | null {
  if (light.reading) return null;
  return light.error ? (
    <Hint tone="danger">{light.error}</Hint>
  ) : (
    <Hint icon="hourglass-outline">{light.waiting}</Hint>
  );
}

export function Steadiness({
  light: { sample, held, points },
}: {
  light: LiveLight;
}): ReactElement | null {
  if (!sample) return null;
  const steady = isSteady(points);
  const state = held ? 'held' : steady ? 'steady' : 'changing';
  return (
    <Hint tone={steady ? 'good' : 'caution'} icon={steady ? undefined : 'pulse'}>
      {sceneLike(sample.value).words} · {state}
    </Hint>
  );
}

interface HistoryProps {
  light: LiveLight;
  unit: ShownUnit;
  /** Names the source. */
  from: string;
}

export function LightHistory({ light, unit, from }: HistoryProps): ReactElement {
  const { min, mean, max, ceilingLux, points, windowS } = light;
  const figure = (lux: number, highest: number): string =>
    atLeast(formatIn(unit, lux), highest >= ceilingLux);
  return (
    <>
      <RangeStrip min={figure(min, min)} mean={figure(mean, max)} max={figure(max, max)} />
      <LiveChart
        caption={`Last ${windowS} s · ${from}`}
        points={points}
        leastSpan={Math.max(2, (points.at(-1) ?? 0) / 5)}
      />
    </>
  );
}
