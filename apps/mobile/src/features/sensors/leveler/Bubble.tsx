import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';
import { DialBox } from '../kit/dials/DialBox';
import { DialFace, DialLayer } from '../kit/dials/DialFace';
import { steps } from '../kit/dials/geometry';
import { Sliding, Turning } from '../kit/dials/motion';
import { useDialSize } from '../kit/SensorLayout';
import { formatIn, type ShownUnit } from '../kit/shownUnit';
import { LEVEL_WITHIN, type Level } from './level';

const MINOR = steps(72, 5);
const MAJOR = steps(8, 45);
const BUBBLE = 15;
const TRAVEL = 70;
const HALF_WAY_DEGREES = 5;

interface Props {
  level: Level | null;
  levelNow: () => Level | null;
  unit: ShownUnit;
}

const tiltOf = (level: Level | null): number =>
  level?.pose === 'upright' ? Math.abs(level.lean) : (level?.value ?? NaN);

/** As in a curved vial, the bubble moves most near the middle, and never leaves the glass. */
function offsetOf(level: Level | null, size: number): { x: number; y: number } {
  if (!level) return { x: NaN, y: NaN };
  const reach = ((size / 202) * TRAVEL) / (tiltOf(level) + HALF_WAY_DEGREES);
  return level.pose === 'upright'
    ? { x: level.lean * reach, y: 0 }
    : { x: level.x * reach, y: -level.y * reach };
}

/** A round vial for a flat phone. Upright, a tube for its edge, with that angle the right way up. */
export function Bubble({ level, levelNow, unit }: Props): ReactElement {
  const colors = useColors();
  const size = useDialSize();
  const tilt = tiltOf(level);
  const color = tilt < LEVEL_WITHIN ? colors.good : colors.accent;
  const guide = { fill: 'none', stroke: colors.hairline, strokeWidth: 0.8 };
  const target = { fill: 'none', stroke: colors.soft, strokeWidth: 1.2 };
  const bubble = (
    <Sliding x={() => offsetOf(levelNow(), size).x} y={() => offsetOf(levelNow(), size).y}>
      <DialLayer size={size}>
        <Circle r={BUBBLE} fill={color} fillOpacity={0.3} stroke={color} strokeWidth={1.5} />
        <Circle r={3} fill={color} />
      </DialLayer>
    </Sliding>
  );
  return (
    <DialBox size={size}>
      <DialFace size={size} minor={MINOR} major={MAJOR} labels={[]} />
      {level?.pose === 'upright' ? (
        <Turning degrees={level.quarter * 90} endless>
          <DialLayer size={size}>
            <Rect x={-82} y={-19} width={164} height={38} rx={19} {...guide} fill={colors.field} />
            <Path d="M-18 -19V19M18 -19V19" {...target} />
          </DialLayer>
          {bubble}
          <Text
            aria-hidden
            variant="display"
            center
            tabular
            allowFontScaling={false}
            style={{ marginTop: size * 0.2 }}
          >
            {formatIn(unit, tilt) + unit.symbol}
            <Text variant="helper" tone="faint" allowFontScaling={false}>
              {' edge'}
            </Text>
          </Text>
        </Turning>
      ) : (
        <>
          <DialLayer size={size}>
            <Path d="M-84 0H84M0 -84V84" {...guide} />
            <Circle r={42} {...guide} />
            <Circle r={65} {...guide} />
            <Circle r={BUBBLE + 3} {...target} />
          </DialLayer>
          {level && bubble}
        </>
      )}
    </DialBox>
  );
}
