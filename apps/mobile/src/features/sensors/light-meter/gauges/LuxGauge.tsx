import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import type { ShownUnit } from '../../kit/shownUnit';
import { LevelBar, percent } from './LevelBar';
import { gaugeMarks, gaugePlace } from '../reading/lux';

interface Props {
  unit: ShownUnit;
  lux?: number;
  targetLux: number;
}

const LABEL_WIDTH = 40;

/** The reading against a target, on a logarithmic bar. */
export function LuxGauge({ unit, lux = 0, targetLux }: Props): ReactElement {
  const marks = gaugeMarks(unit);
  const last = marks.length - 1;
  return (
    <View aria-hidden style={styles.gauge}>
      <LevelBar height={10} share={gaugePlace(unit, lux)} mark={gaugePlace(unit, targetLux)} />
      <View style={styles.labels}>
        {marks.map((mark, index) => (
          <Text
            key={mark}
            variant="fine"
            tone="faint"
            allowFontScaling={false}
            style={[
              styles.label,
              index === last ? styles.lastLabel : { left: percent(index / last) },
              index > 0 && index < last && styles.innerLabel,
            ]}
          >
            {mark}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: 10, paddingTop: space.xs },
  labels: { height: 14 },
  label: { position: 'absolute', width: LABEL_WIDTH },
  innerLabel: { marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  lastLabel: { right: 0, textAlign: 'right' },
});
