import type { ReactElement } from 'react';
import * as v from 'valibot';
import { dictation } from '@/device/dictation';
import { saveAsNote } from '@/runtime/notes/notes.records';
import { definePreference } from '@/records/preferences';
import { openTool } from '@/runtime/navigation';
import { ensurePermission } from '@/runtime/permissions';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { notify, offerUndo } from '@/ui/notices';
import { EmptyState, Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { RunButton } from '../kit/RunButton';
import { useRun } from '../kit/useRun';

/** Stored as it is spoken, since it cannot be said again word for word. */
const draft = definePreference('dictation.draft', v.string(), '');

export default function SpeechToTextScreen(): ReactElement {
  const [text, setText] = usePreference(draft);
  const obstacle = dictation.obstacle();
  const run = useRun((end) => {
    const before = /\S$/.test(text) ? `${text} ` : text;
    let written = text;
    function onText(spoken: string): void {
      // The last words come after Stop, and must not undo what the user has done since.
      if (draft.get() !== written) return;
      written = before + spoken;
      setText(written);
    }
    return dictation.start({ onText, onEnd: end });
  });
  const idleWithText = text.trim() !== '' && !run.on;

  async function save(): Promise<void> {
    await saveAsNote(text);
    setText('');
    notify('Saved to notes', { label: 'Open', run: () => openTool('notes') });
  }
  function clear(): void {
    setText('');
    offerUndo('Text cleared', () => setText(text));
  }

  if (obstacle && text === '') {
    return (
      <ToolScreen>
        <EmptyState icon="lock-closed-outline" title="Dictation is off" message={obstacle} />
      </ToolScreen>
    );
  }
  return (
    <ToolScreen
      actions={idleWithText && <IconButton icon="trash-outline" label="Clear" onPress={clear} />}
      footer={
        <Across>
          <Button grow label="Save to notes" disabled={!idleWithText} onPress={save} />
          <RunButton
            run={run}
            label="Dictate"
            icon="mic"
            ready={() => ensurePermission('microphone')}
          />
        </Across>
      }
    >
      <TextField
        multiline
        grow
        label="Text"
        placeholder="What you say appears here"
        readOnly={run.on}
        value={text}
        onChangeText={setText}
      />
      {run.on ? (
        <Hint tone="good" icon="mic">
          Listening
        </Hint>
      ) : (
        <Hint icon="lock-closed">{obstacle ?? 'Your voice stays on this phone.'}</Hint>
      )}
    </ToolScreen>
  );
}
