import { hostname } from 'node:os';
import { text as textOf } from 'node:stream/consumers';
import { createLink, type Link, type LinkError, type Peer } from '@toolkit/link';
import { CAN_REMEMBER } from '@toolkit/link/events';
import { parseCode, parseEndpoint, type Invitation } from '@toolkit/link/invitation';
import { nodePlatform } from '../platform';
import { fileKeychain } from '../platform/keychain';
import { mayDial } from '../platform/network';
import { readArguments, UsageError } from './arguments';
import { deviceCalled } from './devices';
import { select } from './selection';
import { Sending } from './sendFiles';
import { interruption, printLine, quoted } from './terminal';

const NEEDS = 'send needs --to ADDRESS:PORT with --code CODE, or --to NAME, and a path or --text.';

/** Null where `to` names a remembered device. */
function invitationIn(to: string, typedCode: string | undefined, lan: boolean): Invitation | null {
  if (typedCode === undefined && !/:\d+$/.test(to)) return null;
  if (!typedCode) throw new UsageError(NEEDS);
  const code = parseCode(typedCode);
  if (code === null) throw new UsageError('The code has six digits.');
  const endpoint = parseEndpoint(to);
  if (!mayDial(endpoint, lan)) throw new UsageError('Add --lan to reach another device.');
  return { code, port: endpoint.port, addresses: [endpoint.address] };
}

const connectTo = (link: Link, name: string, lan: boolean): Promise<Peer> =>
  link.connect(deviceCalled(link.devices, name).id).catch((error: LinkError) => {
    throw lan ? error : new Error(`${error.message} Add --lan to reach another device.`);
  });

async function remember({ devices }: Link, peer: Peer): Promise<void> {
  const { name } = peer.status.get();
  if (!peer.can(CAN_REMEMBER)) throw new Error(`${name} remembers devices only with --remember.`);
  if (process.stderr.isTTY) console.error(`Asking ${name} to remember this computer…`);
  if (!(await devices.remember(peer.id)))
    throw new Error(`${name} did not agree to be remembered.`);
  printLine(`${name} is remembered. From now on, give its name to --to, and no code.`);
}

async function sendText({ texts }: Link, peer: Peer, text: string): Promise<void> {
  await texts.send(peer.id, text);
  printLine(`${peer.status.get().name} has the text.`);
}

/** The link itself would go on looking for the host for a day. */
const hostLost = ({ session }: Link): Promise<void> =>
  new Promise((resolve) =>
    session.subscribe(
      () => session.get().state === 'closed' && !session.get().redialling && resolve(),
    ),
  );

/** Returns whether all of it worked. */
async function finish(link: Link, sending: Sending, others: Promise<void>[]): Promise<boolean> {
  const outcomes = Promise.allSettled([sending.run(), ...others]);
  await Promise.race([outcomes, interruption(), hostLost(link)]);
  const { error } = link.session.get();
  // Leaving, unlike cancelling, lets the receiver keep its part for another try.
  await link.leave();
  const failures = (await outcomes).filter((outcome) => outcome.status === 'rejected');
  for (const { reason } of failures) console.error((reason as Error).message);
  const hasWorked = sending.printOutcome() && failures.length === 0;
  if (error && !hasWorked) console.error(error.message);
  return hasWorked;
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = readArguments({
    args,
    allowPositionals: true,
    options: {
      to: { type: 'string' },
      code: { type: 'string' },
      text: { type: 'string' },
      remember: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });
  const { to, lan } = values;
  const hasWork = positionals.length > 0 || values.text || values.remember;
  if (!to || !hasWork) throw new UsageError(NEEDS);
  const invitation = invitationIn(to, values.code, lan);
  const selection = select(positionals);
  const text = values.text === '-' ? await textOf(process.stdin) : values.text;

  const keychain = values.remember || !invitation ? fileKeychain() : undefined;
  const link = createLink({ platform: await nodePlatform(lan), deviceName: hostname, keychain });
  link.texts.onReceived((reply) => printLine(quoted(reply)));
  const peer = await (invitation ? link.join(invitation) : connectTo(link, to, lan));
  const others = [
    ...(text ? [sendText(link, peer, text)] : []),
    ...(values.remember ? [remember(link, peer)] : []),
  ];
  return (await finish(link, new Sending(link, peer, selection), others)) ? 0 : 1;
}
