import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT, statusOf } from './lib/run';

// Usage: runEach FOLDER SUFFIX [NAME...]. Runs each `<name>.<suffix>.ts` in turn, or those named.
const [folder = '', suffix = '', ...names] = process.argv.slice(2);
const ending = `.${suffix}.ts`;
const known = readdirSync(path.join(ROOT, folder))
  .filter((file) => file.endsWith(ending))
  .map((file) => file.slice(0, -ending.length));

for (const name of names.length > 0 ? names : known) {
  if (!known.includes(name)) {
    console.error(`There is no "${name}". Choose from: ${known.join(', ')}`);
    process.exit(2);
  }
  console.log(`\n== ${name}`);
  // A missed target fails the run, but the scripts after it still print their figures.
  if (statusOf('npx', ['tsx', path.join(folder, name + ending)]) !== 0) process.exitCode = 1;
}
