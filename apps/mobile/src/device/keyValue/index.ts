import { MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';
import { StorageFull } from '@/core/errors';
import { recordsFolder, uriUnder } from '../files/native';
import { hardware } from '../hardware';
import { report } from '../report';
import type { KeyValueStore } from './types';

// The library keeps a marker of its own among an instance's keys.
const PREFIX = 'r:';
const instances = new Map<string, MMKVInstance>();

const instanceIdOf = (kind: string): string => `records.${kind}`;

function instanceFor(kind: string): MMKVInstance {
  const instance =
    instances.get(kind) ??
    // Its index is rewritten whole at each new key, so saving would slow as records grow.
    new MMKVLoader().withInstanceID(instanceIdOf(kind)).disableIndexing().initialize();
  instances.set(kind, instance);
  return instance;
}

async function keysOf(kind: string): Promise<string[]> {
  const keys = (await instanceFor(kind).indexer.getKeys()) ?? [];
  return keys.filter((key) => key.startsWith(PREFIX));
}

/** MMKV maps two files into memory, and the library does not pass on its `sync`. */
async function flushInstance(kind: string): Promise<void> {
  const uri = uriUnder(recordsFolder(), instanceIdOf(kind));
  await hardware().flushToDisk([uri, `${uri}.crc`]);
}

export const keyValue: KeyValueStore = {
  async entries(kind) {
    const instance = instanceFor(kind);
    const keys = await keysOf(kind);
    return keys.map((key) => [key.slice(PREFIX.length), instance.getString(key) ?? '']);
  },
  hasAny: async (kind) => (await keysOf(kind)).length > 0,
  async put(kind, entries, { flush } = {}) {
    const instance = instanceFor(kind);
    for (const [id, text] of entries) {
      instance.setString(PREFIX + id, text);
      // The native side answers true even when MMKV could not grow its file.
      if (instance.getString(PREFIX + id) !== text) {
        throw new StorageFull('It could not be saved. Free some storage and try again.');
      }
    }
    if (flush) await flushInstance(kind).catch(report);
  },
  async remove(kind, ids) {
    for (const id of ids) instanceFor(kind).removeItem(PREFIX + id);
  },
};
