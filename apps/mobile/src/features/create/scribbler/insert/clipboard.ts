import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { notify } from '@/ui/notices';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import type { Mark } from '../../kit/ink/mark';
import { filesIn, redactionsAmong } from '../../kit/sketch/content';
import { placeCopies } from './placing';

/** The pictures are held too, since their drawing may be deleted before they are pasted. */
let copied: { marks: readonly Mark[]; pictures: Map<string, Uint8Array> } | undefined;

export const canPaste = (): boolean => copied !== undefined;

export async function copySelection({ selection, drawing }: DrawingEditor): Promise<void> {
  const marks = selection.get();
  const pictures = new Map<string, Uint8Array>();
  for (const file of filesIn({ add: marks }))
    pictures.set(file, await files.read(`${drawing.folder}/${file}`));
  copied = { marks, pictures };
  notify('Copied. Paste it from More, in any drawing.');
}

/** `shared`: others are drawing on it now. */
export async function paste(editor: DrawingEditor, shared: boolean): Promise<void> {
  if (!copied) return;
  const { marks, pictures } = copied;
  if (shared && redactionsAmong(marks).length > 0)
    throw new UserError('A redaction cannot be pasted while you draw together.');
  for (const [file, bytes] of pictures)
    await files.write(`${editor.drawing.folder}/${file}`, bytes);
  // A page would cut off what is wider than it.
  placeCopies(editor, marks, editor.sketch.content.get().pages.length > 0 ? 1.25 : Infinity);
}
