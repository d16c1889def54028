import {
  Accuracy,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';
import { UserError } from '@/core/errors';
import { secondsNow, sharedSource } from '@/core/signal/source';
import { FIX_LASTS_S, type Fix, type Positions } from './types';

/** Android sends 0 for an unknown speed, so 0 is believed only of a fix as sharp as a satellite's. */
const SATELLITE_ACCURACY_M = 15;

const positive = (value: number | null): number | null => (value && value > 0 ? value : null);

// iOS marks what it does not know with a negative speed, heading or accuracy; Android, with zeros.
function toFix({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, speed, altitude } = coords;
  const android = Platform.OS === 'android';
  const accuracy = positive(coords.accuracy);
  const altitudeAccuracy = positive(coords.altitudeAccuracy);
  const still = speed === 0 && (!android || (accuracy ?? Infinity) <= SATELLITE_ACCURACY_M);
  return {
    t: secondsNow(),
    latitude,
    longitude,
    accuracy,
    speed: still ? 0 : positive(speed),
    heading: positive(coords.heading),
    measuredAtS: timestamp / 1000,
    altitude: altitudeAccuracy !== null || (android && altitude !== 0) ? altitude : null,
    altitudeAccuracy,
  };
}

export const positions: Positions = sharedSource((onFix, onError) => {
  const fail = (cause?: unknown): void =>
    onError?.(new UserError('Location is off. Turn it on in the phone’s settings.', { cause }));
  // With location switched off, Android's watch starts all the same and stays silent.
  hasServicesEnabledAsync().then((on) => on || fail(), fail);
  let opening = true;
  const watching = watchPositionAsync(
    // Android's own dialog would ask for network location, which a phone offline cannot use.
    {
      accuracy: Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    ({ coords, timestamp }) => {
      // Only the first may come from a cache. The age of later ones would just test the clock.
      const cached = opening && Date.now() - timestamp > FIX_LASTS_S * 1000;
      opening = false;
      if (!cached && (coords.accuracy ?? 0) >= 0) onFix(toFix({ coords, timestamp }));
    },
    fail,
  ).catch(fail);
  return () => void watching.then((watch) => watch?.remove());
});
