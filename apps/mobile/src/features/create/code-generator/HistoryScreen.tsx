import type { ReactElement } from 'react';
import { CodeHistory } from '@/runtime/CodeHistory';
import { openTool } from '@/runtime/navigation';

export default function HistoryScreen(): ReactElement {
  return (
    <CodeHistory
      source="generated"
      onOpen={({ id }) => openTool('code-generator', { item: id, replace: true })}
    />
  );
}
