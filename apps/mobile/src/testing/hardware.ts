import { Platform } from 'react-native';

const android = Platform.OS === 'android';
const listeners = new Set<(event) => void>();

export const FREE_ONCE_PURGED = 48e9;

/** Stands in for `modules/hardware`: a well-equipped Android phone, or an iPhone. */
export const fakeHardware = {
  features: jest.fn(() => ({
    camera: true,
    torch: true,
    microphone: true,
    location: true,
    infrared: android,
    thermometer: android,
    hygrometer: android,
  })),
  networkAddresses: jest.fn(() => [{ name: android ? 'wlan0' : 'en0', address: '127.0.0.1' }]),
  mayUseLocalNetwork: jest.fn(async () => true),
  sensorRange: jest.fn(() => null),
  startSensor: jest.fn(),
  stopSensor: jest.fn(),
  currentBoot: jest.fn(() => ({ boot: 1, bootedAt: 0 })),
  keepStepLog: jest.fn(async () => ''),
  addListener: (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  transmitInfrared: jest.fn(async () => undefined),
  pointsPerInch: jest.fn(async () => null),
  setTorch: jest.fn(async () => undefined),
  claimEdges: jest.fn(async () => undefined),
  canScheduleExactAlarms: jest.fn(() => true),
  speakToFile: jest.fn(async () => undefined),
  excludeFromBackup: jest.fn(),
  flushToDisk: jest.fn(async () => undefined),
  keepAccessTo: jest.fn(async (_documentUris) => undefined),
  listDocuments: jest.fn(async () => []),
  saveDocument: jest.fn(async (folderUri, name) => `${folderUri}/${encodeURIComponent(name)}`),
  renameDocument: jest.fn(async (documentUri, _name) => documentUri),
  makeSeekable: jest.fn(async (uri, _copyUri) => uri),
  setModifiedTime: jest.fn(() => true),
};

export const emitHardwareSensor = (event) => listeners.forEach((listener) => listener(event));
