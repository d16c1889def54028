import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { meanColor } from '@/core/images/pixels';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { copyText } from '@/ui/notices/copyText';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { Crosshair } from '../kit/controls';
import { colorValues, type ColorValues } from './colorValues';

/** About the gap in the crosshair. One pixel alone would be mostly noise. */
const SPOT = { side: 16, middle: 0.03 };
const NOTATIONS = ['Hex', 'RGB', 'CMYK'] as const;

export default function ColorScreen(): ReactElement {
  // On iOS the preview is only as sharp as the frames.
  const state = useCamera({ frameSide: 1280 });
  const [color, setColor] = useState<ColorValues | null>(null);
  const [held, setHeld] = useState(false);

  useCameraLoop(held ? null : state.camera, 6, async (camera, signal) => {
    const spot = await camera.grabPixels(SPOT);
    if (!signal.aborted) setColor(colorValues(meanColor(spot)));
  });

  return (
    <ToolScreen
      footer={
        <Button
          kind="primary"
          icon={held ? 'play' : 'pause'}
          label={held ? 'Resume' : 'Hold'}
          disabled={!color}
          onPress={() => setHeld(!held)}
        />
      }
    >
      <CameraView {...state}>
        <Crosshair />
        {color && <View style={[styles.swatch, { backgroundColor: color.Hex }]} />}
      </CameraView>
      <Section>
        {NOTATIONS.map((name) => (
          <Row
            key={name}
            title={color?.[name] ?? '–'}
            subtitle={name}
            trailing={
              <IconButton
                look="bare"
                icon="copy-outline"
                label={`Copy ${name}`}
                disabled={!color}
                onPress={() => color && copyText(color[name])}
              />
            }
          />
        ))}
      </Section>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    width: 64,
    height: 64,
    borderRadius: 32,
    borderWidth: 3,
    borderColor: '#FFFFFF',
  },
});
