import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '@/ui/controls/Tap';
import { space, TARGET, useColors } from '@/ui/theme';
import { BLACK_INK, inkOn, type Paper } from '../sketch/paper';
import { colorName } from './brush';

interface Props {
  color: string;
  paper: Paper;
  chosen: boolean;
  onPress: (color: string) => void;
}

export function Swatch({ color, paper, chosen, onPress }: Props): ReactElement {
  const { accent, faint } = useColors();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={colorName(color)}
      onPress={() => onPress(color)}
      style={styles.target}
    >
      <View style={[styles.ring, chosen && { borderColor: accent }]}>
        <View
          style={[
            styles.disc,
            {
              backgroundColor: inkOn(paper, color),
              borderColor: color === BLACK_INK ? faint : `${faint}66`,
            },
          ]}
        />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: space.hair, borderWidth: 2, borderRadius: 20, borderColor: 'transparent' },
  disc: { width: 28, height: 28, borderRadius: 14, borderWidth: 1 },
});
