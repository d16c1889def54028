import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { messageOf } from '@/core/errors';
import { counted } from '@/core/numbers/format';
import { report } from '@/device/report';
import { ToolScreen } from '@/runtime/ToolScreen';
import { Button } from '@/ui/Button';
import { notify } from '@/ui/notices';
import { EmptyState } from '@/ui/states';
import { useObserved } from '@/ui/useObserved';
import { Easel } from './easel/Easel';
import type { DrawingKind } from './sketch/drawings.records';
import { KINDS } from './sketch/kinds';
import { onEasel, resume, startDrawing } from './sketch/library';
import type { OpenDrawing } from './sketch/OpenDrawing';

type Editor = ComponentType<{ easel: Easel }>;

function offerFingers({ touches }: Easel): void {
  notify('Only the stylus draws, so your hand can rest.', {
    label: 'Use a finger',
    run: () => touches.letFingersDraw(),
  });
}

function Opened({ drawing, Editor }: { drawing: OpenDrawing; Editor: Editor }): ReactElement {
  const [easel] = useState(() => new Easel(drawing));
  useEffect(() => {
    if (drawing.damaged === 0) return;
    notify(`${counted(drawing.damaged, 'saved change')} could not be read. Nothing was deleted.`);
  }, [drawing]);
  useEffect(() => easel.fingerRefused.subscribe(() => offerFingers(easel)), [easel]);
  return <Editor easel={easel} />;
}

/** Opens the drawing that was last in hand, and gives its easel to a tool's editor. */
export function Studio({
  kind,
  Editor,
}: {
  kind: DrawingKind;
  Editor: Editor;
}): ReactElement | null {
  const drawing = useObserved(onEasel[kind]);
  const [failure, setFailure] = useState<string>();
  const { noun } = KINDS[kind];

  useEffect(() => {
    if (drawing) return;
    resume(kind).catch((error: unknown) => {
      report(error);
      setFailure(messageOf(error));
    });
  }, [kind, drawing]);

  if (drawing) return <Opened key={drawing.record().id} drawing={drawing} Editor={Editor} />;
  if (!failure) return null;
  return (
    <ToolScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={`The ${noun} could not be opened`}
        message={failure}
      >
        <Button kind="primary" label="Retry" onPress={() => resume(kind)} />
        <Button label={`New ${noun}`} onPress={() => startDrawing(kind)} />
      </EmptyState>
    </ToolScreen>
  );
}
