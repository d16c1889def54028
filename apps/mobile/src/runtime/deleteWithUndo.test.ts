import * as v from 'valibot';
import { StorageFull } from '@/core/errors';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';
import { daysLeft, deletedItems } from '@/records/deleted/deleted.records';
import { eraseDeleted, restoreDeleted } from '@/records/deleted/recentlyDeleted';
import { defineRecords } from '@/records/recordSet';
import { storedBytes } from '@/testing/memory/files';
import { notices } from '@/testing/memory/notices';
import { askToConfirm } from '@/ui/dialogs';
import { deletePartWithUndo, deleteWithUndo } from './deleteWithUndo';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/ui/dialogs', () => ({ askToConfirm: jest.fn() }));

const books = defineRecords({
  kind: 'book',
  version: 1,
  schema: v.object({
    id: v.string(),
    name: v.string(),
    pages: v.array(v.object({ id: v.string() })),
  }),
  files: ({ name }) => [`books/${name}`],
});
const sets = [books as any];
const pagesOf = (id) => books.peek(id).pages.map((page) => page.id);
const deleted = async (name) => (await deletedItems.all()).find((item) => item.name === name);
const deletePage = (id) =>
  deletePartWithUndo(books, 'a', {
    list: 'pages',
    id,
    name: id,
    noun: 'Page',
    paths: [`books/a/${id}`],
  });

async function addBook(id, name = id) {
  for (const page of ['1', '2', '3']) await files.write(`books/${name}/${page}`, 'ten bytes.');
  await books.put({ id, name, pages: [{ id: '1' }, { id: '2' }, { id: '3' }] });
  return books.peek(id);
}

afterEach(async () => {
  jest.restoreAllMocks();
  storedBytes.clear();
  for (const set of [books, deletedItems])
    await set.removeAll((await set.all()).map(({ id }) => id));
});

test('each deleted item is kept with its files, however many follow it', async () => {
  const [a, b] = [await addBook('a'), await addBook('b')];
  await Promise.all([deleteWithUndo(books, a, 'Book'), deleteWithUndo(books, a, 'Book')]);
  await deleteWithUndo(books, b, 'Book');
  expect(await books.all()).toEqual([]);
  expect(await deletedItems.all()).toHaveLength(2);
  expect((await deleted('a')).bytes).toBeGreaterThan(30);

  await notices.at(-1).action.run();
  await restoreDeleted(await deleted('a'), sets);
  expect([await books.all(), await deletedItems.all(), storedBytes.size]).toEqual([[b, a], [], 6]);
});

test('Delete now frees the files, but for those that another record uses', async () => {
  await addBook('twin', 'b');
  for (const id of ['a', 'b']) await deleteWithUndo(books, await addBook(id), 'Book');
  await eraseDeleted(await deletedItems.all(), sets);
  expect([...storedBytes.keys()]).toEqual(['books/b/1', 'books/b/2', 'books/b/3']);
});

test('files that two deleted items share go only with the last of them', async () => {
  for (const id of ['a', 'again'])
    await deleteWithUndo(books, await addBook(id, 'a'), 'Book', { name: id });
  await eraseDeleted([await deleted('a')], sets);
  expect(storedBytes.size).toBe(3);
  await eraseDeleted([await deleted('again')], sets);
  expect(storedBytes.size).toBe(0);
});

test('an item that a kill left both in its tool and deleted keeps its files', async () => {
  jest.spyOn(keyValue, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await expect(deleteWithUndo(books, await addBook('a'), 'Book')).rejects.toThrow('Killed');
  await eraseDeleted(await deletedItems.all(), sets);
  expect([pagesOf('a').length, storedBytes.size]).toEqual([3, 3]);
});

test('a part returns to its place, and brings back its deleted whole', async () => {
  await addBook('a');
  await deletePage('2');
  expect(pagesOf('a')).toEqual(['1', '3']);
  await deleteWithUndo(books, books.peek('a'), 'Book');
  await restoreDeleted(await deleted('2'), sets);
  expect([pagesOf('a'), await deletedItems.all()]).toEqual([['1', '2', '3'], []]);
});

test('parts go for good with their whole', async () => {
  await addBook('a');
  await deletePage('2');
  await deleteWithUndo(books, books.peek('a'), 'Book');
  await eraseDeleted([await deleted('a')], sets);
  expect([await deletedItems.all(), storedBytes.size]).toEqual([[], 0]);
});

test('with storage full, an item is deleted for good only if the user agrees', async () => {
  const book = await addBook('a');
  jest.spyOn(keyValue, 'put').mockRejectedValue(new StorageFull('Full'));
  jest.mocked(askToConfirm).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await expect(deleteWithUndo(books, book, 'Book')).rejects.toThrow('Full');
  expect([await books.all(), storedBytes.size]).toEqual([[book], 3]);
  await deleteWithUndo(books, book, 'Book');
  expect([await books.all(), storedBytes.size]).toEqual([[], 0]);
});

test('with storage full, a part’s files go first, to make room for storing the rest', async () => {
  await addBook('a');
  const { put } = keyValue;
  jest
    .spyOn(keyValue, 'put')
    .mockImplementation((...what) =>
      storedBytes.size < 3 ? put(...what) : Promise.reject(new StorageFull()),
    );
  jest.mocked(askToConfirm).mockResolvedValueOnce(true);
  await deletePage('2');
  expect([pagesOf('a'), [...storedBytes.keys()]]).toEqual([
    ['1', '3'],
    ['books/a/1', 'books/a/3'],
  ]);
});

test('an item is kept for 30 whole days', () => {
  const ago = (days) => daysLeft(Date.now() - days * 86_400_000);
  expect([-5, 0, 1.5, 29.99, 30, 400].map(ago)).toEqual([30, 30, 29, 1, 0, 0]);
});
