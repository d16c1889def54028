import { sentenceFor } from '@toolkit/link/errors';
import { MAX_TEXT_LENGTH } from '@toolkit/link/events';
import { getStringAsync } from 'expo-clipboard';
import { atom, useAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { send } from '@/runtime/connection/transfers/sending';
import { Button } from '@/ui/controls/Button';
import { Sheet } from '@/ui/dialogs/Sheet';
import { TextField } from '@/ui/fields/TextField';
import { Across } from '@/ui/layout';

/** Closing the sheet keeps what was typed. */
const draftAtom = atom('');

function TextForm({ onClose }: { onClose: () => void }): ReactElement {
  const [text, setText] = useAtom(draftAtom);
  const [error, setError] = useState<string>();

  function change(next: string): void {
    setText(next);
    setError(undefined);
  }
  async function paste(): Promise<void> {
    const pasted = await getStringAsync().catch(() => '');
    if (!pasted) setError('There is no text to paste');
    else if (text.length + pasted.length > MAX_TEXT_LENGTH) setError(sentenceFor('long-text'));
    else change(text + pasted);
  }
  async function submit(): Promise<void> {
    if (!text.trim()) return setError('Type or paste something to send');
    onClose();
    setText('');
    await send({ files: [], texts: [text] });
  }

  return (
    <>
      <TextField
        label="Text or link"
        value={text}
        error={error}
        limit={MAX_TEXT_LENGTH}
        onChangeText={change}
        style={{ minHeight: 96, maxHeight: 160 }}
        multiline
        autoFocus
      />
      <Across>
        <Button grow icon="clipboard-outline" label="Paste" onPress={paste} />
        <Button grow kind="primary" icon="send-outline" label="Send" onPress={submit} />
      </Across>
    </>
  );
}

export function TextSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet open={open} title="Send text" onClose={onClose}>
      <TextForm onClose={onClose} />
    </Sheet>
  );
}
