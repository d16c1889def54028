import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { derivedSource } from '@/core/signal/source';
import { angle } from '@/core/units';
import { useColors } from '@/ui/theme';
import { DialBox } from '../kit/dials/DialBox';
import { DialFace, DialLayer } from '../kit/dials/DialFace';
import { arcPath, steps } from '../kit/dials/geometry';
import { Turning } from '../kit/dials/motion';
import { PortraitOnly } from '../kit/PortraitOnly';
import { useDialSize } from '../kit/SensorLayout';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';
import { upward } from '../kit/upward';
import { leanOf } from './lean';

const UNITS: UnitTable = [
  { ...angle.degree, digits: 1 },
  { ...angle.radian, digits: 3 },
];

const leans = derivedSource(upward, () => (up) => ({ t: up.t, value: leanOf(up) }));

const MINOR = steps(72, 5);
const MAJOR = steps(12, 30);
const LABELS = MAJOR.map((degrees) => ({ degrees, text: String(Math.abs(180 - degrees)) }));

function Bob({
  lean,
  leanNow,
}: {
  lean?: number;
  leanNow: () => { value: number } | null;
}): ReactElement {
  const colors = useColors();
  const size = useDialSize();
  return (
    <DialBox size={size}>
      <DialFace size={size} minor={MINOR} major={MAJOR} labels={LABELS} />
      <DialLayer size={size}>
        <Path
          d={`${arcPath(180, 180 - Math.round(lean ?? 0), 66)}L0 0Z`}
          fill={colors.accentWash}
        />
        <Path d="M0 0V66" stroke={colors.faint} strokeWidth={0.7} strokeDasharray="2 3" />
        <Circle r={4} fill={colors.soft} />
      </DialLayer>
      {lean !== undefined && (
        <Turning degrees={() => -(leanNow()?.value ?? NaN)} endless>
          <DialLayer size={size}>
            <Path d="M0 0V38" stroke={colors.soft} strokeWidth={1.2} />
            <Path d="M-2.5 35H2.5V39Q9 39 9 45L0 68L-9 45Q-9 39 -2.5 39Z" fill={colors.accent} />
          </DialLayer>
        </Turning>
      )}
    </DialBox>
  );
}

export default function PendulumScreen(): ReactElement {
  return (
    <>
      <PortraitOnly />
      <SensorScreen
        source={leans}
        units={UNITS}
        leastSpan={5}
        waiting="Hold the phone upright"
        calibration={{
          by: 'zero',
          largest: 5,
          message: 'Hold the phone’s long edge against something that you know to be vertical.',
        }}
        dial={({ sample, sampleNow }) => <Bob lean={sample?.value} leanNow={sampleNow} />}
      />
    </>
  );
}
