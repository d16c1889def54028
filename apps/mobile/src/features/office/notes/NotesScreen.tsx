import { useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { newId } from '@/device/ids';
import { notes } from '@/runtime/notes/notes.records';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { SearchField } from '@/ui/fields/TextField';
import { useListedRecords } from '../kit/useListedRecords';
import { extensionOf, notePreview, searchNotes } from './notes';

const edit = (item: string): void => openTool('notes', { view: 'edit', item });

export default function NotesScreen(): ReactElement {
  const stored = useListedRecords(notes);
  const [query, setQuery] = useState('');
  const any = stored.records.length > 0;
  const create = (
    <Button kind="primary" icon="add" label="Create note" onPress={() => edit(newId())} />
  );

  return (
    <ToolScreen scroll={false} footer={any && create}>
      {any && <SearchField label="Search notes" value={query} onChangeText={setQuery} />}
      <List
        {...stored}
        records={searchNotes(stored.records, query)}
        empty={
          any ? (
            <EmptyState icon="search" title="No note matches" message="Try fewer words." />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No notes yet"
              message="Notes are saved as you type, and stay on this device."
            >
              {create}
            </EmptyState>
          )
        }
        row={(note) => (
          <Row
            title={note.title.trim() || 'Untitled'}
            subtitle={`${formatMoment(note.updatedAt)} · .${extensionOf(note)}`}
            onPress={() => edit(note.id)}
          >
            {note.body ? (
              <Text variant="helper" tone="soft" numberOfLines={1}>
                {notePreview(note)}
              </Text>
            ) : null}
          </Row>
        )}
      />
    </ToolScreen>
  );
}
