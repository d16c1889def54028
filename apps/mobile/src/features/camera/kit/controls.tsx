import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Camera, Facing } from '@/device/camera/types';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';

interface ShutterBarProps {
  label?: string;
  disabled: boolean;
  onPress: () => unknown;
  left?: ReactNode;
  right?: ReactNode;
}

export function ShutterBar({
  label = 'Take photo',
  disabled,
  onPress,
  left,
  right,
}: ShutterBarProps): ReactElement {
  return (
    <Across>
      <View style={styles.side}>{left}</View>
      <IconButton
        look="filled"
        size={72}
        icon="camera"
        label={label}
        disabled={disabled}
        onPress={onPress}
      />
      <View style={styles.side}>{right}</View>
    </Across>
  );
}

interface SwitchProps {
  camera: Camera | null;
  /** Switching closes the camera, which would lose a shot that is being taken. */
  disabled?: boolean;
  onChange: (facing: Facing) => void;
}

/** Shows only where there is another camera. */
export function SwitchCameraButton({
  camera,
  disabled,
  onChange,
}: SwitchProps): ReactElement | null {
  if (!camera?.abilities.otherFacing) return null;
  return (
    <IconButton
      icon="camera-reverse-outline"
      label="Switch camera"
      disabled={disabled}
      onPress={() => onChange(camera.facing === 'back' ? 'front' : 'back')}
    />
  );
}

/** Stays over the top of the picture for as long as the camera is at work. */
export function ActiveIndicator({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Across role="status" style={[styles.indicator, { backgroundColor: colors.field }]}>
      <View style={[styles.dot, { backgroundColor: colors.danger }]} />
      <Text variant="strong" style={styles.shrink}>
        {label}
      </Text>
    </Across>
  );
}

/** White on a dark edge, so that it shows on any picture. The middle is left clear. */
export function Crosshair(): ReactElement {
  return (
    <View style={styles.crosshair}>
      {[0, 90].map((degrees) => (
        <View key={degrees} style={[styles.axis, { transform: [{ rotate: `${degrees}deg` }] }]}>
          <View style={styles.hair} />
          <View style={styles.hair} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center' },
  shrink: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    top: 12,
    maxWidth: '92%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 18,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  crosshair: { width: 64, height: 64, justifyContent: 'center' },
  axis: { position: 'absolute', width: 64, flexDirection: 'row', justifyContent: 'space-between' },
  hair: {
    width: 24,
    height: 4,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: '#000000AA',
    backgroundColor: '#FFFFFF',
  },
});
