import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { InboxManager } from '@toolkit/link/inboxManager';
import { nodeCipher } from '../platform/cipher';
import { FolderInbox } from './folderInbox';

let root: string;
let inbox: FolderInbox;
beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'inbox-'));
  inbox = new FolderInbox(join(root, 'inbox'));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

async function save(inboxManager: InboxManager, path: string) {
  await inbox.writePart('key', 0, Buffer.from('theirs'));
  const whole = { key: 'key', names: path.split('/'), size: 6, modifiedAt: null };
  return (await inboxManager.finish({ ...whole, checksum: '' })).savedAs;
}

test('a file that appeared after the folder was listed is not overwritten', async () => {
  const inboxManager = new InboxManager(inbox, nodeCipher);
  await save(inboxManager, 'first');
  fs.writeFileSync(join(root, 'inbox/a.txt'), 'mine');
  expect(await save(inboxManager, 'a.txt')).toBe('a (1).txt');
  expect(fs.readFileSync(join(root, 'inbox/a.txt'), 'utf8')).toBe('mine');
});

test('nothing is written through a symbolic link, or among the parts', async () => {
  fs.symlinkSync(root, join(root, 'inbox/out'));
  const inboxManager = new InboxManager(inbox, nodeCipher);
  expect(await save(inboxManager, 'out/x')).toBe('out (1)/x');
  expect(await save(inboxManager, '.Phone-Toolkit-Parts/x')).toBe('.Phone-Toolkit-Parts (1)/x');
  expect(fs.readdirSync(root)).toEqual(['inbox']);
});

test('offsets past 2³² land where they should', async () => {
  await inbox.writePart('key', 0, Buffer.from('start'));
  fs.truncateSync(join(root, 'inbox/.phone-toolkit-parts/key'), 2 ** 32);
  await inbox.writePart('key', 2 ** 32, Buffer.from('end'));
  expect(await inbox.listParts()).toMatchObject([{ key: 'key', size: 2 ** 32 + 3 }]);
  expect(String(await inbox.readPart('key', 2 ** 32, 9))).toBe('end');
  expect(String(await inbox.readPart('key', 0, 5))).toBe('start');
});

test('a part that was deleted half-way is not carried on with a hole', async () => {
  await inbox.writePart('key', 0, Buffer.from('abc'));
  await inbox.removePart('key');
  await expect(inbox.writePart('key', 3, Buffer.from('def'))).rejects.toThrow();
});

test('a part that a kill left linked to its finished file is never carried on', async () => {
  await inbox.writePart('key', 0, Buffer.from('first'));
  fs.linkSync(join(root, 'inbox/.phone-toolkit-parts/key'), join(root, 'inbox/a.txt'));
  expect(await inbox.listParts()).toEqual([]);
  await inbox.writePart('key', 0, Buffer.from('edited'));
  expect(fs.readFileSync(join(root, 'inbox/a.txt'), 'utf8')).toBe('first');
});
