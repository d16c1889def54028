import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import type { ShownUnit } from '../kit/shownUnit';
import { gaugeMarks, gaugePlace } from './lux';

interface Props {
  unit: ShownUnit;
  lux?: number;
  /** A target or an alert level, shown as a line. */
  markLux?: number;
  /** Names its two ends. */
  named?: boolean;
}

const LABEL_WIDTH = 40;
const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Logarithmic, from moonlight to direct sun. It repeats the reading, so it is not spoken. */
export function LuxGauge({ unit, lux = 0, markLux, named }: Props): ReactElement {
  const colors = useColors();
  const marks = gaugeMarks(unit);
  const last = marks.length - 1;
  const fine = { variant: 'fine', tone: 'faint', allowFontScaling: false } as const;
  return (
    <View aria-hidden style={styles.gauge}>
      {named && (
        <View style={styles.ends}>
          <Text {...fine}>Moonlight</Text>
          <Text {...fine}>Direct sun</Text>
        </View>
      )}
      <View style={[styles.track, { backgroundColor: colors.card }]}>
        <View
          testID="gauge-fill"
          style={[
            styles.fill,
            { backgroundColor: colors.accent, width: percent(gaugePlace(unit, lux)) },
          ]}
        />
        {markLux !== undefined && (
          <View
            style={[
              styles.mark,
              { backgroundColor: colors.main, left: percent(gaugePlace(unit, markLux)) },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {marks.map((mark, index) => (
          <Text
            key={mark}
            {...fine}
            style={[
              styles.label,
              index === last ? styles.lastLabel : { left: percent(index / last) },
              index > 0 && index < last && styles.innerLabel,
            ]}
          >
            {mark >= 1000 ? `${mark / 1000}k` : mark}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: 8 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { height: 10, borderRadius: 5, marginVertical: 2 },
  fill: { height: 10, borderRadius: 5 },
  mark: { position: 'absolute', top: -6, width: 2, height: 22, marginLeft: -1, borderRadius: 1 },
  labels: { height: 14 },
  label: { position: 'absolute', width: LABEL_WIDTH },
  innerLabel: { marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  lastLabel: { right: 0, textAlign: 'right' },
});
