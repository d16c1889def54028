import { UsageError } from './commands/arguments';
import { flushLines, printable, printLine } from './commands/terminal';

const USAGE = `Usage:
  phone-toolkit serve [--port N] [--lan]
      Serve the app to a browser, as two separate devices.
  phone-toolkit host --inbox DIR [--port N] [--lan] [--json] [--remember]
      Show a code and a QR, and save whatever paired guests send, until stopped.
  phone-toolkit host --inbox DIR --browser [--lan] [--text TEXT] [PATH...]
      Also invite browsers, and offer the paths and text to each that you let in.
  phone-toolkit send --to ADDRESS:PORT --code CODE [--lan] [--remember] [--text TEXT] [PATH...]
  phone-toolkit send --to NAME [--lan] [--text TEXT] [PATH...]
      Send files, folders or text. Exits 0 only when the receiver has verified them all.
  phone-toolkit devices [--forget NAME]
      List the devices that --remember has kept, which need no code.
  phone-toolkit decrypt BACKUP [--out FILE | --vault DIR]
      Turn an encrypted backup into a plain tar, or save its Vault's items as plain files.

Without --lan, nothing leaves this computer.`;

// Each command is evaluated only when it is run, which keeps start-up short.
const commands = new Map<string, () => Promise<{ run(args: string[]): Promise<number> }>>([
  ['serve', () => import('./commands/serve')],
  ['host', () => import('./commands/host')],
  ['devices', () => import('./commands/devices')],
  ['send', () => import('./commands/send')],
  ['decrypt', () => import('./commands/decrypt')],
]);

async function main([name = '', ...args]: string[]): Promise<number> {
  if (name === 'help' || [name, ...args].some((word) => word === '--help' || word === '-h')) {
    printLine(USAGE);
    return 0;
  }
  try {
    const load = commands.get(name);
    if (!load) throw new UsageError(name ? `There is no command “${name}”.` : 'Name a command.');
    return await (await load()).run(args);
  } catch (error) {
    console.error(printable(error instanceof Error ? error.message : String(error)));
    if (!(error instanceof UsageError)) return 1;
    console.error(`\n${USAGE}`);
    return 2;
  }
}

// A reader that has gone, as after `| head -1`, is no reason to stop receiving files.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

void main(process.argv.slice(2)).then((status) => {
  flushLines();
  // Exiting would drop the lines that a slow reader has not taken yet.
  process.stdout.write('', () => process.stderr.write('', () => process.exit(status)));
});
