import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/ui/controls/IconButton';
import { useObserved } from '@/ui/hooks/useObserved';
import type { DrawingEditor } from '../editor/DrawingEditor';

interface Props {
  editor: DrawingEditor;
  step: 'undo' | 'redo';
  style?: StyleProp<ViewStyle>;
}

export function HistoryButton({ editor, step, style }: Props): ReactElement {
  const possible = useObserved(step === 'undo' ? editor.sketch.canUndo : editor.sketch.canRedo);
  return (
    <IconButton
      repeats
      icon={`arrow-${step}`}
      label={step === 'undo' ? 'Undo' : 'Redo'}
      disabled={!possible}
      onPress={() => editor[step]()}
      style={style}
    />
  );
}
