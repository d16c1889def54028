import type { ReactElement } from 'react';
import { deletedItems } from '@/records/deleted/deleted.records';
import { useRecords } from '@/records/useRecords';
import { Screen } from '@/ui/layout/Screen';
import { DeleteAllButton, DeletedList } from '@/widgets/DeletedList';
import { deleteForGood, restoreToTool } from './deleted';

export default function DeletedScreen(): ReactElement {
  const deleted = useRecords(deletedItems);
  return (
    <Screen
      title="Recently deleted"
      scroll={false}
      footer={deleted.records.length > 0 && <DeleteAllButton {...deleted} erase={deleteForGood} />}
    >
      <DeletedList {...deleted} restore={restoreToTool} erase={deleteForGood} />
    </Screen>
  );
}
