import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/ui/theme/palette';
import { useColors } from '@/ui/theme';

interface Props {
  /** Both run from 0 to 1. The mark is a target, shown as a line. */
  share: number;
  mark?: number;
  tone?: Tone;
  height?: number;
}

export const percent = (share: number): `${number}%` => `${share * 100}%`;

/** It repeats a figure beside it, so it is not spoken. */
export function LevelBar({ share, mark, tone = 'accent', height = 6 }: Props): ReactElement {
  const colors = useColors();
  const bar = { height, borderRadius: height / 2 };
  const line = { top: -height / 2, height: 2 * height, backgroundColor: colors.main };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.hairline }]}>
      <View style={[bar, { backgroundColor: colors[tone], width: percent(share || 0) }]} />
      {mark ? <View style={[styles.mark, line, { left: percent(mark) }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: 2, marginLeft: -1, borderRadius: 1 },
});
