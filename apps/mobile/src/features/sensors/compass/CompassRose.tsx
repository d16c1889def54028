import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { ScalarSample } from '@/core/signal/source';
import { useColors } from '@/ui/theme';
import { DialBox } from '../kit/dials/DialBox';
import { DialFace, DialLayer, type DialLabel } from '../kit/dials/DialFace';
import { steps } from '../kit/dials/geometry';
import { Turning } from '../kit/dials/motion';
import { useDialSize } from '../kit/SensorLayout';
import { compassPoint } from './heading';

const MINOR = steps(72, 5);
const MAJOR = steps(12, 30);
const LABELS = MAJOR.map((degrees): DialLabel => {
  if (degrees % 90 !== 0) return { degrees, text: String(degrees) };
  return { degrees, text: compassPoint(degrees), tone: degrees ? 'main' : 'accent', large: true };
});

interface Props {
  /** False hides the needle. */
  pointing: boolean;
  headingNow: () => ScalarSample | null;
}

export function CompassRose({ pointing, headingNow }: Props): ReactElement {
  const colors = useColors();
  const size = useDialSize();
  return (
    <DialBox size={size}>
      <Turning degrees={() => -(headingNow()?.value ?? 0)} endless>
        <DialFace size={size} minor={MINOR} major={MAJOR} labels={LABELS} radial />
        <DialLayer size={size}>
          <Circle r={60} fill="none" stroke={colors.hairline} strokeWidth={0.8} />
          <Path d="M-42 0L0 -7L42 0L0 7Z" fill={colors.accentWash} />
          {pointing && (
            <>
              <Path d="M0 -58L9 0H-9Z" fill={colors.accent} />
              <Path d="M0 58L9 0H-9Z" fill={colors.faint} opacity={0.45} />
            </>
          )}
          <Circle r={3} fill={colors.card} />
        </DialLayer>
      </Turning>
      <DialLayer size={size}>
        <Path d="M-5.5 -101H5.5L0 -88Z" fill={colors.accent} />
      </DialLayer>
    </DialBox>
  );
}
