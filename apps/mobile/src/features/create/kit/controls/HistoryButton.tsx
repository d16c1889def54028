import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { useObserved } from '@/ui/useObserved';
import type { Easel } from '../easel/Easel';

interface Props {
  easel: Easel;
  step: 'undo' | 'redo';
  style?: StyleProp<ViewStyle>;
}

export function HistoryButton({ easel, step, style }: Props): ReactElement {
  const possible = useObserved(step === 'undo' ? easel.sketch.canUndo : easel.sketch.canRedo);
  return (
    <IconButton
      icon={`arrow-${step}`}
      label={step === 'undo' ? 'Undo' : 'Redo'}
      disabled={!possible}
      onPress={() => easel[step]()}
      style={style}
    />
  );
}
