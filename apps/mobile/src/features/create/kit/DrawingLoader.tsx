import { use, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { messageOf } from '@/core/errors';
import { counted } from '@/core/numbers/format';
import { report } from '@/device/report';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { notify } from '@/ui/notices';
import { EmptyState } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { SchemeContext } from '@/ui/theme';
import { editorOf, type DrawingEditor } from './editor/DrawingEditor';
import type { DrawingKind } from './sketch/drawings.records';
import { KINDS, newPaper } from './sketch/kinds';
import { currentDrawing, resume, startDrawing } from './sketch/library';
import type { OpenDrawing } from './sketch/OpenDrawing';

type EditorView = ComponentType<{ editor: DrawingEditor }>;

function offerFingers({ touches }: DrawingEditor): void {
  notify('Only the stylus draws, so your hand can rest.', {
    label: 'Use a finger',
    run: () => touches.letFingersDraw(),
  });
}

function Opened({
  drawing,
  EditorView,
}: {
  drawing: OpenDrawing;
  EditorView: EditorView;
}): ReactElement {
  const editor = editorOf(drawing);
  useEffect(() => {
    if (drawing.damaged === 0) return;
    notify(`${counted(drawing.damaged, 'saved change')} could not be read. Nothing was deleted.`);
  }, [drawing]);
  useEffect(() => editor.fingerRefused.subscribe(() => offerFingers(editor)), [editor]);
  return <EditorView editor={editor} />;
}

/** Opens the drawing that was open last, and gives its editor to a tool's view. */
export function DrawingLoader({
  kind,
  EditorView,
}: {
  kind: DrawingKind;
  EditorView: EditorView;
}): ReactElement | null {
  const drawing = useObserved(currentDrawing[kind]);
  const [failure, setFailure] = useState<string>();
  const initial = newPaper(kind, use(SchemeContext));
  const { noun } = KINDS[kind];

  useEffect(() => {
    if (drawing) return;
    resume(kind, initial).catch((error: unknown) => {
      report(error);
      setFailure(messageOf(error));
    });
  }, [kind, drawing, initial]);

  if (drawing)
    return <Opened key={drawing.record().id} drawing={drawing} EditorView={EditorView} />;
  if (!failure) return null;
  return (
    <ToolScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={`The ${noun} could not be opened`}
        message={failure}
      >
        <Button kind="primary" label="Retry" onPress={() => resume(kind, initial)} />
        <Button label={`New ${noun}`} onPress={() => startDrawing(kind, initial)} />
      </EmptyState>
    </ToolScreen>
  );
}
