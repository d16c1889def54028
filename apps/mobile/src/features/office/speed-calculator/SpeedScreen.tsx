import { useState, type ReactElement } from 'react';
import { length, speed, time } from '@/core/units';
import { unitSystem } from '@/runtime/settings';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Across } from '@/ui/layout';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Segments } from '@/ui/controls/Segments';
import { Hint } from '@/ui/display/states';
import { averageSpeed, formatSpeed } from './averageSpeed';

const KILOMETRES = { distance: length.km, speed: speed.kmh };
const MILES = { distance: length.mi, speed: speed.mph };
const MEASURES = [
  KILOMETRES,
  { distance: length.m, speed: speed.ms },
  MILES,
  { distance: length.ft, speed: speed.fts },
  { distance: length.nmi, speed: speed.knots },
].map((value) => ({ value, label: value.distance.symbol }));
const COMMON_SPEEDS = [speed.kmh, speed.mph, speed.ms, speed.knots];

export default function SpeedScreen(): ReactElement {
  const [measure, setMeasure] = useState(() =>
    unitSystem.get() === 'metric' ? KILOMETRES : MILES,
  );
  const distance = useNumberInput({ min: 0, unit: measure.distance.symbol });
  const hours = useNumberInput({ min: 0 });
  const minutes = useNumberInput({ min: 0 });
  const seconds = useNumberInput({ min: 0 });

  const parts = [hours, minutes, seconds];
  const timeGiven = parts.some(({ value }) => value !== null) && !parts.some(({ error }) => error);
  const elapsed =
    time.h.toBase(hours.value ?? 0) + time.min.toBase(minutes.value ?? 0) + (seconds.value ?? 0);
  const average =
    timeGiven && distance.value !== null
      ? averageSpeed(measure.distance.toBase(distance.value), elapsed)
      : null;

  return (
    <ToolScreen>
      <Reading value={formatSpeed(average, measure.speed)} unit={measure.speed.symbol} />
      <StatStrip
        stats={COMMON_SPEEDS.filter((unit) => unit !== measure.speed).map((unit) => ({
          label: unit.symbol,
          value: formatSpeed(average, unit),
        }))}
      />
      <Segments label="Distance unit" options={MEASURES} value={measure} onChange={setMeasure} />
      <NumberField label="Distance" input={distance} />
      <Across style={{ alignItems: 'flex-start' }}>
        <NumberField grow label="Hours" placeholder="0" input={hours} />
        <NumberField grow label="Minutes" placeholder="0" input={minutes} />
        <NumberField grow label="Seconds" placeholder="0" input={seconds} />
      </Across>
      {timeGiven && elapsed === 0 && <Hint tone="danger">Time must be greater than 0</Hint>}
    </ToolScreen>
  );
}
