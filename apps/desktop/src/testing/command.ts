import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Builds the command in a folder, and returns a way to start it. */
export function buildCommand(folder: string) {
  execFileSync(process.execPath, [join(__dirname, '../../build.js'), join(folder, 'dist')]);
  cpSync(join(__dirname, '../../bin'), join(folder, 'bin'), { recursive: true });
  const started: ChildProcess[] = [];

  /** Hosts have one home for what they remember, and the other commands another. */
  const homes = { host: 'host', others: 'guest' };

  function start(...args: string[]) {
    const env = {
      ...process.env,
      XDG_CONFIG_HOME: join(folder, args[0] === 'host' ? homes.host : homes.others),
    };
    const child = spawn(process.execPath, [join(folder, 'bin/phone-toolkit.js'), ...args], { env });
    started.push(child);
    const lines: string[] = [];
    const reader = createInterface(child.stdout).on('line', (line) => lines.push(line));
    let errors = '';
    child.stderr.on('data', (text) => (errors += text));
    const exited = once(child, 'close').then(([status]) => ({ status, lines, errors }));
    /** The `count`th line of output that has this text. */
    async function line(text: string, count = 1) {
      const find = () => lines.filter((printed) => printed.includes(text))[count - 1];
      while (!find()) {
        const hasEnded = await Promise.race([once(reader, 'line').then(() => false), exited]);
        if (hasEnded && !find()) throw new Error(`It ended without “${text}”: ${errors}`);
      }
      return find()!;
    }
    return { child, exited, line };
  }

  async function host(inbox: string, ...flags: string[]) {
    const running = start('host', '--inbox', inbox, '--json', ...flags);
    const { code, address, port } = JSON.parse(await running.line('advertising'));
    const send = (...paths: string[]) =>
      start('send', '--to', `${address}:${port}`, '--code', code, ...paths);
    return { ...running, code, address, port, send };
  }

  return {
    start,
    host,
    homes,
    killAll: () => started.splice(0).forEach((child) => child.kill('SIGKILL')),
  };
}
