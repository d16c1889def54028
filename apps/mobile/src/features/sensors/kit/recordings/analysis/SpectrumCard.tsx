import { memo, useState, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { formatClock, formatFixed, formatSignificant } from '@/core/numbers/format';
import type { Unit } from '@/core/units';
import { Text } from '@/ui/display/Text';
import { Card } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { linearScale } from '../chart/chartScale';
import { Plot, plotY } from '../chart/Plot';
import type { Frequencies } from './frequencies';

const HEIGHT = 96;
/** The axis runs to this many times the highest line, so that slow lines are not lost at its edge. */
const PAST_LINES = 4;

const formatHz = (hz: number): string => (hz < 1 ? formatSignificant(hz, 3) : formatFixed(hz, 2));

export const SpectrumCard = memo(function SpectrumCard({
  frequencies: { spectrum, lines, part },
  axis,
  unit,
}: {
  frequencies: Frequencies;
  axis?: string;
  unit: Unit;
}): ReactElement {
  const { accent } = useColors();
  const [width, setWidth] = useState(0);
  const { amplitudes, hzPerBin } = spectrum;
  const highest = Math.max(0, ...lines.map(({ hz }) => hz)) || Infinity;
  const topHz = Math.min((amplitudes.length - 1) * hzPerBin, PAST_LINES * highest);
  const x = (hz: number): number => (hz / topHz) * width;
  const columns = new Map<number, number>();
  for (let bin = 0; bin * hzPerBin <= topHz; bin++) {
    const column = Math.round(x(bin * hzPerBin));
    columns.set(column, Math.max(columns.get(column) ?? 0, amplitudes[bin] ?? 0));
  }
  const scale = linearScale(0, unit.fromBase(Math.max(...columns.values())), 2);
  const points = [...columns].map(
    ([at, size]) => `${at} ${plotY(scale, HEIGHT, unit.fromBase(size)).toFixed(1)}`,
  );
  const title = `Spectrum${axis ? ` of ${axis}` : ''} in ${unit.symbol}`;
  const within = part ? ` from ${formatClock(part.from)} to ${formatClock(part.to)}` : '';
  return (
    <Card>
      <Text testID="spectrum-lines" variant="helper" tone="faint" tabular>
        {lines.length > 0
          ? `${title}${within}, strongest first: ${lines.map(({ hz }) => formatHz(hz)).join(', ')} Hz`
          : `${title}, by Hz: nothing repeats in this range`}
      </Text>
      <Plot
        width={width}
        height={HEIGHT}
        onWidth={setWidth}
        scale={scale}
        ticks={linearScale(0, topHz).ticks.filter(({ value }) => value <= topHz)}
        x={x}
      >
        <Path
          d={`M${points.join('L')}`}
          fill="none"
          stroke={accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Plot>
    </Card>
  );
});
