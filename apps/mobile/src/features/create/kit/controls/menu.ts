import { askForText, type MenuItem } from '@/ui/dialogs';
import { openTool } from '@/runtime/navigation';
import type { DrawingEditor } from '../editor/DrawingEditor';
import { drawings, type Drawing } from '../sketch/drawings.records';
import { KINDS } from '../sketch/kinds';
import { startDrawing } from '../sketch/library';

const LONGEST_NAME = 80;

export async function renameDrawing(drawing: Drawing): Promise<void> {
  const name = await askForText({
    title: 'Rename',
    label: 'Name',
    initial: drawing.name,
    check: (text) =>
      text && text.length <= LONGEST_NAME ? undefined : `Use 1 to ${LONGEST_NAME} characters`,
  });
  if (name) await drawings.put({ ...(drawings.peek(drawing.id) ?? drawing), name });
}

/** What every canvas's menu starts with. */
export function libraryItems(toolId: string, editor: DrawingEditor): MenuItem[] {
  const { kind } = editor.drawing.record();
  return [
    { label: 'Gallery', icon: 'albums-outline', run: () => openTool(toolId, { view: 'gallery' }) },
    { label: `New ${KINDS[kind].noun}`, icon: 'add', run: () => startDrawing(kind) },
  ];
}

export function clearItem(editor: DrawingEditor, label = 'Clear'): MenuItem | false {
  const item = {
    label,
    detail: 'Undo brings it back',
    icon: 'trash-outline',
    danger: true,
  } as const;
  return editor.marks().length > 0 && { ...item, run: () => editor.clear() };
}
