import type { CipherKey } from '@toolkit/link';
import { safeFileName } from '@toolkit/link/fileNames';
import { Cancelled, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import type { Bytes, LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { secrets } from '@/device/secrets';
import { Container, type Step, type VaultItem } from './container';
import { destroyKey } from './keyring';

const FOLDER = 'vault';
/** Unfinished copies and decrypted files. Wiped at each lock, and with all of `tmp/` at launch. */
const SCRATCH = 'tmp/vault';
const SPARE_BYTES = 20e6;

export interface PlainFile {
  file: LocalFile;
  wipe: () => Promise<void>;
}

export function mediaType({ mimeType, systemType }: LocalFile): VaultItem['type'] | undefined {
  const kindOf = (type: string): VaultItem['type'] | undefined =>
    (['image', 'video', 'audio'] as const).find((kind) => type.startsWith(`${kind}/`));
  return kindOf(mimeType) ?? kindOf(systemType ?? '');
}

async function needRoom(bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - (await files.freeBytes());
  if (missing > 0) throw new UserError(`It needs ${formatBytes(missing)} more free storage.`);
}

/** The files first: without them, a key that a kill leaves behind opens an empty vault. */
export async function eraseVault(): Promise<void> {
  await files.remove(FOLDER);
  await destroyKey();
}

/** The vault from unlocking to locking. The folder is its only index, so nothing can disagree with it. */
export class OpenVault {
  /** Files that would not open. They are kept as they are. */
  damaged = 0;
  private readonly containers = new Map<string, Container>();
  private readonly locking = new AbortController();
  /** Aborts when the vault locks. */
  readonly signal = this.locking.signal;

  private constructor(private key: CipherKey | null) {}

  /** Zeroes `rawKey`, which only the cipher holds from then on. */
  static async open(rawKey: Uint8Array): Promise<OpenVault> {
    const key = await secrets.cipher.importKey(rawKey);
    rawKey.fill(0);
    const vault = new OpenVault(key);
    const entries = await files.list(FOLDER);
    const found = await Promise.all(
      entries.map(({ name }) => Container.open(key, `${FOLDER}/${name}`, name).catch(() => null)),
    );
    for (const container of found) {
      if (container) vault.containers.set(container.item.id, container);
      else vault.damaged++;
    }
    return vault;
  }

  /** Newest first. */
  items(): VaultItem[] {
    return [...this.containers.values()]
      .map(({ item }) => item)
      .sort((a, b) => b.addedAt - a.addedAt);
  }

  /** The item appears, by one rename, only after its copy has been read back and compared. */
  async add(source: LocalFile, thumbnail: Uint8Array, job: Job = {}): Promise<VaultItem> {
    const { key } = this;
    const type = mediaType(source);
    if (!key) throw new Cancelled();
    if (!type) throw new UserError('The vault takes images, videos and music.');
    if (source.size === 0) throw new UserError('The file is empty, or not on this device yet.');
    await needRoom(source.size);
    const item: VaultItem = {
      id: newId(),
      type,
      originalName: safeFileName(source.name),
      addedAt: Date.now(),
      size: source.size,
      thumbnailBytes: thumbnail.length,
    };
    const [draft, path] = [`${SCRATCH}/${item.id}`, `${FOLDER}/${item.id}`];
    await this.inScratch(draft, source.size * 2, job, async (step) => {
      const copy = new Container(key, draft, item);
      await copy.write(source, thumbnail, step);
      await copy.verify(source, step);
      step(0);
      await files.move(draft, path);
      await files.flush(path);
    });
    if (this.key) this.containers.set(item.id, new Container(key, path, item));
    return item;
  }

  async thumbnail(id: string): Promise<Bytes | null> {
    const jpeg = await this.containers.get(id)?.thumbnail();
    return jpeg ? new Uint8Array(jpeg) : null;
  }

  /** Players and other apps need a plain file. It lasts until it is wiped or the vault locks. */
  async decrypt(id: string, job: Job = {}): Promise<PlainFile> {
    const container = this.containers.get(id);
    if (!container) throw new Cancelled();
    const { originalName, size } = container.item;
    await needRoom(size);
    const folder = `${SCRATCH}/${newId()}`;
    // Under its own name, or sharing would make a second plain copy elsewhere.
    const path = `${folder}/${originalName}`;
    const file = await this.inScratch(folder, size, job, async (step) => {
      await container.decryptTo(path, step);
      const opened = await files.open(path);
      step(0);
      return opened;
    });
    return { file, wipe: () => files.remove(folder) };
  }

  async remove(id: string): Promise<void> {
    await files.remove(`${FOLDER}/${id}`);
    this.containers.delete(id);
  }

  async lock(): Promise<void> {
    this.key = null;
    this.containers.clear();
    this.locking.abort();
    await files.remove(SCRATCH);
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
