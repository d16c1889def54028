import { askToChoose } from '@/ui/dialogs';
import { startDrawing } from '../../kit/sketch/library';
import { newNotebook, PAGE_SIZES } from './pageEdits';

/** Asks for the size of its pages. False if the user gave up. */
export async function startNotebook(): Promise<boolean> {
  const size = await askToChoose({
    title: 'New notebook',
    options: [
      { value: PAGE_SIZES.A4, label: 'A4', detail: '210 × 297 mm', icon: 'document-outline' },
      {
        value: PAGE_SIZES.Letter,
        label: 'Letter',
        detail: '8.5 × 11 in',
        icon: 'document-outline',
      },
    ],
  });
  if (size) await startDrawing('scribble', newNotebook(size), 'Notebook');
  return size !== undefined;
}
