import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cipher, Inbox, Part } from '../../ports';
import { CHUNK_BYTES } from '../../wire/messages';
import { groupBy } from '../actions';

const ABANDONED_AFTER_MS = 3 * 24 * 60 * 60 * 1000;
const PREFIX_LENGTH = 32;
const MAX_PARTS_COMPARED = 16;

/** A transfer that is writing to a part. */
export interface Holder {
  /** Its peer is away, and may have come back as another device, as a command does. */
  isIdle(): boolean;
  /** Resolves once it has let go. */
  yieldPart(): Promise<unknown>;
}

/**
 * Who is writing to which part. A key is never used again for other content, so the start of a
 * part stays as it was checked.
 */
export class InboxParts {
  private readonly holders = new Map<string, Holder>();

  constructor(
    private readonly inbox: Inbox,
    private readonly cipher: Cipher,
  ) {}

  /** How the keys begin of the parts for this path and size. */
  async prefixFor(names: readonly string[], size: number): Promise<string> {
    const hash = await this.cipher.sha256(utf8ToBytes(`${size}/${names.join('/')}`));
    return hash.slice(0, PREFIX_LENGTH);
  }

  /** Removes the abandoned ones, and gives by prefix those that might be carried on, longest first. */
  async survey(): Promise<Map<string, Part[]>> {
    const usable: Part[] = [];
    for (const part of await this.inbox.listParts()) {
      if (Date.now() - part.modifiedAt > ABANDONED_AFTER_MS) await this.discard(part.key);
      else if (part.size >= CHUNK_BYTES && this.isFree(part.key)) usable.push(part);
    }
    usable.sort((a, b) => b.size - a.size);
    const byPrefix = groupBy(usable, ({ key }) => key.slice(0, PREFIX_LENGTH));
    for (const parts of byPrefix.values()) parts.splice(MAX_PARTS_COMPARED);
    return byPrefix;
  }

  hold(key: string, holder: Holder): void {
    this.holders.set(key, holder);
  }

  /** False if another transfer has taken it up, or finished it, since the survey. */
  async takeOver(key: string, holder: Holder): Promise<boolean> {
    if (this.isFree(key)) await this.holders.get(key)?.yieldPart();
    if (this.holders.has(key)) return false;
    this.hold(key, holder);
    const parts = await this.inbox.listParts().catch(() => []);
    if (parts.some((part) => part.key === key)) return true;
    this.release(key);
    return false;
  }

  release(key: string): void {
    this.holders.delete(key);
  }

  async discard(key: string): Promise<void> {
    if (!this.holders.has(key)) await this.inbox.removePart(key).catch(() => {});
  }

  private isFree(key: string): boolean {
    return this.holders.get(key)?.isIdle() ?? true;
  }
}
