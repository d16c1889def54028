import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Tone } from '@/ui/theme/palette';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';
import { pointAt, ticksPath } from './geometry';

export interface DialLabel {
  /** Clockwise from the top. */
  degrees: number;
  text: string;
  tone?: Tone;
  large?: boolean;
}

interface LayerProps {
  size: number;
  children: ReactNode;
}

/** A drawing that fills a dial. Its origin is the centre, and the rim is 100 from there. */
export function DialLayer({ size, children }: LayerProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox="-101 -101 202 202">
        {children}
      </Svg>
    </View>
  );
}

interface FaceProps {
  size: number;
  /** The angles of the short and the long marks. */
  minor: number[];
  major: number[];
  labels: DialLabel[];
  /** Where the marks begin. */
  rim?: number;
  /** Turns each label to face outwards, as on a compass card. */
  radial?: boolean;
}

const LABEL = { width: 44, height: 24 };

export function DialFace({
  size,
  minor,
  major,
  labels,
  rim = 95,
  radial,
}: FaceProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <DialLayer size={size}>
        <Circle r={100} fill={colors.card} stroke={colors.hairline} strokeWidth={0.8} />
        <Path d={ticksPath(minor, rim, rim - 4)} stroke={colors.faint} strokeWidth={0.5} />
        <Path d={ticksPath(major, rim, rim - 8)} stroke={colors.soft} strokeWidth={1.2} />
      </DialLayer>
      {labels.map(({ degrees, text, tone = 'faint', large }) => {
        const { x, y } = pointAt(degrees, ((rim - 20) * size) / 202);
        const place = {
          left: (size - LABEL.width) / 2 + x,
          top: (size - LABEL.height) / 2 + y,
          transform: [{ rotate: `${radial ? degrees : 0}deg` }],
        };
        return (
          <View key={degrees} style={[styles.label, place]}>
            <Text variant={large ? 'heading' : 'label'} tone={tone} allowFontScaling={false}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', ...LABEL, alignItems: 'center', justifyContent: 'center' },
});
