import { useAtomValue, type Atom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/core/numbers/format';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { Slider } from '@/ui/controls/Slider';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';

interface Props {
  /** Seconds. */
  positionAtom: Atom<number>;
  duration: number;
  onSeek: (seconds: number) => Promise<void>;
}

export function SeekBar({ positionAtom, duration, onSeek }: Props): ReactElement {
  const position = useAtomValue(positionAtom);
  const [dragged, setDragged] = useState<number>();
  const shown = Math.min(dragged ?? position, duration);
  return (
    <View>
      <Slider
        hideLabel
        label="Position"
        valueText={formatClock(shown)}
        value={shown}
        min={0}
        max={duration || 1}
        onChange={setDragged}
        onDone={(seconds) => attempt(() => onSeek(seconds).finally(() => setDragged(undefined)))}
      />
      <Across style={styles.times}>
        <Text testID="position" variant="label" tone="faint" tabular>
          {formatClock(shown)}
        </Text>
        <Text variant="label" tone="faint" tabular>
          {formatClock(duration)}
        </Text>
      </Across>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'space-between', paddingHorizontal: space.xs, marginTop: -space.sm },
});
