import { useEffect, useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted, formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { mayBeCleared } from '@/device/keyValue/eviction';
import { deletedItems } from '@/records/deleted/deleted.records';
import { useRecords } from '@/records/useRecords';
import { openSettings } from '@/runtime/navigation';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';
import { moveMode } from '../backup/move/mode';
import { backupDates } from '../backup/reminder';

export function YourData(): ReactElement {
  const { records: deleted } = useRecords(deletedItems);
  const deletedBytes = deleted.reduce((sum, { bytes }) => sum + bytes, 0);
  const { lastBackup } = useObserved(backupDates);
  const atRisk = useObserved(mayBeCleared);
  const active = useActive();
  const [used, setUsed] = useState('…');
  useEffect(() => {
    if (active) attempt(async () => setUsed(formatBytes(await files.usedBytes())));
  }, [active]);
  return (
    <Section
      title="Your data"
      note={
        atRisk
          ? 'This browser may clear the app’s data when it needs room. Keep a backup.'
          : undefined
      }
    >
      <Row
        icon="archive-outline"
        title="Back up"
        subtitle={lastBackup ? `Last backup: ${formatMoment(lastBackup)}` : 'No backup yet'}
        onPress={() => openSettings('backup')}
      />
      <Row icon="download-outline" title="Restore" onPress={() => openSettings('restore')} />
      <Row icon={moveMode.icon} title={moveMode.title} onPress={() => openSettings('move')} />
      <Row
        icon="trash-outline"
        title="Recently deleted"
        value={deleted.length > 0 ? counted(deleted.length, 'item') : 'Empty'}
        onPress={() => openSettings('deleted')}
      />
      <Row
        icon="server-outline"
        title="Storage used"
        subtitle={deleted.length > 0 && `${formatBytes(deletedBytes)} of it is recently deleted`}
        value={used}
      />
    </Section>
  );
}
