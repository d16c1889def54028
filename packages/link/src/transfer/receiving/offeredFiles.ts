import { safeRelativePath, shownPath } from '../../fileNames';
import type { FileMeta, Payload } from '../../wire/messages';
import { addTo, type TransferContext } from '../actions';
import type { Incoming, IncomingFiles } from './incomingFiles';

type OfferHead = Omit<Payload<'file-meta'>, 'files' | 'more'>;

const keyOf = ({ purpose, size, names }: Pick<Incoming, 'purpose' | 'size' | 'names'>): string =>
  `${purpose}/${size}/${names.join('/')}`;

/** Written out in full, since objects made by spreading are slow to read by the thousand. */
const incoming = (id: string, names: string[], meta: FileMeta, head: OfferHead): Incoming => ({
  id,
  names,
  transferId: meta.transferId,
  size: meta.bytes,
  modifiedAt: meta.modifiedAt,
  mode: meta.mode,
  isFolder: meta.isFolder,
  offerId: head.offerId,
  purpose: head.purpose,
  isAgreed: false,
});

/**
 * Which file an offer's entry is. The sender's numbers last as long as its app runs. After that,
 * a file is known by its path and size, and keeps its row and the user's answer.
 */
export class OfferedFiles {
  readonly byNumber = new Map<number, Incoming>();
  readonly byId = new Map<string, Incoming>();
  private readonly unnumbered = new Map<string, Incoming[]>();

  constructor(
    private readonly context: TransferContext,
    private readonly files: IncomingFiles,
  ) {
    for (const { id, path, bytes } of context.journal.files()) {
      const meta = { transferId: -1, path, bytes, modifiedAt: null };
      const file = incoming(id, path.split('/'), meta, { offerId: 0, purpose: null });
      file.isAgreed = true;
      this.unnumber(file);
    }
  }

  /** Records an offered file, new or not. Returns nothing for one that needs no answer. */
  note(meta: FileMeta, head: OfferHead): Incoming | undefined {
    const { offerId, purpose, isAutomatic } = head;
    const { transferId, path, bytes: size } = meta;
    const names = safeRelativePath(path) ?? [];
    const numbered = this.byNumber.get(transferId);
    // The verdict on a verified file is on its way, and a repeated entry is the same file.
    if (numbered && (numbered.isVerified || numbered.offerId === offerId)) {
      numbered.offerId = offerId;
      return undefined;
    }
    const earlier = numbered ?? this.takeUnnumbered({ purpose, size, names });
    if (meta.failure && (!earlier || earlier.isVerified)) return undefined;
    const id = this.rowFor(earlier, purpose, meta, shownPath(path, names));
    const file = incoming(id, names, meta, head);
    if (earlier) this.carryOver(earlier, file, isAutomatic);
    this.byNumber.set(transferId, file);
    this.byId.set(id, file);
    this.files.open.add(file);
    if (meta.failure) this.files.close([file], meta.failure);
    return file;
  }

  unnumber(file: Incoming): void {
    this.byNumber.delete(file.transferId);
    file.isUnnumbered = true;
    addTo(this.unnumbered, keyOf(file), file);
  }

  /** The sender has restarted. Returns the files that were under way. */
  unnumberAll(): Incoming[] {
    const open = [...this.files.open];
    // Of two with one path and size, the unfinished one is the likelier to be offered again.
    for (const file of open) if (!file.isUnnumbered) this.unnumber(file);
    for (const file of this.byNumber.values()) if (!file.isVerified) this.unnumber(file);
    for (const file of this.byNumber.values()) this.unnumber(file);
    return open;
  }

  /** The sender has listed all that it has. Returns the files with a row that it left out. */
  dropUnlisted(): Incoming[] {
    const left = [...this.unnumbered.values()].flat();
    const listed = left.filter(({ id, isVerified }) => this.byId.has(id) && !isVerified);
    this.unnumbered.clear();
    for (const { id } of left) this.context.journal.drop(id);
    for (const file of listed) addTo(this.unnumbered, keyOf(file), file);
    return listed;
  }

  forget(file: Incoming): void {
    this.byId.delete(file.id);
    this.context.journal.drop(file.id);
    if (!file.isUnnumbered) return void this.byNumber.delete(file.transferId);
    const others = this.unnumbered.get(keyOf(file))?.filter((other) => other !== file) ?? [];
    if (others.length > 0) this.unnumbered.set(keyOf(file), others);
    else this.unnumbered.delete(keyOf(file));
  }

  private takeUnnumbered(described: Parameters<typeof keyOf>[0]): Incoming | undefined {
    if (this.unnumbered.size === 0) return undefined;
    const alike = this.unnumbered.get(keyOf(described));
    if (alike?.length === 1) this.unnumbered.delete(keyOf(described));
    return alike?.shift();
  }

  private rowFor(
    earlier: Incoming | undefined,
    purpose: string | null,
    { bytes, isFolder = false }: FileMeta,
    fileName: string,
  ): string {
    const { peer, list } = this.context;
    const row = { purpose, fileName, bytes, isFolder };
    if (!earlier || earlier.isVerified || !this.byId.has(earlier.id)) {
      return list.add(peer.status.get(), { ...row, direction: 'incoming', source: null });
    }
    list.reopen(earlier.id, { ...row, state: earlier.isAgreed ? 'queued' : 'offered' });
    return earlier.id;
  }

  private carryOver(earlier: Incoming, file: Incoming, isAutomatic?: boolean): void {
    if (!earlier.isVerified) this.files.interrupt(earlier);
    if (earlier.id !== file.id) this.context.journal.drop(earlier.id);
    // Consent covers another attempt at the same file, and nothing else under its number.
    const isSame =
      keyOf(earlier.isAskedFor ? { ...earlier, size: file.size } : earlier) === keyOf(file);
    this.files.setAgreed(file, isSame && earlier.isAgreed);
    file.keptPart = earlier.keptPart;
    if (isAutomatic) file.refusal = earlier.refusal;
  }
}
