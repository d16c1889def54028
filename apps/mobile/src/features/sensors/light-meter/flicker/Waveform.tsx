import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/ui/display/Text';
import { Card } from '@/ui/layout';
import { useColors } from '@/ui/theme';

const [WIDTH, HEIGHT] = [330, 96];
const CYCLES = 3;
const HEADROOM = 1.1;

/** A cycle of the light, repeated. The axis starts at darkness, so that depth shows true to scale. */
export function Waveform({ cycle, caption }: { cycle: number[]; caption: string }): ReactElement {
  const { accent, accentWash } = useColors();
  const top = HEADROOM * Math.max(...cycle);
  const steps = CYCLES * cycle.length;
  const points = Array.from({ length: steps + 1 }, (_, step) => {
    const level = cycle[step % cycle.length] ?? 0;
    return `${((WIDTH * step) / steps).toFixed(1)} ${(HEIGHT * (1 - level / top)).toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  return (
    <Card>
      <Text variant="helper" tone="faint">
        {caption}
      </Text>
      <View aria-hidden testID="waveform" style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={`${line}V${HEIGHT}H0Z`} fill={accentWash} />
          <Path d={line} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
    </Card>
  );
}
