import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { oneAtATime, sleep } from '@/core/async';
import { askToShowServiceNotices } from './permissions/serviceNotices';
import { report } from './report';

const OPTIONS = {
  taskName: 'link',
  taskTitle: 'Hosting or connected',
  taskDesc: 'With the screen off, the connection rests after 10 minutes unused.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  foregroundServiceType: ['connectedDevice' as const],
};

/** Android kills an app whose service is stopped before it has shown its notification. */
const SHORTEST_RUN_MS = 2000;

let holds = 0;
const inTurn = oneAtATime();

/** A notice that Android hid stays hidden until it is posted again. */
async function showNoticeIf(granted: boolean): Promise<void> {
  if (granted && BackgroundService.isRunning()) await BackgroundService.updateNotification({});
}

async function matchHolds(): Promise<void> {
  if (holds > 0 === BackgroundService.isRunning()) return;
  if (holds === 0) return BackgroundService.stop();
  await BackgroundService.start(() => new Promise<void>(() => undefined), OPTIONS);
  askToShowServiceNotices().then(showNoticeIf).catch(report);
  await sleep(SHORTEST_RUN_MS);
}

function change(by: number): void {
  holds += by;
  inTurn(matchHolds).catch(report);
}

// iOS ends the task once its time is up, which the library goes on counting as running.
BackgroundService.on('expiration', () => {
  inTurn(() => BackgroundService.stop()).catch(report);
});

/**
 * Keeps the link running with the screen off until the returned function is called: by a foreground
 * service on Android, and for the half minute or so that iOS grants.
 */
export function keepRunning(): () => void {
  change(1);
  // Each return to the app renews a task that has expired, or that Android refused to start.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && change(0));
  return () => {
    returns.remove();
    change(-1);
  };
}
