import { offerUndo } from '@/ui/notices';
import { recordings, type Recording } from '../../kit/recordings/store/recording.records';
import { withCircumstances, type Circumstances } from './circumstances';

/** Stores the change, and offers to undo it. */
export async function changeCircumstances(
  { id, notes }: Recording,
  changes: Partial<Circumstances>,
  message: string,
): Promise<void> {
  async function store(next: Recording['notes']): Promise<void> {
    const recording = await recordings.get(id);
    if (recording) await recordings.put({ ...recording, notes: next });
  }
  await store(withCircumstances(notes, changes));
  offerUndo(message, () => store(notes));
}
