import { fromChunks, type ByteSource, type Step } from '@toolkit/backup/chunks';
import { VAULT_FOLDER } from '@toolkit/backup/layout';
import { SealedItem, type VaultItem } from '@toolkit/backup/vaultItem';
import type { CipherKey } from '@toolkit/link';
import { safeFileName } from '@toolkit/link/fileNames';
import { Cancelled, throwIfCancelled, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { Bytes, LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { secrets } from '@/device/secrets';
import { needRoom, SPARE_BYTES } from '@/records/storedFiles';
import { writeFile, type FileWriter } from '@/runtime/writeFile';
import { itemFiles, pathOf } from './folder';
import { destroyKey } from './keyring';

/** Unfinished copies and decrypted files. Wiped at each lock, and with all of `tmp/` at launch. */
const SCRATCH = 'tmp/vault';

export interface PlainFile {
  file: LocalFile;
  wipe: () => Promise<void>;
}

export function mediaType({ mimeType, systemType }: LocalFile): VaultItem['type'] | undefined {
  const kindOf = (type: string): VaultItem['type'] | undefined =>
    (['image', 'video', 'audio'] as const).find((kind) => type.startsWith(`${kind}/`));
  return kindOf(mimeType) ?? kindOf(systemType ?? '');
}

/** The files first: without them, a key that a kill leaves behind opens an empty vault. */
export async function eraseVault(): Promise<void> {
  await files.remove(VAULT_FOLDER);
  await destroyKey();
}

/** The vault from unlocking to locking. The folder is its only index, so nothing can disagree with it. */
export class OpenVault {
  /** Files that would not open. They are kept as they are. */
  damaged = 0;
  private readonly sealed = new Map<string, SealedItem>();
  private readonly deletedAt = new Map<string, number | undefined>();
  private readonly locking = new AbortController();
  /** Aborts when the vault locks. */
  readonly signal = this.locking.signal;

  private constructor(private key: CipherKey | null) {}

  /** Zeroes `rawKey`, which only the cipher holds from then on. */
  static async open(rawKey: Uint8Array): Promise<OpenVault> {
    const key = await secrets.cipher.importKey(rawKey);
    rawKey.fill(0);
    const vault = new OpenVault(key);
    const stored = await itemFiles();
    for (const { id, deletedAt } of stored) vault.deletedAt.set(id, deletedAt);
    const found = await Promise.all(
      stored.map(({ id }) => SealedItem.open(key, vault.reader(id), id).catch(() => null)),
    );
    for (const sealed of found) {
      if (sealed) vault.sealed.set(sealed.item.id, sealed);
      else vault.damaged++;
    }
    return vault;
  }

  /** Newest first. */
  items(): VaultItem[] {
    return [...this.sealed.values()]
      .flatMap(({ item }) => (this.deletedAt.get(item.id) === undefined ? item : []))
      .sort((a, b) => b.addedAt - a.addedAt);
  }

  /** The last to be deleted first. */
  deletedItems(): (VaultItem & { deletedAt: number })[] {
    return [...this.sealed.values()]
      .flatMap(({ item }) => {
        const deletedAt = this.deletedAt.get(item.id);
        return deletedAt === undefined ? [] : { ...item, deletedAt };
      })
      .sort((a, b) => b.deletedAt - a.deletedAt);
  }

  /** The item appears, by one rename, only after its copy has been read back and compared. */
  async add(source: LocalFile, thumbnail: Uint8Array, job: Job = {}): Promise<VaultItem> {
    const { key } = this;
    const type = mediaType(source);
    if (!key) throw new Cancelled();
    if (!type) throw new UserError('The vault takes images, videos and music.');
    if (source.size === 0) throw new UserError('The file is empty, or not on this device yet.');
    needRoom(source.size + SPARE_BYTES, await files.freeBytes());
    const item: VaultItem = {
      id: newId(),
      type,
      originalName: safeFileName(source.name),
      addedAt: Date.now(),
      size: source.size,
      thumbnailBytes: thumbnail.length,
    };
    const [draft, path] = [`${SCRATCH}/${item.id}`, pathOf(item)];
    await this.inScratch(draft, source.size * 2, job, async (step) => {
      const copy = new SealedItem(key, (offset, length) => files.read(draft, offset, length), item);
      await copy.write(
        secrets.cipher,
        { source, thumbnail },
        (bytes) => files.append(draft, bytes),
        step,
      );
      await copy.verify(secrets.cipher, source, step);
      await step(0);
      await files.move(draft, path);
      await files.flush(path);
    });
    if (this.key) this.sealed.set(item.id, new SealedItem(key, this.reader(item.id), item));
    return item;
  }

  async thumbnail(id: string): Promise<Bytes | null> {
    const jpeg = await this.sealed.get(id)?.thumbnail();
    return jpeg ? new Uint8Array(jpeg) : null;
  }

  /** Writes an item as a plain file. A copy in the app lasts until it is wiped or the vault locks. */
  plainWriter(id: string): FileWriter & { wipe: () => Promise<void> } {
    const sealed = this.sealedAt(id);
    const { originalName, size } = sealed.item;
    const folder = `${SCRATCH}/${newId()}`;
    return {
      name: originalName,
      size,
      // Under its own name, or sharing would make a second plain copy elsewhere.
      path: `${folder}/${safeFileName(originalName)}`,
      write: (append, job) =>
        this.inScratch(folder, size, job, (step) => sealed.decrypt(append, step)),
      check: async () => throwIfCancelled(this.signal),
      wipe: () => files.remove(folder),
    };
  }

  /** Decrypts what is read, for as long as the vault is open. */
  plainSource(id: string): Pick<LocalFile, 'size' | 'read'> {
    const { size, read } = fromChunks(this.sealedAt(id).item.size, async (index) =>
      this.sealedAt(id).chunk(index),
    );
    return { size, read: read as LocalFile['read'] };
  }

  /** Players and other apps need a plain file. */
  async decrypt(id: string, job?: Job): Promise<PlainFile> {
    const { wipe, ...writer } = this.plainWriter(id);
    return { file: await writeFile(writer, undefined, job), wipe };
  }

  /** To the vault's own Recently deleted. */
  remove(id: string): Promise<void> {
    return this.mark(id, Date.now());
  }

  restore(id: string): Promise<void> {
    return this.mark(id, undefined);
  }

  async erase(id: string): Promise<void> {
    await files.remove(this.pathNow(id));
    this.sealed.delete(id);
  }

  async lock(): Promise<void> {
    this.key = null;
    this.sealed.clear();
    this.locking.abort();
    await files.remove(SCRATCH);
  }

  private sealedAt(id: string): SealedItem {
    const sealed = this.sealed.get(id);
    if (!sealed) throw new Cancelled();
    return sealed;
  }

  private pathNow(id: string): string {
    return pathOf({ id, deletedAt: this.deletedAt.get(id) });
  }

  private reader(id: string): ByteSource['read'] {
    return (offset, length) => files.read(this.pathNow(id), offset, length);
  }

  private async mark(id: string, deletedAt: number | undefined): Promise<void> {
    if (!this.key)
      throw new UserError('The vault has locked. Unlock it, and open its Recently deleted.');
    if ((this.deletedAt.get(id) === undefined) === (deletedAt === undefined)) return;
    await files.move(this.pathNow(id), pathOf({ id, deletedAt }));
    this.deletedAt.set(id, deletedAt);
  }

  /** Runs work that reports its bytes, and removes `scratch` if it fails or is stopped. */
  private async inScratch<T>(
    scratch: string,
    totalBytes: number,
    { signal, onProgress }: Job,
    work: (step: Step) => Promise<T>,
  ): Promise<T> {
    const stopped = (): boolean => this.signal.aborted || signal?.aborted === true;
    let done = 0;
    try {
      return await work((bytes) => {
        if (stopped()) throw new Cancelled();
        done += bytes;
        onProgress?.(done / totalBytes);
      });
    } catch (error) {
      await files.remove(scratch);
      throw stopped() ? new Cancelled() : error;
    }
  }
}
