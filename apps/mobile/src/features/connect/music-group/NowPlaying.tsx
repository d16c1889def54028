import { useEffect, useState, type ReactElement } from 'react';
import { formatClock } from '@/core/numbers/format';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Slider } from '@/ui/controls/Slider';
import { EmptyState, Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { DELAY_RANGE, groupVolume, speakerDelayMs, type GroupPlayer } from './groupPlayer';

function Position({
  player,
  onSeek,
}: {
  player: GroupPlayer;
  onSeek?: (ms: number) => void;
}): ReactElement {
  const { durationMs } = useObserved(player.state);
  const [ms, setMs] = useState(() => player.positionMs());
  const [dragged, setDragged] = useState<number | null>(null);
  const active = useActive();

  useEffect(() => {
    const ticking = active ? setInterval(() => setMs(player.positionMs()), 250) : undefined;
    return () => clearInterval(ticking);
  }, [player, active]);

  const place = `${formatClock((dragged ?? ms) / 1000)} of ${formatClock(durationMs / 1000)}`;
  if (!onSeek) {
    return (
      <>
        <ProgressBar label="Position" fraction={ms / Math.max(1, durationMs)} />
        <Text variant="label" tone="soft" center tabular>
          {place}
        </Text>
      </>
    );
  }
  return (
    <Slider
      label="Position"
      valueText={place}
      value={dragged ?? ms}
      min={0}
      max={Math.max(1, durationMs)}
      onChange={setDragged}
      onDone={(to) => {
        onSeek(to);
        setMs(to);
        setDragged(null);
      }}
    />
  );
}

interface Props {
  player: GroupPlayer;
  /** The host's. */
  onSeek?: (ms: number) => void;
  /** A guest's: how much of the track it has, 0 to 1. */
  arrived?: number;
}

export function NowPlaying({ player, onSeek, arrived }: Props): ReactElement {
  const { title, trackState, timeline, fault } = useObserved(player.state);
  if (title === null) {
    return (
      <EmptyState
        icon="musical-notes-outline"
        title="No track yet"
        message={
          onSeek ? 'Choose one, and every phone gets a copy.' : 'The host chooses the music.'
        }
      />
    );
  }
  return (
    <Card>
      <Text variant="title" center numberOfLines={2}>
        {title}
      </Text>
      {fault ? (
        <Hint tone="danger">{fault}</Hint>
      ) : (
        <Text tone="faint" center>
          {trackState === 'loading'
            ? 'Getting the track…'
            : timeline.playing
              ? 'Playing'
              : 'Paused'}
        </Text>
      )}
      {trackState === 'loading' && arrived !== undefined && (
        <ProgressBar label="Getting the track" fraction={arrived} />
      )}
      {trackState === 'not-received' && (
        <Button small label="Try again" onPress={() => player.askAgain()} />
      )}
      {trackState === 'silenced' && (
        <Button small label="Play here again" onPress={() => player.rejoin()} />
      )}
      {(trackState === 'ready' || trackState === 'silenced') && (
        <Position player={player} onSeek={onSeek} />
      )}
    </Card>
  );
}

export function OwnSound(): ReactElement {
  const [volume, setVolume] = usePreference(groupVolume);
  const [delay, setDelay] = usePreference(speakerDelayMs);
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <Card>
      <Slider
        label="Volume on this phone"
        valueText={`${Math.round(volume * 100)}%`}
        value={volume * 100}
        min={0}
        max={100}
        step={2}
        onChange={(percent) => setVolume(percent / 100)}
      />
      <Slider
        label="Speaker delay"
        valueText={`${dragged ?? delay} ms`}
        value={dragged ?? delay}
        {...DELAY_RANGE}
        step={5}
        onChange={setDragged}
        onDone={(ms) => {
          setDelay(ms);
          setDragged(null);
        }}
      />
      <Hint>About 200 ms for a Bluetooth speaker</Hint>
    </Card>
  );
}
