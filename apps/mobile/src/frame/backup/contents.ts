import type { Step } from '@toolkit/backup/chunks';
import { VAULT_FOLDER, type Entry } from '@toolkit/backup/layout';
import type { Wrapping } from '@toolkit/backup/sealing';
import { checkpoint, type Job } from '@/core/async';
import { storedPreferences } from '@/records/preferences';
import type { AnyRecordSet } from '@/records/recordSet';
import { recordSetsOf, type KindRules, type StoredData } from '@/records/storedData';
import { totalSize, withParents } from '@/records/storedFiles';
import { storedData } from '../storedData';

export type StoredRecord = { id: string };

export interface KindData {
  set: AnyRecordSet;
  rules: KindRules<StoredRecord>;
  records: readonly StoredRecord[];
}

/** Named by its path in the private folder. */
export interface DataFile extends Entry {
  /** Given where that is quicker than reading the file, as on another phone. */
  digest?: () => Promise<string>;
}

/** All of one declaration's data: on this device, in a backup, or on another phone. */
export interface ToolData {
  store: StoredData;
  kinds: KindData[];
  files: DataFile[];
}

export interface Contents {
  createdAt: number;
  deviceName: string;
  tools: ToolData[];
  /** Present whenever the vault's files are. */
  vaultKey?: Wrapping;
}

export interface ToolSummary {
  title: string;
  items: number;
  bytes: number;
  isVault: boolean;
}

export const usersData = storedData.filter(({ owner }) => owner === 'user');

const devicePreferences = new Set(
  storedData.flatMap(({ owner, preferences = [] }) => (owner === 'device' ? preferences : [])),
);

export const belongsToUser = (set: AnyRecordSet, { id }: StoredRecord): boolean =>
  set.format.kind !== storedPreferences.format.kind || !devicePreferences.has(id);

export const isVault = ({ store }: ToolData): boolean => store.folders?.[0] === VAULT_FOLDER;

export const hasData = ({ kinds, files }: ToolData): boolean =>
  files.length > 0 || kinds.some(({ records }) => records.length > 0);

/** In the order of restoring: those that have rules come first, as listed. */
export async function kindsOf(store: StoredData): Promise<Omit<KindData, 'records'>[]> {
  const rules = new Map((await store.rules?.())?.default.kinds);
  const sets = new Map((await recordSetsOf(store)).map((set) => [set.format.kind, set]));
  return [...new Set([...rules.keys(), ...sets.keys()])].flatMap((kind) => {
    const set = sets.get(kind);
    return set ? { set, rules: rules.get(kind) ?? {} } : [];
  });
}

export const pathsOf = (set: AnyRecordSet, record: StoredRecord): string[] =>
  set.format.files?.(record) ?? [];

/** The files at or under each path that a record names, and those that no record names. */
export function sortFiles({ kinds, files }: ToolData): {
  byPath: Map<string, DataFile[]>;
  loose: DataFile[];
} {
  const byPath = new Map<string, DataFile[]>();
  for (const { set, records } of kinds.filter(({ set }) => set.format.files)) {
    for (const path of records.flatMap((record) => pathsOf(set, record))) byPath.set(path, []);
  }
  const loose: DataFile[] = [];
  for (const file of files) {
    const owners = withParents(file.name).filter((path) => byPath.has(path));
    for (const path of owners) byPath.get(path)?.push(file);
    if (owners.length === 0) loose.push(file);
  }
  return { byPath, loose };
}

/** Roughly, and without making one text of them all. */
export const sizeOfRecords = (records: readonly StoredRecord[]): number =>
  records.reduce((sum, record) => sum + JSON.stringify(record).length, 0);

export function summaryOf(tool: ToolData): ToolSummary {
  const records = tool.kinds.flatMap((kind) => kind.records);
  return {
    title: tool.store.title,
    items: records.length + sortFiles(tool).loose.length,
    bytes: sizeOfRecords(records) + totalSize(tool.files),
    isVault: isVault(tool),
  };
}

/** Turns bytes done into a job's progress from `from` to `to`. */
export function stepsOf(job: Job, totalBytes: number, from: number, to: number): Step {
  let done = 0;
  return (bytes) => {
    done += bytes;
    return checkpoint(job, from + (to - from) * Math.min(1, done / (totalBytes || 1)));
  };
}
