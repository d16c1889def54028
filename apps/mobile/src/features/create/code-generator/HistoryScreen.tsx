import type { ReactElement } from 'react';
import { CodeHistory } from '@/widgets/CodeHistory';
import { openTool } from '@/runtime/navigation';

export default function HistoryScreen(): ReactElement {
  return (
    <CodeHistory
      source="generated"
      onOpen={({ id }) => openTool('code-generator', { item: id, replace: true })}
    />
  );
}
