import { hostname } from 'node:os';
import { createLink, sentenceFor, type Transfers, type TransferSummary } from '@toolkit/link';
import { sourcePath } from '@toolkit/link/fileSource';
import type { FileErrorCode } from '@toolkit/link/errors';
import { parseCode, parseEndpoint } from '@toolkit/link/invitation';
import { selectFiles } from '../files/sources';
import { nodePlatform } from '../platform';
import { mayDial } from '../platform/network';
import { readArguments, UsageError } from './arguments';
import { formatBytes, interruption, printable, printLine } from './terminal';

const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\u001b[K';

export function progressBar(summary: TransferSummary): string {
  const { offered, active, bytes, sent, bytesPerSecond } = summary;
  if (offered > 0 && active === 0) return 'Waiting for the receiver to accept…';
  const share = bytes > 0 ? sent / bytes : 0;
  const bar = '█'.repeat(Math.floor(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
  const amount = `${bar} ${Math.floor(share * 100)}% of ${formatBytes(bytes)}`;
  if (bytesPerSecond === 0) return amount;
  const seconds = Math.ceil((bytes - sent) / bytesPerSecond);
  return `${amount}, ${formatBytes(bytesPerSecond)}/s, ${seconds} s left`;
}

function printFailure(path: string, cause: FileErrorCode): void {
  console.error(`Failed: ${printable(path)}. ${sentenceFor(cause)}`);
}

function allSettled({ summary }: Transfers): Promise<void> {
  return new Promise((resolve) => {
    summary.subscribe(() => {
      const now = summary.get();
      const isOver = now.offered + now.active === 0;
      if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + (isOver ? '' : progressBar(now)));
      if (isOver) resolve();
    });
  });
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = readArguments({
    args,
    allowPositionals: true,
    options: {
      to: { type: 'string' },
      code: { type: 'string' },
      lan: { type: 'boolean', default: false },
    },
  });
  if (!values.to || !values.code || positionals.length === 0) {
    throw new UsageError('send needs --to ADDRESS:PORT, --code CODE and at least one path.');
  }
  const code = parseCode(values.code);
  if (code === null) throw new UsageError('The code has six digits.');
  const endpoint = parseEndpoint(values.to);
  if (!mayDial(endpoint, values.lan)) throw new UsageError('Add --lan to reach another device.');
  const { sources, skipped, unreadable } = selectFiles(positionals);
  for (const path of skipped) console.error(`Skipped, as not a plain file: ${printable(path)}`);
  for (const path of unreadable) printFailure(path, 'source-gone');
  if (sources.length === 0) throw new Error('There are no files to send.');

  const link = createLink({ platform: await nodePlatform(values.lan), deviceName: hostname });
  const { transfers } = link;
  const peer = await link.join({ code, port: endpoint.port, addresses: [endpoint.address] });
  const settled = allSettled(transfers);
  const ids = transfers.send(peer.id, sources);
  await Promise.race([settled, interruption()]);
  // Leaving, unlike cancelling, lets the receiver keep its part for another try.
  await link.leave();

  let verified = 0;
  for (const [index, id] of ids.entries()) {
    const transfer = transfers.get(id);
    const source = sources[index];
    const path = source ? sourcePath(source) : '';
    if (transfer?.state === 'done') verified++;
    if (transfer?.error) printFailure(path, transfer.error);
    else if (transfer && transfer.fileName !== path) {
      printLine(`Saved ${printable(path)} as ${transfer.fileName}`);
    }
  }
  const total = ids.length + unreadable.length;
  printLine(
    `${peer.status.get().name} verified ${verified} of ${total} ${total === 1 ? 'file' : 'files'}.`,
  );
  return verified === total ? 0 : 1;
}
