import { fromByteArray } from 'base64-js';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { Hint, Loading } from '@/ui/display/states';
import { radius, space } from '@/ui/theme';
import { sceneOf } from '../../kit/export/pictures';
import { pngOf } from '../../kit/export/png';
import { frameOf, pointsOf } from '../../kit/export/scene';
import type { Content } from '../../kit/sketch/content';

interface Props {
  id: string;
  content: Content;
  on: number;
  transparent: boolean;
}

const ROOM = { width: 340, height: 150 };

async function previewUri({ id, content, on, transparent }: Props): Promise<string> {
  const frame = frameOf(content, on);
  const { width, height } = pointsOf(frame);
  const scale = PixelRatio.get() * Math.min(ROOM.width / width, ROOM.height / height);
  const scene = await sceneOf(id, content, frame, { on, transparent, pdfScale: scale });
  return `data:image/png;base64,${fromByteArray(await pngOf(scene, scale))}`;
}

/** Made as the export is, so it shows what that will hold. Black ink and white both show on its grey. */
export function Preview({ id, content, on, transparent }: Props): ReactElement {
  const [{ uri, failure }, setResult] = useState<{ uri?: string; failure?: string }>({});
  useEffect(() => {
    let wanted = true;
    previewUri({ id, content, on, transparent }).then(
      (made) => wanted && setResult({ uri: made }),
      (error: unknown) => wanted && setResult({ failure: messageOf(error) }),
    );
    return () => void (wanted = false);
  }, [id, content, on, transparent]);
  if (failure) return <Hint tone="danger">{failure}</Hint>;
  return (
    <View style={styles.ground}>
      {uri ? (
        <Image
          accessible
          aria-label="Preview"
          source={{ uri }}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <Loading label="Making the preview" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    height: ROOM.height + 2 * space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: '#8b919c',
  },
  picture: { flex: 1 },
});
