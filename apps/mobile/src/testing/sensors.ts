function fakeSensor() {
  const listeners = new Set<(event) => void>();
  return {
    listeners,
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    listenerCount: () => listeners.size,
    setUpdateInterval: jest.fn(),
    isAvailableAsync: jest.fn(async () => true),
  };
}

/** Stand in for expo-sensors' native modules. `emit` takes what the Kotlin or Swift would send. */
export const nativeSensors = {
  accelerometer: fakeSensor(),
  gyroscope: fakeSensor(),
  magnetometer: fakeSensor(),
  magnetometerUncalibrated: fakeSensor(),
  barometer: fakeSensor(),
  light: fakeSensor(),
};
