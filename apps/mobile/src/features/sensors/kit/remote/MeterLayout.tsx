import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui/theme';
import { SensorLayout } from '../SensorLayout';
import { SourceBar, useHasSourceBar, useStaleReason } from './sourceControls';

/** `SensorLayout` for a meter that uses `useMeterSource`: it names the other phone, and greys what is stale. */
export function MeterLayout({
  reading,
  dial,
  ...rest
}: ComponentProps<typeof SensorLayout>): ReactElement {
  const faded = useStaleReason() !== null && styles.stale;
  const hasBar = useHasSourceBar();
  return (
    <SensorLayout
      {...rest}
      banner={hasBar && <SourceBar />}
      reading={<View style={[styles.reading, faded]}>{reading}</View>}
      dial={dial ? <View style={[styles.dial, faded]}>{dial}</View> : null}
    />
  );
}

const styles = StyleSheet.create({
  reading: { gap: space.xs },
  dial: { alignSelf: 'stretch', alignItems: 'center' },
  stale: { opacity: 0.35 },
});
