import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { holdBrightness } from '@/device/brightness';
import { ToolScreen } from '@/widgets/ToolScreen';
import { CameraView } from '@/ui/camera/CameraView';
import { useCamera } from '@/ui/camera/useCamera';
import { ShutterBar } from '../kit/controls';
import { useShutter } from '../kit/useShutter';
import { exposureSettled } from './settle';

export default function FrontFlashScreen(): ReactElement {
  const state = useCamera({ facing: 'front', photos: true, frameSide: 640 });
  const [flashing, setFlashing] = useState(false);

  const shutter = useShutter(state.camera, (camera) => {
    setFlashing(true);
    const restoreBrightness = holdBrightness(1);
    return exposureSettled(camera)
      .then(camera.takePhoto)
      .finally(() => {
        restoreBrightness();
        setFlashing(false);
      });
  });

  return (
    <>
      <ToolScreen scroll={false} footer={<ShutterBar {...shutter} />}>
        <CameraView {...state} />
      </ToolScreen>
      {flashing && <View testID="screen-flash" style={[StyleSheet.absoluteFill, styles.flash]} />}
    </>
  );
}

const styles = StyleSheet.create({ flash: { backgroundColor: '#FFFFFF' } });
