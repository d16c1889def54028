import type { FileEntry } from '../files/types';

export type RawSensor = 'temperature' | 'humidity' | 'stepCounter';
export type RangedSensor = 'accelerometer' | 'gyroscope' | 'magnetometer' | 'light';

export interface HardwareFeatures {
  camera: boolean;
  torch: boolean;
  microphone: boolean;
  location: boolean;
  infrared: boolean;
  thermometer: boolean;
  hygrometer: boolean;
}

export interface NetworkAddress {
  /** The interface's name, such as `wlan0`, `ap0`, `en0` or `bridge100`. */
  name: string;
  /** IPv4, dotted. */
  address: string;
}

export interface RawSensorEvent {
  sensor: RawSensor;
  /** °C, percent, or steps since the phone started. */
  value: number;
  /** Seconds since the phone started. */
  timestamp: number;
}

/** The native functions of `modules/hardware`, name for name. */
export interface HardwareModule {
  features: () => HardwareFeatures;
  /** XORs each word with the key, in place. */
  xorWords: (words: Int32Array, key: number) => void;
  /** Every interface that is up, but for loopback. */
  networkAddresses: () => NetworkAddress[];
  /** The first call raises iOS's question, and it gives false until that is answered with Allow. */
  mayUseLocalNetwork: (bonjourType: string) => Promise<boolean>;
  /** The largest value that a sensor reports, in m/s², rad/s, µT or lx. Null where the OS does not say. */
  sensorRange: (sensor: RangedSensor) => number | null;
  startSensor: (sensor: RawSensor) => void;
  stopSensor: (sensor: RawSensor) => void;
  /** Android only: how many times the phone has started, and when it last did, in epoch ms. */
  currentBoot: () => { boot: number; bootedAt: number };
  /**
   * Android only: sees that the step counter is noted every quarter of an hour, even with the app
   * closed, and gives the notes so far as lines of `boot,bootedAt,at,count`, oldest first.
   */
  keepStepLog: () => Promise<string>;
  addListener: (
    event: 'onSensor',
    listener: (event: RawSensorEvent) => void,
  ) => { remove: () => void };
  /** `pattern` alternates on and off, in microseconds. */
  transmitInfrared: (carrierHz: number, pattern: number[]) => Promise<void>;
  /** Layout points in one inch of the screen, as the system claims. Null where unknown. */
  pointsPerInch: () => Promise<number | null>;
  setTorch: (on: boolean) => Promise<void>;
  /** Android only: takes the screen's sides from the system's back gesture, or gives them back. */
  claimEdges: (claimed: boolean) => Promise<void>;
  canScheduleExactAlarms: () => boolean;
  /** Writes speech as a WAV file with an offline voice. `rate` is 1 at normal speed. */
  speakToFile: (
    text: string,
    voiceId: string | null,
    rate: number,
    fileUri: string,
  ) => Promise<void>;
  /** Keeps a file or folder out of iOS backups. Android backs nothing up. */
  excludeFromBackup: (fileUri: string) => void;
  /** Resolves once these files' bytes, and these folders' entries, would outlast a power cut. */
  flushToDisk: (fileUris: string[]) => Promise<void>;
  /** Makes these the only picked Android documents, up to 100, that stay readable after a restart. */
  keepAccessTo: (documentUris: string[]) => Promise<void>;
  /** Android only: what a picked folder, or a folder inside one, holds. */
  listDocuments: (folderUri: string) => Promise<(FileEntry & { uri: string })[]>;
  /** Android only: copies a file into such a folder, naming it once whole. Resolves to its URI. */
  saveDocument: (folderUri: string, name: string, fileUri: string) => Promise<string>;
  /** Android only: renames a document in such a folder, and flushes it. Resolves to its new URI. */
  renameDocument: (documentUri: string, name: string) => Promise<string>;
  /**
   * Resolves to a URI from which a document can be read in ranges. Android copies one that arrives
   * as a stream to `copyUri`; iOS downloads one that is only in the cloud.
   */
  makeSeekable: (uri: string, copyUri: string) => Promise<string>;
  /** False where the OS does not allow it. */
  setModifiedTime: (fileUri: string, epochMs: number) => boolean;
}
