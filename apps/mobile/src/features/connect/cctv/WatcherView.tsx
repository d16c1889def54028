import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptic } from '@/device/haptics';
import { soundAlarm } from '@/runtime/alarm';
import type { Live } from '@/runtime/connection/meetings/liveMode';
import { hasCapability } from '@/runtime/capabilities';
import { ensurePermission } from '@/runtime/permissions';
import { usePreference } from '@/runtime/usePreference';
import { IconButton } from '@/ui/controls/IconButton';
import { Slider } from '@/ui/controls/Slider';
import { Icon } from '@/ui/display/Icon';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';
import { radius, space, useColors } from '@/ui/theme';
import { PhotoButton, ViewerEnd } from '../kit/camera/ViewerEnd';
import { HoldToTalk } from '../kit/voice/HoldToTalk';
import { AlertList } from './AlertList';
import { snapshot, type CameraStatus } from './events';
import { isBatteryLow, wantedAlerts, type Watcher } from './watcher';

const SOUND_STATES: Record<CameraStatus['sound'], string> = {
  off: 'No sound',
  on: 'Sound on',
  failed: 'Its microphone has stopped',
};

function TalkBack({ watcher }: { watcher: Watcher }): ReactElement {
  const { accent, card } = useColors();
  const { talking } = useObserved(watcher.own);
  const held = useRef(false);
  const tone = talking ? 'onAccent' : 'main';

  async function hold(): Promise<void> {
    held.current = true;
    if (!(await ensurePermission('microphone'))) return;
    haptic('choose');
    watcher.own.update({ talking: held.current });
  }

  function release(): void {
    held.current = false;
    watcher.own.update({ talking: false });
  }

  return (
    <HoldToTalk
      talking={talking}
      onHold={() => attempt(hold)}
      onRelease={release}
      style={[styles.talk, { backgroundColor: talking ? accent : card }]}
    >
      <Icon name={talking ? 'mic' : 'mic-outline'} size={18} tone={tone} />
      <Text
        variant="strong"
        tone={tone}
        selectable={false}
        maxFontSizeMultiplier={1.4}
        style={styles.shrink}
      >
        Hold to talk
      </Text>
    </HoldToTalk>
  );
}

function testAlarm(): void {
  soundAlarm({
    icon: 'volume-high',
    title: 'Alarm test',
    message: 'It plays at this phone’s media volume.',
  });
}

function AlertSettings({ hasSound }: { hasSound: boolean }): ReactElement {
  const [wanted, setWanted] = usePreference(wantedAlerts);
  const [dragged, setDragged] = useState(wanted.sensitivity);
  return (
    <Section
      title="Alert me to"
      note="Losing the camera always sounds an alarm. Keep this phone’s volume up."
    >
      <SwitchRow
        icon="ear-outline"
        title="Noise"
        subtitle={hasSound ? undefined : 'Needs Sound, on the camera’s phone'}
        value={wanted.noise}
        onChange={(noise) => setWanted({ ...wanted, noise })}
      />
      <SwitchRow
        icon="mc:motion-sensor"
        title="Movement"
        value={wanted.movement}
        onChange={(movement) => setWanted({ ...wanted, movement })}
      />
      {(wanted.noise || wanted.movement) && (
        <Slider
          label="Sensitivity"
          valueText={`${dragged}%`}
          value={dragged}
          min={0}
          max={100}
          step={5}
          onChange={setDragged}
          onDone={(sensitivity) => setWanted({ ...wanted, sensitivity })}
          style={styles.slider}
        />
      )}
      <Row icon="notifications-outline" title="Test the alarm" mark={null} onPress={testAlarm} />
    </Section>
  );
}

export function WatcherView({
  live,
  watcher,
}: {
  live: Live<unknown>;
  watcher: Watcher;
}): ReactElement {
  const { remote } = watcher;
  const status = useObserved(watcher.status);
  const { listening } = useObserved(watcher.own);
  const soundFault = useObserved(watcher.intercom.fault);
  const active = useActive();
  const { battery, sound } = status;
  const hasSound = sound === 'on';

  useEffect(() => {
    if (!active) return;
    watcher.setInView(true);
    return () => watcher.setInView(false);
  }, [active, watcher]);

  return (
    <ViewerEnd
      live={live}
      remote={remote}
      details={[
        hasSound && !listening ? 'Muted here' : SOUND_STATES[sound],
        battery && `battery ${battery.percent}%${battery.pluggedIn ? ', plugged in' : ''}`,
      ]}
      buttons={
        <>
          {hasSound && (
            <IconButton
              icon={listening ? 'volume-high-outline' : 'volume-mute'}
              label={listening ? 'Mute' : 'Unmute'}
              look={listening ? 'round' : 'filled'}
              onPress={() => watcher.own.update({ listening: !listening })}
            />
          )}
          {hasSound && hasCapability('microphone') && <TalkBack watcher={watcher} />}
          <PhotoButton
            remote={remote}
            label="Snapshot"
            ask={() => remote.askForPhoto(snapshot, {})}
          />
        </>
      }
    >
      {isBatteryLow(status) && (
        <Hint tone="danger" icon="battery-dead">
          The camera’s battery is low. Plug it in.
        </Hint>
      )}
      {soundFault ? <Hint tone="caution">{soundFault}</Hint> : null}
      <AlertSettings hasSound={hasSound} />
      <AlertList />
    </ViewerEnd>
  );
}

const styles = StyleSheet.create({
  talk: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: radius.button,
  },
  shrink: { flexShrink: 1 },
  slider: { paddingHorizontal: space.md, paddingTop: space.md },
});
