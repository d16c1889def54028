import type { ReactElement } from 'react';
import { exportFile } from '@/runtime/share';
import { IconButton } from '@/ui/controls/IconButton';
import { defineBrush } from '../kit/controls/brush';
import { Dock } from '../kit/controls/Dock';
import { clearItem } from '../kit/controls/menu';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { sceneOf } from '../kit/export/pictures';
import { pngOf } from '../kit/export/png';
import { PageScreen } from '../kit/PageScreen';
import { PAGES } from '../kit/sketch/kinds';
import { DrawingLoader } from '../kit/DrawingLoader';

const brush = defineBrush('paint', 'brush');
const TOOLS = ['brush', 'line', 'rectangle', 'ellipse', 'eraser'] as const;
const EXPORT_SCALE = 3;

async function exportPng({ drawing, sketch }: DrawingEditor): Promise<void> {
  const { id, name } = drawing.record();
  const png = await pngOf(await sceneOf(id, sketch.content.get(), PAGES.paint), EXPORT_SCALE);
  await exportFile(`${name}.png`, png);
}

function EditorView({ editor }: { editor: DrawingEditor }): ReactElement {
  return (
    <PageScreen editor={editor} page={PAGES.paint} menu={() => [clearItem(editor)]}>
      <Dock editor={editor} preference={brush} tools={TOOLS}>
        <IconButton
          icon="share-outline"
          label="Export PNG"
          look="bare"
          tone="accent"
          onPress={() => exportPng(editor)}
        />
      </Dock>
    </PageScreen>
  );
}

export default function PaintScreen(): ReactElement {
  return <DrawingLoader kind="paint" EditorView={EditorView} />;
}
