import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/ui/theme/palette';
import { Text } from '@/ui/display/Text';

interface Props {
  x: number;
  y: number;
  size?: number;
  tone?: Tone;
  children: string;
}

const WIDTH = 80;

/** Text centred on a point of a dial. It is outside the Svg so that it takes the system's font. */
export function DialLabel({ x, y, size = 11, tone = 'faint', children }: Props): ReactElement {
  const place = {
    left: x - WIDTH / 2,
    top: y - size * 0.65,
    fontSize: size,
    lineHeight: size * 1.3,
  };
  return (
    <Text center tabular tone={tone} allowFontScaling={false} style={[styles.label, place]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: WIDTH, fontWeight: '500', pointerEvents: 'none' },
});
