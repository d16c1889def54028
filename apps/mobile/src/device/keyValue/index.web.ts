import { openDB, type IDBPDatabase } from 'idb';
import { askToKeepData, readWhetherKept } from './eviction.web';
import type { KeyValueStore } from './types';

type Schema = {
  records: { key: [string, string]; value: { kind: string; id: string; text: string } };
};

let opened: Promise<IDBPDatabase<Schema>> | undefined;

function database(): Promise<IDBPDatabase<Schema>> {
  if (!opened) void readWhetherKept();
  opened ??= openDB<Schema>('toolkit', 1, {
    upgrade(created) {
      created.createObjectStore('records', { keyPath: ['kind', 'id'] });
    },
  });
  return opened;
}

const keysOf = (kind: string): IDBKeyRange => IDBKeyRange.bound([kind], [kind, []]);

export const keyValue: KeyValueStore = {
  async entries(kind) {
    const rows = await (await database()).getAll('records', keysOf(kind));
    return rows.map(({ id, text }) => [id, text]);
  },
  async hasAny(kind) {
    return (await (await database()).getKey('records', keysOf(kind))) !== undefined;
  },
  async put(kind, entries, { flush } = {}) {
    const durability = flush ? 'strict' : 'default';
    const { store, done } = (await database()).transaction('records', 'readwrite', { durability });
    await Promise.all([...entries.map(([id, text]) => store.put({ kind, id, text })), done]);
    void askToKeepData();
  },
  async remove(kind, ids) {
    const { store, done } = (await database()).transaction('records', 'readwrite');
    await Promise.all([...ids.map((id) => store.delete([kind, id])), done]);
  },
};
