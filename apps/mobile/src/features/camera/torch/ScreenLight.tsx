import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { holdBrightness } from '@/device/brightness';
import { Tap } from '@/ui/controls/Tap';
import { palettes } from '@/ui/theme/palette';
import { Text } from '@/ui/display/Text';
import { useActive, useAwake } from '@/ui/hooks/useActive';

/** The whole screen white at full brightness, which is given back on closing or leaving the app. */
export function ScreenLight({ onClose }: { onClose: () => void }): ReactElement {
  const active = useActive();
  useAwake();
  useEffect(() => (active ? holdBrightness(1) : undefined), [active]);
  return (
    <Modal
      aria-label="Screen light"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <Tap aria-label="Turn off the screen light" onPress={onClose} style={styles.white}>
        <Text variant="helper" center style={styles.hint}>
          Tap anywhere to turn off
        </Text>
      </Tap>
    </Modal>
  );
}

const styles = StyleSheet.create({
  white: { flex: 1, justifyContent: 'flex-end', paddingBottom: 64, backgroundColor: '#FFFFFF' },
  hint: { color: palettes.light.faint },
});
