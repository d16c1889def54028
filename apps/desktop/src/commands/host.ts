import { hostname } from 'node:os';
import { createLink, LinkError, type Link } from '@toolkit/link';
import { CAN_REMEMBER } from '@toolkit/link/events';
import { invitationLink } from '@toolkit/link/invitation';
import { renderUnicodeCompact } from 'uqr';
import { FolderInbox } from '../files/folderInbox';
import { nodePlatform } from '../platform';
import { fileKeychain } from '../platform/keychain';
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
      return 'Pairing has stopped after too many wrong codes. Press Enter to allow it again, or wait an hour.';
    case 'joined':
      return `${event.peerName} joined.`;
    case 'lost':
      return `${event.peerName} stopped answering.`;
    case 'left':
      return `${event.peerName} left.`;
    case 'remembered':
      return `${event.peerName} is remembered, and needs no code from now on.`;
    case 'text':
      return [
        `${event.peerName} wrote:`,
        ...event.text.replaceAll('\t', ' ').split(/\r?\n/).map(printable),
      ].join('\n  ');
    case 'received':
      return `Received ${printable(event.path)} (${formatBytes(event.bytes)}).`;
    case 'failed':
      return `Failed: ${event.fileName}. ${event.message}`;
  }
}

/** Asks each guest that can remember, and agrees with each that asks. */
function rememberGuests(link: Link, report: (event: HostEvent) => void): void {
  const { devices } = link;
  const known = new Set(devices.list.get().map(({ id }) => id));
  const remember = (id: string): void =>
    void devices.remember(id).catch(({ message }: LinkError) => console.error(message));
  devices.requests.subscribe(() => devices.requests.get().forEach(remember));
  devices.list.subscribe(() => {
    const added = devices.list.get().filter(({ id }) => !known.has(id));
    for (const { id, name } of added) {
      known.add(id);
      report({ event: 'remembered', peerName: name });
    }
  });
  link.onPeer((peer) => {
    const stop = peer.status.subscribe(() => {
      stop();
      if (peer.can(CAN_REMEMBER)) remember(peer.id);
    });
  });
}

export async function run(args: string[]): Promise<number> {
  const { values } = readArguments({
    args,
    options: {
      inbox: { type: 'string' },
      port: { type: 'string', default: '0' },
      lan: { type: 'boolean', default: false },
      remember: { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
    },
  });
  if (!values.inbox) throw new UsageError('host needs --inbox DIR, the folder to save files in.');
  const port = readPort(values.port);
  const inbox = new FolderInbox(values.inbox);
  const platform = await nodePlatform(values.lan);
  const keychain = values.remember ? fileKeychain() : undefined;
  const link = createLink({ platform, inbox, keychain, deviceName: hostname, acceptAll: true });
  const resumePairing = (): void => link.resumePairing();
  const report = (event: HostEvent): void => {
    printLine(values.json ? JSON.stringify(event) : inWords(event, link));
    if (event.event === 'pairing-paused')
      process.stdin.off('data', resumePairing).once('data', resumePairing);
  };
  const allReported = watchHost(link, report, { withChecksums: values.json });
  if (values.remember) rememberGuests(link, report);
  const stopped = interruption();
  await link.host({ port }).catch((error: unknown) => {
    const reason = error instanceof LinkError && error.cause instanceof Error ? error.cause : null;
    throw reason ? new Error(`Could not start hosting: ${reason.message}`) : error;
  });
  await stopped;
  await link.leave();
  await allReported();
  inbox.tidy();
  return 0;
}
