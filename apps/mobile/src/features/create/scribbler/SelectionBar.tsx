import type { ReactElement } from 'react';
import { IconButton } from '@/ui/controls/IconButton';
import { useObserved } from '@/ui/hooks/useObserved';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { deleteSelection, duplicateSelection } from '../kit/editor/selecting';
import { FloatingBar } from './FloatingBar';
import { copySelection } from './insert/clipboard';

export function SelectionBar({
  editor,
  onEditText,
}: {
  editor: DrawingEditor;
  onEditText: () => void;
}): ReactElement | null {
  const marks = useObserved(editor.selection);
  if (marks.length === 0) return null;
  const isText = marks.length === 1 && marks[0]?.block?.kind === 'text';
  return (
    <FloatingBar label={isText ? 'Text' : `${marks.length} selected`}>
      {isText && (
        <IconButton icon="pencil-outline" label="Edit text" look="bare" onPress={onEditText} />
      )}
      <IconButton
        icon="clipboard-outline"
        label="Copy"
        look="bare"
        onPress={() => copySelection(editor)}
      />
      <IconButton
        icon="duplicate-outline"
        label="Duplicate"
        look="bare"
        onPress={() => duplicateSelection(editor, editor.pixel())}
      />
      <IconButton
        icon="trash-outline"
        label="Delete"
        look="bare"
        tone="danger"
        onPress={() => deleteSelection(editor)}
      />
      <IconButton
        icon="checkmark"
        label="Deselect"
        look="bare"
        tone="accent"
        onPress={() => editor.selection.set([])}
      />
    </FloatingBar>
  );
}
