import { useEffect, useState } from 'react';
import { VectorLowPass } from '@/core/signal/lowPass';
import { sensors } from '@/device/sensors';
import { notifyError } from '@/ui/notices';
import { useActive } from '@/ui/hooks/useActive';
import { elevationOf } from './sighting';

/** Low enough to take out tremor, and the jolt of the tap that marks a point. */
const CORNER_HZ = 1.5;
const SHOW_EVERY_S = 0.1;

/** The camera's angle above the horizon in degrees, or null until the sensor has spoken. */
export function useElevation(): number | null {
  const active = useActive();
  const [elevation, setElevation] = useState<number | null>(null);
  useEffect(() => {
    if (!active) return undefined;
    const filter = new VectorLowPass(CORNER_HZ);
    let shownAt = -Infinity;
    return sensors.accelerometer.subscribe((sample) => {
      const up = filter.next(sample.t, sample);
      if (sample.t - shownAt < SHOW_EVERY_S) return;
      shownAt = sample.t;
      setElevation(elevationOf(up));
    }, notifyError);
  }, [active]);
  return elevation;
}
