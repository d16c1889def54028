import { EventEmitter } from 'node:events';

const events = new EventEmitter();
const addListener = (name, listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};

const watches = new Set<number>();

/** Stands in for expo-location's native module. `emit` takes what the Kotlin or Swift would send. */
export const nativeLocation = {
  watches,
  addListener,
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionImplAsync: jest.fn(async (watchId) => void watches.add(watchId)),
  removeWatchAsync: async (watchId) => void watches.delete(watchId),
  emit(coords, timestamp = Date.now()) {
    for (const watchId of watches) {
      events.emit('Expo.locationChanged', { watchId, location: { coords, timestamp } });
    }
  },
};

/** Stands in for expo-sensors' pedometer, of which only iOS's history is used. */
export const nativePedometer = {
  addListener,
  isAvailableAsync: async () => true,
  getStepCountAsync: jest.fn(async (_from, _to) => ({ steps: 0 })),
  emit: () => events.emit('Exponent.pedometerUpdate', { steps: 1 }),
};
