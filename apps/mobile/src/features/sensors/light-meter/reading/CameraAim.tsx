import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Facing } from '@/device/camera/types';
import { Button } from '@/ui/controls/Button';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { useColors } from '@/ui/theme';
import { useRunningRecording } from '../../kit/recordings/store/running';
import { SOURCE_NAMES } from './lux';
import { meteringCamera } from './sources';
import { chooseSource } from './useSource';

export const AIMS = {
  back: 'Fill the picture with a grey card that lies in the light.',
  front: 'Lay white paper over the lens, face the light, and calibrate once.',
};

export function CameraThumbnail(): ReactElement {
  const camera = useObserved(meteringCamera);
  // A camera has one preview, which a screen lower in the stack must not take.
  const active = useActive();
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: useColors().field }]}>
      {active && camera && <camera.Preview fit="cover" />}
    </View>
  );
}

/** Says that the reading is a camera's estimate, and how to aim it. */
export function CameraAim({ facing }: { facing: Facing }): ReactElement {
  const other = facing === 'back' ? 'front' : 'back';
  // A recording keeps the camera that it started with.
  const recording = useRunningRecording('light-meter');
  return (
    <Section>
      <Row
        title={SOURCE_NAMES[facing]}
        subtitle={AIMS[facing]}
        leading={<CameraThumbnail />}
        trailing={
          !recording && (
            <Button
              small
              label="Switch"
              aria-label={`Use the ${other} camera`}
              onPress={() => chooseSource(other)}
            />
          )
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: 10, overflow: 'hidden' },
});
