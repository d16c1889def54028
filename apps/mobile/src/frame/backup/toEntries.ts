import { bytesSource } from '@toolkit/backup/chunks';
import { FILES, FORMAT, MANIFEST, RECORDS, VAULT_KEY, type Entry } from '@toolkit/backup/layout';
import { foldFileName, numberedFileName } from '@toolkit/link/fileNames';
import { toBytes } from '@/device/files/names';
import type { Contents, KindData } from './contents';

const textEntry = (name: string, text: string): Entry => ({ name, ...bytesSource(toBytes(text)) });

function recordEntries({ set, records }: KindData): Entry[] {
  const { kind, version } = set.format;
  const lines = records.map((data) => `${JSON.stringify({ v: version, data })}\n`);
  const entries = lines.length > 0 ? [textEntry(`${RECORDS}${kind}.jsonl`, lines.join(''))] : [];
  // No restore takes these, but someone may still be able to mend them.
  const damaged = set.damagedTexts();
  if (damaged.length > 0) entries.push(textEntry(`damaged/${kind}.txt`, damaged.join('\n')));
  return entries;
}

function* readableEntries(folder: string, { rules, records }: KindData): Generator<Entry> {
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
    if (!file) return;
    yield textEntry(`${folder}/${unique(file.name)}`, file.text);
  }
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

/**
 * Adds plain copies, such as of notes, for someone who opens a backup without the app. Each is made
 * only when its turn comes, so that thousands are not held while the files are copied.
 */
export function* withPlainCopies(entries: Entry[], { tools }: Contents): Generator<Entry> {
  yield* entries;
  for (const { store, kinds } of tools) {
    for (const kind of kinds) yield* readableEntries(store.title, kind);
  }
}
