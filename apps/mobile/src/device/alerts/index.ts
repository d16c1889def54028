import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { hardware } from '../hardware';
import { permissions } from '../permissions';
import type { Alert, Alerts } from './types';

const android = Platform.OS === 'android';
const CHANNEL = 'reminders';
const CATEGORY = 'reminder';
const SNOOZE = {
  identifier: 'snooze',
  buttonTitle: 'Snooze',
  options: { opensAppToForeground: true },
};
/** Tells ours from the app's other notifications, such as a running transfer's. */
const PREFIX = 'alert:';
/** iOS keeps 64 pending notifications. Android refuses an app's 501st alarm. */
const LIMIT = android ? 400 : 64;
const TOP_UP = 'Open the app to set the alerts that follow this one.';

function nearest(wanted: Alert[]): Alert[] {
  const now = Date.now();
  const coming = wanted.filter(({ at }) => at > now).sort((a, b) => a.at - b.at);
  return coming
    .slice(0, LIMIT)
    .map((alert, index) =>
      alert.moreFollow || (index === LIMIT - 1 && coming.length > LIMIT)
        ? { ...alert, body: `${alert.body}\n${TOP_UP}` }
        : alert,
    );
}

function requestFor({
  id,
  title,
  body,
}: Alert): Omit<Notifications.NotificationRequestInput, 'trigger'> {
  return {
    identifier: PREFIX + id,
    content: { title, body, sound: true, categoryIdentifier: CATEGORY },
  };
}

/** For an alarm that Android still lists after its time, having dropped it at a forced stop. */
async function showLate(alert: Alert): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(PREFIX + alert.id);
  await Notifications.scheduleNotificationAsync({
    ...requestFor(alert),
    trigger: { channelId: CHANNEL },
  });
}

async function schedule(alert: Alert): Promise<void> {
  const { at } = alert;
  // iOS throws for a time that passed while earlier alerts were being set.
  if (at <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    ...requestFor(alert),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });
}

function ourId({ identifier }: Notifications.NotificationRequest): string | null {
  return identifier.startsWith(PREFIX) ? identifier.slice(PREFIX.length) : null;
}

/** Cancels and dismisses what is not in `kept`, and returns what is still set. */
async function clearExcept(
  kept: Set<string>,
): Promise<Map<string, Notifications.NotificationContent>> {
  const left = new Map<string, Notifications.NotificationContent>();
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const id = ourId(request);
    if (id === null) continue;
    if (kept.has(id)) left.set(id, request.content);
    else await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const id = ourId(request);
    if (id !== null && !kept.has(id))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
  return left;
}

export const alerts: Alerts = {
  fireWhenClosed: true,
  async keepOnly(wanted, { afresh }) {
    const coming = nearest(wanted);
    // An inexact alarm may still be on its way after its time.
    const passed = wanted.filter(({ at }) => at <= Date.now());
    const left = await clearExcept(new Set([...coming, ...passed].map(({ id }) => id)));
    if (android) {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    } else if (!(await permissions.isGranted('notifications'))) {
      // iOS refuses to hold alerts that it may not show.
      return;
    }
    await Notifications.setNotificationCategoryAsync(CATEGORY, [SNOOZE]);
    const missed = android && afresh ? passed.filter(({ id }) => left.has(id)) : [];
    for (const alert of missed) await showLate(alert);
    for (const alert of coming) {
      const set = left.get(alert.id);
      const same = set?.title === alert.title && set.body === alert.body;
      if (afresh || !same) await schedule(alert);
    }
  },
  listen({ responded, due }) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const id = ourId(request);
        if (id !== null) due([id]);
        return {
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        };
      },
    });
    const respond = (response: Notifications.NotificationResponse | null): void => {
      const id = response && ourId(response.notification.request);
      if (id === null) return;
      Notifications.clearLastNotificationResponse();
      responded(id, response?.actionIdentifier === SNOOZE.identifier ? 'snooze' : 'open');
    };
    Notifications.addNotificationResponseReceivedListener(respond);
    respond(Notifications.getLastNotificationResponse());
  },
  areExact: () => !android || hardware().canScheduleExactAlarms(),
  async openExactSettings() {
    const app = Constants.expoConfig?.android?.package;
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: app && `package:${app}`,
    });
  },
};
