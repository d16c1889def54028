import { useEffect, useState, type ReactElement } from 'react';
import { counted, formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { deletedItems } from '@/records/deleted/deleted.records';
import { useRecords } from '@/records/useRecords';
import { openSettings } from '@/runtime/navigation';
import { useActive } from '@/ui/hooks/useActive';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';

export function YourData(): ReactElement {
  const { records: deleted } = useRecords(deletedItems);
  const deletedBytes = deleted.reduce((sum, { bytes }) => sum + bytes, 0);
  const active = useActive();
  const [used, setUsed] = useState('…');
  useEffect(() => {
    if (active) attempt(async () => setUsed(formatBytes(await files.usedBytes())));
  }, [active]);
  return (
    <Section title="Your data">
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
