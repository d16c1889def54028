import type { ReactElement } from 'react';
import { shareFile, temporaryFile } from '@/runtime/share';
import { IconButton } from '@/ui/IconButton';
import { defineBrush } from '../kit/controls/brush';
import { Dock } from '../kit/controls/Dock';
import { clearItem } from '../kit/controls/menu';
import type { Easel } from '../kit/easel/Easel';
import { pngOf, sceneOf } from '../kit/export/pictures';
import { PageScreen } from '../kit/PageScreen';
import { PAGES } from '../kit/sketch/kinds';
import { Studio } from '../kit/Studio';

const brush = defineBrush('paint', 'brush');
const TOOLS = ['brush', 'line', 'rectangle', 'ellipse', 'eraser'] as const;
const EXPORT_SCALE = 3;

async function exportPng({ drawing, sketch }: Easel): Promise<void> {
  const { id, name } = drawing.record();
  const png = await pngOf(await sceneOf(id, sketch.content.get(), PAGES.paint), EXPORT_SCALE);
  await shareFile(await temporaryFile(`${name}.png`, png));
}

function Editor({ easel }: { easel: Easel }): ReactElement {
  return (
    <PageScreen easel={easel} page={PAGES.paint} menu={() => [clearItem(easel)]}>
      <Dock easel={easel} preference={brush} tools={TOOLS}>
        <IconButton
          icon="share-outline"
          label="Export PNG"
          look="bare"
          tone="accent"
          onPress={() => exportPng(easel)}
        />
      </Dock>
    </PageScreen>
  );
}

export default function PaintScreen(): ReactElement {
  return <Studio kind="paint" Editor={Editor} />;
}
