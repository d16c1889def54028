import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { LivePicture } from '@/device/livePicture';
import type { Live } from '@/runtime/connection/meetings/liveMode';
import { ensurePermission } from '@/runtime/permissions';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Hint } from '@/ui/display/states';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { GUTTER, radius, READABLE_WIDTH, space, useColors } from '@/ui/theme';
import { InUse, useAway } from '@/widgets/live/InUse';
import { memberNames } from '@/widgets/live/Lobby';
import { ToolScreen } from '@/widgets/ToolScreen';
import { FullScreen } from './FullScreen';
import type { RemoteCamera } from './remoteCamera';

/** A phone on its side is lower than this. A tablet or a desktop has room for the rest. */
const SIDEWAYS_HEIGHT = 500;
const MOST_OF_HEIGHT = 0.55;

export function PhotoButton(props: {
  remote: RemoteCamera;
  label: string;
  ask: () => void;
}): ReactElement {
  const { camera } = useObserved(props.remote.state);
  async function takePhoto(): Promise<void> {
    if (!(await ensurePermission('addPhotos'))) return;
    haptic('choose');
    props.ask();
  }
  return (
    <Button
      grow
      kind="primary"
      icon="camera"
      label={props.label}
      disabled={!camera?.ready}
      onPress={takePhoto}
    />
  );
}

/** On by its button, or by turning the phone on its side. */
function useFullScreen(): { isFull: boolean; isChosen: boolean; set: (full: boolean) => void } {
  const { width, height } = useWindowDimensions();
  const sideways = width > height && height < SIDEWAYS_HEIGHT;
  const [chosen, set] = useState<boolean | null>(null);
  if (chosen === false && !sideways) set(null);
  return { isFull: chosen ?? sideways, isChosen: chosen === true, set };
}

function Picture({ remote, isLive }: { remote: RemoteCamera; isLive: boolean }): ReactElement {
  // Out of view nothing is decoded, and a second copy of this screen does not keep the picture.
  const active = useActive();
  return (
    <View
      accessible
      role="img"
      aria-label="Live picture"
      style={[StyleSheet.absoluteFill, !isLive && styles.stale]}
    >
      {active && <LivePicture ref={(picture) => remote.showOn(picture)} />}
    </View>
  );
}

interface Props {
  live: Live<unknown>;
  remote: RemoteCamera;
  /** What else to say of the camera, while it is live. */
  details: (string | false | null | undefined)[];
  buttons: ReactNode;
  /** Beneath the picture, which otherwise takes all the room. */
  children?: ReactNode;
}

export function ViewerEnd({ live, remote, details, buttons, children }: Props): ReactElement {
  const { meeting } = live;
  const { camera, fault, photosDue, isFresh, aspect } = useObserved(remote.state);
  const ready = camera?.ready === true;
  const isLive = useAway(meeting).length === 0 && ready && isFresh;
  const { hairline } = useColors();
  const { width, height } = useWindowDimensions();
  const fullScreen = useFullScreen();
  useAwake();

  const title = `${isLive ? 'Live from' : 'Waiting for the camera on'} ${memberNames(live)}`;
  const detail = ready
    ? [...(isLive ? details : []), photosDue > 0 && 'getting the photo…']
        .filter(Boolean)
        .join(' · ')
    : 'The app must be open on its screen';
  const picture = <Picture remote={remote} isLive={isLive} />;
  const orientation = fullScreen.isChosen && aspect > 1 ? 'landscape' : 'default';
  const minHeight = Math.min(
    (Math.min(width, READABLE_WIDTH) - 2 * GUTTER) / aspect,
    height * MOST_OF_HEIGHT,
  );

  return (
    <>
      <Stack.Screen options={{ orientation }} />
      {fullScreen.isFull ? (
        <FullScreen
          picture={picture}
          aspect={aspect}
          status={[title, detail, fault].filter(Boolean).join(' · ')}
          buttons={buttons}
          onClose={() => fullScreen.set(false)}
        />
      ) : (
        <ToolScreen
          actions={<IconButton icon="close" label="Stop watching" onPress={() => meeting.end()} />}
          footer={<Across>{buttons}</Across>}
        >
          <InUse
            meeting={meeting}
            icon="videocam-outline"
            warning={false}
            title={title}
            detail={detail}
          />
          {fault ? <Hint tone="caution">{fault}</Hint> : null}
          <View style={[styles.picture, { borderColor: hairline, minHeight }]}>
            {picture}
            <IconButton
              icon="expand"
              label="Full screen"
              style={styles.expand}
              onPress={() => fullScreen.set(true)}
            />
          </View>
          {children}
        </ToolScreen>
      )}
    </>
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
  expand: { position: 'absolute', right: space.sm, bottom: space.sm },
  stale: { opacity: 0.35 },
});
