import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './lib/run';

test('the docs list every patch, and no other', () => {
  const patched = readdirSync(path.join(ROOT, 'patches')).map((name) =>
    name.split('+').slice(0, -1).join('/'),
  );
  const [, section] = readFileSync(path.join(ROOT, 'docs/dev/libraries.md'), 'utf8').split(
    '## Patches',
  );
  expect(section.match(/(?<=^\| )[@a-z]\S+/gm).sort()).toEqual(patched.sort());
});
