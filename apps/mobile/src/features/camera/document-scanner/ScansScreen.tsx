import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted } from '@/core/numbers/format';
import { newId } from '@/device/ids';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { askForText, showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { renameScan } from './editScan';
import { PagePicture } from './PagePicture';
import { scans, type Scan } from './scans.records';

const openScan = (item: string): void => openTool('document-scanner', { view: 'scan', item });

async function rename({ id, name }: Scan): Promise<void> {
  const chosen = await askForText({ title: 'Rename scan', label: 'Name', initial: name });
  if (chosen) await renameScan(id, chosen);
}

function showActions(scan: Scan): Promise<void> {
  return showMenu(scan.name, [
    { label: 'Rename', icon: 'pencil-outline', run: () => rename(scan) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      danger: true,
      run: () => deleteWithUndo(scans, scan, 'Scan'),
    },
  ]);
}

export default function ScansScreen(): ReactElement {
  const stored = useRecords(scans);
  const create = (
    <Button kind="primary" icon="add" label="Create scan" onPress={() => openScan(newId())} />
  );
  return (
    <ToolScreen scroll={false} footer={stored.records.length > 0 && create}>
      <List
        {...stored}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No scans yet"
            message="Photograph pages, or import pictures of them, to make a PDF."
          >
            {create}
          </EmptyState>
        }
        row={(scan) => (
          <Row
            leading={
              scan.pages[0] && <PagePicture scanId={scan.id} page={scan.pages[0]} size={48} />
            }
            title={scan.name}
            subtitle={`${counted(scan.pages.length, 'page')} · ${formatMoment(scan.updatedAt)}`}
            onPress={() => openScan(scan.id)}
            trailing={
              <IconButton
                look="bare"
                icon="ellipsis-horizontal"
                label={`More for ${scan.name}`}
                onPress={() => showActions(scan)}
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}
