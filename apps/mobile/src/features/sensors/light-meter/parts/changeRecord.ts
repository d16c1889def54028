import { oneAtATime } from '@/core/async';
import type { RecordSet } from '@/records/recordSet';

const inTurn = oneAtATime();

/** Changes a record as it is stored now, which may be newer than the one on screen. */
export function changeRecord<T extends { id: string }>(
  set: RecordSet<T>,
  id: string,
  changes: (record: T) => Partial<T>,
): Promise<void> {
  return inTurn(async () => {
    const record = await set.get(id);
    if (record) await set.put({ ...record, ...changes(record) });
  });
}
