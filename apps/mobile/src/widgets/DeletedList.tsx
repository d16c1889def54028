import type { ReactElement } from 'react';
import { counted, formatBytes } from '@/core/numbers/format';
import { daysLeft, KEPT_DAYS, type DeletedItem } from '@/records/deleted/deleted.records';
import type { RecordsView } from '@/records/recordSet';
import { Button } from '@/ui/controls/Button';
import { askToConfirm, showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/display/states';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { notify } from '@/ui/notices';

type Listed = Pick<DeletedItem, 'id' | 'name' | 'noun' | 'bytes' | 'deletedAt'>;

interface Props<T> extends Partial<RecordsView<T>> {
  records: readonly T[];
  restore: (item: T) => Promise<void>;
  erase: (items: readonly T[]) => Promise<void>;
  /** Withdraws its menus and questions. */
  signal?: AbortSignal;
}

async function askToErase<T extends Listed>(
  items: readonly T[],
  { erase, signal }: Pick<Props<T>, 'erase' | 'signal'>,
): Promise<void> {
  const what = items.length === 1 ? `“${items[0]?.name}”` : counted(items.length, 'item');
  const freed = formatBytes(items.reduce((sum, { bytes }) => sum + bytes, 0));
  const agreed = await askToConfirm({
    title: `Delete ${what} for good?`,
    message: `This frees ${freed}, and cannot be undone.`,
    confirm: 'Delete for good',
    danger: true,
    signal,
  });
  if (agreed) await erase(items);
}

export function DeleteAllButton<T extends Listed>(props: Omit<Props<T>, 'restore'>): ReactElement {
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label="Delete all now"
      onPress={() => askToErase(props.records, props)}
    />
  );
}

/** Recently deleted, for the app and for the vault. */
export function DeletedList<T extends Listed>(props: Props<T>): ReactElement {
  const { restore, erase, signal, ...view } = props;
  const showActions = (item: T): Promise<void> =>
    showMenu(
      item.name,
      [
        {
          label: 'Restore',
          icon: 'arrow-undo-outline',
          run: () => restore(item).then(() => notify(`${item.noun} restored`)),
        },
        {
          label: 'Delete now',
          icon: 'trash-outline',
          danger: true,
          run: () => askToErase([item], { erase, signal }),
        },
      ],
      signal,
    );
  return (
    <List
      {...view}
      empty={
        <EmptyState
          icon="trash-outline"
          title="Nothing was deleted lately"
          message={`What you delete waits here for ${KEPT_DAYS} days, in case you want it back.`}
        />
      }
      row={(item) => (
        <Row
          title={item.name}
          subtitle={`${item.noun} · ${formatBytes(item.bytes)} · ${counted(daysLeft(item.deletedAt), 'day')} left`}
          mark="ellipsis-horizontal"
          onPress={() => showActions(item)}
        />
      )}
    />
  );
}
