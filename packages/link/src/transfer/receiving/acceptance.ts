import { bytesToHex } from '@noble/hashes/utils.js';
import type { Part } from '../../ports';
import { CHECKSUM_BYTES, CHUNK_BYTES, type Payload } from '../../wire/messages';
import { inPagesOf, type TransferContext } from '../actions';
import { checksumOfChunks, chunkCount, readChecksums } from '../chunks';
import type { InboxManager } from '../inbox/inboxManager';
import type { Namesake } from '../inbox/inboxNames';
import type { Incoming, IncomingFiles, Proposal, StoredStart } from './incomingFiles';

// Verdicts on the files that are already here follow each query.
const BYTES_PER_QUERY = 128 * CHUNK_BYTES;
const LEAST_BYTES_PER_FILE = BYTES_PER_QUERY / 500;

/** What the inbox holds that may be an offered file, or its start. */
interface Candidates {
  file: Incoming;
  namesakes: Namesake[];
  parts: Part[];
}

/** At least the last chunk is always sent. */
const chunksIn = (part: Part, { size }: Incoming): number =>
  Math.min(Math.floor(part.size / CHUNK_BYTES), chunkCount(size) - 1);

const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

/**
 * Works out how much of an accepted offer must cross the link. Checksums travel only from the
 * sender, since those of the receiver's files would give their content away.
 */
export class Acceptance {
  private readonly queries: ((checksums: Uint8Array) => void)[] = [];

  constructor(
    private readonly context: TransferContext,
    private readonly files: IncomingFiles,
  ) {}

  /** The sender answers in the order asked. */
  onChecksums(checksums: Uint8Array): void {
    this.queries.shift()?.(checksums);
  }

  abandonQueries(): void {
    for (const answer of this.queries.splice(0)) answer(new Uint8Array(0));
  }

  /** Before the user is asked: fails the offer if it cannot fit, whatever is already here. */
  async mayFit(proposal: Proposal): Promise<boolean> {
    const { inboxManager } = proposal;
    await this.orFail(proposal, async () => {
      const bytes = total(this.files.stillIn(proposal).map(({ size }) => size));
      if (await inboxManager.hasRoomFor(bytes)) return;
      const held = (await this.findCandidates(proposal)).map(({ file, namesakes, parts }) =>
        Math.min(file.size, (namesakes[0] ?? parts[0])?.size ?? 0),
      );
      await this.requireRoom(proposal, bytes - total(held));
    });
    return this.files.stillIn(proposal).length > 0;
  }

  async accept(proposal: Proposal): Promise<void> {
    const { offerId, inboxManager } = proposal;
    this.files.agreeTo(this.files.stillIn(proposal));
    // An earlier attempt must have let go of its part first.
    await this.files.assembler.afterWrites(() => {});
    await this.orFail(proposal, async () => {
      const starts = new Map<Incoming, StoredStart>();
      const candidates = await this.findCandidates(proposal);
      const weigh = ({ file }: Candidates): number => Math.max(file.size, LEAST_BYTES_PER_FILE);
      for (const page of inPagesOf(candidates, BYTES_PER_QUERY, weigh)) {
        await this.compare(page, inboxManager, starts);
      }
      await this.makeFolders(proposal);
      // The sender sends every file that has no verdict by the time of the acceptance.
      await this.files.verdictsSent;
      for (const file of this.files.stillIn(proposal)) {
        await this.files.begin(file, inboxManager, starts.get(file));
      }
      const owed = (): number[] =>
        this.files.stillIn(proposal).map((file) => this.files.owed(file));
      await this.requireRoom(proposal, total(owed()));
      for (const file of this.files.stillIn(proposal)) this.files.promiseRoom(file);
      if (this.files.stillIn(proposal).length > 0)
        this.context.peer.post('file-accept', { offerId });
    });
  }

  private async orFail(proposal: Proposal, work: () => Promise<void>): Promise<void> {
    await work().catch(async (error: unknown) => {
      const cause = await proposal.inboxManager.causeOf(error);
      this.files.fail(this.files.stillIn(proposal), cause);
    });
  }

  private async requireRoom(proposal: Proposal, bytes: number): Promise<void> {
    if (await proposal.inboxManager.hasRoomFor(bytes)) return;
    this.files.fail(this.files.stillIn(proposal), 'no-space');
  }

  private async makeFolders(proposal: Proposal): Promise<void> {
    const folders = this.files.stillIn(proposal).filter(({ isFolder }) => isFolder);
    if (folders.length === 0) return;
    const made = await proposal.inboxManager.makeFolders(folders.map(({ names }) => names));
    for (const [index, saved] of made.entries()) {
      const folder = folders[index];
      if (folder && this.files.isOnOffer(folder)) this.files.complete(folder, saved, null);
    }
  }

  private async findCandidates(proposal: Proposal): Promise<Candidates[]> {
    const { inboxManager } = proposal;
    const files = this.files.stillIn(proposal).filter(({ isFolder }) => !isFolder);
    const namesakesOf = await inboxManager.findNamesakes(files);
    const partsOf = await inboxManager.parts.survey();
    const found: Candidates[] = [];
    for (const file of files) {
      // Only a file of several chunks can be resumed.
      if (file.size > CHUNK_BYTES) {
        file.partPrefix = await inboxManager.parts.prefixFor(file.names, file.size);
      }
      const namesakes = namesakesOf.get(file) ?? [];
      const parts = partsOf.get(file.partPrefix ?? '') ?? [];
      if (namesakes.length + parts.length > 0) found.push({ file, namesakes, parts });
    }
    return found;
  }

  /** Resolves to a way to look up the sender's checksum of a file's first chunks. */
  private async ask(page: Candidates[]): Promise<(file: Incoming, chunks: number) => string> {
    const starts = page.flatMap(({ file, namesakes, parts }): Payload<'file-query'>['starts'] => {
      const counts = parts.map((part) => chunksIn(part, file));
      if (namesakes.length > 0) counts.push(chunkCount(file.size));
      return counts.map((count) => [file.transferId, count]);
    });
    this.context.peer.post('file-query', { starts });
    const bytes = await new Promise<Uint8Array>((resolve) => this.queries.push(resolve));
    const offsets = new Map(starts.map((start, index) => [start.join(), index * CHECKSUM_BYTES]));
    return ({ transferId }, chunks) => {
      const offset = offsets.get([transferId, chunks].join()) ?? bytes.length;
      return bytesToHex(bytes.subarray(offset, offset + CHECKSUM_BYTES));
    };
  }

  private async compare(
    candidates: Candidates[],
    inboxManager: InboxManager,
    starts: Map<Incoming, StoredStart>,
  ): Promise<void> {
    const page = candidates.filter(({ file }) => this.files.isOnOffer(file));
    if (page.length === 0) return;
    // Both ends read at the same time.
    const answers = this.ask(page);
    const copies: { file: Incoming; copy: Namesake; checksum: string }[] = [];
    const taken = new Set([...starts.values()].map(({ key }) => key));
    for (const { file, namesakes, parts } of page) {
      file.unlike = namesakes.map(({ location }) => location);
      for (const copy of namesakes) {
        const checksum = await inboxManager.checksumOf(copy, () => this.files.isOnOffer(file));
        if (checksum !== (await answers)(file, chunkCount(file.size))) continue;
        copies.push({ file, copy, checksum });
        break;
      }
      for (const part of parts.filter(({ key }) => !taken.has(key))) {
        const start = await this.readStart(inboxManager, part, file);
        if (!start || start.checksum !== (await answers)(file, start.checksums.length)) continue;
        starts.set(file, start);
        taken.add(part.key);
        file.keptPart ??= { inboxManager, key: part.key };
        break;
      }
    }
    // Together, so that their verdicts share a message.
    for (const { file, copy, checksum } of copies) {
      if (this.files.isOnOffer(file)) this.files.complete(file, copy, checksum);
    }
  }

  private async readStart(
    { inbox }: InboxManager,
    part: Part,
    file: Incoming,
  ): Promise<(StoredStart & { checksum: string }) | null> {
    const { cipher } = this.context;
    const { key } = part;
    const start = {
      size: chunksIn(part, file) * CHUNK_BYTES,
      read: (offset: number, length: number) => inbox.readPart(key, offset, length),
    };
    const checksums = await readChecksums(cipher, start, () => this.files.isOnOffer(file));
    return checksums && { key, checksums, checksum: await checksumOfChunks(cipher, checksums) };
  }
}
