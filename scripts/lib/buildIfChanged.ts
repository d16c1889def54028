import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run';

const NOT_BUNDLED =
  /^(\..*|node_modules|dist|generated|generated|android|ios|testing)$|\.test\.tsx?$/;

function inputsIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => name.startsWith('.env') || !NOT_BUNDLED.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? inputsIn(file) : file;
    });
}

function hashOfInputs(folders: string[]): string {
  const hash = createHash('sha256');
  const files = folders.flatMap((folder) => inputsIn(path.join(ROOT, folder)));
  for (const file of [...files, path.join(ROOT, 'package-lock.json')]) {
    hash.update(file).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Skips `build` when `output` was made from the same source, libraries and settings. */
export function buildIfChanged(output: string, inputFolders: string[], build: () => void): void {
  const stamp = path.join(ROOT, '.cache', `${path.basename(output)}.hash`);
  const hash = hashOfInputs(inputFolders);
  if (
    existsSync(path.join(ROOT, output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === hash
  )
    return;
  rmSync(stamp, { force: true });
  build();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, hash);
}
