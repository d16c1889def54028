import { RecordSet, type AnyRecordSet } from './recordSet';

/** What backup and restore must do otherwise than by default, for one kind of record. */
export interface KindRules<T> {
  /** Drops or renews what made sense only on the device that a record comes from. */
  arriving?: (record: T) => T;
  /** What counts when two versions are compared, where the app changes the rest by itself. */
  compared?: (record: T) => unknown;
  /** Makes one record of two versions, where keeping both would be wrong, as for a counter. */
  combine?: (here: T, arriving: T) => T;
  /** Sets a second version apart, once it has its own id and files, and a marked name. */
  copy?: (record: T) => T;
  /** A file that shows the record to someone who opens the backup without the app. */
  readable?: (record: T) => { name: string; text: string };
}

export interface BackupRules {
  /** Made with `rulesFor`. */
  kinds?: [kind: string, rules: KindRules<{ id: string }>][];
  /** Runs after a restore from a backup or from Recently deleted, even one that failed half-way. */
  afterRestore?: () => Promise<void>;
}

export function rulesFor<T extends { id: string }>(
  set: RecordSet<T>,
  rules: KindRules<T>,
): [string, KindRules<{ id: string }>] {
  return [set.format.kind, rules as unknown as KindRules<{ id: string }>];
}

/** Something that a tool keeps on the device. Tools that share data share its declaration. */
export interface StoredData {
  /** As Settings names it. */
  title: string;
  /** The user's data moves to a new phone. A device's, such as a calibration or a cache, stays. */
  owner: 'user' | 'device';
  /** Imports a `*.records` file, and so declares each kind of record that it exports. */
  records?: () => Promise<object>;
  /** At the top of the app's private folder. */
  folders?: string[];
  /** Paths inside the user's folders that the app can make again, such as thumbnails. */
  caches?: RegExp;
  /** Only a device's need declaring: every other preference is the user's. */
  preferences?: string[];
  rules?: () => Promise<{ default: BackupRules }>;
}

export async function recordSetsOf({ records }: StoredData): Promise<AnyRecordSet[]> {
  const exported: unknown[] = Object.values((await records?.()) ?? {});
  return exported.filter((value): value is AnyRecordSet => value instanceof RecordSet);
}
