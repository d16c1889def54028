import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { readCodes } from '@/device/codes';
import { CameraView } from './CameraView';
import { TorchButton } from './TorchButton';
import { radius } from '../theme';
import { useAwake } from '../hooks/useActive';
import { useCamera, useCameraLoop } from './useCamera';

const FRAME = { side: 1280, quality: 0.85 };
const READS_PER_SECOND = 6;
/** A code counts as new again once it has been out of sight this long. */
const FORGET_SECONDS = 3;

interface Props {
  /** Called once each time that a code comes into view. */
  onCode: (text: string, format: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The camera, reading QR codes and barcodes. The caller has the camera permission. */
export function CodeReaderView({ onCode, style }: Props): ReactElement {
  const [torch, setTorch] = useState(false);
  const state = useCamera({ frameSide: FRAME.side, torch });
  const lastSeen = useRef(new Map<string, number>());
  useAwake();

  useCameraLoop(state.camera, READS_PER_SECOND, async (camera, signal) => {
    const { bytes, time } = await camera.grabJpeg(FRAME);
    const codes = await readCodes(bytes);
    if (signal.aborted) return;
    const seen = lastSeen.current;
    for (const { text, format } of codes) {
      if (!seen.has(text)) onCode(text, format);
      seen.set(text, time);
    }
    for (const [text, at] of seen) if (Math.abs(time - at) > FORGET_SECONDS) seen.delete(text);
  });

  return (
    <CameraView {...state} style={style}>
      <View style={styles.target} />
      <TorchButton camera={state.camera} on={torch} onChange={setTorch} style={styles.torch} />
    </CameraView>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    height: '62%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: '#FFFFFFCC',
    borderRadius: radius.sheet,
    boxShadow: '0 0 0 600px #00000059',
  },
  torch: { position: 'absolute', right: 12, bottom: 12 },
});
