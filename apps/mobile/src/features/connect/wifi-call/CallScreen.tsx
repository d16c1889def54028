import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/core/numbers/format';
import { openVoice } from '@/device/audio/voice';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { useNow } from '@/ui/hooks/useNow';
import { useObserved } from '@/ui/hooks/useObserved';
import { space } from '@/ui/theme';
import { InUse } from '@/widgets/live/InUse';
import {
  defineLiveMode,
  isUnderWay,
  useLiveMode,
  type Live,
} from '@/runtime/connection/meetings/liveMode';
import { Lobby, memberNames } from '@/widgets/live/Lobby';
import { Call } from './call';
import { wifiCall } from './mode';

const liveMode = defineLiveMode(wifiCall, (meeting) => new Call(meeting, openVoice));

function Timer({ startedAt }: { startedAt: number | null }): ReactElement {
  const now = useNow(250);
  return <Reading value={formatClock((now - (startedAt ?? now)) / 1000)} />;
}

function InCall({ live }: { live: Live<Call> }): ReactElement {
  const { engine: call, meeting } = live;
  const { startedAt, muted, otherMuted, speaker } = useObserved(call.state);
  const name = memberNames(live);
  return (
    <ToolScreen
      footer={
        <Across>
          <Button
            grow
            icon={muted ? 'mic' : 'mic-off-outline'}
            kind={muted ? 'primary' : 'plain'}
            label={muted ? 'Unmute' : 'Mute'}
            onPress={() => call.setMuted(!muted)}
          />
          {speaker !== null && (
            <Button
              grow
              icon={speaker ? 'ear-outline' : 'volume-high-outline'}
              label={speaker ? 'Earpiece' : 'Speaker'}
              onPress={() => call.setSpeaker(!speaker)}
            />
          )}
          <Button
            grow
            kind="danger"
            icon="mc:phone-hangup"
            label="Hang up"
            onPress={() => meeting.end()}
          />
        </Across>
      }
    >
      <InUse
        meeting={meeting}
        icon={muted ? 'mic-off' : 'mic'}
        warning={!muted}
        title={muted ? 'Your microphone is off' : 'Your microphone is on'}
        detail="Encrypted call"
      />
      <View style={styles.middle}>
        <Text variant="title" center>
          {name}
        </Text>
        <Timer startedAt={startedAt} />
        {otherMuted && <Hint icon="mic-off">{name} is muted</Hint>}
      </View>
    </ToolScreen>
  );
}

export default function CallScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode);
  if (isUnderWay(live)) return <InCall live={live} />;
  return (
    <Lobby
      mode={wifiCall}
      live={live}
      waiting="Calling"
      title="Ready to call"
      message="The other phone rings, and its owner can accept or decline."
    >
      <Button grow kind="primary" icon="call" label="Call" onPress={() => start('member')} />
    </Lobby>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
});
