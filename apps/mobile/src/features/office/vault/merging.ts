import { copyChunks, fromChunks, type Append, type Step } from '@toolkit/backup/chunks';
import { FormatError } from '@toolkit/backup/errors';
import { VAULT_FOLDER, type Entry } from '@toolkit/backup/layout';
import { unwrapKey, type Wrapping } from '@toolkit/backup/sealing';
import { SealedItem } from '@toolkit/backup/vaultItem';
import type { CipherKey } from '@toolkit/link';
import { files } from '@/device/files';
import { secrets } from '@/device/secrets';
import { itemFiles, pathOf } from './folder';
import { adoptKey, keyFromPassword, readConfig } from './keyring';

export interface VaultPasswords {
  arriving: string;
  here: string;
}

type Copy = (entry: Entry, append: Append, step: Step) => Promise<void>;

export interface VaultMerge {
  alreadyHere: number;
  /** Must run before any of the files is put in place. */
  prepare: () => Promise<void>;
  files: { path: string; size: number; write: (append: Append, step: Step) => Promise<void> }[];
}

function idOf({ name }: Entry): string {
  const id = name.slice(VAULT_FOLDER.length + 1);
  if (!/^[\w-]+$/.test(id)) throw new FormatError('damaged');
  return id;
}

/** Only to encrypt items again, for a vault here that may have another key. */
export async function needsPasswords(
  wrapping: Wrapping,
  entries: readonly Entry[],
): Promise<boolean> {
  const config = await readConfig();
  if (!config || config.wrappedKey === wrapping.wrappedKey) return false;
  const here = new Set((await itemFiles()).map(({ id }) => id));
  return entries.some((entry) => !here.has(idOf(entry)));
}

/** A chunk at a time, so that no plain byte is ever stored. */
function encryptAgain(from: CipherKey, to: CipherKey): Copy {
  return async (entry, append, step) => {
    const old = await SealedItem.open(from, entry.read, idOf(entry));
    if (!old) throw new FormatError('damaged-item');
    const thumbnail = (await old.thumbnail()) ?? new Uint8Array();
    const item = { ...old.item, thumbnailBytes: thumbnail.length };
    const source = fromChunks(item.size, old.chunk);
    await new SealedItem(to, entry.read, item).write(
      secrets.cipher,
      { source, thumbnail },
      append,
      step,
    );
  };
}

async function copyBetweenKeys(wrapping: Wrapping, passwords?: VaultPasswords): Promise<Copy> {
  const from = passwords && (await unwrapKey(secrets, wrapping, passwords.arriving));
  if (!from) throw new FormatError('password');
  const to = await keyFromPassword(passwords.here);
  return encryptAgain(await secrets.cipher.importKey(from), await secrets.cipher.importKey(to));
}

/** Changes nothing. An item never changes, so one whose id is here is the same item. */
export async function planVaultMerge(
  wrapping: Wrapping,
  entries: readonly Entry[],
  passwords?: VaultPasswords,
): Promise<VaultMerge> {
  const isFirstVault = (await readConfig()) === null;
  const copy = (await needsPasswords(wrapping, entries))
    ? await copyBetweenKeys(wrapping, passwords)
    : copyChunks;
  const here = new Map((await itemFiles()).map((file) => [file.id, file]));
  const known = entries.flatMap((entry) => here.get(idOf(entry)) ?? []);
  const deleted = known.filter(({ deletedAt }) => deletedAt !== undefined);
  return {
    alreadyHere: known.length - deleted.length,
    async prepare() {
      if (isFirstVault) await adoptKey(wrapping);
      for (const file of deleted) await files.move(pathOf(file), pathOf({ id: file.id }));
    },
    files: entries
      .filter((entry) => !here.has(idOf(entry)))
      .map((entry) => ({
        path: entry.name,
        size: entry.size,
        write: (append, step) => copy(entry, append, step),
      })),
  };
}
