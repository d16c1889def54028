import { hostname } from 'node:os';
import { createLink, LinkError, type Link } from '@toolkit/link';
import { invitationLink } from '@toolkit/link/invitation';
import { renderUnicodeCompact } from 'uqr';
import { FolderInbox } from '../files/folderInbox';
import { nodePlatform } from '../platform';
import { readArguments, readPort, UsageError } from './arguments';
import { watchHost, type HostEvent } from './hostEvents';
import { formatBytes, interruption, printable, printLine } from './terminal';

function inWords(event: HostEvent, link: Link): string {
  switch (event.event) {
    case 'advertising': {
      const { invitation } = link.session.get();
      const qr = invitation ? renderUnicodeCompact(invitationLink(invitation), { border: 2 }) : '';
      return `${qr}\nCode ${event.code}, at ${event.address}:${event.port}. Press Ctrl+C to stop.`;
    }
    case 'pairing-paused':
      return 'Pairing has stopped after too many wrong codes. Press Enter to allow it again.';
    case 'joined':
      return `${event.peerName} joined.`;
    case 'lost':
      return `${event.peerName} stopped answering.`;
    case 'left':
      return `${event.peerName} left.`;
    case 'received':
      return `Received ${printable(event.path)} (${formatBytes(event.bytes)}).`;
    case 'failed':
      return `Failed: ${event.fileName}. ${event.message}`;
  }
}

export async function run(args: string[]): Promise<number> {
  const { values } = readArguments({
    args,
    options: {
      inbox: { type: 'string' },
      port: { type: 'string', default: '0' },
      lan: { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
    },
  });
  if (!values.inbox) throw new UsageError('host needs --inbox DIR, the folder to save files in.');
  const port = readPort(values.port);
  const inbox = new FolderInbox(values.inbox);
  const platform = await nodePlatform(values.lan);
  const link = createLink({ platform, inbox, deviceName: hostname, acceptAll: true });
  watchHost(link, (event) => {
    printLine(values.json ? JSON.stringify(event) : inWords(event, link));
    if (event.event === 'pairing-paused') process.stdin.once('data', () => link.resumePairing());
  });
  const stopped = interruption();
  await link.host({ port }).catch((error: unknown) => {
    const reason = error instanceof LinkError && error.cause instanceof Error ? error.cause : null;
    throw reason ? new Error(`Could not start hosting: ${reason.message}`) : error;
  });
  await stopped;
  await link.leave();
  inbox.tidy();
  return 0;
}
