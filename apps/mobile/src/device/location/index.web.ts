import { UserError } from '@/core/errors';
import { secondsNow, sharedSource } from '@/core/signal/source';
import type { Positions } from './types';

export const positions: Positions = sharedSource((onFix, onError) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) => {
      const { latitude, longitude, accuracy, speed, altitude, altitudeAccuracy } = coords;
      // Older browsers give NaN at rest.
      const heading = Number.isNaN(coords.heading) ? null : coords.heading;
      const times = { t: secondsNow(), measuredAtS: timestamp / 1000 };
      onFix({
        ...times,
        latitude,
        longitude,
        accuracy,
        speed,
        heading,
        altitude,
        altitudeAccuracy,
      });
    },
    (error) => {
      // After any other error the watch goes on, and the silence shows as waiting.
      if (error.code === error.PERMISSION_DENIED)
        onError?.(new UserError('Location access is off.'));
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
});
