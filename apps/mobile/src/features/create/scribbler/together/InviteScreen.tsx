import type { ReactElement } from 'react';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';
import { Lobby } from '@/widgets/live/Lobby';
import { DrawingLoader } from '../../kit/DrawingLoader';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { hidesSomething } from '../../kit/sketch/content';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { unlock } from '../import/password';
import { drawingToShare } from './copies';
import { drawTogether } from './drawTogether';

/** The waiting is done on the paper, where the user can go on drawing. */
async function invite(drawing: OpenDrawing): Promise<void> {
  if (!(await unlock(drawing))) return;
  const shared = await drawingToShare(drawing);
  await drawTogether.start('member', shared, { about: shared.record().name });
  backToTool('scribbler');
}

function Invitation({ editor: { drawing, sketch } }: { editor: DrawingEditor }): ReactElement {
  const hides = hidesSomething(useObserved(sketch.content));
  return (
    <Lobby
      mode={drawTogether.mode}
      live={null}
      title={`Draw together on “${drawing.record().name}”`}
      message={`Everyone sees the others’ ink as it is drawn, and keeps a copy. Nothing else is shared.${hides ? ' You will all get a copy without what you redacted or deleted.' : ''}`}
    >
      <Button
        grow
        kind="primary"
        icon="people-outline"
        label="Invite"
        onPress={() => invite(drawing)}
      />
    </Lobby>
  );
}

export default function InviteScreen(): ReactElement {
  return <DrawingLoader kind="scribble" EditorView={Invitation} />;
}
