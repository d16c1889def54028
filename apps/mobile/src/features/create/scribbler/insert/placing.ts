import type { Size } from '@/core/images/pixels';
import { pick } from '@/device/pickers';
import { wrapText } from '@/device/raster';
import { inView } from '../../kit/editor/camera';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { addCopies, replaceSelection } from '../../kit/editor/selecting';
import {
  boxAround,
  common,
  middleOf,
  overlap,
  sizeOf,
  UNIT,
  type Point,
} from '../../kit/ink/geometry';
import { makeBlock, type Mark } from '../../kit/ink/mark';
import { fontSizeOf, LINE_HEIGHT, TEXT_FONT } from '../../kit/ink/text';
import { pageBox, placeOf } from '../../kit/sketch/layout';
import { storePhoto } from '../import/photo';

/** How much of the view's width and height something new may take. */
const ROOM = { width: 0.8, height: 0.5 };
/** New text, in points of the screen; on a page, no larger than print. */
const TEXT_SIZE = { screen: 18, page: 14 };
const MEASURED_SIZE = 100;

/** Where something new goes: the middle of what shows of the page in use. */
function roomIn(editor: DrawingEditor): Size & Point {
  const page = placeOf(editor.sketch.content.get().pages, editor.frame.get())?.page;
  if (page && !overlap(inView(editor.view(), -1), pageBox(page))) editor.turnTo(page.id);
  const view = inView(editor.view());
  const seen = page ? common(view, pageBox(page)) : view;
  return {
    ...middleOf(seen),
    width: sizeOf(seen).width * ROOM.width,
    height: sizeOf(view).height * ROOM.height,
  };
}

/** Lays copies of marks in the middle of the view, selected. They shrink to `share` of its room if wider. */
export function placeCopies(editor: DrawingEditor, marks: readonly Mark[], share = Infinity): void {
  const [room, box] = [roomIn(editor), boxAround(marks)];
  const middle = middleOf(box);
  const scale = Math.min(1, (share * room.width) / sizeOf(box).width);
  const moved = ({ x, y }: Point): Point => ({
    x: room.x + (x - middle.x) * scale,
    y: room.y + (y - middle.y) * scale,
  });
  addCopies(editor, marks, moved, scale);
}

export async function insertPicture(editor: DrawingEditor): Promise<void> {
  const [picked] = await pick.photos();
  if (!picked) return;
  const room = roomIn(editor);
  const { file, box } = await storePhoto(picked, editor.drawing.folder, room, {
    room,
    keepClear: true,
  });
  replaceSelection(
    editor,
    [makeBlock({ kind: 'picture', file }, box, { ...editor.place(), color: '#ffffff' })],
    [],
  );
}

/** Adds a text box, or rewrites `edited` in its place, size and colour. */
export async function writeText(
  editor: DrawingEditor,
  text: string,
  color: string,
  edited?: Mark,
): Promise<void> {
  const room = roomIn(editor);
  const onPage = editor.sketch.content.get().pages.length > 0;
  const size =
    edited?.block?.kind === 'text'
      ? fontSizeOf(edited, edited.block)
      : Math.min(TEXT_SIZE.screen * editor.pixel(), onPage ? TEXT_SIZE.page * UNIT : Infinity);
  const scale = size / MEASURED_SIZE;
  const widest = Math.max(room.width, edited ? sizeOf(edited.box).width + size / 4 : 0);
  const wrapped = await wrapText({
    text,
    font: `${MEASURED_SIZE}px ${TEXT_FONT}`,
    width: widest / scale,
  });
  const { lines } = wrapped;
  const [width, height] = [
    Math.max(size / 2, wrapped.width * scale),
    lines.length * LINE_HEIGHT * size,
  ];
  const { left, top } = edited?.box ?? { left: room.x - width / 2, top: room.y - height / 2 };
  const box = { left, top, right: left + width, bottom: top + height };
  const mark = makeBlock(
    { kind: 'text', text, lines },
    box,
    edited ?? { ...editor.place(), color },
    edited?.id,
  );
  replaceSelection(editor, [mark], []);
}
