import { bytesSource } from '@toolkit/backup/chunks';
import fc from 'fast-check';
import {
  addToVault,
  dataOf,
  expectEachWholeOrAbsent,
  fillDevice,
  fillDiskAfter,
  storage,
  launch,
  useQuickCryptography,
  VAULT_PASSWORD,
  vaultContents,
} from '../testing/device';
import { createKey } from '@/features/office/vault/keyring';
import { pairDevices } from '@/testing/meetings';
import { storedBytes } from '@/testing/memory/files';
import { takeSnapshot } from '../snapshot';
import { moveMode } from './mode';
import { NewPhone } from './NewPhone';
import { OldPhone } from './OldPhone';

let contents, whole, vault, bytesRead;

// The two phones share one stand-in for storage, so the old one's files are taken out of it first.
beforeAll(async () => {
  // Long work would otherwise pause on a real timer.
  Date.now = () => 1.8e12;
  useQuickCryptography();
  await fillDevice(2.5 * 2 ** 20);
  [whole, vault] = [await dataOf('user'), await vaultContents(VAULT_PASSWORD)];
  contents = await takeSnapshot({ vaultPassword: VAULT_PASSWORD });
  for (const file of contents.tools.flatMap((tool) => tool.files)) {
    const { read } = bytesSource(storedBytes.get(file.name));
    file.read = (offset, length) => ((bytesRead += length), read(offset, length));
  }
});
beforeEach(() => launch());

async function startMove(choices = {}) {
  const { world, clock, host, guests, settle } = await pairDevices('New phone');
  const old: any = host.open(moveMode, 'old', (meeting) => new OldPhone(meeting));
  const fresh: any = guests[0].open(moveMode, 'new', (meeting) => new NewPhone(meeting));
  await settle();
  old.offer(contents);
  await clock.until(() => fresh.state.get().offered);
  bytesRead = 0;
  const copying = fresh.copy(fresh.state.get().offered, choices).catch((error) => error.message);
  return { clock, old, fresh, copying, wifi: world.wifi };
}

test('everything moves, through an outage, and both phones show the counts', async () => {
  const { clock, old, fresh, wifi } = await startMove();
  await clock.until(() => bytesRead > 2 ** 20);
  wifi.switchOff();
  await clock.pass(40_000);
  expect(old.state.get().counts).toBeUndefined();
  wifi.switchOn();
  await clock.until(() => fresh.meeting.state.get().ended);
  expect(await dataOf('user')).toEqual(whole);
  expect(old.state.get().counts).toEqual(fresh.state.get().counts);
  expect(old.state.get().counts).toContainEqual({
    title: 'Vault',
    added: 1,
    same: 0,
    both: 0,
    damaged: 0,
  });
  expect(bytesRead).toBe(
    contents.tools.flatMap((tool) => tool.files).reduce((sum, { size }) => sum + size, 0),
  );
});

test('a move that is cut short is completed by the next', async () => {
  const first = await startMove();
  await first.clock.until(() => bytesRead > 2 ** 20);
  first.old.meeting.end();
  expect(await first.clock.settle(first.copying)).toBe('Cancelled.');
  expect([...storedBytes.keys()].filter((path) => path.startsWith('tmp/'))).toEqual([]);

  const second = await startMove();
  await second.clock.settle(second.copying);
  expect(await dataOf('user')).toEqual(whole);
});

test('a kill or a full disk on the new phone leaves each item whole or absent', async () => {
  for (const writes of fc.sample(fc.nat(40), { seed: 20, numRuns: 5 })) {
    await launch();
    const disk = fillDiskAfter(writes);
    const { clock, copying, old } = await startMove();
    expect(await clock.settle(copying)).toBe('ENOSPC');
    await clock.until(() => old.state.get().fraction === null);
    jest.restoreAllMocks();
    for (const left of [storage(), disk.atThatMoment]) {
      await launch(left);
      await expectEachWholeOrAbsent(whole);
    }
  }
});

test('a vault moves into one with another password', async () => {
  await addToVault(await createKey('another'), 'mine.jpg', 'mine');
  const { clock, copying } = await startMove({
    vaultPasswords: { arriving: VAULT_PASSWORD, here: 'another' },
  });
  await clock.settle(copying);
  expect(await vaultContents('another')).toEqual({ ...vault, 'mine.jpg': expect.any(String) });
});
