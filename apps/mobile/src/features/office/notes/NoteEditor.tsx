import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { report } from '@/device/report';
import { notes, type Note } from '@/runtime/notes/notes.records';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { exportFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { useNextField } from '../kit/useNextField';
import { WithRecord } from '../kit/WithRecord';
import { MAX_EXTENSION_LENGTH, MAX_NOTE_LENGTH, noteFileName } from './notes';
import { NoteSaver } from './NoteSaver';

function blankNote(id: string): Note {
  const now = Date.now();
  return { id, title: '', body: '', extension: 'txt', createdAt: now, updatedAt: now };
}

function Editor({ id, stored }: { id: string; stored?: Note }): ReactElement {
  const [note, setNote] = useState(() => stored ?? blankNote(id));
  const [saver] = useState(() => new NoteSaver());
  const [failure, setFailure] = useState<string>();
  const body = useNextField();
  const leave = useLeaveGuard(failure !== undefined);

  function change(fields: Partial<Note>): Promise<void> {
    const next = { ...note, ...fields };
    setNote(next);
    return saver.save(next).then(
      () => setFailure(undefined),
      (error: unknown) => {
        report(error);
        setFailure(messageOf(error));
      },
    );
  }

  async function remove(): Promise<void> {
    await saver.settle();
    const saved = await notes.get(id);
    if (saved) await deleteWithUndo(notes, saved, 'Note');
    leave();
  }

  return (
    <ToolScreen
      title="Note"
      scroll={false}
      actions={
        <>
          <IconButton icon="trash-outline" label="Delete" onPress={remove} />
          <IconButton
            icon="share-outline"
            label="Export"
            onPress={() => exportFile(noteFileName(note), note.body)}
          />
        </>
      }
    >
      <Across>
        <TextField
          grow
          label="Title"
          value={note.title}
          onChangeText={(title) => void change({ title })}
          autoFocus={!stored}
          {...body.from}
        />
        <View style={styles.extension}>
          <TextField
            label="Extension"
            value={note.extension}
            onChangeText={(extension) => void change({ extension })}
            placeholder="txt"
            maxLength={MAX_EXTENSION_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            {...body.from}
          />
        </View>
      </Across>
      {failure !== undefined && (
        <>
          <Hint tone="danger">Not saved. {failure}</Hint>
          <Button label="Try again" onPress={() => change({})} />
        </>
      )}
      <TextField
        grow
        multiline
        hideLabel
        label="Body"
        limit={MAX_NOTE_LENGTH}
        placeholder="Write here. It is saved as you type."
        value={note.body}
        onChangeText={(text) => void change({ body: text })}
        {...body.to}
      />
    </ToolScreen>
  );
}

export default function NoteEditor({ item }: ToolScreenProps): ReactElement {
  return (
    <WithRecord set={notes} id={item}>
      {(id, stored) => <Editor id={id} stored={stored} />}
    </WithRecord>
  );
}

const styles = StyleSheet.create({ extension: { width: 96 } });
