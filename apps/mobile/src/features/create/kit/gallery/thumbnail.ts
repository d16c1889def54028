import { files } from '@/device/files';
import { pngOf, sceneOf } from '../export/pictures';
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

/** A PNG of the drawing as it is now. It is made when first wanted, and kept until the next edit. */
export async function thumbnailUri(drawing: Drawing): Promise<string> {
  const folder = folderOf(drawing.id);
  const path = `${folder}/thumbnail-${drawing.updatedAt}.png`;
  if ((await files.size(path)) === null) {
    const content = await contentOf(drawing);
    const marks = content.marks.filter(({ frame }) => frame === content.setup.frames[0]);
    const frame = KINDS[drawing.kind].page ?? squareAround(frameOf(content));
    const scene = await sceneOf(drawing.id, { ...content, marks }, frame);
    const png = await pngOf(scene, PIXELS / pointsOf(frame).width);
    for (const { name } of await files.list(folder)) {
      if (name.startsWith('thumbnail-')) await files.remove(`${folder}/${name}`);
    }
    await files.write(path, png);
  }
  return (await files.open(path)).uri();
}
