import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCommand } from './testing/command';

const root = fs.mkdtempSync(join(tmpdir(), 'phone-toolkit-'));
const sample = (name) => join(__dirname, '../../../contracts/stored/v2/backups', name);
let command: ReturnType<typeof buildCommand>;
let folder: string;

beforeAll(() => void (command = buildCommand(join(root, 'apps/desktop'))));
beforeEach(() => void (folder = fs.mkdtempSync(join(root, 'out-'))));
afterAll(() => fs.rmSync(root, { recursive: true }));

function decrypt(typed: string, ...args: string[]) {
  const { child, exited } = command.start('decrypt', ...args);
  child.stdin.on('error', () => {}).end(typed);
  return exited;
}

test('decrypt gives a tar beside the backup, and never replaces one', async () => {
  const backup = join(folder, 'My phone.ptbackup');
  fs.copyFileSync(sample('encrypted.ptbackup'), backup);
  expect(await decrypt('format one\r\n', backup)).toMatchObject({ status: 0 });
  expect(String(execFileSync('tar', ['-xOf', join(folder, 'My phone.tar'), 'Notes/todo.md']))).toBe(
    'Чай\n- milk',
  );
  expect(await decrypt('format one', backup)).toMatchObject({
    status: 1,
    errors: expect.stringContaining('exists already'),
  });
  const { errors } = await decrypt('format one', backup, '--out', join(folder, 'missing/a.tar'));
  expect(errors).toContain('There is no folder at');
});

test('--vault saves the items under their own names', async () => {
  await decrypt('format one\nformat one\n', sample('encrypted.ptbackup'), '--vault', folder);
  expect(await decrypt('format one', sample('plain.tar'), '--vault', folder)).toMatchObject({
    status: 0,
  });
  expect(fs.readdirSync(folder).sort()).toEqual(['Чай (1).jpg', 'Чай.jpg']);
  expect(fs.readFileSync(join(folder, 'Чай.jpg'), 'utf8')).toBe('the picture');
});

test.each([
  ['Wrong password', 'a guess', (bytes) => bytes],
  ['none was given', '', (bytes) => bytes],
  ['damaged or incomplete', 'format one', (bytes) => bytes.subarray(0, -1)],
  ['not a Toolkit backup', '', () => 'a letter'],
  ['has no password', '', () => fs.readFileSync(sample('plain.tar'))],
])('“%s” leaves no file', async (cause, typed, spoil) => {
  fs.writeFileSync(join(folder, 'in'), spoil(fs.readFileSync(sample('encrypted.ptbackup'))));
  expect(await decrypt(typed, join(folder, 'in'))).toMatchObject({
    status: 1,
    errors: expect.stringContaining(cause),
  });
  expect(fs.readdirSync(folder)).toEqual(['in']);
});
