import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { noticeInsetAtom } from './noticeInset';
import type { NoticeAction } from '.';
import { Text } from '../display/Text';
import { GUTTER, radius, space, useColors } from '../theme';

/** Clears one row of actions, so that notices stand in the same place on most screens. */
const ABOVE_ACTIONS = 96;
const ABOVE_FOOTER = 4;
/** Above a sheet that leaves less room than this, a notice overlaps its title. */
const LEAST_ROOM = 96;

function NoticeCard({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<{ action?: NoticeAction; failed?: boolean }>): ReactElement | null {
  const colors = useColors();
  const { action, failed } = props;
  const { top, bottom } = useSafeAreaInsets();
  const highest = useWindowDimensions().height - top - LEAST_ROOM;
  const inset = Math.min(useAtomValue(noticeInsetAtom) + ABOVE_FOOTER, highest);
  const marginBottom = Math.max(0, inset - bottom - ABOVE_ACTIONS);
  if (!isVisible) return null;
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.card,
        { marginBottom, backgroundColor: colors.field, borderColor: colors.faint },
      ]}
    >
      {failed && <Icon name="alert-circle" tone="danger" />}
      <Text variant="strong" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          small
          label={action.label}
          onPress={() => {
            hide();
            return action.run();
          }}
        />
      )}
    </View>
  );
}

const config = {
  notice: (params: Parameters<typeof NoticeCard>[0]) => <NoticeCard {...params} />,
};

export function NoticeHost(): ReactElement {
  return (
    <View style={styles.window}>
      <Toast
        type="notice"
        config={config}
        swipeable={false}
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + ABOVE_ACTIONS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden notice waits below the screen, where a browser could scroll the whole app to it.
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  // Only its button takes a tap, so that a notice never blocks what lies under it.
  card: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    maxWidth: 520,
    marginHorizontal: GUTTER,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { pointerEvents: 'none', flexShrink: 1, paddingVertical: space.sm },
});
