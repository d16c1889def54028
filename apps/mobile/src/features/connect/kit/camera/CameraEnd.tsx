import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { holdBrightness } from '@/device/brightness';
import type { Camera } from '@/device/camera/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Icon } from '@/ui/display/Icon';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { palettes } from '@/ui/theme/palette';
import { Hint } from '@/ui/display/states';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { useActive } from '@/ui/hooks/useActive';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { useObserved } from '@/ui/hooks/useObserved';
import { space } from '@/ui/theme';
import { InUse } from '@/widgets/live/InUse';
import { FRAME_SIDE } from './framePacer';
import type { SharedCamera } from './sharedCamera';

const DIM = 0.05;
const { page, faint, danger } = palettes.dark;

function Dimmed({ words, onWake }: { words: string; onWake: () => void }): ReactElement {
  useEffect(() => holdBrightness(DIM), []);
  return (
    <Modal
      aria-label="Dimmed screen"
      onRequestClose={onWake}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <Tap onPress={onWake} style={styles.dimmed}>
        <Icon name="videocam" color={danger} size={28} />
        <Text variant="strong" center style={{ color: faint }}>
          {words}
        </Text>
        <Text variant="helper" center style={{ color: faint }}>
          Tap to wake
        </Text>
      </Tap>
    </Modal>
  );
}

interface Props {
  meeting: Meeting;
  shared: SharedCamera;
  /** Who sees this camera. Empty while nobody does. */
  viewer: string;
  hasSound?: boolean;
  /** Beneath the picture. */
  children?: (camera: Camera | null) => ReactNode;
}

export function CameraEnd({ meeting, shared, viewer, hasSound, children }: Props): ReactElement {
  const { facing, torch, fault } = useObserved(shared.state);
  const held = useCamera({ facing, photos: true, frameSide: FRAME_SIDE });
  const [dimmed, setDimmed] = useState(false);
  const active = useActive();
  const { camera, fault: cameraFault } = held;
  // No name comes before it, since a long one would crowd it out.
  const title = `The camera ${hasSound ? 'and microphone are' : 'is'} on`;
  const who = viewer ? `${viewer} is watching, and can take photos` : 'Nobody is watching now';

  useEffect(() => shared.setCamera(camera), [shared, camera]);
  useEffect(() => void (cameraFault && meeting.end('failed', cameraFault)), [meeting, cameraFault]);
  useCameraLoop(camera, Infinity, (open, signal) => shared.sendFrame(open, signal));

  return (
    <ToolScreen
      actions={
        camera?.abilities.otherFacing && (
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            onPress={() => shared.switchFacing()}
          />
        )
      }
      footer={
        <Across>
          <Button grow icon="moon-outline" label="Dim screen" onPress={() => setDimmed(true)} />
          <Button grow kind="danger" label="Stop sharing" onPress={() => meeting.end()} />
        </Across>
      }
    >
      <InUse
        meeting={meeting}
        icon="videocam"
        warning
        title={title}
        detail={torch ? `${who}. The torch is on` : who}
      />
      {fault ? <Hint tone="caution">{fault}</Hint> : null}
      <CameraView {...held} fit="contain" />
      {children?.(camera)}
      {dimmed && active && <Dimmed words={`${title}\n${who}`} onWake={() => setDimmed(false)} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  dimmed: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: page,
  },
});
