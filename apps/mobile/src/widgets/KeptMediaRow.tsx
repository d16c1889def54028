import type { ReactElement } from 'react';
import { formatBytes, formatClock } from '@/core/numbers/format';
import type { RecordSet } from '@/records/recordSet';
import { askForText, showMenu } from '@/ui/dialogs';
import type { IconName } from '@/ui/display/Icon';
import { IconButton } from '@/ui/controls/IconButton';
import { Row } from '@/ui/layout/Row';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { mediaFile, type KeptMedia } from '@/runtime/mediaFile';
import { shareFile } from '@/runtime/share';

interface Props<T extends KeptMedia> {
  media: T;
  set: RecordSet<T>;
  /** Its mode or format. */
  kind: string;
  icon: IconName;
  onPress: () => unknown;
  onDeleting?: () => void;
}

/** A row of a list of recordings, with rename, share and delete. */
export function KeptMediaRow<T extends KeptMedia>(props: Props<T>): ReactElement {
  const { media, set, kind, icon, onPress, onDeleting } = props;

  async function rename(): Promise<void> {
    const name = await askForText({ title: 'Rename', label: 'Name', initial: media.name });
    if (name) await set.put({ ...media, name });
  }
  async function remove(): Promise<void> {
    onDeleting?.();
    await deleteWithUndo(set, media, 'Recording');
  }
  const showActions = (): Promise<void> =>
    showMenu(media.name, [
      { label: 'Rename', icon: 'pencil-outline', run: rename },
      { label: 'Share', icon: 'share-outline', run: async () => shareFile(await mediaFile(media)) },
      { label: 'Delete', icon: 'trash-outline', danger: true, run: remove },
    ]);

  return (
    <Row
      icon={icon}
      title={media.name}
      subtitle={`${formatClock(media.durationMs / 1000)} · ${kind} · ${formatBytes(media.bytes)}`}
      onPress={onPress}
      trailing={
        <IconButton
          look="bare"
          icon="ellipsis-horizontal"
          label={`Actions for ${media.name}`}
          onPress={showActions}
        />
      }
    />
  );
}
