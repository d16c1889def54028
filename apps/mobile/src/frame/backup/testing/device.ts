import { randomBytes, scryptSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { testCipher } from '@toolkit/link/testing/cipher';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';
import { secrets } from '@/device/secrets';
import { createKey, keyFromPassword } from '@/features/office/vault/keyring';
import { OpenVault } from '@/features/office/vault/OpenVault';
import { rereadPreferences, storedPreferences } from '@/records/preferences';
import { recordSetsOf } from '@/records/storedData';
import { memorySource, storedBytes } from '@/testing/memory/files';
import { storedText } from '@/testing/memory/keyValue';
import { restoreRecords, SAMPLE_FORMATS, samplePath } from '@/testing/storedSamples';
import { declaredRecordSets, storedData } from '../../storedData';
import { backUp } from '../backUp';
import { openBackup, restore } from '../restore/restore';
import { takeSnapshot } from '../snapshot';

jest.mock('@/device/secrets', () => require('@/device/secrets/index.web'));
jest.mock('@/device/deviceName', () => ({ systemDeviceName: () => 'Old phone' }));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/features/office/reminders/alertSchedule', () => ({
  updateAlerts: jest.fn(async () => {}),
}));

export const VAULT_PASSWORD = 'vault password';

/** With no slow derivation, and no other thread for virtual time to run ahead of. */
export function useQuickCryptography() {
  // The vault zeroes a key once it has been imported.
  secrets.cipher = { ...testCipher, importKey: (key) => testCipher.importKey(Buffer.from(key)) };
  secrets.deriveKey = async (password, salt) => scryptSync(password, salt, 32, { N: 2 });
}

/** All that the device holds, as it would be found after a kill. */
export const storage = () => ({
  bytes: new Map(storedBytes),
  text: new Map(
    [...storedText]
      .filter(([, kind]) => kind.size > 0)
      .map(([name, kind]) => [name, new Map(kind)]),
  ),
});

/** Starts the app on that storage, or on an empty device. */
export async function launch({ bytes, text } = { bytes: new Map(), text: new Map() }) {
  storedBytes.clear();
  storedText.clear();
  for (const [path, content] of bytes) if (!path.startsWith('tmp/')) storedBytes.set(path, content);
  for (const [name, kind] of text) storedText.set(name, new Map(kind));
  const unloaded = { status: 'loading', loading: undefined, cached: undefined };
  for (const set of await declaredRecordSets())
    Object.assign(set, unloaded, { byId: new Map(), unreadable: new Map() });
  await storedPreferences.load();
  rereadPreferences();
}

export async function addToVault(key: Uint8Array, name: string, content: Uint8Array | string) {
  return (await OpenVault.open(key)).add(memorySource(name, content), Buffer.from('thumbnail'));
}

export async function vaultContents(password: string) {
  const vault = await OpenVault.open(await keyFromPassword(password));
  const found = {};
  for (const { id, originalName } of vault.items()) {
    const { file } = await vault.decrypt(id);
    found[originalName] = await secrets.cipher.sha256(await file.read(0, file.size));
  }
  await vault.lock();
  return { ...found, ...(vault.damaged > 0 && { damaged: vault.damaged }) };
}

/** An empty device gets the samples of each declared kind, with files, and a file in each folder. */
export async function fillDevice(videoBytes = 3000) {
  await launch();
  for (const set of await declaredRecordSets()) {
    const { kind } = set.format;
    for (const format of SAMPLE_FORMATS) {
      if (existsSync(samplePath(`records/${kind}.json`, format)))
        await restoreRecords(kind, format);
    }
  }
  await launch(storage());
  for (const set of await declaredRecordSets()) {
    for (const path of (await set.all()).flatMap((record) => set.format.files?.(record) ?? [])) {
      const paths = /\.\w+$/.test(path) ? [path] : [`${path}/empty`, `${path}/é 1/two.bin`];
      const size = path.endsWith('.mp4') ? videoBytes : 700;
      for (const each of paths)
        await files.write(each, randomBytes(each.endsWith('empty') ? 0 : size));
    }
  }
  for (const { folders = [], preferences = [] } of storedData) {
    for (const folder of folders)
      if (!['vault', 'tmp'].includes(folder)) await files.write(`${folder}/loose.bin`, folder);
    for (const id of preferences) await storedPreferences.put({ id, value: 'of this device' });
  }
  await addToVault(await createKey(VAULT_PASSWORD), 'private.mp4', randomBytes(videoBytes));
}

/** Every record and file that is declared as that owner's, by kind and id or by path. */
export async function dataOf(owner: 'user' | 'device') {
  const found = new Map();
  const ofDevice = storedData.flatMap(({ preferences = [] }) => preferences);
  for (const store of storedData) {
    for (const set of await recordSetsOf(store)) {
      for (const record of await set.all()) {
        const whose =
          set.format.kind === 'preference' && ofDevice.includes(record.id) ? 'device' : store.owner;
        // These two fields name a place or a counter on one phone.
        const { counted, location, ...rest } = record as any;
        const stored = location?.startsWith?.('store:') && location;
        if (whose === owner)
          found.set(`${set.format.kind} ${record.id}`, { ...rest, ...(stored && { location }) });
      }
    }
    for (const [path, bytes] of storedBytes) {
      if (store.owner === owner && store.folders?.includes(path.split('/')[0]))
        found.set(path, await secrets.cipher.sha256(bytes));
    }
  }
  return found;
}

export const makeBackup = async (password?: string) =>
  backUp(await takeSnapshot({ vaultPassword: VAULT_PASSWORD }), { password });

export async function restoreFrom(file, { password = undefined, ...choices } = {} as any) {
  const counts = await restore(await openBackup(file, password), choices);
  const total = (outcome) => counts.reduce((sum, tool) => sum + tool[outcome], 0);
  return { added: total('added'), both: total('both'), damaged: total('damaged') };
}

/** Lets that many writes through. What is stored at the first to fail is what a kill there would leave. */
export function fillDiskAfter(writes: number) {
  const disk = { atThatMoment: undefined };
  for (const [store, name] of [
    [files, 'append'],
    [files, 'write'],
    [files, 'move'],
    [keyValue, 'put'],
  ] as any[]) {
    const real = store[name];
    jest.spyOn(store, name).mockImplementation(async (...args) => {
      // The count of the vault's tries has a test of its own.
      if (args[0] === 'secret' || writes-- > 0) return real(...args);
      disk.atThatMoment ??= storage();
      throw new Error('ENOSPC');
    });
  }
  return disk;
}

export async function expectEachWholeOrAbsent(whole: Map<string, unknown>) {
  const now = await dataOf('user');
  expect([...now]).toEqual([...now.keys()].map((key) => [key, whole.get(key)]));
  for (const set of await declaredRecordSets()) {
    for (const owned of (await set.all()).flatMap((record) => set.format.files?.(record) ?? [])) {
      expect(
        [...whole.keys()].filter((key) => `${key}/`.startsWith(`${owned}/`) && !now.has(key)),
      ).toEqual([]);
    }
  }
}
