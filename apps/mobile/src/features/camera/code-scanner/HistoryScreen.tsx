import { useState, type ReactElement } from 'react';
import type { CodeItem } from '@/runtime/codes/codes.records';
import { CodeHistory } from '@/widgets/CodeHistory';
import { Sheet } from '@/ui/dialogs/Sheet';
import { CodeCard } from './CodeCard';

export default function HistoryScreen(): ReactElement {
  const [open, setOpen] = useState<CodeItem | null>(null);
  return (
    <>
      <CodeHistory source="scan" onOpen={setOpen} />
      <Sheet open={open !== null} title="Scanned code" onClose={() => setOpen(null)}>
        {open && <CodeCard text={open.content} format={open.format} />}
      </Sheet>
    </>
  );
}
