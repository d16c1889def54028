import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { formatClock } from '@/core/numbers/format';
import { Card } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { useColors } from '@/ui/theme';
import { liveAtom, WAVEFORM_BARS } from './recorder';

const HEIGHT = 72;
const PITCH = 4;

/** The square root keeps quiet speech visible. */
function bars(peaks: number[], firstBar: number): string {
  return peaks
    .map((peak, index) => {
      const length = Math.max(2, Math.round(Math.sqrt(Math.min(1, peak)) * HEIGHT));
      return `M${(firstBar + index + 0.5) * PITCH} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join('');
}

export function LiveWaveform(): ReactElement {
  const { peaks, seconds } = useAtomValue(liveAtom);
  const colors = useColors();
  const unfilled = WAVEFORM_BARS - peaks.length;
  return (
    <>
      <Reading value={formatClock(seconds)} />
      <Card accessible role="img" aria-label="Waveform">
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WAVEFORM_BARS * PITCH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={bars(Array<number>(unfilled).fill(0), 0)}
            stroke={colors.faint}
            strokeWidth={2}
          />
          <Path
            testID="waveform"
            d={bars(peaks, unfilled)}
            stroke={colors.accent}
            strokeWidth={2}
          />
        </Svg>
      </Card>
    </>
  );
}
