import type { ReactElement } from 'react';
import { contactIn } from '@/core/codes/contact';
import { wifiIn } from '@/core/codes/wifi';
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

/** A network's password stays out of lists. */
function titleOf({ content }: CodeItem): string {
  const wifi = wifiIn(content);
  return wifi ? `Wi-Fi: ${wifi.name}` : (contactIn(content)[0]?.value ?? content);
}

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
            title={titleOf(code)}
            subtitle={`${code.format} · ${formatMoment(code.at)}`}
            onPress={() => onOpen(code)}
            trailing={
              <IconButton
                look="bare"
                icon="trash-outline"
                label="Delete"
                onPress={() => deleteWithUndo(codeItems, code, 'Code', { name: titleOf(code) })}
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}
