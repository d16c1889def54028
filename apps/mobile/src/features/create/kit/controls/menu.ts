import { use } from 'react';
import { askForText, type MenuItem } from '@/ui/dialogs';
import { openTool } from '@/runtime/navigation';
import { SchemeContext } from '@/ui/theme';
import { useTool } from '@/widgets/ToolScreen';
import type { DrawingEditor } from '../editor/DrawingEditor';
import { drawings, type Drawing } from '../sketch/drawings.records';
import { KINDS, newPaper } from '../sketch/kinds';
import { keepBeforeDeleting, startDrawing } from '../sketch/library';
import { LONGEST_NAME } from '../sketch/names';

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
export function useLibraryItems(editor: DrawingEditor): MenuItem[] {
  const { id: toolId } = useTool();
  const scheme = use(SchemeContext);
  const { kind } = editor.drawing.record();
  return [
    { label: 'Gallery', icon: 'albums-outline', run: () => openTool(toolId, { view: 'gallery' }) },
    {
      label: `New ${KINDS[kind].noun}`,
      icon: 'add',
      run: () => startDrawing(kind, newPaper(kind, scheme)),
    },
  ];
}

async function clearKeepingCopy(editor: DrawingEditor): Promise<void> {
  await keepBeforeDeleting(
    editor.drawing,
    'before clearing',
    editor.sketch.replica.page(editor.frame.get()),
  );
  editor.clear();
}

export function clearItem(editor: DrawingEditor, label = 'Clear'): MenuItem | false {
  const item = {
    label,
    detail: 'A copy goes to Recently deleted, in Settings',
    icon: 'trash-outline',
    danger: true,
  } as const;
  return editor.marks().length > 0 && { ...item, run: () => clearKeepingCopy(editor) };
}
