import type { SensorSource, VectorSample } from '@/core/signal/source';

/** Axes are the phone's in portrait: x to the right, y to the top, z out of the screen. */
export interface Sensors {
  /** In g, with gravity: z is +1 lying face up, and all are 0 in free fall. */
  accelerometer: SensorSource<VectorSample>;
  /** In rad/s, positive anticlockwise about each axis. */
  gyroscope: SensorSource<VectorSample>;
  /** In µT, less the phone's own field as the OS estimates it. */
  magnetometer: SensorSource<VectorSample>;
  /** In µT, with the phone's own field, and never shifted by the OS. */
  rawMagnetometer: SensorSource<VectorSample>;
  /** In lux. */
  light: SensorSource;
  /** In hPa. */
  barometer: SensorSource;
  /** In °C. */
  thermometer: SensorSource;
  /** In percent. */
  hygrometer: SensorSource;
}
