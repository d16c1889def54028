import { files } from '@/device/files';
import { frameIds } from '../editor/EditorState';
import { sceneOf } from '../export/pictures';
import { pngOf } from '../export/png';
import { frameOf, pointsOf } from '../export/scene';
import { boxOf, middleOf, sizeOf, UNIT, type Box } from '../ink/geometry';
import { folderOf, type Drawing } from '../sketch/drawings.records';
import { KINDS } from '../sketch/kinds';
import { contentOf } from '../sketch/library';

const PIXELS = 420;

function squareAround(box: Box): Box {
  const { width, height } = sizeOf(box);
  return boxOf([{ ...middleOf(box), r: Math.max(width, height, 120 * UNIT) / 2 }]);
}

/** A locked PDF's page is left out, since the thumbnail is not locked. */
async function thumbnailOf(drawing: Drawing): Promise<Uint8Array> {
  const content = await contentOf(drawing);
  const on = frameIds(content)[0];
  const whole = frameOf(content, on);
  const frame =
    content.pages.length > 0
      ? { ...whole, bottom: Math.min(whole.bottom, whole.right) }
      : (KINDS[drawing.kind].page ?? squareAround(whole));
  const scale = PIXELS / pointsOf(frame).width;
  const pdfScale = content.setup.pdf?.locked ? undefined : scale;
  return pngOf(await sceneOf(drawing.id, content, frame, { on, pdfScale }), scale);
}

/** A PNG of the drawing as it is now. It is made when first wanted, and kept until the next edit. */
export async function thumbnailUri(drawing: Drawing): Promise<string> {
  const folder = folderOf(drawing.id);
  const path = `${folder}/thumbnail-${drawing.updatedAt}.png`;
  if ((await files.size(path)) === null) {
    const png = await thumbnailOf(drawing);
    for (const { name } of await files.list(folder)) {
      if (name.startsWith('thumbnail-')) await files.remove(`${folder}/${name}`);
    }
    await files.write(path, png);
  }
  return (await files.open(path)).uri();
}
