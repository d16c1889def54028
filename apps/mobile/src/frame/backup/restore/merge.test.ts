import {
  dataOf,
  fillDevice,
  launch,
  makeBackup,
  restoreFrom,
  useQuickCryptography,
} from '../testing/device';
import { files } from '@/device/files';
import { drawings } from '@/features/create/kit/sketch/drawings.records';
import { billCounter, bills } from '@/features/office/billing/billing.records';
import { updateAlerts } from '@/features/office/reminders/alertSchedule';
import { deleteItem, deleteList } from '@/features/office/reminders/changes';
import { reminderItems, reminderLists } from '@/features/office/reminders/reminders.records';
import { stepDays } from '@/features/sensors/steps/steps.records';
import { deletedItems } from '@/records/deleted/deleted.records';
import { transferHistory } from '@/runtime/connection/transfers.records';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { tracks } from '@/runtime/music/tracks.records';
import { notes } from '@/runtime/notes/notes.records';
import { appearance, unitSystem } from '@/runtime/settings';
import { deleteForGood, restoreToTool } from '../../settings/deleted';
import { pathsOf } from '../contents';
import { dataHere } from '../snapshot';

const NOTHING = { added: 0, both: 0, damaged: 0 };
const change = async (set, id, changes) => set.put({ ...(await set.get(id)), ...changes });
const secondVersion = async (set) =>
  (await set.all()).find((record) => JSON.stringify(record).includes('(restored)'));

beforeAll(useQuickCryptography);
beforeEach(() => fillDevice());

test('a backup restored where it was made adds nothing', async () => {
  const before = await dataOf('user');
  expect(await restoreFrom(await makeBackup())).toEqual(NOTHING);
  expect(await dataOf('user')).toEqual(before);
});

test('a drawing that was only panned since is not doubled', async () => {
  const file = await makeBackup();
  await change(drawings, 'd1', { camera: { x: 71, y: 72, zoom: 3 } });
  expect(await restoreFrom(file)).toEqual(NOTHING);
});

test('where an item or its files differ, both versions are kept, once', async () => {
  const [old, file] = [await dataOf('user'), await makeBackup()];
  await change(notes, 'n1', { body: 'newer' });
  await change(tracks, 't1', { title: 'Renamed' });
  await files.write('drawings/d1/é 1/two.bin', new Uint8Array(700));
  const before = await dataOf('user');

  expect(await restoreFrom(file)).toEqual({ ...NOTHING, both: 3 });
  const after = await dataOf('user');
  for (const [key, value] of before) expect(after.get(key)).toEqual(value);
  expect(await secondVersion(notes)).toMatchObject({
    title: 'todo (restored)',
    body: 'Чай\n- milk',
  });
  const [track, drawing] = [await secondVersion(tracks), await secondVersion(drawings)];
  expect([track.uri, after.get(track.uri)]).toEqual([
    `music/${track.id}.mp3`,
    old.get('music/t1.mp3'),
  ]);
  expect(after.get(`drawings/${drawing.id}/é 1/two.bin`)).toBe(old.get('drawings/d1/é 1/two.bin'));

  await files.remove('restored');
  expect(await restoreFrom(file)).toEqual(NOTHING);
});

test('a second version of any kind of item has all of its files, at paths of its own', async () => {
  const [old, file] = [await dataOf('user'), await makeBackup()];
  const filesOf = (data, set, record) =>
    pathsOf(set, record).flatMap((path) =>
      [...data].filter(([key]) => `${key}/`.startsWith(`${path}/`)).sort(),
    );
  const digestsOf = (data, set, record) => filesOf(data, set, record).map(([, digest]) => digest);
  const changed = [];
  for (const { set, rules, records } of (await dataHere()).flatMap(({ kinds }) => kinds)) {
    for (const record of rules.combine ? [] : records) {
      const [first] = filesOf(old, set, record);
      if (first) await files.write(first[0], 'changed').then(() => changed.push({ set, record }));
    }
  }
  await restoreFrom(file);
  const now = await dataOf('user');
  expect(changed.length).toBeGreaterThan(6);
  for (const { set, record } of changed) {
    expect((await set.all()).map((each) => digestsOf(now, set, each))).toContainEqual(
      digestsOf(old, set, record),
    );
  }
  expect(await restoreFrom(file)).toEqual(NOTHING);
});

test('an item that only this side changed since a restore is not added again', async () => {
  const file = await makeBackup();
  await launch();
  await restoreFrom(file);
  await change(notes, 'n1', { body: 'newer' });
  expect(await restoreFrom(file)).toEqual(NOTHING);
});

test('another backup brings back a version that was restored once, and spoilt since', async () => {
  const first = await makeBackup();
  await launch();
  await restoreFrom(first);
  const second = await makeBackup();
  await change(notes, 'n1', { body: '' });
  expect(await restoreFrom(second)).toEqual({ ...NOTHING, both: 1 });
});

test('a received file goes beside another of its name, and its entry follows', async () => {
  const [entry] = await transferHistory.all();
  await transferHistory.put({ ...entry, id: 'mine', location: 'store:received/Work/plan.txt' });
  await files.write('received/Work/plan.txt', 'from the old phone');
  const file = await makeBackup();
  for (const [taken, moved] of [
    ['received/Work/plan.txt', 'received/Work/plan (1).txt'],
    ['received/Work', 'received/Work (1)/plan.txt'],
  ]) {
    await launch();
    await files.write(taken, 'from the new phone');
    await restoreFrom(file);
    expect(await restoreFrom(file)).toEqual(NOTHING);
    expect([await files.readText(taken), await files.readText(moved)]).toEqual([
      'from the new phone',
      'from the old phone',
    ]);
    expect(await transferHistory.all()).toContainEqual(
      expect.objectContaining({ location: `store:${moved}` }),
    );
  }
});

test('what is recently deleted stays out of a backup, and comes back from an earlier one', async () => {
  const [before, earlier] = [await dataOf('user'), await makeBackup()];
  await deleteWithUndo(drawings, await drawings.get('d1'), 'Drawing');
  const later = await makeBackup();
  expect(await restoreFrom(earlier)).toEqual({ ...NOTHING, added: 1 });
  expect(await dataOf('user')).toEqual(before);
  expect((await deletedItems.all()).filter(({ noun }) => noun === 'Drawing')).toEqual([]);
  await launch();
  await restoreFrom(later);
  expect([await drawings.get('d1'), await files.list('drawings/d1')]).toEqual([undefined, []]);
});

test.each([
  [3, 900],
  [2000, 2000],
])('a bill counter at %i goes to %i', async (last, expected) => {
  const [[{ id }], [bill]] = [await billCounter.all(), await bills.all()];
  await billCounter.put({ id, last: 899 });
  await bills.put({ ...bill, id: 'latest', number: 900 });
  const file = await makeBackup();
  await launch();
  await billCounter.put({ id, last });
  await restoreFrom(file);
  expect(await billCounter.all()).toEqual([{ id, last: expected }]);
});

test('reminders are set again, and two versions of one have an alert each', async () => {
  const { id } = (await reminderItems.all()).find(({ notificationId }) => notificationId);
  const file = await makeBackup();
  await change(reminderItems, id, { snoozedUntil: 5 });
  expect(await restoreFrom(file)).toEqual(NOTHING);
  await change(reminderItems, id, { text: 'newer' });
  jest.mocked(updateAlerts).mockClear();
  await restoreFrom(file);
  expect(updateAlerts).toHaveBeenCalledTimes(1);
  const alerts = [await reminderItems.get(id), await secondVersion(reminderItems)].map(
    (item) => item.notificationId,
  );
  expect(new Set(alerts.filter(Boolean)).size).toBe(2);
});

test.each([
  ['deleted', 'Home'],
  ['erased', 'Restored'],
])('a reminder that comes back after its list was %s is in the list %s', async (fate, name) => {
  const deletedAs = async (id) =>
    (await deletedItems.all()).find(({ records }) => records[0].id === id);
  const [item] = await reminderItems.all();
  await deleteItem(item);
  await deleteList(await reminderLists.get(item.listId));
  if (fate === 'erased') await deleteForGood([await deletedAs(item.listId)]);
  await restoreToTool(await deletedAs(item.id));
  expect([reminderItems.peek(item.id), reminderLists.peek(item.listId)?.name]).toEqual([
    item,
    name,
  ]);
});

test('settings made here stand, others show at once, and a day keeps its higher count', async () => {
  const day = { id: '2027-01-05', steps: 900, distanceM: 1, kcal: 1 };
  const counted = (serial) => ({ serial, boot: 1, at: 1, count: 1 });
  await Promise.all([
    unitSystem.set('imperial'),
    appearance.set('dark'),
    stepDays.put({ ...day, counted: counted(50) }),
  ]);
  const file = await makeBackup();
  await launch();
  await Promise.all([
    appearance.set('light'),
    stepDays.put({ ...day, steps: 20, counted: counted(1) }),
  ]);
  expect(unitSystem.get()).toBe('metric');
  await restoreFrom(file, { leftOut: new Set(['Notes']) });
  expect([unitSystem.get(), appearance.get(), await notes.all()]).toEqual([
    'imperial',
    'light',
    [],
  ]);
  expect(await stepDays.get(day.id)).toEqual({ ...day, counted: counted(1) });
});
