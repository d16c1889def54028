import type { Size } from '@/core/images/pixels';
import { pdfPageSizes } from '@/device/pdfReader';
import { askForText } from '@/ui/dialogs';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { needsPassword, pdfFileOf, pdfPasswords } from '../../kit/sketch/pdfFile';

/** Opens a PDF, and asks for its password until that is right. Undefined if the user gives up. */
export async function readPdf(
  folder: string,
  file: string,
): Promise<{ sizes: Size[]; locked: boolean } | undefined> {
  const stored = await pdfFileOf(folder, { file });
  let password: string | undefined;
  for (;;) {
    const sizes = await pdfPageSizes({ ...stored, password });
    if (sizes && password !== undefined) pdfPasswords.update({ [file]: password });
    if (sizes) return { sizes, locked: password !== undefined };
    password = await askForText({
      title: 'This PDF is locked',
      message:
        password === undefined
          ? 'Its password is not saved.'
          : 'That password is wrong. Try again.',
      label: 'Password',
      confirm: 'Unlock',
      secret: true,
    });
    if (password === undefined) return undefined;
  }
}

/** Whether the drawing's PDF, if it has one, can now be read. */
export async function unlock({ folder, sketch }: OpenDrawing): Promise<boolean> {
  const { pdf } = sketch.content.get().setup;
  return !pdf || !needsPassword(pdf) || (await readPdf(folder, pdf.file)) !== undefined;
}
