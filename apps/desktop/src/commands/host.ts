import { hostname } from 'node:os';
import { createLink, LinkError, type Keychain, type Link } from '@toolkit/link';
import { CAN_REMEMBER } from '@toolkit/link/events';
import { FolderInbox } from '../files/folderInbox';
import { addThreadsForFlushing } from '../files/io';
import { nodePlatform } from '../platform';
import { fileKeychain, watchForgotten } from '../platform/keychain';
import { readArguments, readPort, UsageError } from './arguments';
import { watchHost, type HostEvent } from './hostEvents';
import { inWords } from './hostWords';
import { select } from './selection';
import { interruption, printLine } from './terminal';

/** Asks each guest that can remember, and agrees with each that asks. */
function rememberGuests(link: Link, report: (event: HostEvent) => void): void {
  const { devices } = link;
  let known = devices.list.get();
  const remember = (id: string): void =>
    void devices.remember(id).catch(({ message }: LinkError) => console.error(message));
  devices.requests.subscribe(() => devices.requests.get().forEach(remember));
  devices.list.subscribe(() => {
    const added = devices.list.get().filter(({ id }) => !known.some((each) => each.id === id));
    known = devices.list.get();
    for (const { name } of added) report({ event: 'remembered', peerName: name });
  });
  watchForgotten((id) => known.some((each) => each.id === id) && devices.forget(id));
  link.onPeer((peer) => {
    const stop = peer.status.subscribe(() => {
      stop();
      if (peer.can(CAN_REMEMBER)) remember(peer.id);
    });
  });
}

/** With no port given, it prefers its last one: a guest with no mDNS looks only there. */
async function startHosting(link: Link, given: number, keychain?: Keychain): Promise<void> {
  const last = Number(new Map(keychain?.entries).get('port'));
  link.restore();
  const hosting =
    given === 0 && last
      ? link.host({ port: last }).catch(() => link.host())
      : link.host({ port: given });
  const { port } = await hosting.catch((error: unknown) => {
    const reason = error instanceof LinkError && error.cause instanceof Error ? error.cause : null;
    throw reason ? new Error(`Could not start hosting: ${reason.message}`) : error;
  });
  if (port !== last) keychain?.write('port', String(port));
}

/** Those that are away may have files left too, and cannot be told that the host has stopped. */
function unfinishedGuests(link: Link): string[] {
  const files = link.transfers.ids.get().flatMap((id) => link.transfers.get(id) ?? []);
  const unfinished = files.filter(({ state }) => state !== 'done' && state !== 'failed');
  const busy = new Set(unfinished.map(({ peerId }) => peerId));
  return link.session
    .get()
    .peers.filter(({ id, state }) => state !== 'connected' || busy.has(id))
    .flatMap(({ id }) => (link.peer(id)?.isLimited ? [] : [id]));
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = readArguments({
    args,
    allowPositionals: true,
    options: {
      inbox: { type: 'string' },
      port: { type: 'string', default: '0' },
      lan: { type: 'boolean', default: false },
      remember: { type: 'boolean', default: false },
      browser: { type: 'boolean', default: false },
      text: { type: 'string' },
      json: { type: 'boolean', default: false },
    },
  });
  if (!values.inbox) throw new UsageError('host needs --inbox DIR, the folder to save files in.');
  if ((positionals.length > 0 || values.text) && !values.browser) {
    throw new UsageError('host offers paths and --text only to browsers. Add --browser.');
  }
  const { sources } = select(positionals);
  const port = readPort(values.port);
  addThreadsForFlushing();
  const inbox = new FolderInbox(values.inbox);
  const platform = await nodePlatform(values.lan);
  const keychain = values.remember ? fileKeychain(values.inbox) : undefined;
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
  await startHosting(link, port, keychain);
  if (values.browser) {
    (await import('./visitors')).inviteBrowsers(link, { sources, text: values.text }, report);
  }
  await stopped;
  const except = keychain ? unfinishedGuests(link) : [];
  await link.leave({ except });
  if (except.length > 0)
    console.error('Run this again within a day, and unfinished files carry on.');
  await allReported();
  inbox.tidy();
  return 0;
}
