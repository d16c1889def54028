import { DeviceEventEmitter, Platform } from 'react-native';

const listening = { addListener: jest.fn(), removeListeners: jest.fn() };
const IOS_LIMIT = 64;

/** What the system holds, by identifier. */
export const pendingAlerts = new Map<string, any>();
export const shownAlerts = new Map<string, any>();
let lastResponse = null;

/** Stand-ins for expo-notifications' native modules. */
export const nativeAlerts = {
  permissions: {
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  scheduler: {
    getAllScheduledNotificationsAsync: async () => [...pendingAlerts.values()],
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
      const ios = Platform.OS === 'ios';
      if (ios && trigger.timestamp <= Date.now())
        throw new Error('time interval must be greater than 0');
      if (trigger.type === 'channel') {
        shownAlerts.set(identifier, { date: Date.now(), request: { identifier, content } });
        return identifier;
      }
      // iOS drops what is over its limit without a word.
      if (!ios || pendingAlerts.size < IOS_LIMIT || pendingAlerts.has(identifier)) {
        pendingAlerts.set(identifier, { identifier, content, trigger });
      }
      return identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => void pendingAlerts.delete(identifier),
  },
  presenter: {
    getPresentedNotificationsAsync: async () => [...shownAlerts.values()],
    dismissNotificationAsync: async (identifier) => void shownAlerts.delete(identifier),
  },
  channels: { setNotificationChannelAsync: jest.fn(async () => null) },
  categories: {
    setNotificationCategoryAsync: jest.fn(async (identifier, actions) => ({ identifier, actions })),
  },
  handler: { ...listening, handleNotificationAsync: jest.fn() },
  emitter: {
    ...listening,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
  },
};

export function deliverAlert(identifier: string) {
  shownAlerts.set(identifier, { date: Date.now(), request: pendingAlerts.get(identifier) });
  pendingAlerts.delete(identifier);
}

export function tapAlert(identifier: string, actionIdentifier = 'default') {
  lastResponse = { notification: shownAlerts.get(identifier), actionIdentifier };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', lastResponse);
}
