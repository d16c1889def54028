import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { LivePicture } from '@/device/livePicture';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ensurePermission } from '@/runtime/permissions';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Hint } from '@/ui/display/states';
import { radius, useColors } from '@/ui/theme';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { InUse, useAway } from '@/widgets/live/InUse';
import type { RemoteCamera } from './remoteCamera';

interface Props {
  meeting: Meeting;
  remote: RemoteCamera;
  owner: string;
}

export function ViewerEnd({ meeting, remote, owner }: Props): ReactElement {
  const { camera, fault, photosDue, isFresh } = useObserved(remote.state);
  const { facing, torch, hasTorch, canSwitch } = camera ?? {};
  const ready = useAway(meeting).length === 0 && camera?.ready === true;
  const isLive = ready && isFresh;
  // Out of view nothing is decoded, and a second copy of this screen does not keep the picture.
  const active = useActive();
  const isControl = meeting.mode.id === 'control-device';
  const { hairline } = useColors();

  async function takePhoto(): Promise<void> {
    if (!(await ensurePermission('addPhotos'))) return;
    haptic('choose');
    remote.takePhoto();
  }

  const detail = [
    facing === 'front' ? 'Front camera' : 'Back camera',
    isControl && (hasTorch ? `torch ${torch ? 'on' : 'off'}` : 'no torch'),
    photosDue > 0 && 'getting the photo…',
  ];
  return (
    <ToolScreen
      scroll={false}
      actions={<IconButton icon="close" label="Stop watching" onPress={() => meeting.end()} />}
      footer={
        <Across>
          {isControl && (
            <Button
              grow
              icon="camera-reverse-outline"
              label="Switch"
              disabled={!ready || !canSwitch}
              onPress={() => remote.control('switch')}
            />
          )}
          <Button
            grow
            kind="primary"
            icon="camera"
            label={isControl ? 'Shutter' : 'Snapshot'}
            disabled={!ready}
            onPress={takePhoto}
          />
          {isControl && (
            <Button
              grow
              kind={torch ? 'primary' : 'plain'}
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={torch ? 'Torch off' : 'Torch on'}
              disabled={!ready}
              onPress={() => remote.control('torch')}
            />
          )}
        </Across>
      }
    >
      <InUse
        meeting={meeting}
        icon="videocam-outline"
        warning={false}
        title={isLive ? `Live from ${owner}` : `Waiting for the camera on ${owner}`}
        detail={ready ? detail.filter(Boolean).join(' · ') : 'The app must be open on its screen'}
      />
      {fault ? <Hint tone="caution">{fault}</Hint> : null}
      <View
        accessible
        role="img"
        aria-label="Live picture"
        style={[styles.picture, { borderColor: hairline }, !isLive && styles.stale]}
      >
        {active && <LivePicture ref={(picture) => remote.showOn(picture)} />}
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: '#000000',
  },
  stale: { opacity: 0.35 },
});
