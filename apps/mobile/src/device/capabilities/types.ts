export type Capability =
  | 'accelerometer'
  | 'gyroscope'
  | 'magnetometer'
  | 'light'
  | 'barometer'
  | 'thermometer'
  | 'hygrometer'
  | 'stepCounter'
  | 'location'
  | 'camera'
  | 'cameraExposure'
  | 'microphone'
  | 'torch'
  | 'infrared'
  | 'screenRecording'
  | 'speechSynthesis';

/** Each says whether the device has the thing, and asks the user nothing. */
export type CapabilityProbes = Record<Capability, () => boolean | Promise<boolean>>;
