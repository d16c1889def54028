import { randomBytes } from 'node:crypto';
import { files } from '@/device/files';
import { writeFile } from '@/runtime/writeFile';
import { memorySource } from '@/testing/memory/files';
import { OpenVault } from './OpenVault';
import { openToView } from './viewing';

jest.mock('@/device/secrets', () => require('@/device/secrets/index.web'));
// The library copies Node's API.
jest.mock('react-native-tcp-socket', () => require('node:net'));
jest.mock('@/device/loadLate', () => require('@/device/loadLate.web'));

const BYTES = randomBytes(2.5 * 2 ** 20);
let closing: AbortController;

async function viewedWithStorageFull(name: string) {
  const vault = await OpenVault.open(randomBytes(32));
  const item = await vault.add(memorySource(name, BYTES), new Uint8Array());
  jest.spyOn(files, 'freeBytes').mockResolvedValue(0);
  closing = new AbortController();
  const { file } = await openToView(vault, item, closing);
  expect(await files.list('tmp')).toEqual([]);
  return { vault, item, url: file.uri() };
}

async function get(url: string, range?: string) {
  const response = await fetch(url, { headers: range ? { range } : {} });
  return [response.status, Buffer.from(await response.arrayBuffer()).toString('base64')];
}

afterEach(() => {
  closing.abort();
  jest.restoreAllMocks();
});

test('with storage full, a video plays and seeks, at its own address only, until it is closed', async () => {
  const { url } = await viewedWithStorageFull('film.mp4');
  expect(url).toMatch(/^http:\/\/127.0.0.1:\d+\/.+\.mp4$/);
  expect(await get(url)).toEqual([200, BYTES.toString('base64')]);
  expect(await get(url, 'bytes=0-1')).toEqual([206, BYTES.toString('base64', 0, 2)]);
  expect(await get(url, 'bytes=2097000-')).toEqual([206, BYTES.toString('base64', 2097000)]);
  expect(await get(url, 'bytes=9000000-')).toEqual([416, '']);
  await expect(get(new URL('/film.mp4', url).href)).rejects.toThrow();
  closing.abort();
  await expect(get(url)).rejects.toThrow();
});

test('with storage full, a photo is shown from memory', async () => {
  const { url } = await viewedWithStorageFull('beach.jpg');
  expect(url).toBe(`data:image/jpeg;base64,${BYTES.toString('base64')}`);
});

test('a lock ends playing, and takes back an export that is under way', async () => {
  const { vault, item, url } = await viewedWithStorageFull('film.mp4');
  const draft = { append: () => vault.lock(), discard: jest.fn(async () => {}) } as any;
  await expect(
    writeFile(vault.plainWriter(item.id), { create: async () => draft }),
  ).rejects.toThrow('Cancelled');
  expect(draft.discard).toHaveBeenCalled();
  await expect(get(url)).rejects.toThrow();
});
