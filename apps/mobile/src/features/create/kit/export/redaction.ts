import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { mimeTypeOf } from '@/device/files/names';
import type { Bytes } from '@/device/files/types';
import { newId } from '@/device/ids';
import { blackOut } from '@/device/raster';
import { outside } from '../ink/cutting';
import { boxOf, grown, overlap, type Box } from '../ink/geometry';
import { makeBlock, type Mark } from '../ink/mark';
import { fontSizeOf } from '../ink/text';
import {
  groundsAmong,
  marksOn,
  redactionsAmong,
  type Content,
  type Setup,
} from '../sketch/content';
import { placeOf } from '../sketch/layout';
import { paperOf } from '../sketch/paper';
import { pngOf } from './png';
import { inkScene, pointsOf } from './scene';

/** One page as it may leave the device. */
export interface RedactedPage {
  marks: readonly Mark[];
  photo: Setup['photo'];
  /** Gives a picture that the marks or the photo name. */
  read: (file: string) => Promise<Bytes>;
}

/** Pixels to a point, for text that becomes a picture. */
const TEXT_SCALE = 4;

async function readPicture(path: string): Promise<Bytes> {
  if ((await files.size(path)) !== null) return files.read(path);
  throw new UserError('A picture has not arrived. Draw together again to get it, or delete it.');
}

/** Cuts the ink from under each redaction. An erased stretch of a pen's path counts as ink here. */
export function withoutCoveredInk(marks: readonly Mark[]): readonly Mark[] {
  for (const box of redactionsAmong(marks)) {
    const isUnder = (mark: Mark): boolean =>
      !mark.block && (overlap(box, mark.box) || overlap(box, boxOf(mark.spine)));
    marks = marks.flatMap((mark) => (isUnder(mark) ? outside(mark, box) : mark));
  }
  return marks;
}

/**
 * Every export starts here. Ink under a redaction is cut away, a picture is encoded again without
 * those pixels, and a text box that one touches becomes such a picture.
 */
export async function redactedPage(
  folder: string,
  content: Content,
  frame: number,
): Promise<RedactedPage> {
  const boxes = redactionsAmong(marksOn(content, frame));
  const paper = paperOf(content.setup, placeOf(content.pages, frame)?.page);
  const { photo } = content.setup;
  const grounds = groundsAmong(photo, marksOn(content, frame));
  const made = new Map<string, Bytes>();
  const read = async (file: string): Promise<Bytes> =>
    made.get(file) ?? readPicture(`${folder}/${file}`);
  const isCovered = (box: Box): boolean => boxes.some((each) => overlap(each, box));

  /** Gives the new picture's file. */
  async function blackened(picture: Bytes, ending: string, box: Box): Promise<string> {
    const file = `photo-${newId()}${ending}`;
    const order = {
      picture,
      type: mimeTypeOf(file),
      area: pointsOf(box),
      boxes: boxes.map(pointsOf),
    };
    made.set(file, await blackOut(order));
    return file;
  }

  async function redactedFile(file: string, box: Box): Promise<string> {
    return isCovered(box) ? blackened(await read(file), file.slice(-4), box) : file;
  }

  async function redactedBlock(mark: Mark): Promise<Mark> {
    const { block } = mark;
    if (block?.kind === 'picture') {
      return { ...mark, block: { ...block, file: await redactedFile(block.file, mark.box) } };
    }
    // Letters can reach a little beyond their box.
    const box = block?.kind === 'text' && grown(mark.box, fontSizeOf(mark, block) / 2);
    if (!box || !isCovered(box)) return mark;
    const png = await pngOf(inkScene(box, [mark], paper, grounds), TEXT_SCALE);
    return makeBlock({ kind: 'picture', file: await blackened(png, '.png', box) }, box, mark);
  }

  const marks: Mark[] = [];
  for (const mark of withoutCoveredInk(marksOn(content, frame))) {
    marks.push(mark.block ? await redactedBlock(mark) : mark);
  }
  return {
    marks,
    photo: photo && { ...photo, file: await redactedFile(photo.file, photo.box) },
    read,
  };
}
