import { createDecipheriv, randomBytes, scryptSync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { Cancelled } from '@/core/async';
import { files } from '@/device/files';
import { secrets } from '@/device/secrets';
import { memorySource, storedBytes } from '@/testing/memory/files';
import { storedText } from '@/testing/memory/keyValue';
import { samplePath } from '@/testing/storedSamples';
import { AutoLock } from './autoLock';
import { CHUNK_BYTES } from '@toolkit/backup/chunks';
import { eraseExpired } from './folder';
import { changePassword, createKey, keyFromPassword, readConfig } from './keyring';
import { eraseVault, OpenVault } from './OpenVault';

jest.mock('@/device/secrets', () => require('@/device/secrets/index.web'));
jest.mock('@/device/privacy', () => require('@/device/privacy/index.web'));

const KEY = randomBytes(32);
const THUMBNAIL = Buffer.from('a small picture');
const FILM = randomBytes(2 * CHUNK_BYTES + 5);
const open = () => OpenVault.open(Uint8Array.from(KEY));
const film = () => memorySource('holiday.mp4', FILM);

async function contentOf(vault: OpenVault, id: string) {
  const { file } = await vault.decrypt(id);
  return Buffer.from(await file.read(0, file.size));
}

beforeEach(() => {
  storedBytes.clear();
  storedText.clear();
});
afterEach(() => jest.restoreAllMocks());

describe('files', () => {
  test.each([1, CHUNK_BYTES, FILM.length])('%i bytes come back whole', async (size) => {
    const bytes = FILM.subarray(0, size);
    const { id } = await (await open()).add(memorySource('a.mp4', bytes), THUMBNAIL);
    const vault = await open();
    expect((await contentOf(vault, id)).equals(bytes)).toBe(true);
    expect(Buffer.from(await vault.thumbnail(id))).toEqual(THUMBNAIL);
  });

  test('once locked, storage holds no bytes, name or thumbnail of a file', async () => {
    const vault = await open();
    await vault.decrypt((await vault.add(film(), THUMBNAIL)).id);
    await vault.lock();
    const stored = Buffer.concat(
      [...storedBytes].flatMap(([name, bytes]) => [Buffer.from(name), bytes]),
    );
    expect(storedBytes.size).toBe(1);
    for (const trace of [
      'holiday',
      'video',
      THUMBNAIL,
      FILM.subarray(0, 16),
      FILM.subarray(-5),
      KEY,
    ]) {
      expect(stored.includes(trace)).toBe(false);
    }
    expect(vault.items()).toEqual([]);
    await expect(vault.add(film(), THUMBNAIL)).rejects.toThrow(Cancelled);
  });

  const block = CHUNK_BYTES + 28;
  test.each([
    ['altered', (bytes) => Buffer.from(bytes).fill(0, 5000, 5016)],
    ['cut short', (bytes) => bytes.subarray(0, -33)],
    [
      'reordered',
      (bytes) => {
        const first = bytes.length - 33 - 2 * block;
        const [one, two] = [first, first + block].map((at) => bytes.subarray(at, at + block));
        return Buffer.concat([bytes.subarray(0, first), two, one, bytes.subarray(-33)]);
      },
    ],
  ])('a file that was %s is refused, and leaves nothing decrypted', async (_, damage) => {
    const vault = await open();
    const { id } = await vault.add(film(), THUMBNAIL);
    storedBytes.set(`vault/${id}`, damage(storedBytes.get(`vault/${id}`)));
    await expect(vault.decrypt(id)).rejects.toThrow('damaged');
    expect(await files.list('tmp')).toEqual([]);
  });

  test('a deleted item stays sealed in the vault for 30 days', async () => {
    const vault = await open();
    const { id } = await vault.add(memorySource('a.jpg', 'a picture'), THUMBNAIL);
    await vault.remove(id);
    const later = await open();
    expect([later.items(), later.deletedItems().length]).toEqual([[], 1]);
    await later.restore(id);
    expect(String(await contentOf(await open(), id))).toBe('a picture');

    await later.remove(id);
    const deletedAt = Date.now();
    for (const [days, kept] of [
      [29.9, 1],
      [30, 0],
    ]) {
      jest.spyOn(Date, 'now').mockReturnValue(deletedAt + days * 86_400_000);
      await eraseExpired();
      expect(await files.list('vault')).toHaveLength(kept);
    }
  });

  test('a file that will not open is counted and kept, and the rest open', async () => {
    await (await open()).add(film(), THUMBNAIL);
    await files.write('vault/other', 'PTV2 from a later release');
    const vault = await open();
    expect([vault.items().length, vault.damaged, storedBytes.size]).toEqual([1, 1, 2]);
  });

  test.each([
    ['is longer than it claims', () => ({ ...film(), size: CHUNK_BYTES })],
    ['is shorter than it claims', () => ({ ...film(), size: FILM.length + 1 })],
    ['changes meanwhile', () => ({ ...film(), size: 9, read: async () => randomBytes(9) })],
  ])('a source that %s is not taken', async (_, source) => {
    await expect((await open()).add(source(), THUMBNAIL)).rejects.toThrow('did not match');
    expect(storedBytes.size).toBe(0);
  });

  test('a copy that the disk spoils, or has no room for, is not taken', async () => {
    const vault = await open();
    jest.spyOn(files, 'freeBytes').mockResolvedValueOnce(1e6);
    await expect(vault.add(film(), THUMBNAIL)).rejects.toThrow('more free storage');
    const { append } = files;
    jest
      .spyOn(files, 'append')
      .mockImplementation((at, bytes: Uint8Array) => append(at, bytes.fill(7, 2000, 2016)));
    await expect(vault.add(film(), THUMBNAIL)).rejects.toThrow('damaged');
    expect(storedBytes.size).toBe(0);
  });

  test('locking stops an import, and leaves nothing of it', async () => {
    const vault = await open();
    await expect(
      vault.add(film(), THUMBNAIL, { onProgress: () => void vault.lock() }),
    ).rejects.toThrow(Cancelled);
    expect(storedBytes.size).toBe(0);
  });

  test('a kill after any write leaves the old items, and the new one whole or absent', async () => {
    const vault = await open();
    await vault.add(memorySource('old.jpg', 'old'), THUMBNAIL);
    const moments = [];
    for (const name of ['append', 'move'] as const) {
      const real = files[name] as any;
      jest.spyOn(files, name).mockImplementation(async (...args) => {
        await real(...args);
        moments.push(new Map(storedBytes));
      });
    }
    await vault.add(film(), THUMBNAIL);
    jest.restoreAllMocks();

    const sizes = [];
    for (const moment of moments) {
      storedBytes.clear();
      moment.forEach((bytes, name) => storedBytes.set(name, bytes));
      const after = await open();
      expect(after.damaged).toBe(0);
      const contents = await Promise.all(after.items().map(({ id }) => contentOf(after, id)));
      sizes.push(contents.reduce((sum, { length }) => sum + length, 0));
    }
    expect(sizes).toEqual([3, 3, 3, 3, 3 + FILM.length]);
  });
});

describe('the password', () => {
  test('wraps a random key under scrypt and AES-GCM, as the manual says', async () => {
    const key = await createKey('secret');
    const { salt, cost, wrappedKey } = await readConfig();
    expect(cost).toEqual({ N: 2 ** 15, r: 8, p: 3 });
    const block = Buffer.from(wrappedKey, 'hex');
    const wrapper = scryptSync('secret', Buffer.from(salt, 'hex'), 32, {
      ...cost,
      maxmem: 2 ** 26,
    });
    const gcm = createDecipheriv('aes-256-gcm', wrapper, block.subarray(0, 12));
    gcm.setAAD(Buffer.from('key')).setAuthTag(block.subarray(-16));
    expect(Buffer.concat([gcm.update(block.subarray(12, -16)), gcm.final()])).toEqual(
      Buffer.from(key),
    );
  });

  describe('with a cheap derivation', () => {
    beforeEach(() => {
      jest
        .spyOn(secrets, 'deriveKey')
        .mockImplementation(async (password, salt) => scryptSync(password, salt, 32, { N: 2 }));
    });

    test('needs six characters, and is set only once', async () => {
      await expect(createKey('12345')).rejects.toThrow('at least 6');
      await expect(createKey('🙂🙂🙂')).rejects.toThrow('at least 6');
      await createKey('123456');
      await expect(createKey('654321')).rejects.toThrow('already');
      await eraseVault();
      expect(await readConfig()).toBeNull();
    });

    test('changes without changing the key, however an accent is typed', async () => {
      const key = await createKey('secret');
      await expect(changePassword('wrong!', 'another')).rejects.toThrow('Wrong');
      await changePassword('secret', 'caf\u00e9 noir');
      await expect(keyFromPassword('secret')).rejects.toThrow('4 tries left');
      expect(await keyFromPassword('cafe\u0301 noir')).toEqual(key);
    });

    test('five wrong tries, even at once, bar the right one for 30 s and no longer', async () => {
      const now = jest.spyOn(Date, 'now').mockReturnValue(1e12);
      await createKey('secret');
      await Promise.allSettled([1, 2, 3, 4, 5].map(() => keyFromPassword('wrong!')));
      now.mockReturnValue(1e12 + 29_999);
      await expect(keyFromPassword('secret')).rejects.toThrow('Too many');
      now.mockReturnValue(5e11);
      await expect(keyFromPassword('secret')).rejects.toThrow('Too many');
      now.mockReturnValue(5e11 + 30_000);
      expect(await keyFromPassword('secret')).toHaveLength(32);
    });

    test('opens with storage full, at no faster a pace of guesses', async () => {
      const key = await createKey('secret');
      jest.useFakeTimers({ doNotFake: ['setImmediate'] });
      jest.spyOn(secrets, 'write').mockRejectedValue(new Error('No space left'));
      const tryPassword = async (password) => {
        const derivations = jest.mocked(secrets.deriveKey).mock.calls.length;
        const outcome = keyFromPassword(password).catch((error) => error.message);
        await jest.advanceTimersByTimeAsync(5999);
        expect(secrets.deriveKey).toHaveBeenCalledTimes(derivations);
        await jest.advanceTimersByTimeAsync(1);
        return outcome;
      };
      for (let guess = 0; guess < 5; guess++) expect(await tryPassword('wrong!')).toMatch('Wrong');
      expect(await tryPassword('secret')).toMatch('Too many');
      await jest.advanceTimersByTimeAsync(24_000);
      expect(await tryPassword('secret')).toEqual(key);
      jest.useRealTimers();
    });

    test('a try that is cut short still counts', async () => {
      await createKey('secret');
      jest.mocked(secrets.deriveKey).mockRejectedValueOnce(new Error('killed'));
      await expect(keyFromPassword('wrong!')).rejects.toThrow('killed');
      expect((await readConfig()).failedCount).toBe(1);
    });
  });
});

test('a vault of format 1 opens', async () => {
  const folder = samplePath('files/vault');
  await secrets.write('vault', readFileSync(`${folder}/secret.json`, 'utf8'));
  const [id] = readdirSync(`${folder}/items`);
  await files.write(`vault/${id}`, readFileSync(`${folder}/items/${id}`));
  const vault = await OpenVault.open(await keyFromPassword('format one'));
  expect(vault.items()).toMatchObject([{ id, type: 'image', originalName: 'Чай.jpg' }]);
  expect(String(await contentOf(vault, id))).toBe('the picture');
  expect(Buffer.from(await vault.thumbnail(id))).toEqual(THUMBNAIL);
});

describe('going to the background', () => {
  async function locksAfter({ awayMs, lingerMs = 0, errandsLeaveApp = true }) {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const lock = jest.fn();
    const autoLock = new AutoLock(lock, errandsLeaveApp);
    await autoLock.errand(async () => {
      autoLock.appStateChanged('background');
      now.mockReturnValue(awayMs);
    });
    now.mockReturnValue(awayMs + lingerMs);
    autoLock.appStateChanged('active');
    return lock.mock.calls.length > 0;
  }

  test('does not lock for its own picker', async () => {
    expect(await locksAfter({ awayMs: 60_000, lingerMs: 200 })).toBe(false);
  });

  test.each([
    ['stays away', { awayMs: 301_000 }],
    ['goes elsewhere after the picker', { awayMs: 1000, lingerMs: 10_000 }],
    ['leaves an iOS picker for Home', { awayMs: 1000, errandsLeaveApp: false }],
  ])('locks when the user %s', async (_, trip) => expect(await locksAfter(trip)).toBe(true));
});
