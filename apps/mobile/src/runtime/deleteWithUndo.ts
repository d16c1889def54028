import type { RecordSet } from '@/records/recordSet';
import { offerUndo } from '@/ui/notices';

export async function deleteWithUndo<T extends { id: string }>(
  set: RecordSet<T>,
  record: T,
  noun: string,
): Promise<void> {
  await set.remove(record.id);
  offerUndo(`${noun} deleted`, () => set.put(record));
}
