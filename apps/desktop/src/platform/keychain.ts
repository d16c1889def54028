import * as fs from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Keychain } from '@toolkit/link';

// A session ends with its command, so its secrets are not kept.
const LASTING = /^(identity|device\.\w+)$/;

/** A file for each secret, in a folder that only this user can open. */
export function fileKeychain(): Keychain {
  const folder = join(process.env.XDG_CONFIG_HOME || join(homedir(), '.config'), 'phone-toolkit');
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const names = fs.readdirSync(folder).filter((name) => LASTING.test(name));
  return {
    entries: names.map((name) => [name, fs.readFileSync(join(folder, name), 'utf8')]),
    write(name, text) {
      if (!LASTING.test(name)) return;
      const draft = join(folder, `draft-${process.pid}`);
      fs.writeFileSync(draft, text, { mode: 0o600, flush: true });
      fs.renameSync(draft, join(folder, name));
    },
    remove: (name) => fs.rmSync(join(folder, name), { force: true }),
  };
}
