import type { ReactElement } from 'react';
import { deletedItems } from '@/records/deleted/deleted.records';
import { useRecords } from '@/records/useRecords';
import { Button } from '@/ui/controls/Button';
import { Screen } from '@/ui/layout/Screen';
import { askToErase, DeletedList } from '@/widgets/DeletedList';
import { deleteForGood, restoreToTool } from './deleted';

export default function DeletedScreen(): ReactElement {
  const deleted = useRecords(deletedItems);
  const deleteAll = (): Promise<void> => askToErase(deleted.records, { erase: deleteForGood });
  return (
    <Screen
      title="Recently deleted"
      scroll={false}
      footer={
        deleted.records.length > 0 && (
          <Button kind="danger" icon="trash-outline" label="Delete all now" onPress={deleteAll} />
        )
      }
    >
      <DeletedList {...deleted} restore={restoreToTool} erase={deleteForGood} />
    </Screen>
  );
}
