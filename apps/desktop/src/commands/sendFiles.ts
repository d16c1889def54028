import { sentenceFor, type Link, type Peer } from '@toolkit/link';
import type { Transfer, Transfers, TransferSummary } from '@toolkit/link';
import { sourcePath } from '@toolkit/link/fileSource';
import type { Selection } from '../files/sources';
import { formatBytes, printable, printLine } from './terminal';

const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\u001b[K';

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export function progressBar(summary: TransferSummary): string {
  const { offered, active, reconnecting, bytes, sent, bytesPerSecond } = summary;
  if (reconnecting > 0) return 'Reconnecting…';
  if (offered > 0 && active === 0) return 'Waiting for the receiver to accept…';
  const share = bytes > 0 ? sent / bytes : 0;
  const bar = '█'.repeat(Math.floor(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
  const amount = `${bar} ${Math.floor(share * 100)}% of ${formatBytes(bytes)}`;
  if (bytesPerSecond === 0) return amount;
  const seconds = Math.ceil((bytes - sent) / bytesPerSecond);
  return `${amount}, ${formatBytes(bytesPerSecond)}/s, ${seconds} s left`;
}

function allSettled({ summary }: Transfers): Promise<void> {
  return new Promise((resolve) => {
    const stop = summary.subscribe(() => {
      const now = summary.get();
      const isOver = now.offered + now.active === 0;
      if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + (isOver ? '' : progressBar(now)));
      if (!isOver) return;
      stop();
      resolve();
    });
  });
}

/** The files of one `send`, and what has come of each. */
export class Sending {
  private readonly outcomes = new Map<string, Transfer>();

  constructor(
    private readonly link: Link,
    private readonly peer: Peer,
    private readonly selection: Selection,
  ) {
    link.transfers.onSettled((transfer) => this.outcomes.set(transfer.id, transfer));
  }

  /** The link takes only so many files at a time, so the rest go in further turns. */
  async run(): Promise<void> {
    const { transfers } = this.link;
    let ids = transfers.send(this.peer.id, this.selection.sources);
    while (ids.length > 0) {
      await allSettled(transfers);
      const left = ids.filter((id) => transfers.get(id)?.error === 'too-many');
      if (left.length === ids.length || !transfers.get(left[0] ?? '')?.canRetry) return;
      transfers.retry((ids = left));
    }
  }

  /** Returns whether everything arrived. */
  printOutcome(): boolean {
    const outcomes = [...this.outcomes.values()];
    const { unreadable } = this.selection;
    for (const { source, fileName, error } of outcomes) {
      const path = source ? sourcePath(source) : '';
      if (error) console.error(`Failed: ${printable(path)}. ${sentenceFor(error)}`);
      else if (fileName !== path) printLine(`Saved ${printable(path)} as ${fileName}`);
    }
    const files = outcomes.filter(({ isFolder }) => !isFolder);
    const verified = files.filter(({ error }) => !error).length;
    const total = files.length + unreadable.length;
    const folders = outcomes.filter(({ isFolder, error }) => isFolder && !error).length;
    const { name } = this.peer.status.get();
    if (total > 0) printLine(`${name} verified ${verified} of ${counted(total, 'file')}.`);
    else if (folders > 0) printLine(`${name} has ${counted(folders, 'empty folder')}.`);
    return unreadable.length === 0 && outcomes.every(({ error }) => !error);
  }
}
