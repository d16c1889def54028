import { RecordSet } from './recordSet';

export type AnyRecordSet = RecordSet<{ id: string }>;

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
  /** Only a device's need declaring: every other preference is the user's. */
  preferences?: string[];
}

export async function recordSetsOf({ records }: StoredData): Promise<AnyRecordSet[]> {
  const exported: unknown[] = Object.values((await records?.()) ?? {});
  return exported.filter((value): value is AnyRecordSet => value instanceof RecordSet);
}
