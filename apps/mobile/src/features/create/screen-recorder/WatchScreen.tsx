import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '@/device/files/types';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { mediaFile } from '@/runtime/mediaFile';
import { shareFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { VideoSound } from '@/widgets/VideoSound';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Loading } from '@/ui/display/states';
import { screenVideos } from './screenVideos.records';

function Video({ file }: { file: LocalFile }): ReactElement {
  const player = useVideoPlayer(file.uri());
  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

export default function WatchScreen({ item = '' }: ToolScreenProps): ReactElement {
  const video = useRecord(screenVideos, item);
  const [file, setFile] = useState<LocalFile | null>();

  useEffect(() => {
    if (video) mediaFile(video).then(setFile, () => setFile(null));
  }, [video]);

  return (
    <ToolScreen
      title={video?.name ?? 'Recording'}
      scroll={false}
      footer={file && <Button icon="share-outline" label="Share" onPress={() => shareFile(file)} />}
    >
      {video === null || file === null ? (
        <EmptyState icon="videocam-off-outline" title="This recording is gone" />
      ) : file ? (
        <VideoSound>
          <Video file={file} />
        </VideoSound>
      ) : (
        <Loading />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ video: { flex: 1, minHeight: 0, backgroundColor: '#000000' } });
