import * as v from 'valibot';
import { keyValue } from '@/device/keyValue';
import { storedText } from '@/testing/memory/keyValue';
import { defineRecords } from './recordSet';

const schema = v.object({ id: v.string(), size: v.number() });
const open = (more = {}) => defineRecords({ kind: 'thing', version: 1, schema, ...more });

beforeEach(() => storedText.clear());

test('records are there after a relaunch, in order', async () => {
  await open().put({ id: 'a', size: 2 }, { id: 'b', size: 1 });
  expect(await open({ order: (a, b) => a.size - b.size }).all()).toEqual([
    { id: 'b', size: 1 },
    { id: 'a', size: 2 },
  ]);
});

test('what will not parse is counted and kept, even when its id is written again', async () => {
  await keyValue.put('thing', [
    ['bad', '{"v":1'],
    ['later', '{"v":2,"data":{"id":"later","size":1}}'],
  ]);
  const things = open();
  await things.put({ id: 'good', size: 1 });
  expect(things.view()).toMatchObject({ damaged: 2, records: [{ id: 'good' }] });
  await things.put({ id: 'bad', size: 3 });
  expect([...storedText.get('thing.damaged').values()]).toEqual(['{"v":1']);
});

test('older versions migrate step by step', async () => {
  await open().put({ id: 'a', size: 2 });
  const migrations = {
    1: (old) => ({ ...old, size: old.size * 10 }),
    2: (old) => ({ ...old, size: old.size + 1 }),
  };
  expect(await open({ version: 3, migrations }).get('a')).toEqual({ id: 'a', size: 21 });
});

test('with storage full, a change that can be worked out again holds until a relaunch', async () => {
  const things = open();
  await things.put({ id: 'a', size: 1 });
  jest.spyOn(keyValue, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
  await things.putEvenIfFull({ id: 'a', size: 2 });
  expect([(await things.get('a')).size, (await open().get('a')).size]).toEqual([2, 1]);
});

test('a failed or unreadable save changes nothing', async () => {
  const things = open();
  await things.put({ id: 'a', size: 1 });
  await expect(things.put({ id: 'a', size: Infinity })).rejects.toThrow();
  jest.spyOn(keyValue, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(things.put({ id: 'a', size: 2 })).rejects.toThrow('ENOSPC');
  expect(await things.get('a')).toEqual({ id: 'a', size: 1 });
});
