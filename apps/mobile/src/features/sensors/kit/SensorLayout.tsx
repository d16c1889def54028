import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Across } from '@/ui/layout';
import { EstimateLabel } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { space } from '@/ui/theme';

interface Props {
  /** Round buttons at the end of the bar. */
  actions?: ReactNode;
  /** It never scrolls away. */
  banner?: ReactNode;
  /** Above everything, such as a choice of view. */
  header?: ReactNode;
  reading: ReactNode;
  /** Beneath the reading; in landscape, beside the rest. Size it with `useDialSize`. */
  dial?: ReactNode;
  /** Hold, Calibrate and the like, under the thumb. */
  controls: ReactNode;
  /** Such as the bar of a running recording. In landscape it scrolls, to leave the figures in view. */
  aboveControls?: ReactNode;
  children?: ReactNode;
}

/** What the bar takes in landscape, and what all but the dial takes in portrait. */
const BAR_HEIGHT = 88;
const AROUND_DIAL = 560;

export function useLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= 560;
}

/** The side of the largest square dial that leaves the rest of the screen in view. */
export function useDialSize(): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const free = height - Math.max(0, top - 8) - Math.max(0, bottom - 12);
  return useLandscape()
    ? Math.min((width - left - right - 48) * 0.44, free - BAR_HEIGHT)
    : Math.min(width - 32, 440, Math.max(220, free - AROUND_DIAL));
}

/** The frame of every sensor tool. It keeps the screen awake. */
export function SensorLayout({
  actions,
  banner,
  header,
  reading,
  dial,
  controls,
  aboveControls,
  children,
}: Props): ReactElement {
  useAwake();
  const landscape = useLandscape();
  const footer = (
    <>
      {!landscape && aboveControls}
      <Across>{controls}</Across>
      <EstimateLabel />
    </>
  );
  if (!landscape) {
    return (
      <ToolScreen actions={actions} banner={banner} footer={footer}>
        {header}
        <View style={[styles.stage, !dial && styles.roomy]}>
          <View style={styles.centred}>{reading}</View>
          {dial ? <View style={styles.dial}>{dial}</View> : null}
        </View>
        {children}
      </ToolScreen>
    );
  }
  return (
    <ToolScreen actions={actions} banner={banner} scroll={false} wide>
      <View style={styles.columns}>
        <View style={[styles.centred, styles.left]}>
          {dial ? <View style={styles.dial}>{dial}</View> : reading}
        </View>
        <View style={styles.right}>
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.stack}
          >
            {header}
            {dial ? <View style={styles.centred}>{reading}</View> : null}
            {children}
            {aboveControls}
          </ScrollView>
          {footer}
        </View>
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center', gap: space.xs },
  stage: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.md },
  roomy: { paddingVertical: space.sm },
  dial: { alignItems: 'center' },
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  left: { flex: 4 },
  right: { flex: 5, gap: space.sm },
  stack: { gap: space.sm },
});
