import { hash } from 'node:crypto';
import * as fs from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Keychain } from '@toolkit/link';

const SHARED = /^(identity|device\.\w+)$/;
const DAY_MS = 24 * 60 * 60 * 1000;

const keychainFolder = (): string =>
  join(process.env.XDG_CONFIG_HOME || join(homedir(), '.config'), 'phone-toolkit');

/** Hears of each device that another command forgets while this one runs. */
export function watchForgotten(onForgotten: (deviceId: string) => void): void {
  const folder = keychainFolder();
  const watcher = fs.watch(folder, (_change, name) => {
    const [file, id] = /^device\.(\w+)$/.exec(name ?? '') ?? [];
    if (file && id && !fs.existsSync(join(folder, file))) onForgotten(id);
  });
  watcher.on('error', ({ message }) => console.error(message));
}

/** The link does this too, but only for an inbox that is hosted again. */
function removeExpiredGuests(folder: string): void {
  for (const name of fs.readdirSync(folder).filter((each) => each.includes('-peer.'))) {
    const stats = fs.statSync(join(folder, name), { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > DAY_MS)
      fs.rmSync(join(folder, name), { force: true });
  }
}

/**
 * A file for each secret, in a folder that only this user can open. All commands share the identity
 * and the remembered devices. A session is kept only for a host, by its inbox, since several may run.
 */
export function fileKeychain(inbox?: string): Keychain {
  const folder = keychainFolder();
  const prefix = inbox && `host-${hash('sha256', fs.realpathSync(inbox)).slice(0, 16)}-`;
  const fileOf = (name: string): string | undefined =>
    SHARED.test(name) ? name : prefix && prefix + name;
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeExpiredGuests(folder);
  return {
    entries: fs.readdirSync(folder).flatMap((file) => {
      const name = file.slice(file.lastIndexOf('-') + 1);
      return fileOf(name) === file ? [[name, fs.readFileSync(join(folder, file), 'utf8')]] : [];
    }),
    write(name, text) {
      const [file, draft] = [fileOf(name), join(folder, `draft-${process.pid}`)];
      if (!file) return;
      fs.writeFileSync(draft, text, { mode: 0o600, flush: true });
      fs.renameSync(draft, join(folder, file));
    },
    remove(name) {
      const file = fileOf(name);
      if (file) fs.rmSync(join(folder, file), { force: true });
    },
  };
}
