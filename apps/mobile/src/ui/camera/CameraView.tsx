import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import type { PreviewProps } from '@/device/camera/types';
import { Button } from '../controls/Button';
import { Hint } from '../display/states';
import { radius, space, useColors } from '../theme';
import type { CameraState } from './useCamera';

interface Props extends CameraState, Partial<PreviewProps>, Pick<ViewProps, 'onLayout'> {
  /** Enlarges the picture on screen only. */
  scale?: number;
  /** Shows no picture, for a camera opened with no preview. */
  blank?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Laid over the picture, centred. */
  children?: ReactNode;
}

/** The picture of `useCamera`, whose result is spread here. It takes the spare height. */
export function CameraView({
  camera,
  fault,
  retry,
  fit = 'cover',
  scale = 1,
  blank,
  style,
  onLayout,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: camera ? '#000000' : colors.card }, style]}
    >
      {camera ? (
        <>
          {!blank && (
            <View
              accessible
              role="img"
              aria-label="Camera picture"
              style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}
            >
              <camera.Preview fit={fit} />
            </View>
          )}
          <View style={[styles.edge, { borderColor: colors.hairline }]} />
          {children}
        </>
      ) : fault ? (
        <View style={styles.fault}>
          <Hint tone="danger">{fault}</Hint>
          <Button small label="Try again" onPress={retry} />
        </View>
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel="Starting the camera"
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  // A black picture would otherwise melt into the dark page.
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  fault: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
