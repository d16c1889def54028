import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { useCell } from '../cell';
import type { Easel } from '../easel/Easel';

export function HistoryButtons({
  easel,
  style,
}: {
  easel: Easel;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const canUndo = useCell(easel.sketch.canUndo);
  const canRedo = useCell(easel.sketch.canRedo);
  return (
    <>
      <IconButton
        icon="arrow-undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => easel.undo()}
        style={style}
      />
      <IconButton
        icon="arrow-redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => easel.redo()}
        style={style}
      />
    </>
  );
}
