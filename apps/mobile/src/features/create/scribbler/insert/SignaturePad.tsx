import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { Floating } from '@/ui/layout/Floating';
import { radius, space, useColors } from '@/ui/theme';
import { dockFace } from '../../kit/controls/Dock';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import type { PenTool } from '../../kit/editor/inking';
import { PAGES } from '../../kit/sketch/kinds';
import { BLACK_INK } from '../../kit/sketch/paper';
import { Canvas } from '../../kit/view/Canvas';
import { placeCopies } from './placing';

const PEN: PenTool = {
  kind: 'pen',
  color: BLACK_INK,
  highlight: false,
  size: 3,
  varies: true,
  smoothing: 0.3,
};
const SHARE_OF_ROOM = 0.45;
const PAD_SHAPE = PAGES.signature.right / PAGES.signature.bottom;
/** The height of the bars and buttons, which must still fit on a turned phone. */
const AROUND_PAD = 220;

interface Props {
  editor: DrawingEditor;
  /** The signature's own editor. It is saved like any drawing, and so is there the next time. */
  pad: DrawingEditor;
  onDone: () => void;
}

export function SignaturePad({ editor, pad, onDone }: Props): ReactElement {
  const signed = useObserved(pad.sketch.content).marks.size > 0;
  const canUndo = useObserved(pad.sketch.canUndo);
  const borderColor = useColors().hairline;
  const maxWidth = (useWindowDimensions().height - AROUND_PAD) * PAD_SHAPE;
  useEffect(() => pad.pickUp(PEN), [pad]);

  function place(): void {
    placeCopies(editor, pad.marks(), SHARE_OF_ROOM);
    onDone();
  }

  return (
    <Floating style={[dockFace, styles.panel]}>
      <Across>
        <Text variant="strong" tone="soft" style={styles.title}>
          {signed ? 'Your signature' : 'Sign here. It is kept for next time.'}
        </Text>
        <IconButton icon="close" label="Close" look="bare" onPress={onDone} />
      </Across>
      <Canvas editor={pad} style={[styles.pad, { borderColor, maxWidth }]} />
      <Across style={styles.actions}>
        {signed || !canUndo ? (
          <Button small label="Sign again" disabled={!signed} onPress={() => pad.clear()} />
        ) : (
          <Button small label="Keep the last" onPress={() => pad.undo()} />
        )}
        <Button small kind="primary" label="Place" disabled={!signed} onPress={place} />
      </Across>
    </Floating>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: space.hair },
  title: { flex: 1, paddingLeft: space.sm },
  pad: {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: PAD_SHAPE,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  actions: { justifyContent: 'space-between', paddingHorizontal: space.xs, paddingTop: space.xs },
});
