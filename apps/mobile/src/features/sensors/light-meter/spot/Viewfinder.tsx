import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '@/core/numbers/format';
import { haptic } from '@/device/haptics';
import { CameraView } from '@/ui/camera/CameraView';
import type { CameraState } from '@/ui/camera/useCamera';
import { radius, useColors } from '@/ui/theme';
import { TapArea } from '../parts/TapArea';
import type { ShownScene } from './scenes';
import { MARKER_SIZE, SpotMarker } from './SpotMarker';
import { pictureIn } from './spots';
import type { SpotMeter } from './useSpots';

interface Props {
  meter: SpotMeter;
  live: CameraState;
  /** Stills the live picture. */
  freeze: () => Promise<ShownScene | undefined>;
}

/** The first tap stills the picture, so that each marker stays on what it metered. */
export function Viewfinder({ meter: { scene, spots, add }, live, freeze }: Props): ReactElement {
  const { card } = useColors();
  const [width, setWidth] = useState(1);
  const box = { width, height: clamp(0.34 * useWindowDimensions().height, 200, 480) };

  async function tap(x: number, y: number): Promise<void> {
    haptic('choose');
    const metered = scene ?? (await freeze());
    if (!metered) return;
    const area = pictureIn(box, metered.pixels, metered.fit);
    const aim = { x: (x - area.x) / area.width, y: (y - area.y) / area.height };
    if (Math.min(aim.x, aim.y) >= 0 && Math.max(aim.x, aim.y) <= 1) add(aim);
  }

  const shown = scene && pictureIn(box, scene.pixels, scene.fit);
  return (
    <View
      style={[styles.frame, { height: box.height, backgroundColor: card }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {scene?.fit !== 'contain' && <CameraView {...live} />}
      {scene && (
        <Image
          aria-hidden
          source={{ uri: scene.uri }}
          resizeMode={scene.fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {spots.map(
        ({ number, aim }) =>
          aim &&
          shown && (
            <SpotMarker
              key={number}
              number={number}
              style={[
                styles.marker,
                { left: shown.x + aim.x * shown.width, top: shown.y + aim.y * shown.height },
              ]}
            />
          ),
      )}
      {(scene ?? live.camera) && <TapArea label="Viewfinder" onTap={tap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.sheet, overflow: 'hidden' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
});
