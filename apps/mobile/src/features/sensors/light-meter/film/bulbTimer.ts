import { ObservableValue } from '@toolkit/link/observable';
import { beep } from '@/device/audio/tones';
import { keepAwake } from '@/device/keepAwake';
import { beginActivity } from '@/runtime/activities';
import { soundAlarm } from '@/runtime/alarm';
import { toolUrl } from '@/runtime/navigation';
import { bulbTime } from '../photo/photo';

export interface BulbRun {
  seconds: number;
  /** Whole seconds since the shutter opened. It is negative through the lead-in. */
  elapsedS: number;
  stop: () => void;
}

const LEAD_IN_S = 3;
const LOOK_MS = 50;

export const bulbRun = new ObservableValue<BulbRun | null>(null);

/** Three short beeps, a long one to open the shutter, and an alarm to close it. */
export function startBulb(seconds: number): void {
  bulbRun.get()?.stop();
  // By the wall clock, which runs on while the app is in the background.
  const opensAt = Date.now() + LEAD_IN_S * 1000;
  const url = toolUrl('light-meter', { view: 'bulb' });
  const releases = [
    keepAwake(),
    beginActivity({ label: 'Bulb timer', icon: 'timer-outline', url }),
  ];
  const looking = setInterval(look, LOOK_MS);

  function stop(): void {
    clearInterval(looking);
    for (const release of releases.splice(0)) release();
    bulbRun.set(null);
  }

  function look(): void {
    const elapsedS = Math.floor((Date.now() - opensAt) / 1000);
    if (elapsedS === bulbRun.get()?.elapsedS) return;
    if (elapsedS <= 0) beep(elapsedS < 0 ? { hz: 660 } : { hz: 1320, ms: 500 });
    if (elapsedS < seconds) return bulbRun.set({ seconds, elapsedS, stop });
    stop();
    const message = `It has been open for ${bulbTime(elapsedS)}.`;
    soundAlarm({ icon: 'timer-outline', title: 'Close the shutter', message });
  }

  look();
}
