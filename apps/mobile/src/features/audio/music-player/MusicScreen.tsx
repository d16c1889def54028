import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/core/numbers/format';
import { tracks, type Track } from '@/runtime/music/tracks.records';
import { useRecords } from '@/records/useRecords';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { ImportProgress, pickTracks } from '@/widgets/pickTracks';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across, Card } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { SeekBar } from '../kit/SeekBar';
import { music, nextTrack, previousTrack, seekMusic } from './music';

async function removeTrack(track: Track): Promise<void> {
  if (music.state.item?.id === track.id) music.stop();
  await deleteWithUndo(tracks, track, 'Track');
}

function NowPlaying({ track, playing }: { track: Track; playing: boolean }): ReactElement {
  return (
    <Card style={styles.card}>
      <View testID="now-playing">
        <Text variant="heading" center numberOfLines={1}>
          {track.title}
        </Text>
        {track.artist ? (
          <Text variant="helper" tone="faint" center numberOfLines={1}>
            {track.artist}
          </Text>
        ) : null}
      </View>
      <SeekBar
        positionAtom={music.positionAtom}
        duration={track.durationMs / 1000}
        onSeek={seekMusic}
      />
      <Across style={styles.buttons}>
        <IconButton
          look="bare"
          repeats
          icon="play-skip-back"
          label="Previous"
          onPress={previousTrack}
        />
        <IconButton
          look="filled"
          size={56}
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={() => music.toggle(track)}
        />
        <IconButton look="bare" repeats icon="play-skip-forward" label="Next" onPress={nextTrack} />
      </Across>
    </Card>
  );
}

export default function MusicScreen(): ReactElement {
  const library = useRecords(tracks);
  const { item: current, playing } = useAtomValue(music.stateAtom);
  return (
    <ToolScreen
      scroll={false}
      actions={<IconButton icon="add" label="Import" onPress={pickTracks} />}
      footer={
        <>
          <ImportProgress />
          {current && <NowPlaying track={current} playing={playing} />}
        </>
      }
    >
      <List
        {...library}
        empty={
          <EmptyState
            icon="musical-notes-outline"
            title="No music yet"
            message="Import MP3 files to play them offline."
          >
            <Button kind="primary" icon="add" label="Import MP3s" onPress={pickTracks} />
          </EmptyState>
        }
        row={(track) => (
          <Row
            icon={track.id === current?.id && playing ? 'volume-high' : 'musical-note'}
            tone={track.id === current?.id ? 'accent' : undefined}
            title={track.title}
            subtitle={[formatClock(track.durationMs / 1000), track.artist]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => music.toggle(track)}
            trailing={
              <IconButton
                look="bare"
                icon="trash-outline"
                tone="faint"
                label={`Remove ${track.title}`}
                onPress={() => removeTrack(track)}
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  buttons: { justifyContent: 'center', gap: space.xl },
});
