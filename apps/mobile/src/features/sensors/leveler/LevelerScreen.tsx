import type { ReactElement } from 'react';
import { derivedSource, type Timed } from '@/core/signal/source';
import type { Vector } from '@/core/signal/vector';
import { angle } from '@/core/units';
import { askToConfirm } from '@/ui/dialogs';
import { Hint } from '@/ui/display/states';
import { calibrations } from '../kit/calibration.records';
import { PortraitOnly } from '../kit/PortraitOnly';
import { SensorScreen, type Live } from '../kit/SensorScreen';
import { formatIn, type UnitTable } from '../kit/shownUnit';
import { upward } from '../kit/upward';
import { saveCalibration } from '../kit/useCalibration';
import { Bubble } from './Bubble';
import { degreesOf, LEVEL_WITHIN, levelOf, percentOf, zeroedAt, type Level } from './level';

const SENSOR = 'leveler';

const UNITS: UnitTable = [
  { ...angle.degree, digits: 1 },
  { symbol: '%', name: 'Percent slope', fromBase: percentOf, toBase: degreesOf, digits: 1 },
];

const storedZero = (): Vector | undefined => calibrations.peek(SENSOR)?.bias;

const levels = derivedSource(upward, () => (up) => {
  const level = levelOf(up, storedZero());
  return level && { t: up.t, ...level };
});

async function calibrate(now: () => Level | null): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Calibrate',
    message: 'Rest the phone, flat or on an edge, on a surface that you know to be level.',
    confirm: 'Set to zero',
  });
  if (agreed) await saveCalibration(SENSOR, { bias: zeroedAt(now(), storedZero()) });
}

function status({ sample, unit }: Live<Level & Timed>): ReactElement | null {
  if (!sample) return null;
  const shown = (degrees: number): string => formatIn(unit, degrees) + unit.symbol;
  const offPlumb = sample.pose === 'upright' && Math.abs(sample.recline) >= LEVEL_WITHIN;
  if (sample.value < LEVEL_WITHIN && !offPlumb) return <Hint tone="good">Level</Hint>;
  if (sample.pose === 'flat') {
    return (
      <Hint icon="move">{`Slope · across ${shown(sample.x)} · along ${shown(sample.y)}`}</Hint>
    );
  }
  const { lean, recline, value } = sample;
  if (value > Math.abs(lean)) {
    const slope = (90 - Math.abs(recline)).toFixed(1);
    const way = recline > 0 ? 'back' : 'forward';
    return <Hint icon="swap-vertical">{`Leans ${way} from plumb · slope ${slope}°`}</Hint>;
  }
  const edge =
    value < LEVEL_WITHIN
      ? `back ${shown(Math.abs(recline))} from plumb`
      : `${lean > 0 ? 'right' : 'left'} end is high`;
  return <Hint icon="swap-horizontal">{`On edge · ${edge}`}</Hint>;
}

export default function LevelerScreen(): ReactElement {
  return (
    <>
      <PortraitOnly />
      <SensorScreen
        source={levels}
        sensor={SENSOR}
        units={UNITS}
        leastSpan={2}
        calibration={({ rawNow }) => [
          { label: 'Calibrate again', icon: 'locate-outline', run: () => calibrate(rawNow) },
        ]}
        status={status}
        dial={({ sample, sampleNow, unit }) => (
          <Bubble level={sample} levelNow={sampleNow} unit={unit} />
        )}
      />
    </>
  );
}
