import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { codeItems, type CodeItem } from '@/runtime/codes/codes.records';
import { useRecords } from '@/records/useRecords';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { backToTool } from '@/runtime/navigation';
import { ToolScreen, useTool } from './ToolScreen';

const WHEN_EMPTY = {
  scan: { message: 'Codes that you scan appear here.', action: 'Scan a code' },
  generated: { message: 'Codes that you save appear here.', action: 'Create a code' },
};

interface Props {
  source: CodeItem['source'];
  onOpen: (code: CodeItem) => unknown;
}

/** The history screen of the code scanner and of the generator. */
export function CodeHistory({ source, onOpen }: Props): ReactElement {
  const tool = useTool();
  const all = useRecords(codeItems);
  const { message, action } = WHEN_EMPTY[source];
  return (
    <ToolScreen title="History" scroll={false}>
      <List
        {...all}
        records={all.records.filter((code) => code.source === source)}
        empty={
          <EmptyState icon={tool.icon} title="No codes yet" message={message}>
            <Button kind="primary" label={action} onPress={() => backToTool(tool.id)} />
          </EmptyState>
        }
        row={(code) => (
          <Row
            title={code.content}
            subtitle={`${code.format} · ${formatMoment(code.at)}`}
            onPress={() => onOpen(code)}
            trailing={
              <IconButton
                look="bare"
                icon="trash-outline"
                label="Delete"
                onPress={() => deleteWithUndo(codeItems, code, 'Code')}
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}
