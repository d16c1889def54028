import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { readCodes } from '@/device/codes';
import { Aim } from './aim';
import { CameraView } from './CameraView';
import { TorchButton } from './TorchButton';
import { radius } from '../theme';
import { useAwake } from '../hooks/useActive';
import { useCamera, useCameraLoop } from './useCamera';

const FRAME = { side: 1280, quality: 0.85 };
const READS_PER_SECOND = 6;
const BOX = { shareOfHeight: 0.62, largest: 240 };

interface Props {
  /** Called once each time that the user aims at a code. */
  onCode: (text: string, format: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The camera, reading QR codes and barcodes. The caller has the camera permission. */
export function CodeReaderView({ onCode, style }: Props): ReactElement {
  const [torch, setTorch] = useState(false);
  const state = useCamera({ frameSide: FRAME.side, torch });
  const [aim] = useState(() => new Aim());
  const [view, setView] = useState({ width: 0, height: 0 });
  const box = Math.min(BOX.largest, view.height * BOX.shareOfHeight);
  useAwake();

  useCameraLoop(state.camera, READS_PER_SECOND, async (camera, signal) => {
    const { bytes, time, width, height } = await camera.grabJpeg(FRAME);
    const codes = await readCodes(bytes);
    if (signal.aborted) return;
    const pointsAPixel = Math.max(view.width / width, view.height / height);
    const code = aim.newCodeAmong(codes, time, box / pointsAPixel);
    if (code) onCode(code.text, code.format);
  });

  return (
    <CameraView
      {...state}
      style={style}
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
    >
      <View style={[styles.target, { width: box, height: box }]} />
      <TorchButton camera={state.camera} on={torch} onChange={setTorch} style={styles.torch} />
    </CameraView>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: '#FFFFFFCC',
    borderRadius: radius.sheet,
    boxShadow: '0 0 0 600px #00000059',
  },
  torch: { position: 'absolute', right: 12, bottom: 12 },
});
