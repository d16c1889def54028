import { randomBytes, scryptSync } from 'node:crypto';
import { testCipher } from '@toolkit/link/testing/cipher';
import fc from 'fast-check';
import { bytesSource, CHUNK_BYTES, copyChunks, readWhole } from './chunks';
import { decrypted } from './encryption';
import { freeBuffer } from './freeBuffer';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** As a phone's and a browser's do, it gives the tag in the ciphertext's buffer. */
async function importKey(bytes: Uint8Array) {
  const key = await testCipher.importKey(bytes);
  async function seal(...what: Parameters<typeof key.seal>) {
    const { ciphertext, tag } = await key.seal(...what);
    const both = new Uint8Array(Buffer.concat([ciphertext, tag]));
    return { ciphertext: both.subarray(0, -16), tag: both.subarray(-16) };
  }
  return { ...key, seal };
}

const cryptography = {
  cipher: { ...testCipher, importKey },
  deriveKey: async (password, salt) => scryptSync(password, salt, 32, { N: 2 }),
};

// As in a browser, any use of a freed chunk fails.
jest.mock('./freeBuffer', () => ({
  freeBuffer: jest.fn(jest.requireActual('./freeBuffer.web').freeBuffer),
}));

async function written(contents: Buffer[], password?: string, format = 1) {
  const entries = [Buffer.from(`{"format":${format}}`), ...contents].map((bytes, index) => ({
    name: index === 0 ? 'backup.json' : `files/${'é'.repeat(index * 40)}`,
    ...bytesSource(bytes),
  }));
  const pieces = [];
  const append = async (bytes) => void pieces.push(Buffer.from(bytes));
  await writeBackup(cryptography, entries, { append, password, step() {} });
  return Buffer.concat(pieces);
}

async function read(file: Uint8Array, password?: string) {
  const { entries, check } = await readBackup(cryptography, bytesSource(file), password);
  await check(() => {});
  return Promise.all(
    entries.slice(1).map(async (entry) => Buffer.from(await readWhole(entry, 1e9))),
  );
}

describe.each([undefined, 'pass word'])('with the password %s', (password) => {
  test('entries of any size come back whole', async () => {
    const contents = [0, 512, CHUNK_BYTES - 4096, 1, 5 * CHUNK_BYTES + 3].map((size) =>
      randomBytes(size),
    );
    const back = await read(await written(contents, password), password);
    expect(back.map((bytes, index) => bytes.equals(contents[index]))).toEqual(
      contents.map(() => true),
    );
  });

  test('an entry is copied in pieces that end where the backup’s chunks do', async () => {
    const content = randomBytes(3 * CHUNK_BYTES);
    const file = bytesSource(await written([content], password));
    const { entries } = await readBackup(cryptography, file, password);
    const pieces = [];
    await copyChunks(
      entries[1],
      async (piece) => void pieces.push(Buffer.from(piece)),
      () => {},
    );
    const headers = 5 * 512;
    expect(pieces.map(({ length }) => length)).toEqual([
      CHUNK_BYTES - headers,
      CHUNK_BYTES,
      CHUNK_BYTES,
      headers,
    ]);
    expect(Buffer.concat(pieces).equals(content)).toBe(true);
  });

  test('each whole chunk is freed once it has been written, or checked', async () => {
    jest.mocked(freeBuffer).mockClear();
    const file = bytesSource(await written([randomBytes(4 * CHUNK_BYTES)], password));
    await (await readBackup(cryptography, file, password)).check(() => {});
    expect(freeBuffer).toHaveBeenCalledTimes(password ? 16 : 8);
  });

  test('a tar or its entries may end exactly where a chunk does', async () => {
    for (let blocks = 3; blocks <= 11; blocks++) {
      const content = Buffer.alloc(CHUNK_BYTES - blocks * 512, 1);
      expect((await read(await written([content], password), password))[0].equals(content)).toBe(
        true,
      );
    }
  });

  test('any changed byte, and any cut, is refused', async () => {
    const file = await written([randomBytes(700), randomBytes(30)], password);
    const place = fc.integer({ min: 12, max: file.length - 1 });
    await fc.assert(
      fc.asyncProperty(place, async (at) => {
        const changed = Buffer.from(file).fill(file[at] ^ 0x41, at, at + 1);
        for (const bytes of [changed, file.subarray(0, at)])
          await expect(read(bytes, password)).rejects.toThrow('damaged');
      }),
      { seed: 20, numRuns: 200 },
    );
  });

  test('damage inside an entry that is not wanted does not count', async () => {
    const file = await written([randomBytes(3 * CHUNK_BYTES)], password);
    file[1.5 * CHUNK_BYTES] ^= 1;
    const { entries, check } = await readBackup(cryptography, bytesSource(file), password);
    await expect(check(() => {})).rejects.toThrow('damaged');
    await check(() => {}, new Set([entries[1].name]));
  });

  test('a later format is named as such', async () => {
    await expect(read(await written([], password, 2), password)).rejects.toThrow('later release');
  });
});

test('an encrypted backup needs its password and its last block, and holds a plain one', async () => {
  const content = randomBytes(2 * CHUNK_BYTES);
  const file = await written([content], 'caf\u00e9 noir');
  await expect(read(file, 'cafe noir')).rejects.toThrow('Wrong password');
  await expect(read(file.subarray(0, 512 + CHUNK_BYTES + 28), 'caf\u00e9 noir')).rejects.toThrow(
    'damaged',
  );
  const tar = await readWhole(
    await decrypted(cryptography, bytesSource(file), 'cafe\u0301 noir'),
    1e9,
  );
  expect((await read(tar))[0].equals(content)).toBe(true);
});

test.each([
  ['', 'not a Toolkit backup'],
  ['%PDF-1.7', 'not a Toolkit backup'],
  ['PK\x03\x04', 'unpack that first'],
  ['\x1f\x8b\x08', 'unpack that first'],
  ['PTB2{}', 'later release'],
])('a file that starts %j is %s', (start, cause) =>
  expect(read(Buffer.from(start, 'latin1'))).rejects.toThrow(cause),
);
