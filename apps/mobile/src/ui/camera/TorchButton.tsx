import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Camera } from '@/device/camera/types';
import { IconButton } from '../controls/IconButton';

interface Props {
  camera: Camera | null;
  on: boolean;
  onChange: (on: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows only for a camera that has a torch. */
export function TorchButton({ camera, on, onChange, style }: Props): ReactElement | null {
  if (!camera?.abilities.torch) return null;
  return (
    <IconButton
      icon={on ? 'flashlight' : 'flashlight-outline'}
      label={on ? 'Turn torch off' : 'Turn torch on'}
      look={on ? 'filled' : 'round'}
      onPress={() => onChange(!on)}
      style={style}
    />
  );
}
