import { systemClock } from '@toolkit/link/clock';
import type { ReactElement } from 'react';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across, Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { StartGroupButton, InviteTheRest } from '@/widgets/live/groupButtons';
import { InUse, useAway } from '@/widgets/live/InUse';
import {
  defineLiveMode,
  isUnderWay,
  useLiveMode,
  type Live,
} from '@/runtime/connection/meetings/liveMode';
import { Lobby, memberNames } from '@/widgets/live/Lobby';
import { chooseTrack } from './chooseTrack';
import type { TrackState } from './groupPlayer';
import { MusicGuest } from './musicGuest';
import { MusicHost } from './musicHost';
import { NowPlaying, OwnSound } from './NowPlaying';
import { musicGroup } from './mode';

const liveMode = defineLiveMode(
  musicGroup,
  (meeting) => new (meeting.isHost ? MusicHost : MusicGuest)(meeting, systemClock),
);

const GUEST_STATES: Record<TrackState | 'joined', string> = {
  joined: 'Joined',
  loading: 'Getting the track…',
  ready: 'In step',
  unplayable: 'Cannot play this track',
  'not-received': 'The track did not arrive',
  silenced: 'A call or another app took over its sound',
};

function HostView({
  host,
  live: { meeting, state },
}: {
  host: MusicHost;
  live: Live<unknown>;
}): ReactElement {
  const { durationMs, timeline, trackState } = useObserved(host.player.state);
  const guests = useObserved(host.guests);
  const away = useAway(meeting).map(({ id }) => id);

  function stateOf(id: string): string {
    if (away.includes(id)) return 'Reconnecting…';
    if (trackState === 'unplayable' && guests[id] === 'ready') return 'Waiting for another track';
    return GUEST_STATES[guests[id] ?? 'joined'];
  }

  async function choose(): Promise<void> {
    const track = await chooseTrack();
    if (track) await host.choose(track.file, track.title);
  }

  return (
    <ToolScreen
      actions={<IconButton icon="close" label="End music group" onPress={() => meeting.end()} />}
      footer={
        <Across>
          <Button
            grow
            kind={durationMs > 0 ? 'plain' : 'primary'}
            icon="musical-note-outline"
            label="Choose track"
            onPress={choose}
          />
          {durationMs > 0 && (
            <Button
              grow
              kind="primary"
              icon={timeline.playing ? 'pause' : 'play'}
              label={timeline.playing ? 'Pause' : 'Play'}
              onPress={() => (timeline.playing ? host.pause() : host.play())}
            />
          )}
        </Across>
      }
    >
      <NowPlaying player={host.player} onSeek={(ms) => host.seek(ms)} />
      <OwnSound />
      {state.note ? <Hint tone="caution">{state.note}</Hint> : null}
      {state.members.length + state.awaited.length > 0 && (
        <Section title="Guests">
          {state.members.map(({ id, name }) => (
            <Row key={id} icon="phone-portrait-outline" title={name} subtitle={stateOf(id)} />
          ))}
          {state.awaited.map((name, index) => (
            <Row key={index} icon="hourglass-outline" title={name} subtitle="Invited" />
          ))}
        </Section>
      )}
      <Across>
        <InviteTheRest meeting={meeting} />
      </Across>
    </ToolScreen>
  );
}

const HOST_FAULTS: Partial<Record<TrackState, string>> = {
  unplayable: 'The host’s track cannot be played.',
  silenced: 'A call or another app took over the host’s sound.',
};

function GuestView({ guest, live }: { guest: MusicGuest; live: Live<unknown> }): ReactElement {
  const fault = HOST_FAULTS[useObserved(guest.host).trackState];
  const { fraction } = useObserved(guest.arrival);
  return (
    <ToolScreen footer={<Button kind="danger" label="Leave" onPress={() => live.meeting.end()} />}>
      <InUse
        meeting={live.meeting}
        icon="musical-notes-outline"
        warning={false}
        title={`With ${memberNames(live)}`}
        detail="The host plays, pauses and seeks for everyone"
      />
      {fault ? <Hint tone="caution">{fault}</Hint> : null}
      <NowPlaying player={guest.player} arrived={fraction} />
      <OwnSound />
    </ToolScreen>
  );
}

export default function MusicGroupScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode, { opensAs: 'member' });
  if (live?.engine instanceof MusicHost && !live.state.ended)
    return <HostView host={live.engine} live={live} />;
  if (isUnderWay(live) && live.engine instanceof MusicGuest)
    return <GuestView guest={live.engine} live={live} />;
  return (
    <Lobby
      mode={musicGroup}
      live={live}
      title="Play music together"
      message="The host chooses a track, and every phone that accepts plays it in step."
    >
      <StartGroupButton onPress={() => start('member')} />
    </Lobby>
  );
}
