import { eachChunk, readWhole } from '@toolkit/backup/chunks';
import { FormatError } from '@toolkit/backup/errors';
import {
  FILES,
  FORMAT,
  LARGEST_JSON,
  MANIFEST,
  RECORDS,
  VAULT_KEY,
  type Entry,
} from '@toolkit/backup/layout';
import { WrappingSchema } from '@toolkit/backup/sealing';
import { parseJson } from '@toolkit/backup/text';
import { safeRelativePath } from '@toolkit/link/fileNames';
import * as v from 'valibot';
import { checkpoint, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import type { AnyRecordSet } from '@/records/recordSet';
import type { StoredData } from '@/records/storedData';
import { totalSize } from '@/records/storedFiles';
import { decodeRecord, LaterRecord } from '@/records/versionedRecord';
import { declaredRecordSets, storedData } from '../../storedData';
import {
  belongsToUser,
  hasData,
  isVault,
  kindsOf,
  pathsOf,
  usersData,
  type Contents,
  type DataFile,
  type KindData,
  type StoredRecord,
  type ToolData,
} from '../contents';

/** Records are held in memory, in a restore as in their tools. */
const MOST_RECORD_BYTES = 500e6;

const ManifestSchema = v.object({
  createdAt: v.pipe(v.number(), v.minValue(0), v.maxValue(1e14)),
  deviceName: v.string(),
});

const entryNameOf = ({ format }: AnyRecordSet): string => `${RECORDS}${format.kind}.jsonl`;
const foldersOf = (stores: StoredData[]): string[] => stores.flatMap(({ folders = [] }) => folders);
const deviceFolders = foldersOf(storedData.filter(({ owner }) => owner === 'device'));

/** The top folder of a path that cannot lead out of it. */
function folderOf(path: string): string {
  const [folder, below] = safeRelativePath(path) ?? [];
  if (!folder || !below || !path.startsWith(`${folder}/`) || /[\\\0]/.test(path)) {
    throw new FormatError('damaged');
  }
  return folder;
}

async function readJson<T>(
  entry: Entry | undefined,
  schema: v.GenericSchema<unknown, T>,
): Promise<T> {
  if (!entry) throw new FormatError('damaged');
  return parseJson(schema, await readWhole(entry, LARGEST_JSON));
}

function recordFrom(line: string, set: AnyRecordSet, { folders = [] }: StoredData): StoredRecord {
  let record: StoredRecord;
  try {
    record = decodeRecord(set.format, line);
  } catch (error) {
    throw new FormatError(error instanceof LaterRecord ? 'later' : 'damaged');
  }
  // Deleting the record will one day delete these paths.
  for (const folder of pathsOf(set, record).map(folderOf)) {
    if (!folders.includes(folder) && !deviceFolders.includes(folder))
      throw new FormatError('damaged');
  }
  return record;
}

async function eachLine(entry: Entry, take: (line: string) => void, job: Job): Promise<void> {
  const decoder = new TextDecoder();
  let unfinished = '';
  await eachChunk(entry, async (chunk) => {
    const lines = decoder.decode(chunk, { stream: true }).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    lines.forEach(take);
    await checkpoint(job, 0);
  });
  if (unfinished) throw new FormatError('damaged');
}

async function readTool(
  store: StoredData,
  byName: ReadonlyMap<string, Entry>,
  files: ReadonlyMap<string, DataFile[]>,
  job: Job,
): Promise<ToolData> {
  const kinds: KindData[] = [];
  for (const { set, rules } of await kindsOf(store)) {
    const records = new Map<string, StoredRecord>();
    const take = (line: string): void => {
      const record = recordFrom(line, set, store);
      if (belongsToUser(set, record)) records.set(record.id, record);
    };
    const entry = byName.get(entryNameOf(set));
    if (entry) await eachLine(entry, take, job);
    kinds.push({ set, rules, records: [...records.values()] });
  }
  return { store, kinds, files: foldersOf([store]).flatMap((folder) => files.get(folder) ?? []) };
}

/** Reads and checks every record, and changes nothing. What this release does not know is refused. */
export async function fromEntries(entries: readonly DataFile[], job: Job = {}): Promise<Contents> {
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const { format } = await readJson(byName.get(MANIFEST), v.object({ format: v.number() }));
  const known = new Set((await declaredRecordSets()).map(entryNameOf));
  const ofRecords = entries.filter(({ name }) => name.startsWith(RECORDS));
  if (format > FORMAT || ofRecords.some(({ name }) => !known.has(name)))
    throw new FormatError('later');
  if (totalSize(ofRecords) > MOST_RECORD_BYTES) {
    throw new UserError(`Toolkit restores at most ${formatBytes(MOST_RECORD_BYTES)} of records.`);
  }

  const files = new Map(foldersOf(storedData).map((folder): [string, DataFile[]] => [folder, []]));
  for (const entry of byName.values()) {
    if (!entry.name.startsWith(FILES)) continue;
    const name = entry.name.slice(FILES.length).normalize('NFC');
    if (!files.get(folderOf(name))?.push({ ...entry, name })) throw new FormatError('later');
  }

  const tools: ToolData[] = [];
  for (const store of usersData) {
    const tool = await readTool(store, byName, files, job);
    if (hasData(tool)) tools.push(tool);
  }
  const vaultKey = tools.some(isVault)
    ? await readJson(byName.get(VAULT_KEY), WrappingSchema)
    : undefined;
  return { ...(await readJson(byName.get(MANIFEST), ManifestSchema)), tools, vaultKey };
}
