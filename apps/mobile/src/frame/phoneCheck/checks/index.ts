import { Platform } from 'react-native';
import { probes } from '@/device/capabilities';
import { loadLate } from '@/device/loadLate';
import type { Check, Defer } from '../runChecks';
import type { CheckedSensor } from './sensors';
import { checkFiles, checkRecords } from './storage';

const ios = Platform.OS === 'ios';

/** Each part loads only for its own check, so that a missing native module fails no other. */
const lazily =
  <Module>(load: () => Promise<Module>) =>
  (run: (module: Module, defer: Defer) => Promise<string>): Check['run'] =>
  async (defer) =>
    run(await loadLate(load), defer);

const ciphers = lazily(() => import('./ciphers'));
const link = lazily(() => import('./link'));
const media = lazily(() => import('./mediaServer'));
const sensors = lazily(() => import('./sensors'));
const place = lazily(() => import('./location'));
const camera = lazily(() => import('./camera'));
const pages = lazily(() => import('./hiddenPages'));
const sound = lazily(() => import('./sound'));
const documents = lazily(() => import('./pdf'));
const alert = lazily(() => import('@/device/alerts/trial'));

const sensor = (title: string, name: CheckedSensor): Check => ({
  title,
  exists: probes[name],
  run: sensors(({ checkSensor }, defer) => checkSensor(name, defer)),
});

export const CHECKS: Check[] = [
  { title: 'Records', run: checkRecords },
  { title: 'Files', run: checkFiles },
  { title: 'Keychain', run: ciphers(({ checkKeychain }, defer) => checkKeychain(defer)) },
  { title: 'SHA-256', run: ciphers(({ checkSha256 }) => checkSha256()) },
  { title: 'AES-GCM', run: ciphers(({ checkAesGcm }) => checkAesGcm()) },
  { title: 'scrypt', run: ciphers(({ checkScrypt }) => checkScrypt()) },
  { title: 'Pairing and transfer', run: link(({ checkTransfer }, defer) => checkTransfer(defer)) },
  {
    title: 'Discovery',
    permission: 'localNetwork',
    run: link(({ checkDiscovery }, defer) => checkDiscovery(defer)),
  },
  {
    title: 'Vault playback',
    exists: () => Platform.OS !== 'web',
    run: media(({ checkMediaServer }, defer) => checkMediaServer(defer)),
  },
  sensor('Accelerometer', 'accelerometer'),
  sensor('Gyroscope', 'gyroscope'),
  sensor('Magnetometer', 'magnetometer'),
  sensor('Light sensor', 'light'),
  { ...sensor('Barometer', 'barometer'), permission: ios ? 'activity' : undefined },
  sensor('Thermometer', 'thermometer'),
  sensor('Hygrometer', 'hygrometer'),
  {
    title: 'Location',
    exists: probes.location,
    permission: 'location',
    run: place(({ checkLocation }, defer) => checkLocation(defer)),
  },
  {
    title: 'Camera',
    exists: probes.camera,
    permission: 'camera',
    run: camera(({ checkCamera }, defer) => checkCamera(defer)),
  },
  { title: 'Code reader', run: pages(({ checkCodeReader }) => checkCodeReader()) },
  { title: 'Text recognition', run: pages(({ checkTextReader }) => checkTextReader()) },
  {
    title: 'Microphone',
    exists: probes.microphone,
    permission: 'microphone',
    run: sound(({ checkMicrophone }, defer) => checkMicrophone(defer)),
  },
  {
    title: 'Call audio',
    exists: probes.microphone,
    permission: 'microphone',
    run: sound(({ checkCallAudio }, defer) => checkCallAudio(defer)),
  },
  { title: 'PDF', run: documents(({ checkPdf }, defer) => checkPdf(defer)) },
  {
    title: 'Alert',
    permission: 'notifications',
    run: alert(({ tryAlert }, defer) => tryAlert(defer)),
  },
];
