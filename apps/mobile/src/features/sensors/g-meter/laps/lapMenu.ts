import { UserError } from '@/core/errors';
import { secondsNow } from '@/core/signal/source';
import { ensurePermission } from '@/runtime/permissions';
import { showMenu } from '@/ui/dialogs';
import { notify, offerUndo } from '@/ui/notices';
import { amendRunningRecording } from '../../kit/recordings/store/running';
import type { RecentDrive } from '../gps/recentDrive';
import { isSharp } from '../gps/track';
import { withCircumstances } from '../recording/circumstances';
import { lapsOn, startLine, TOOL } from '../settings';
import { lineAt, type StartLine } from './startLine';

function setLine(line: StartLine | null): Promise<void> {
  amendRunningRecording(TOOL, (notes) => withCircumstances(notes, { line }));
  return startLine.set(line);
}

export async function setLineHere(drive: RecentDrive): Promise<void> {
  const [fix, before] = [drive.fixAt(secondsNow()), startLine.get()];
  if (!fix || !isSharp(fix)) {
    throw new UserError('GPS has no sharp position yet. Wait under open sky, and try again.');
  }
  await setLine(lineAt(fix, drive.track.at(-2)));
  offerUndo('Start line set', () => setLine(before));
}

export async function offerLaps(drive: RecentDrive): Promise<void> {
  if (lapsOn.get()) {
    return showMenu('Laps', [
      {
        label: 'Set the line here',
        detail: 'Where the phone is now',
        icon: 'flag-outline',
        run: () => setLineHere(drive),
      },
      {
        label: 'Turn off',
        detail: 'Drive stops using GPS',
        icon: 'close',
        run: () => lapsOn.set(false),
      },
    ]);
  }
  if (!(await ensurePermission('location'))) return;
  await Promise.all([lapsOn.set(true), setLine(startLine.get())]);
  notify('Drive recordings now hold position and speed');
}
