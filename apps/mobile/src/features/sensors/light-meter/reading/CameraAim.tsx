import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Facing } from '@/device/camera/types';
import { useRunningRecording } from '../../kit/recordings/store/running';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { useColors } from '@/ui/theme';
import { SOURCE_NAMES } from './lux';
import { chosenCamera } from '../preferences';
import { meteringCamera } from './sources';

const AIMS = {
  back: 'Fill the picture with a grey card that lies in the light.',
  front: 'Lay white paper over the lens, face the light, and calibrate once.',
};

/** Says that the reading is a camera's estimate, and how to aim it. */
export function CameraAim({ facing }: { facing: Facing }): ReactElement {
  const camera = useObserved(meteringCamera);
  const { field } = useColors();
  const other = facing === 'back' ? 'front' : 'back';
  // A recording keeps the camera that it started with.
  const recording = useRunningRecording('light-meter');
  return (
    <Section>
      <Row
        title={SOURCE_NAMES[facing]}
        subtitle={AIMS[facing]}
        leading={
          <View aria-hidden style={[styles.picture, { backgroundColor: field }]}>
            {camera && <camera.Preview fit="cover" />}
          </View>
        }
        trailing={
          !recording && (
            <Button
              small
              label="Switch"
              aria-label={`Use the ${other} camera`}
              onPress={() => chosenCamera.set(other)}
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
