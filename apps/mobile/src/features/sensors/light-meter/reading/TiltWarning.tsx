import { useRef, useState, type ReactElement } from 'react';
import { degreesBetween, type Vector } from '@/core/signal/vector';
import { sensors } from '@/device/sensors';
import { useCapabilities } from '@/runtime/capabilities';
import { Hint } from '@/ui/display/states';
import { useSamples, useTick } from '../../kit/useSamples';

const FACE_UP: Vector = { x: 0, y: 0, z: 1 };
/** Under a lamp straight above, this much tilt loses 3% of the light. */
const MOST_DEGREES = 15;

export function TiltWarning(): ReactElement | null {
  const latest = useRef<Vector>(undefined);
  const [tilted, setTilted] = useState(false);
  useSamples(useCapabilities().accelerometer ? sensors.accelerometer : null, (sample) => {
    latest.current = sample;
  });
  useTick(2, () => setTilted(degreesBetween(latest.current ?? FACE_UP, FACE_UP) > MOST_DEGREES));
  return tilted ? (
    <Hint tone="caution" icon="phone-portrait-outline">
      Tilted: lay the phone flat, face up
    </Hint>
  ) : null;
}
