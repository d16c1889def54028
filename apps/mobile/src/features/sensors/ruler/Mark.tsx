import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/display/Icon';
import { TARGET, useColors } from '@/ui/theme';

interface Props {
  label: string;
  /** Points from the zero. */
  at: number;
  span: number;
  pointsPerMm: number;
  /** Each mark has its grip on its own side, so that both can be reached when they meet. */
  side: 'left' | 'right';
  onMove: (at: number) => void;
}

const ARROW_KEYS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** A line across the ruler, moved by its grip, by a screen reader or by the arrow keys. */
export function Mark({ label, at, span, pointsPerMm, side, onMove }: Props): ReactElement {
  const { accent } = useColors();
  const grabbedAt = useRef(0);
  const nudge = (mm = 0): void => onMove(at + mm * pointsPerMm);
  const keys = { onKeyDown: ({ key }: { key: string }) => nudge(ARROW_KEYS[key]) };
  return (
    <>
      <View style={[styles.line, { top: at - 0.75, backgroundColor: accent }]} />
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(span / pointsPerMm)}
        aria-valuenow={Math.round(at / pointsPerMm)}
        aria-valuetext={`${Math.round(at / pointsPerMm)} mm`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...keys}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) => {
          grabbedAt.current = nativeEvent.pageY - at;
        }}
        onResponderMove={({ nativeEvent }) => onMove(nativeEvent.pageY - grabbedAt.current)}
        style={[styles.grip, { top: at - TARGET / 2, [side]: 68, backgroundColor: accent }]}
      >
        <Icon name="chevron-expand" tone="onAccent" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 1.5, pointerEvents: 'none' },
  grip: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
});
