import fc from 'fast-check';
import { numberedFileName, safeFileName, safeRelativePath } from './fileNames';

test.each([
  ['a<b>c:d"e?f*g\\h|i/j.txt', 'a_b_c_d_e_f_g_h_i_j.txt'],
  ['tab\there\u0000', 'tab_here_'],
  ['photo\u202egpj.exe', 'photo_gpj.exe'],
  ['half \ud83d, whole \ud83d\ude00', 'half _, whole 😀'],
  ['con.txt', '_con.txt'],
  ['console.txt', 'console.txt'],
  ['.gitignore', '.gitignore'],
  ['The end. ', 'The end'],
  ['..', 'Untitled'],
  [`${'😀'.repeat(70)}.jpeg`, `${'😀'.repeat(62)}.jpeg`],
  [`a.${'b'.repeat(300)}`, `a.${'b'.repeat(253)}`],
])('%j is saved as %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test.each([
  ['backup.tar.gz', 'backup (2).tar.gz'],
  ['.env', '.env (2)'],
  ['v1.2 notes.txt', 'v1.2 notes (2).txt'],
  [`${'x'.repeat(251)}.txt`, `${'x'.repeat(247)} (2).txt`],
])('the third %j is %j', (name, numbered) => expect(numberedFileName(name, 2)).toBe(numbered));

test('a path deeper than 64 folders is refused', () => {
  expect(safeRelativePath(`${'a/'.repeat(63)}b`)).toHaveLength(64);
  expect(safeRelativePath(`${'a/'.repeat(64)}b`)).toBeNull();
});

test('any text gives a name that fits, is one step of a path, and stays as it is', () => {
  const awkward = fc.constantFrom('.', ' ', '/', '\\', '漢', 'e\u0301', '😀', '\ud800', 'a', ':');
  const names = fc.oneof(
    fc.string({ unit: awkward, maxLength: 200, size: 'max' }),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(names, (name) => {
    const safe = safeFileName(name);
    expect(Buffer.byteLength(numberedFileName(safe, 12))).toBeLessThanOrEqual(255);
    expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
    expect(safeRelativePath(safe)).toEqual([safe]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
