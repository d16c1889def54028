import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Bytes } from '@/device/files/types';
import { images } from '@/device/images';
import { pick } from '@/device/pickers';
import { saveAsNote } from '@/runtime/notes/notes.records';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { copyText } from '@/ui/notices/copyText';
import { Across, Card } from '@/ui/layout';
import { notify, notifyError } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { radius } from '@/ui/theme';
import { CameraGate } from '../kit/CameraGate';
import { runJob } from '../kit/text/page';
import { LiveReader } from './LiveReader';

/** About 220 dots an inch on an A4 page. Clear parts turn a grey on which black and white both show. */
const PICKED = { side: 2600, quality: 0.95, ground: 0.75 };

type Source = { kind: 'live' | 'held' } | { kind: 'image'; bytes: Bytes; uri: string };

async function keepAsNote(text: string): Promise<void> {
  await saveAsNote(text);
  notify('Saved to Notes', { label: 'Open', run: () => openTool('notes') });
}

export default function TextScreen(): ReactElement {
  const [source, setSource] = useState<Source>({ kind: 'live' });
  /** Null until something has been read. */
  const [text, setText] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (source.kind !== 'image') return undefined;
    const stopper = new AbortController();
    const { signal } = stopper;
    runJob('read', { image: source.bytes }, { signal, onProgress: setProgress }).then(
      (read) => setText(read.text),
      (error: unknown) => {
        if (signal.aborted) return;
        notifyError(error);
        setSource({ kind: 'live' });
      },
    );
    return () => stopper.abort();
  }, [source]);

  function readFrom(next: Source): void {
    setText(null);
    setProgress(0);
    setSource(next);
  }

  async function readPicked(): Promise<void> {
    const [photo] = await pick.photos();
    if (!photo) return;
    const { bytes } = await images.uprightJpeg(photo, PICKED);
    readFrom({ kind: 'image', bytes, uri: images.jpegUri(bytes) });
  }

  const working = source.kind === 'image' && text === null;
  return (
    <ToolScreen
      footer={
        <Across>
          <Button grow icon="image-outline" label="Pick image" onPress={readPicked} />
          {source.kind !== 'live' ? (
            <Button
              grow
              icon={working ? 'close' : 'camera-outline'}
              label={working ? 'Cancel' : 'Use camera'}
              onPress={() => readFrom({ kind: 'live' })}
            />
          ) : text ? (
            <Button grow icon="pause" label="Hold" onPress={() => setSource({ kind: 'held' })} />
          ) : null}
        </Across>
      }
    >
      {source.kind === 'live' && (
        <CameraGate>
          <LiveReader onText={setText} />
          {!text && <Hint>Point the camera at printed text</Hint>}
        </CameraGate>
      )}
      {source.kind === 'image' && (
        <Image
          accessibilityLabel="The picked image"
          source={{ uri: source.uri }}
          resizeMode="contain"
          style={styles.picked}
        />
      )}
      {working && (
        <>
          <ProgressBar label="Reading the text" fraction={progress} />
          <Hint>Reading the text…</Hint>
        </>
      )}
      {text === '' && (
        <Hint tone="caution">No text was found. Try a sharper or closer picture.</Hint>
      )}
      {text ? (
        <Card>
          <Across>
            <Button small icon="copy-outline" label="Copy" onPress={() => copyText(text)} />
            <Button small kind="primary" label="Save as note" onPress={() => keepAsNote(text)} />
          </Across>
          <Text selectable testID="recognised-text">
            {text}
          </Text>
        </Card>
      ) : null}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ picked: { height: 200, borderRadius: radius.card } });
