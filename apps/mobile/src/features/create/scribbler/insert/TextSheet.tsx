import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Sheet } from '@/ui/dialogs/Sheet';
import { TextField } from '@/ui/fields/TextField';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { attempt } from '@/ui/notices';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { replaceSelection } from '../../kit/editor/selecting';
import { writeText } from './placing';

const LONGEST = 5000;

interface Props {
  editor: DrawingEditor;
  /** Of new text. */
  color: string;
  onClose: () => void;
}

/** Edits the selected text box, or makes one. Closing the sheet keeps what was typed, as Done does. */
export function TextSheet({ editor, color, onClose }: Props): ReactElement {
  const [edited] = useState(() =>
    editor.selection.get().find(({ block }) => block?.kind === 'text'),
  );
  const before = edited?.block?.kind === 'text' ? edited.block.text : '';
  const [text, setText] = useState(before);
  const [writing, setWriting] = useState(false);
  useLeaveGuard(text !== before);

  async function finish(): Promise<void> {
    if (writing) return;
    // Pasted accents may be letters of their own, which a PDF's font lacks.
    const typed = text.trim().normalize();
    if (typed && typed !== before) {
      setWriting(true);
      await writeText(editor, typed, color, edited).finally(() => setWriting(false));
    } else if (!typed && edited) replaceSelection(editor, [], [edited]);
    onClose();
  }

  return (
    <Sheet open title={edited ? 'Edit text' : 'Add text'} onClose={() => attempt(finish)}>
      <TextField
        label="Text"
        hideLabel
        multiline
        autoFocus
        limit={LONGEST}
        value={text}
        onChangeText={setText}
      />
      <Button kind="primary" label="Done" onPress={finish} />
    </Sheet>
  );
}
