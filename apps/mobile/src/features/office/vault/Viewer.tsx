import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Cancelled } from '@/core/async';
import { formatMoment } from '@/core/dates';
import { messageOf } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import type { LocalFile } from '@/device/files/types';
import { checkImageSize } from '@/device/images/limits';
import { report } from '@/device/report';
import { exportInPieces, shareFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { VideoSound } from '@/widgets/VideoSound';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { radius } from '@/ui/theme';
import type { VaultItem } from '@toolkit/backup/vaultItem';
import type { OpenVault } from './OpenVault';
import { useJobRow } from '@/widgets/useJobRow';
import type { VaultSession } from './useVault';
import { openToView, type Viewable } from './viewing';

const ADVICE = 'It is whole. Export it to open it elsewhere.';

function NotShown({ message }: { message: string }): ReactElement {
  return (
    <EmptyState
      icon="eye-off-outline"
      title="This device cannot show this file"
      message={message}
    />
  );
}

function Player({ uri, music }: { uri: string; music: boolean }): ReactElement {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <NotShown message={ADVICE} />;
  // Full screen and picture-in-picture are windows of their own, which screenshots would reach.
  return (
    <>
      {music && (
        <EmptyState
          icon="musical-notes-outline"
          title="Music"
          message="It stops when the vault locks."
        />
      )}
      <VideoView
        player={player}
        nativeControls
        playsInline
        fullscreenOptions={{ enable: false }}
        allowsPictureInPicture={false}
        allowsVideoFrameAnalysis={false}
        style={[styles.player, music && styles.controlsOnly]}
      />
    </>
  );
}

function Picture({ file, name }: { file: LocalFile; name: string }): ReactElement | null {
  const [uri, setUri] = useState<string>();
  const [refusal, setRefusal] = useState<string>();
  useEffect(() => {
    checkImageSize(file, ADVICE).then(
      () => setUri(file.uri()),
      (error: unknown) => setRefusal(messageOf(error)),
    );
  }, [file]);
  if (refusal) return <NotShown message={refusal} />;
  if (!uri) return null;
  return (
    <Image
      aria-label={name}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      onError={() => setRefusal(ADVICE)}
      style={styles.fill}
    />
  );
}

interface Props {
  vault: OpenVault;
  session: VaultSession;
  item: VaultItem;
  onClose: () => void;
  onDelete: () => Promise<void>;
}

export function Viewer({ vault, session, item, onClose, onDelete }: Props): ReactElement {
  const { progress, run } = useJobRow({ cancelOnLeave: true });
  const [plain, setPlain] = useState<Viewable>();
  const [failure, setFailure] = useState<string>();
  // Another app may still be reading an export, so that file waits for the lock.
  const exported = useRef(false);

  const decrypt = useEffectEvent((closing: AbortSignal) =>
    run('Decrypting', ({ signal, onProgress }) => {
      signal?.addEventListener('abort', onClose);
      return openToView(vault, item, { signal: closing, onProgress });
    }),
  );

  useEffect(() => {
    const closing = new AbortController();
    const decrypting = decrypt(closing.signal);
    decrypting.then(setPlain, (error: unknown) => {
      if (!(error instanceof Cancelled)) setFailure(messageOf(error));
    });
    const wipe = ({ copy }: Viewable): unknown => exported.current || copy?.wipe().catch(report);
    return () => {
      closing.abort();
      decrypting.then(wipe, () => undefined);
    };
  }, []);

  async function exportFile(): Promise<void> {
    exported.current = true;
    const options = { signal: vault.signal, outside: session.autoLock.errand };
    await (plain?.copy
      ? shareFile(plain.file, options)
      : exportInPieces(vault.plainWriter(item.id), {
          ...options,
          run: (write) => run('Exporting', write),
        }));
  }

  return (
    <ToolScreen
      title={item.originalName}
      scroll={false}
      footer={
        <Across>
          <Button grow kind="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
          <Button
            grow
            kind="primary"
            icon="share-outline"
            label="Export"
            disabled={progress !== null}
            onPress={exportFile}
          />
        </Across>
      }
    >
      <View style={styles.fill}>
        {progress}
        {failure !== undefined && (
          <EmptyState
            icon="alert-circle-outline"
            title="It could not be opened"
            message={failure}
          />
        )}
        {plain &&
          (item.type === 'image' ? (
            <Picture file={plain.file} name={item.originalName} />
          ) : (
            <VideoSound>
              <Player uri={plain.file.uri()} music={item.type === 'audio'} />
            </VideoSound>
          ))}
      </View>
      <Text variant="helper" tone="faint" center>
        {formatBytes(item.size)} · added {formatMoment(item.addedAt)}
      </Text>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  player: { width: '100%', height: '100%', borderRadius: radius.card, backgroundColor: '#000000' },
  controlsOnly: { height: Platform.OS === 'web' ? 54 : 180, borderRadius: 27 },
});
