import { concatBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '@toolkit/link';
import { createTarPacker } from 'modern-tar';
import { copyChunks, type Append, type Step } from './chunks';
import { ChunkWriter } from './ChunkWriter';
import { startEncryption } from './encryption';
import { footerOf, INDEX, TAR_BLOCK, type Entry } from './layout';
import type { Cryptography } from './sealing';
import { padded } from './text';

const NO_BYTES = new Uint8Array();

/** Drives the tar library a step at a time, so that the offset of each entry is known. */
class TarSteps {
  private readonly packer = createTarPacker();
  private readonly output = this.packer.readable.getReader();
  private readonly mtime = new Date();
  private body?: WritableStreamDefaultWriter<Uint8Array>;

  /** Gives the padding of the entry before, and this one's header. */
  async begin(name: string, size: number): Promise<Uint8Array> {
    await this.body?.close();
    // Only in a PAX record does every tar take a name as UTF-8.
    const pax = /[^ -~]/.test(name) ? { path: name } : undefined;
    this.body = this.packer.controller.add({ name, size, pax, mtime: this.mtime }).getWriter();
    // An empty piece of the body comes out as one, and shows where the header ends.
    await this.body.write(NO_BYTES);
    return this.outputSoFar();
  }

  async add(bytes: Uint8Array): Promise<Uint8Array> {
    await this.body?.write(bytes);
    return (await this.output.read()).value ?? NO_BYTES;
  }

  async end(): Promise<Uint8Array> {
    await this.body?.close();
    this.packer.controller.finalize();
    return this.outputSoFar();
  }

  private async outputSoFar(): Promise<Uint8Array> {
    const { value = NO_BYTES } = await this.output.read();
    return value.length === 0 ? value : concatBytes(value, await this.outputSoFar());
  }
}

async function writeTar(
  cipher: Cipher,
  entries: Iterable<Entry>,
  out: ChunkWriter,
  step: Step,
): Promise<void> {
  const tar = new TarSteps();
  const add: Append = async (bytes) => out.write(await tar.add(bytes));
  const places: [string, number, number][] = [];
  for (const entry of entries) {
    await out.write(await tar.begin(entry.name, entry.size));
    places.push([entry.name, out.position, entry.size]);
    await copyChunks(entry, add, step);
  }

  const end = out.position;
  const index = padded(
    JSON.stringify({ entries: places, chunks: await out.digestsSoFar() }),
    TAR_BLOCK,
  );
  const header = await tar.begin(INDEX, index.length + TAR_BLOCK);
  await out.write(header);
  await add(index);
  await add(footerOf({ end, sha256: await cipher.sha256(concatBytes(header, index)) }));
  await out.write(await tar.end());
  await out.end();
}

/** Writes the entries as a tar, in flat memory, and encrypts it if there is a password. */
export async function writeBackup(
  cryptography: Cryptography,
  entries: Iterable<Entry>,
  { append, password, step }: { append: Append; password?: string; step: Step },
): Promise<void> {
  const encryption =
    password === undefined ? undefined : await startEncryption(cryptography, password);
  if (encryption) await append(encryption.head);
  const out = new ChunkWriter(cryptography.cipher, append, encryption?.seal);
  await writeTar(cryptography.cipher, entries, out, step).finally(() => out.settle());
}
