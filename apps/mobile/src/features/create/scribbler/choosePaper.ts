import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { pick } from '@/device/pickers';
import { askToChoose, type Option } from '@/ui/dialogs';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { UNIT } from '../kit/ink/geometry';
import { folderOf } from '../kit/sketch/drawings.records';
import type { Paper } from '../kit/sketch/paper';

const PHOTO = { side: 2400, quality: 0.9 };
/** A photo's longer side on the paper, in points, so that a 4× export has all its pixels. */
const PHOTO_POINTS = PHOTO.side / 4;

const PAPER_OPTIONS: Option<Paper | 'photo' | 'no photo'>[] = [
  { value: 'plain', label: 'Plain', icon: 'mc:square-outline' },
  { value: 'dotted', label: 'Dotted', icon: 'mc:dots-grid' },
  { value: 'squared', label: 'Squared', icon: 'mc:grid' },
  { value: 'lined', label: 'Lined', icon: 'mc:format-align-justify' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'photo', label: 'Draw on a photo', icon: 'image-outline' },
];

async function layPhoto(editor: DrawingEditor): Promise<void> {
  const [picked] = await pick.photos();
  if (!picked) return;
  const { bytes, width, height } = await images.uprightJpeg(picked, PHOTO);
  const file = `photo-${newId()}.jpg`;
  await files.write(`${folderOf(editor.drawing.record().id)}/${file}`, bytes);
  const scale = PHOTO_POINTS / Math.max(width, height);
  const inPoints = (points: number): number => Math.round(points) * UNIT;
  const { x, y } = editor.camera.get();
  const left = inPoints(x / UNIT - (width * scale) / 2);
  const top = inPoints(y / UNIT - (height * scale) / 2);
  const box = {
    left,
    top,
    right: left + inPoints(width * scale),
    bottom: top + inPoints(height * scale),
  };
  editor.sketch.arrange({ photo: { file, box } });
  editor.fit();
}

export async function choosePaper(editor: DrawingEditor): Promise<void> {
  const { paper, photo } = editor.sketch.content.get().setup;
  const removal = {
    value: 'no photo',
    label: 'Remove the photo',
    icon: 'close-circle-outline',
  } as const;
  const options = photo ? [...PAPER_OPTIONS, removal] : PAPER_OPTIONS;
  const chosen = await askToChoose({ title: 'Paper', options, selected: paper });
  if (chosen === 'photo') await layPhoto(editor);
  else if (chosen === 'no photo') editor.sketch.arrange({ photo: null });
  else if (chosen && chosen !== paper) editor.sketch.arrange({ paper: chosen });
}
