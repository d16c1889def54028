import { dot } from '@/core/signal/vector';
import { beep } from '@/device/audio/tones';
import { usePreferenceValue } from '@/records/preferences';
import { attempt } from '@/ui/notices';
import type { AxisCorrection } from '../calibration/correction';
import type { RecentDrive } from '../gps/recentDrive';
import { useRecentDrive } from '../gps/useRecentDrive';
import { useRenewed } from '../live/useRenewed';
import { settled } from '../mount/mount';
import { mountFromGps } from '../mount/roadFit';
import { setCarMount } from '../mount/setMount';
import { carMount, startLine } from '../settings';
import { LiveLaps } from './liveLaps';
import type { StartLine } from './startLine';

export interface Laps {
  on: boolean;
  drive: RecentDrive;
  live: LiveLaps;
  line: StartLine | null;
  error?: string;
}

/** Short enough to leave out how the phone lay before it was mounted. */
const SETTLING_S = 15;
/** GPS's forward must lie within 45° of the guess, or of its opposite. */
const LEAST_AGREEMENT = 0.7;

function settleForward({ track, log }: RecentDrive, now: number): void {
  const mount = carMount.get();
  const byGps =
    mount?.guessed &&
    mountFromGps(
      track.filter(({ t }) => t > now - SETTLING_S),
      log,
      mount,
    );
  const agreement = byGps ? dot(byGps.forward, mount.forward) : 0;
  if (mount && Math.abs(agreement) > LEAST_AGREEMENT)
    attempt(() => setCarMount(settled(mount, agreement > 0)));
}

/** Times laps while `on`, and lets GPS settle a forward direction that was only guessed. */
export function useLaps(on: boolean, correction: AxisCorrection): Laps {
  const line = usePreferenceValue(startLine);
  const live = useRenewed([line], () => new LiveLaps(line));
  const recent = useRecentDrive(on, correction, ({ t }, drive) => {
    settleForward(drive, t);
    if (live.follow(drive.track)) beep({ hz: 1320, ms: 120 });
  });
  return { ...recent, on, live, line };
}
