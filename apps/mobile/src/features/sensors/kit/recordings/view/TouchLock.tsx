import { useEffect, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { holdBrightness } from '@/device/brightness';
import { haptic } from '@/device/haptics';
import { Icon } from '@/ui/display/Icon';
import { palettes } from '@/ui/theme/palette';
import { Text } from '@/ui/display/Text';
import { SchemeContext, space } from '@/ui/theme';
import { useForeground } from '@/ui/hooks/useActive';

const HOLD_MS = 1500;
const DIM = 0.05;

/** Covers the whole screen, so that a pocket presses nothing. Back does not dismiss it. */
export function TouchLock({
  status,
  onUnlock,
}: {
  status: string;
  onUnlock: () => void;
}): ReactElement {
  const foreground = useForeground();
  useEffect(() => (foreground ? holdBrightness(DIM) : undefined), [foreground]);

  function unlock(): void {
    haptic('succeed');
    onUnlock();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Touch lock"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => undefined}
    >
      <SchemeContext value="dark">
        <View style={styles.cover}>
          <Text variant="display" tone="faint" tabular center>
            {status}
          </Text>
          <Pressable
            role="button"
            aria-label="Hold to unlock"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={unlock}
            delayLongPress={HOLD_MS}
            onLongPress={unlock}
            style={({ pressed }) => [styles.key, pressed && styles.pressed]}
          >
            <Icon name="lock-closed" size={28} tone="faint" />
          </Pressable>
          <Text variant="helper" tone="faint">
            Hold to unlock
          </Text>
        </View>
      </SchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: palettes.dark.page,
  },
  key: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xl,
    borderRadius: 40,
    backgroundColor: palettes.dark.card,
  },
  pressed: { backgroundColor: palettes.dark.accentWash },
});
