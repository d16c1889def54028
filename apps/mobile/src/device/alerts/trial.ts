import * as Notifications from 'expo-notifications';
import { alerts } from '.';

const ID = 'trial';

/** Sets an alert a second ahead, beside any reminders, and waits for it. `defer` takes what clears it. */
export async function tryAlert(defer: (undo: () => unknown) => void): Promise<string> {
  defer(() => Notifications.dismissNotificationAsync(ID));
  defer(() => Notifications.cancelScheduledNotificationAsync(ID));
  const arrived = new Promise<void>((resolve) => {
    const listening = Notifications.addNotificationReceivedListener(
      ({ request }) => request.identifier === ID && resolve(),
    );
    defer(() => listening.remove());
  });
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: { title: 'Alerts work' },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: 1 },
  });
  await arrived;
  return alerts.areExact() ? 'Arrived' : 'Arrived, but exact alarms are off';
}
