import fc from 'fast-check';
import { keyValue } from '@/device/keyValue';
import { notes } from '@/runtime/notes/notes.records';
import { noteFileName, searchNotes } from './notes';
import { NoteSaver } from './NoteSaver';

const note = (fields) => ({
  id: 'n',
  title: '',
  body: '',
  extension: 'txt',
  createdAt: 1,
  updatedAt: 1,
  ...fields,
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['todo', 'md', 'todo.md'],
  ['todo', '.md', 'todo.md'],
  [' todo ', ' *.md ', 'todo.md'],
  ['todo.MD', 'md', 'todo.md'],
  ['todo', '', 'todo.txt'],
  ['todo.md', 'txt', 'todo.md'],
  ['todo.md', 'bak', 'todo.md.bak'],
  ['example.com', 'txt', 'example.com.txt'],
  ['', 'csv', 'Untitled.csv'],
  ['../../a/b: c?', 'txt', '_.._a_b_ c_.txt'],
  ['CON', 'txt', '_CON.txt'],
  ['Чай', 'tar.gz', 'Чай.tar.gz'],
])('%j with %j exports as %j', (title, extension, name) => {
  expect(noteFileName({ title, extension })).toBe(name);
});

test('any title gives one visible file name that keeps its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (title) => {
      const name = noteFileName({ title, extension: '.md' });
      expect(name).toMatch(/^[^./\\][^/\\]*\.md$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('search needs every word, in the title or the body, in any case or accent', () => {
  const all = [note({ title: 'Café', body: 'ЧАЙ and milk' }), note({ title: 'milk' })];
  expect(searchNotes(all, ' cafe чай ')).toEqual([all[0]]);
  expect(searchNotes(all, 'MILK')).toEqual(all);
  expect(searchNotes(all, 'milk (')).toEqual([]);
});

test('fast typing stores the last text in few writes, and an emptied note is dropped', async () => {
  const put = jest.spyOn(keyValue, 'put');
  const saver = new NoteSaver();
  await Promise.all(['a', 'ab', 'abc', 'abcd'].map((body) => saver.save(note({ body }))));
  expect((await notes.get('n')).body).toBe('abcd');
  expect(put).toHaveBeenCalledTimes(2);
  await saver.save(note({}));
  expect(await notes.all()).toEqual([]);
});

test('a failed write is told, and the next one still goes through', async () => {
  jest.spyOn(keyValue, 'put').mockRejectedValueOnce(new Error('No space left'));
  const saver = new NoteSaver();
  await expect(saver.save(note({ body: 'a' }))).rejects.toThrow('No space');
  await saver.save(note({ body: 'ab' }));
  expect((await notes.get('n')).body).toBe('ab');
});

test.each(['Lukasz', 'Soren', 'strasse', 'da nang', 'ŁUKASZ', 'istanbul', "o'neill"])(
  'searching for %s finds it under its own letters',
  (query) => {
    const found = note({ body: 'Łukasz, Søren, Straße, Đà Nẵng, İstanbul, O’Neill' });
    expect(searchNotes([found, note({ body: 'other' })], query)).toEqual([found]);
  },
);
