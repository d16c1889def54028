import { createInterface, type Interface } from 'node:readline';

type Lines = AsyncIterator<string, undefined>;

let piped: Lines | undefined;

/** With no output, a terminal's reader shows nothing of what is typed. */
function hiddenReader(): Interface {
  const reader = createInterface({ input: process.stdin, terminal: true });
  return reader.on('SIGINT', () => reader.close());
}

async function typedLine(label: string): Promise<string | undefined> {
  const reader = hiddenReader();
  process.stderr.write(`${label}: `);
  const lines: Lines = reader[Symbol.asyncIterator]();
  const { value } = await lines.next();
  reader.close();
  process.stderr.write('\n');
  return value;
}

async function pipedLine(): Promise<string | undefined> {
  piped ??= createInterface({ input: process.stdin })[Symbol.asyncIterator]();
  return (await piped.next()).value;
}

/** Never from an argument, which other users of the computer can see. */
export async function askForPassword(label: string): Promise<string> {
  const password = await (process.stdin.isTTY ? typedLine(label) : pipedLine());
  if (!password) throw new Error(`${label}: none was given.`);
  return password;
}
