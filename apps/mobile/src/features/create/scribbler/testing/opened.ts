import { files } from '@/device/files';
import { currentDrawing } from '../../kit/sketch/library';
import { testEditor } from '../../kit/testing/testEditor';
import { openFile } from '../import/openFile';

/** Opens bytes as a picked file would be, and gives hands on the drawing. */
export async function opened(name: string, bytes: Uint8Array | string) {
  await files.write('tmp/picked', typeof bytes === 'string' ? bytes : Uint8Array.from(bytes));
  await openFile(await files.open('tmp/picked', name));
  const drawing = currentDrawing.scribble.get();
  const { sketch } = drawing;
  return { ...testEditor(drawing), drawing, sketch, content: sketch.content.get };
}
