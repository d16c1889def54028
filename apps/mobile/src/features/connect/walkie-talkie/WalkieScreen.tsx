import { systemClock } from '@toolkit/link/clock';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openVoice } from '@/device/audio/voice';
import { haptic } from '@/device/haptics';
import { deviceName } from '@/runtime/deviceName';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/display/Icon';
import { Across } from '@/ui/layout';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { StartGroupButton, InviteTheRest } from '@/widgets/live/groupButtons';
import { InUse } from '@/widgets/live/InUse';
import {
  defineLiveMode,
  isUnderWay,
  useLiveMode,
  type Live,
} from '@/runtime/connection/meetings/liveMode';
import { Lobby, memberNames } from '@/widgets/live/Lobby';
import { HoldToTalk } from '../kit/voice/HoldToTalk';
import { Walkie } from './walkie';
import { walkieTalkie } from './mode';

const liveMode = defineLiveMode(
  walkieTalkie,
  (meeting) => new Walkie(meeting, openVoice, systemClock, deviceName()),
);

function TalkButton({ walkie }: { walkie: Walkie }): ReactElement {
  const colors = useColors();
  const { ready, talking, talker } = useObserved(walkie.state);
  const active = useActive();
  const free = ready && talker === null;
  const tone = talking ? 'onAccent' : free ? 'accent' : 'faint';

  useEffect(() => {
    walkie.setInView(active);
    return () => walkie.setInView(false);
  }, [active, walkie]);

  return (
    <View style={styles.middle}>
      <Text variant="title" center aria-live="polite">
        {talking
          ? 'You are talking'
          : talker
            ? `${talker} is talking`
            : ready
              ? 'Nobody is talking'
              : 'Starting…'}
      </Text>
      <HoldToTalk
        aria-disabled={!ready}
        talking={talking}
        onHold={() => {
          haptic(free ? 'choose' : 'warn');
          walkie.press();
        }}
        onRelease={() => walkie.release()}
        style={[
          styles.talk,
          {
            backgroundColor: talking ? colors.accent : colors.card,
            borderColor: free ? colors.accent : colors.hairline,
          },
        ]}
      >
        <Icon name={talker ? 'volume-high' : 'mic'} size={56} tone={tone} />
        <Text variant="heading" tone={tone} selectable={false}>
          Hold to talk
        </Text>
      </HoldToTalk>
    </View>
  );
}

function OnAir({ live }: { live: Live<Walkie> }): ReactElement {
  return (
    <ToolScreen
      scroll={false}
      footer={
        <Across>
          <InviteTheRest meeting={live.meeting} />
          <Button grow kind="danger" label="Leave" onPress={() => live.meeting.end()} />
        </Across>
      }
    >
      <InUse
        meeting={live.meeting}
        icon="mic"
        warning
        title="Your microphone is ready"
        detail={`Only while you hold, it goes to ${live.meeting.isHost ? memberNames(live) : 'the group'}`}
      />
      {live.state.note ? <Hint tone="caution">{live.state.note}</Hint> : null}
      <TalkButton walkie={live.engine} />
    </ToolScreen>
  );
}

export default function WalkieScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode, { opensAs: 'member' });
  if (isUnderWay(live)) return <OnAir live={live} />;
  return (
    <Lobby
      mode={walkieTalkie}
      live={live}
      title="Talk to the group"
      message="Everyone who accepts hears whoever holds the button."
    >
      <StartGroupButton onPress={() => start('member')} />
    </Lobby>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  talk: {
    width: 220,
    height: 220,
    // On a short screen it flattens, since a held button cannot be in a scrolling view.
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 110,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
