import { bytesSource } from '@toolkit/backup/chunks';
import { FILES, FORMAT, MANIFEST, RECORDS, VAULT_KEY, type Entry } from '@toolkit/backup/layout';
import { foldFileName, numberedFileName } from '@toolkit/link/fileNames';
import { checkpoint, type Job } from '@/core/async';
import { toBytes } from '@/device/files/names';
import type { Contents, KindData } from './contents';

const textEntry = (name: string, text: string): Entry => ({ name, ...bytesSource(toBytes(text)) });

/** Encoded again when it is read, so that thousands of these hold no bytes. */
const smallTextEntry = (name: string, text: string): Entry => ({
  name,
  size: toBytes(text).length,
  read: (offset, length) => textEntry(name, text).read(offset, length),
});

function recordEntries({ set, records }: KindData): Entry[] {
  const { kind, version } = set.format;
  const lines = records.map((data) => `${JSON.stringify({ v: version, data })}\n`);
  const entries = lines.length > 0 ? [textEntry(`${RECORDS}${kind}.jsonl`, lines.join(''))] : [];
  // No restore takes these, but someone may still be able to mend them.
  const damaged = set.damagedTexts();
  if (damaged.length > 0) entries.push(textEntry(`damaged/${kind}.txt`, damaged.join('\n')));
  return entries;
}

async function readableEntries(
  folder: string,
  { rules, records }: KindData,
  job: Job,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  /** How often each name has been asked for, as a file system that ignores case sees it. */
  const uses = new Map<string, number>();
  function unique(name: string): string {
    const folded = foldFileName(name);
    const used = uses.get(folded) ?? 0;
    uses.set(folded, used + 1);
    return used === 0 ? name : unique(numberedFileName(name, used));
  }
  for (const record of records) {
    const file = rules.readable?.(record);
    if (!file) break;
    entries.push(smallTextEntry(`${folder}/${unique(file.name)}`, file.text));
    await checkpoint(job, 0);
  }
  return entries;
}

/** All that a restore reads. */
export function toEntries({ tools, vaultKey, ...about }: Contents): Entry[] {
  return [
    textEntry(MANIFEST, JSON.stringify({ format: FORMAT, ...about })),
    ...(vaultKey ? [textEntry(VAULT_KEY, JSON.stringify(vaultKey))] : []),
    ...tools.flatMap(({ kinds }) => kinds.flatMap(recordEntries)),
    ...tools.flatMap(({ files }) => files.map((file) => ({ ...file, name: FILES + file.name }))),
  ];
}

/** Plain copies, such as of notes, for someone who opens a backup without the app. */
export async function plainCopies({ tools }: Contents, job: Job): Promise<Entry[]> {
  const found: Entry[][] = [];
  for (const { store, kinds } of tools) {
    for (const kind of kinds) found.push(await readableEntries(store.title, kind, job));
  }
  return found.flat();
}
