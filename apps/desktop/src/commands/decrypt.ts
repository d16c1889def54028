import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { copyChunks, readWhole, type Append, type ByteSource } from '@toolkit/backup/chunks';
import { decrypted, isEncrypted } from '@toolkit/backup/encryption';
import { FormatError } from '@toolkit/backup/errors';
import { FILES, LARGEST_JSON, VAULT_FOLDER, VAULT_KEY, type Entry } from '@toolkit/backup/layout';
import { readBackup } from '@toolkit/backup/readBackup';
import { unwrapKey, WrappingSchema } from '@toolkit/backup/sealing';
import { parseJson } from '@toolkit/backup/text';
import { SealedItem } from '@toolkit/backup/vaultItem';
import type { CipherKey } from '@toolkit/link';
import { numberedFileName, safeFileName } from '@toolkit/link/fileNames';
import { readAt } from '../files/io';
import { nodeCryptography } from '../platform/cryptography';
import { readArguments, UsageError } from './arguments';
import { askForPassword } from './password';
import { formatBytes, printable, printLine } from './terminal';

const noProgress = (): void => undefined;

/** The file gets its name only once it is whole, and only its owner may read it. */
async function writeWhole(path: string, fill: (append: Append) => Promise<void>): Promise<void> {
  const draft = `${path}.${process.pid}.part`;
  const file = await open(draft, 'wx', 0o600);
  try {
    await fill((bytes) => file.writeFile(bytes)).finally(() => file.close());
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

async function saveItem(key: CipherKey, { name, read }: Entry, folder: string): Promise<void> {
  const sealed = await SealedItem.open(key, read, basename(name));
  if (!sealed) throw new FormatError('damaged-item');
  const pathOf = (number: number): string =>
    join(folder, numberedFileName(safeFileName(sealed.item.originalName), number));
  let number = 0;
  while (existsSync(pathOf(number))) number++;
  await writeWhole(pathOf(number), (append) => sealed.decrypt(append, noProgress));
}

async function saveVault(entries: Entry[], folder: string): Promise<number> {
  const keyEntry = entries.find(({ name }) => name === VAULT_KEY);
  if (!keyEntry) throw new Error('This backup does not hold the Vault.');
  const wrapping = parseJson(WrappingSchema, await readWhole(keyEntry, LARGEST_JSON));
  const rawKey = await unwrapKey(
    nodeCryptography,
    wrapping,
    await askForPassword('Vault password'),
  );
  if (!rawKey) throw new FormatError('password');
  const key = await nodeCryptography.cipher.importKey(rawKey);

  await mkdir(folder, { recursive: true });
  const items = entries.filter(({ name }) => name.startsWith(`${FILES}${VAULT_FOLDER}/`));
  let saved = 0;
  for (const item of items) {
    try {
      await saveItem(key, item, folder);
      saved++;
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      console.error(`Failed: ${printable(item.name)}. ${error.message}`);
    }
  }
  printLine(`Saved ${saved} of ${items.length} from the Vault in ${printable(folder)}.`);
  return saved === items.length ? 0 : 1;
}

async function saveTar(file: ByteSource, out: string): Promise<number> {
  if (!(await isEncrypted(file))) {
    await readBackup(nodeCryptography, file);
    throw new Error('This backup has no password. Open it with tar.');
  }
  if (existsSync(out)) throw new Error(`${out} exists already. Name another file with --out.`);
  if (!existsSync(dirname(out))) throw new Error(`There is no folder at ${dirname(out)}.`);
  const tar = await decrypted(nodeCryptography, file, await askForPassword('Backup password'));
  await writeWhole(out, (append) => copyChunks(tar, append, noProgress));
  printLine(`Saved ${printable(out)}, ${formatBytes(tar.size)}. Open it with tar.`);
  return 0;
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = readArguments({
    args,
    allowPositionals: true,
    options: { out: { type: 'string' }, vault: { type: 'string' } },
  });
  const [path, ...more] = positionals;
  if (!path || more.length > 0 || (values.out && values.vault)) {
    throw new UsageError('decrypt takes one backup, and either --out FILE or --vault DIR.');
  }
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}.`);
  const file: ByteSource = {
    size: stats.size,
    read: (offset, length) => readAt(path, offset, length),
  };
  if (!values.vault) return saveTar(file, values.out ?? `${path.replace(/\.ptbackup$/i, '')}.tar`);

  const password = (await isEncrypted(file)) ? await askForPassword('Backup password') : undefined;
  return saveVault((await readBackup(nodeCryptography, file, password)).entries, values.vault);
}
