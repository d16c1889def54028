import { importRecording } from '../../kit/recordings/store/library';
import { memorySource } from '@/testing/memory/files';
import { findMount } from './findMount';
import { EDGES } from './mount';
import { gRecordings } from '../recording/recordingKind';

async function found(heading, pushAt) {
  const rows = Array.from({ length: 500 }, (_, row) => [row / 50, pushAt(row / 50), 0, 1]);
  const file = memorySource('drive.csv', `t,x,y,z\n${rows.join('\n')}`);
  return findMount(await importRecording(gRecordings, gRecordings.importer, file), heading, {});
}
const launch = (t) => (t > 4 ? 0.3 : 0);
const up = { x: 0, y: 0, z: 1 };

test('a recording is levelled on its first rest, and headed as asked', async () => {
  expect(await found('launch', launch)).toEqual({
    up,
    forward: { x: expect.closeTo(1), y: 0, z: 0 },
  });
  expect(await found(EDGES[1], launch)).toEqual({ up, forward: { x: 0, y: 1, z: 0 } });
  expect(await found('none', launch)).toEqual({ up });
});

test('it says what a recording lacks', async () => {
  await expect(found('launch', () => 0)).rejects.toThrow(/No straight launch/);
  await expect(found('none', (t) => 0.3 * Math.sin(3 * t))).rejects.toThrow(/never still/);
  await expect(found(EDGES[0], launch)).rejects.toThrow(/pointed up or down/);
});
