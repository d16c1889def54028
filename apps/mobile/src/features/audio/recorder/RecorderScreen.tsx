import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { formatBytes } from '@/core/numbers/format';
import { bytesPerSecond } from '@/core/sound/wav';
import { definePreference } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { KeptMediaRow } from '@/widgets/KeptMediaRow';
import { useCapabilities } from '@/runtime/capabilities';
import { mediaFile } from '@/runtime/mediaFile';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { Across, Card, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { Segments } from '@/ui/controls/Segments';
import { EmptyState, Hint } from '@/ui/display/states';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { ListPlayer } from '../kit/ListPlayer';
import { SeekBar } from '../kit/SeekBar';
import { LiveWaveform } from './LiveWaveform';
import { pauseRecording, record, stopRecording, writerAtom } from './recorder';
import { ModeSchema, soundRecordings, type Recording } from './recordings.records';
import { MODES } from './recordingWriter';

const chosenMode = definePreference('recorder.mode', ModeSchema, 'standard');
const MODE_OPTIONS = ModeSchema.options.map((value) => ({ value, label: MODES[value].label }));
const playback: ListPlayer<Recording> = new ListPlayer<Recording>(mediaFile, () => playback.stop());

function describe(mode: Recording['mode']): string {
  const format = MODES[mode];
  const size = formatBytes(bytesPerSecond(format) * 60);
  return `${format.sampleRate / 1000} kHz · ${format.bits} bit · ${size} a minute`;
}

function PlaybackBar({
  recording,
  playing,
}: {
  recording: Recording;
  playing: boolean;
}): ReactElement {
  return (
    <Card style={{ gap: 0 }}>
      <Across>
        <IconButton
          look="filled"
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause playback' : 'Resume playback'}
          onPress={() => playback.toggle(recording)}
        />
        <Text testID="now-playing" variant="strong" numberOfLines={2} style={{ flex: 1 }}>
          {recording.name}
        </Text>
        <IconButton look="bare" icon="close" label="End playback" onPress={playback.stop} />
      </Across>
      <SeekBar
        positionAtom={playback.positionAtom}
        duration={recording.durationMs / 1000}
        onSeek={playback.seek}
      />
    </Card>
  );
}

function RecordButtons({ mode }: Pick<Recording, 'mode'>): ReactElement {
  const current = useAtomValue(writerAtom);

  function start(): Promise<void> {
    playback.stop();
    return record(mode);
  }

  if (!current) return <Button kind="primary" icon="ellipse" label="Record" onPress={start} />;
  return (
    <Across>
      <Button
        grow
        icon={current.paused ? 'mic' : 'pause'}
        label={current.paused ? 'Resume' : 'Pause'}
        onPress={current.paused ? start : () => pauseRecording()}
      />
      <Button grow kind="primary" icon="stop" label="Stop" onPress={stopRecording} />
    </Across>
  );
}

export default function RecorderScreen(): ReactElement {
  const saved = useRecords(soundRecordings);
  const current = useAtomValue(writerAtom);
  const { item, playing } = useAtomValue(playback.stateAtom);
  const heard = saved.records.find(({ id }) => id === item?.id);
  const [mode, setMode] = usePreference(chosenMode);
  const { microphone } = useCapabilities();
  const active = useActive();
  useAwake(playing);
  useEffect(() => (active ? playback.pause : undefined), [active]);
  useEffect(() => playback.stop, []);

  return (
    <ToolScreen
      scroll={false}
      footer={
        <>
          {heard && <PlaybackBar recording={heard} playing={playing} />}
          {microphone && <RecordButtons mode={mode} />}
        </>
      }
    >
      <List
        {...saved}
        records={saved.records.filter(({ id }) => id !== current?.writer.id)}
        keepInView={heard?.id}
        header={
          microphone && (
            <>
              <Segments
                label="Mode"
                options={
                  current
                    ? MODE_OPTIONS.filter(({ value }) => value === current.writer.mode)
                    : MODE_OPTIONS
                }
                value={current?.writer.mode ?? mode}
                onChange={setMode}
              />
              <LiveWaveform />
              {current?.paused ? (
                <Hint tone="caution" icon="pause">
                  {current.why ?? 'Paused.'} What was recorded is saved.
                </Hint>
              ) : (
                <Hint>{describe(current?.writer.mode ?? mode)}</Hint>
              )}
              <SectionTitle>Recordings</SectionTitle>
            </>
          )
        }
        empty={
          <EmptyState
            icon="mic-outline"
            title="No recordings yet"
            message="What you record appears here."
          />
        }
        row={(recording) => (
          <KeptMediaRow
            media={recording}
            set={soundRecordings}
            kind={MODES[recording.mode].label}
            icon={playing && recording.id === heard?.id ? 'pause' : 'play'}
            onPress={() => playback.toggle(recording)}
            onDeleting={playback.stop}
          />
        )}
      />
    </ToolScreen>
  );
}
