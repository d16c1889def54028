/** The browser's Generic Sensor API. Each class sets only its own readings. */
export interface GenericSensor {
  /** In milliseconds. */
  timestamp: number;
  x: number;
  y: number;
  z: number;
  illuminance: number;
  onactivate: (() => void) | null;
  onreading: (() => void) | null;
  onerror: (() => void) | null;
  start: () => void;
  stop: () => void;
}

type SensorClass = new (options: { frequency?: number }) => GenericSensor;

/** Null where the browser lacks the class. */
export function createSensor(className: string, frequency?: number): GenericSensor | null {
  const Sensor = (window as unknown as Record<string, SensorClass | undefined>)[className];
  return Sensor ? new Sensor({ frequency }) : null;
}
