import { readdirSync } from 'node:fs';
import path from 'node:path';

export function sourceFiles(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true })
    .map((file) => path.join(folder, String(file)))
    .filter((file) => pattern.test(file));
}
