import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { bytesSource } from '@toolkit/backup/chunks';
import {
  addToVault,
  dataOf,
  expectEachWholeOrAbsent,
  fillDevice,
  fillDiskAfter,
  launch,
  makeBackup,
  restoreFrom,
  storage,
  useQuickCryptography,
  VAULT_PASSWORD,
  vaultContents,
} from './testing/device';
import { sleep } from '@/core/async';
import { isDiskFull } from '@/core/errors';
import { files } from '@/device/files';
import { createKey } from '@/features/office/vault/keyring';
import { notes } from '@/runtime/notes/notes.records';
import { memorySource } from '@/testing/memory/files';
import { sourceFiles } from '@/testing/sourceFiles';
import { samplePath } from '@/testing/storedSamples';
import { backupDates, hasSomethingToLose, noteDate, reminderFor } from './reminder';
import { fromEntries } from './restore/fromEntries';
import { takeSnapshot } from './snapshot';

const NOTHING = { added: 0, both: 0, damaged: 0 };

afterEach(() => jest.restoreAllMocks());

test('the sample backups of format 1 restore whole', async () => {
  const sample = (name) => memorySource(name, readFileSync(samplePath(`backups/${name}`, 'v2')));
  await launch();
  await restoreFrom(sample('plain.tar'));
  expect(await restoreFrom(sample('encrypted.ptbackup'), { password: 'format one' })).toEqual(
    NOTHING,
  );
  expect(await notes.get('n1')).toMatchObject({ body: 'Чай\n- milk' });
  expect(Buffer.from(await files.read('music/t1.mp3'))).toEqual(
    readFileSync(samplePath('files/music/t1.mp3')),
  );
  expect(Object.keys(await vaultContents('format one'))).toEqual(['Чай.jpg']);
});

describe('a device with every declared kind and folder', () => {
  beforeAll(useQuickCryptography);

  test.each([undefined, 'a password'])(
    'comes back equal, under the password %s',
    async (password) => {
      await fillDevice(2.5 * 2 ** 20);
      const [before, vault] = [await dataOf('user'), await vaultContents(VAULT_PASSWORD)];
      const file = await makeBackup(password);
      await launch();
      await restoreFrom(file, { password });
      expect(await dataOf('user')).toEqual(before);
      expect(await vaultContents(VAULT_PASSWORD)).toEqual(vault);
      expect([...(await dataOf('device')).keys()]).toEqual([expect.stringMatching(/^restored\//)]);

      const once = await dataOf('user');
      expect(await restoreFrom(file, { password })).toEqual(NOTHING);
      expect(await dataOf('user')).toEqual(once);
      const text = Buffer.from(await file.read(0, file.size));
      expect([
        text.includes('- milk'),
        text.includes('"value":"of this device'),
        text.includes('private.mp4'),
      ]).toEqual([!password, false, false]);
    },
  );

  test('opens with the system’s tar, with its notes as plain files', async () => {
    await fillDevice();
    const note = await notes.get('n1');
    await notes.put(
      { ...note, id: 'n2', title: 'TODO', updatedAt: 0 },
      { ...note, id: 'n3', title: `../${'Чай '.repeat(25)}` },
    );
    const input = await (await makeBackup()).read(0, 1e9);
    const tar = (...args) =>
      execFileSync('tar', args, {
        input,
        encoding: 'utf8',
        env: { ...process.env, LC_ALL: 'C.UTF-8' },
      });
    expect(tar('-tf', '-').split('\n')).toEqual(
      expect.arrayContaining([
        'Notes/TODO (1).md',
        'files/music/t1.mp3',
        expect.stringMatching(/^Notes\/_(Чай ?){25}\.md$/),
      ]),
    );
    expect(tar('-xOf', '-', 'Notes/todo.md')).toBe(note.body);
  });

  test('gives its vault only for the vault’s password', async () => {
    await fillDevice();
    await expect(takeSnapshot({ vaultPassword: 'a guess' })).rejects.toThrow('4 tries left');
    expect((await takeSnapshot({ leftOut: new Set(['Vault']) })).vaultKey).toBeUndefined();
  });

  test('gives no backup that the disk has spoilt', async () => {
    await fillDevice();
    const { append } = files;
    jest
      .spyOn(files, 'append')
      .mockImplementation((at, bytes: Uint8Array) => append(at, bytes.slice().fill(7, 9000, 9002)));
    await expect(makeBackup()).rejects.toThrow('did not read back');
    expect(await files.list('tmp')).toEqual([]);
  });

  test('loses nothing to a kill or a full disk at any write of a backup or a restore', async () => {
    await fillDevice();
    const [whole, old, file] = [await dataOf('user'), storage(), await makeBackup()];
    for (const [start, work] of [
      [old, makeBackup],
      [undefined, () => restoreFrom(file)],
    ] as const) {
      for (let allowed = 0, finished = false; !finished; allowed++) {
        await launch(start);
        const disk = fillDiskAfter(allowed);
        finished = await work().then(
          () => true,
          (error) => !isDiskFull(error) && Promise.reject(error),
        );
        jest.restoreAllMocks();
        if (!finished) expect(await files.list('tmp')).toEqual([]);
        for (const left of finished ? [] : [storage(), disk.atThatMoment]) {
          await launch(left);
          await expectEachWholeOrAbsent(whole);
        }
        // Completing every fifth restore is enough, and much quicker.
        if (!start && allowed % 5 > 0) continue;
        if (!start) await restoreFrom(file);
        expect(await dataOf('user')).toEqual(whole);
      }
    }
  }, 90_000);

  test('is not restored from a damaged file, or past the free space', async () => {
    await fillDevice(2.5 * 2 ** 20);
    const file = await makeBackup();
    const bytes = Buffer.from(await file.read(0, file.size));
    bytes[(bytes.indexOf('files/vault/') + 1.2 * 2 ** 20) | 0] ^= 1;
    await launch();
    await expect(restoreFrom(memorySource('a.tar', bytes))).rejects.toThrow('damaged');
    jest.spyOn(files, 'freeBytes').mockResolvedValue(22e6);
    await expect(restoreFrom(file)).rejects.toThrow('more free storage');
    expect(storage()).toEqual({ bytes: new Map(), text: new Map() });
  });

  test('merges its vault into one with another password', async () => {
    await fillDevice(2.5 * 2 ** 20);
    await files.write('vault/broken', 'PTV1 and no more');
    const [{ damaged, ...arriving }, file] = [
      await vaultContents(VAULT_PASSWORD),
      await makeBackup(),
    ];
    await launch();
    await addToVault(await createKey('another'), 'mine.jpg', 'mine');
    const [mine, before] = [await vaultContents('another'), await dataOf('user')];
    const withPasswords = (old, here) =>
      restoreFrom(file, { vaultPasswords: { arriving: old, here } });
    await expect(withPasswords('another', 'another')).rejects.toThrow('Wrong password');
    await expect(withPasswords(VAULT_PASSWORD, VAULT_PASSWORD)).rejects.toThrow('4 tries left');
    expect(await dataOf('user')).toEqual(before);

    expect(await withPasswords(VAULT_PASSWORD, 'another')).toMatchObject({ damaged });
    expect(await withPasswords(VAULT_PASSWORD, 'another')).toEqual({ ...NOTHING, damaged });
    expect(await vaultContents('another')).toEqual({ ...mine, ...arriving });
  });
});

const track = (uri) =>
  `${JSON.stringify({ v: 1, data: { id: 't', uri, title: '', durationMs: 1, fileName: '', bytes: 1, addedAt: 1 } })}\n`;

test.each([
  ['files/music/../../outside', '', 'damaged'],
  ['files//etc/passwd', '', 'damaged'],
  ['files/music/..\\..\\outside', '', 'damaged'],
  ['files/music', '', 'damaged'],
  ['files/vault/an-item-with-no-key', '', 'damaged'],
  ['records/track.jsonl', track('../mmkv'), 'damaged'],
  ['records/track.jsonl', track('vault/an-item'), 'damaged'],
  ['records/note.jsonl', '{"v":1,"data":{}}\n', 'damaged'],
  ['records/note.jsonl', '{"v":99,"data":{}}\n', 'later release'],
  ['records/hologram.jsonl', '', 'later release'],
  ['files/holograms/one', '', 'later release'],
  ['backup.json', '{"format":2}', 'later release'],
])('an entry %s with %j is refused as %s', async (name, text, cause) => {
  const entries = [
    ['backup.json', '{"format":1,"createdAt":1,"deviceName":""}'],
    [name, text],
  ];
  await expect(
    fromEntries(entries.map(([name, text]) => ({ name, ...bytesSource(Buffer.from(text)) }))),
  ).rejects.toThrow(cause);
});

test('records are stored only through kinds that a declaration can see', () => {
  const src = path.join(__dirname, '../..');
  const users = sourceFiles(src, /(?<!\.test|\.records)\.tsx?$/)
    .filter((file) =>
      /\bdefineRecords[<(]|new RecordSet|keyValue\.put/.test(readFileSync(file, 'utf8')),
    )
    .map((file) => path.relative(src, file));
  expect(users.filter((file) => !/^(records|device|testing)\//.test(file))).toEqual([]);
});

test('Home speaks after 30 days with no backup, or sooner while a browser may clear the data', async () => {
  const ago = (days) => Date.now() - days * 86_400_000;
  expect([
    reminderFor({ firstLaunch: ago(29) }, false),
    reminderFor({ firstLaunch: ago(30) }, false),
    reminderFor({ firstLaunch: ago(90), lastBackup: ago(41) }, false),
    reminderFor({ firstLaunch: ago(90), dismissed: ago(29) }, false),
    reminderFor({}, true),
    reminderFor({ lastBackup: ago(1) }, true),
  ]).toEqual([
    undefined,
    'Nothing is backed up yet',
    'No backup for 41 days',
    undefined,
    'This browser may clear your data',
    undefined,
  ]);
  await launch();
  expect(await hasSomethingToLose()).toBe(false);
  await files.write('vault/an-item', 'sealed');
  expect(await hasSomethingToLose()).toBe(true);
});

test('a backup that is made with storage full still counts', async () => {
  fillDiskAfter(0);
  noteDate('lastBackup');
  await sleep(0);
  expect(reminderFor(backupDates.get(), true)).toBeUndefined();
});
