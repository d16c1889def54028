import { useState, type ReactElement } from 'react';
import type { CodeItem } from '@/records/codes.records';
import { CodeHistory } from '@/runtime/CodeHistory';
import { Sheet } from '@/ui/Sheet';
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
