import { Signal } from '@toolkit/link/observable';
import { isDiskFull } from '@/core/errors';
import { keyValue } from '@/device/keyValue';
import { report } from '@/device/report';
import { encodeRecord, decodeRecord, type Format } from './versionedRecord';

export interface RecordsView<T> {
  status: 'loading' | 'ready' | 'failed';
  records: readonly T[];
  /** How many stored records could not be read. They are kept as they are. */
  damaged: number;
}

export interface RecordKind<T> extends Format<T> {
  kind: string;
  /** The order of `records`. */
  order?: (a: T, b: T) => number;
  /** The files and folders that are deleted, backed up and restored with a record. */
  files?: (record: T) => string[];
  /** Each save waits for the disk. For what another device is told has arrived. */
  flush?: boolean;
}

/** All records of one kind: one key each on disk, and one copy in memory once loaded. */
export class RecordSet<T extends { id: string }> {
  private readonly byId = new Map<string, T>();
  private readonly unreadable = new Map<string, string>();
  private readonly changes = new Signal();
  private status: RecordsView<T>['status'] = 'loading';
  private loading?: Promise<void>;
  private cached?: RecordsView<T>;

  constructor(readonly format: RecordKind<T>) {}

  readonly load = (): Promise<void> => {
    this.loading ??= keyValue.entries(this.format.kind).then(
      (entries) => {
        for (const [id, text] of entries) this.admit(id, text);
        this.changed('ready');
      },
      (error: unknown) => {
        this.loading = undefined;
        this.changed('failed');
        throw error;
      },
    );
    return this.loading;
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.load().catch(report);
    return this.changes.subscribe(listener);
  };

  /** Built only when asked for, so that a save costs the same however many records there are. */
  readonly view = (): RecordsView<T> => {
    const { order } = this.format;
    this.cached ??= {
      status: this.status,
      records: order ? [...this.byId.values()].sort(order) : [...this.byId.values()],
      damaged: this.unreadable.size,
    };
    return this.cached;
  };

  /** What is in memory: undefined while loading, and null when there is no such record. */
  peek(id: string): T | null | undefined {
    return this.status === 'loading' ? undefined : (this.byId.get(id) ?? null);
  }

  /** What is stored of the records that could not be read. */
  damagedTexts(): string[] {
    return [...this.unreadable.values()];
  }

  /** Without loading them. */
  isAnyStored(): Promise<boolean> {
    return keyValue.hasAny(this.format.kind);
  }

  async all(): Promise<readonly T[]> {
    await this.load();
    return this.view().records;
  }

  async get(id: string): Promise<T | undefined> {
    await this.load();
    return this.byId.get(id);
  }

  /** Resolves once stored. If it rejects, nothing has changed. */
  put(...records: T[]): Promise<void> {
    return this.putAll(records);
  }

  /** For more records than a call can take arguments. */
  async putAll(records: readonly T[]): Promise<void> {
    const { kind, flush } = this.format;
    const entries = records.map((record): [string, string] => [
      record.id,
      encodeRecord(this.format, record),
    ]);
    await this.load();
    for (const [id] of entries) {
      const text = this.unreadable.get(id);
      if (text !== undefined)
        await keyValue.put(`${kind}.damaged`, [[`${id}.${Date.now()}`, text]]);
    }
    await keyValue.put(kind, entries, { flush });
    for (const record of records) {
      this.byId.set(record.id, record);
      this.unreadable.delete(record.id);
    }
    this.changed('ready');
  }

  /** For a change that can be worked out again: with storage full, it holds until the app closes. */
  async putEvenIfFull(record: T): Promise<void> {
    await this.put(record).catch((error: unknown) => {
      if (!isDiskFull(error)) throw error;
      this.byId.set(record.id, record);
      this.changed('ready');
    });
  }

  remove(...ids: string[]): Promise<void> {
    return this.removeAll(ids);
  }

  async removeAll(ids: string[]): Promise<void> {
    await this.load();
    await keyValue.remove(this.format.kind, ids);
    for (const id of ids) this.byId.delete(id);
    this.changed('ready');
  }

  private admit(id: string, text: string): void {
    try {
      this.byId.set(id, decodeRecord(this.format, text));
    } catch (error) {
      if (this.unreadable.size === 0) report(error);
      this.unreadable.set(id, text);
    }
  }

  private changed(status: RecordsView<T>['status']): void {
    this.status = status;
    this.cached = undefined;
    this.changes.emit();
  }
}

export type AnyRecordSet = RecordSet<{ id: string }>;

export function defineRecords<T extends { id: string }>(format: RecordKind<T>): RecordSet<T> {
  return new RecordSet(format);
}
