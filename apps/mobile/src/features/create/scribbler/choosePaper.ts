import { pick } from '@/device/pickers';
import { askToChoose, type Option } from '@/ui/dialogs';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import type { Paper } from '../kit/sketch/paper';
import { storePhoto } from './import/photo';

type Choice = Option<Paper | 'photo' | 'no photo'>;

const PAPER_OPTIONS: Choice[] = [
  { value: 'plain', label: 'Plain', icon: 'mc:square-outline' },
  { value: 'dotted', label: 'Dotted', icon: 'mc:dots-grid' },
  { value: 'squared', label: 'Squared', icon: 'mc:grid' },
  { value: 'lined', label: 'Lined', icon: 'mc:format-align-justify' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];
const PHOTO: Choice = { value: 'photo', label: 'Draw on a photo', icon: 'image-outline' };
const NO_PHOTO: Choice = {
  value: 'no photo',
  label: 'Remove the photo',
  icon: 'close-circle-outline',
};

async function layPhoto(editor: DrawingEditor): Promise<void> {
  const [picked] = await pick.photos();
  if (!picked) return;
  editor.sketch.arrange({ photo: await storePhoto(picked, editor.drawing.folder, editor.view()) });
  editor.fit();
}

export async function choosePaper(editor: DrawingEditor): Promise<void> {
  const {
    pages,
    setup: { paper, photo },
  } = editor.sketch.content.get();
  const options = [
    ...PAPER_OPTIONS,
    ...(pages.length > 0 ? [] : [PHOTO]),
    ...(photo ? [NO_PHOTO] : []),
  ];
  const chosen = await askToChoose({ title: 'Paper', options, selected: paper });
  if (chosen === 'photo') await layPhoto(editor);
  else if (chosen === 'no photo') editor.sketch.arrange({ photo: null });
  else if (chosen && chosen !== paper) editor.sketch.arrange({ paper: chosen });
}
