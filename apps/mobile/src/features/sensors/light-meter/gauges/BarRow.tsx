import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from '@/ui/layout/Row';
import { space } from '@/ui/theme';
import { LevelBar } from './LevelBar';

/** A row over a bar of the full width, so that the bars of a list share one scale. */
export function BarRow({
  bar,
  ...row
}: RowProps & { bar: ComponentProps<typeof LevelBar> }): ReactElement {
  return (
    <View>
      <Row {...row} />
      <View style={styles.bar}>
        <LevelBar {...bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.hair, paddingHorizontal: space.md, paddingBottom: space.md },
});
