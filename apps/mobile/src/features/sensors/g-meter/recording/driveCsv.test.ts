import { LEANING, simulateDrive } from '@/testing/drives';
import { memorySource } from '@/testing/memory/files';
import { writeFile } from '@/runtime/writeFile';
import { recordingCsv } from '../../kit/recordings/store/exportCsv';
import { createRecording, importRecording } from '../../kit/recordings/store/library';
import { recordings } from '../../kit/recordings/store/recording.records';
import { readTrack } from '../gps/readDrive';
import { rowsOf } from '../gps/track';
import { adoptMountFromGps } from '../mount/adoptMount';
import { circumstancesOf, notesFrom, withCircumstances } from './circumstances';
import { driveColumns } from './driveColumns';
import { gRecordings } from './recordingKind';

const { rows, track } = simulateDrive(20, (t) => (t > 4 && t < 10 ? 3 : 0), { delayS: 0.123 });
const FLAT = { up: { x: 0, y: 0, z: 1 }, forward: { x: 0, y: 1, z: 0 } };
const mounts = [
  { ...FLAT, fromS: 0 },
  { ...LEANING, restG: 1, fromS: 2 },
];
const line = { latitude: 0.0123, longitude: 0.5, heading: 0 };
const notes = withCircumstances({}, { mounts, line, range: 16 });
const imported = (file) => importRecording(gRecordings, gRecordings.importer, file);

const recorded = (notes) =>
  createRecording(gRecordings, async (sink) => {
    await sink(Float64Array.from(rows), 1);
    return {
      name: 'Drive',
      state: 'saved',
      start: null,
      durationS: 20,
      notes,
      fixRows: rowsOf(track),
    };
  });

async function exported(withPositions) {
  const recording = await recorded(notes);
  const csv = recordingCsv(recording, driveColumns(notes, track, withPositions));
  // Twice, as when the first place has no room.
  const file = await writeFile(csv).then(() => writeFile(csv));
  const text = new TextDecoder().decode(await file.read(0, file.size));
  return { recording, text, again: await imported(file) };
}

test.each([
  ['v1', { mounts: [mounts[0]], line: null }],
  ['v2', { mounts, line }],
])('the notes of format %s read the same today', (version, expected) => {
  const stored = require(
    `../../../../../../../contracts/stored/${version}/records/sensorRecording.json`,
  );
  const { data } = stored.find(({ data }) => data.tool === 'g-meter');
  expect(circumstancesOf(data.notes)).toEqual({ ...expected, range: 16, hasGravity: true });
  expect(data.channels).toEqual(gRecordings.channels);
});

test('a drive comes back from its CSV with its mounts, line and fixes, on the car’s axes', async () => {
  const { recording, text, again } = await exported(true);
  expect(text).toContain('Forward (g),Sideways (g),Speed (km/h)');
  expect(text).toMatch(/\n6\.43,.*,,0\.305915,0,24\.7/);
  expect(again.notes).toEqual(recording.notes);
  expect([...rowsOf(await readTrack(again))]).toEqual(
    [...rowsOf(track)].map((value) => value && expect.closeTo(value, 5)),
  );
  expect(
    gRecordings
      .traces(again)
      .map(({ label }) => label)
      .join(),
  ).toBe('Forward,Right,Up,Total,Speed');
});

test('an export without positions holds none, not even the line', async () => {
  const { text, again } = await exported(false);
  expect(text).not.toMatch(/Latitude|Altitude|Bearing|line=|0\.0123/);
  expect(await readTrack(again)).toHaveLength(track.length);
});

test('a logger’s repeated fixes count once, and its positions show the speed’s unit and the mount', async () => {
  const lines = rows.flatMap((t, at) => {
    const fix = track.findLast((each) => each.t <= t);
    return at % 4 || !fix
      ? []
      : [...rows.slice(at, at + 4), fix.latitude, fix.longitude, fix.speed * 3.6].join();
  });
  const log = await imported(
    memorySource('log.csv', `t,x,y,z,GPS_Lat,GPS_Lon,GPS_Speed\n${lines.join('\n')}`),
  );
  const fixes = await readTrack(log);
  expect([fixes.length < 25, fixes.at(-1).speed]).toEqual([true, expect.closeTo(18, 1)]);
  expect(circumstancesOf(log.notes).mounts[0].forward.z).toBeCloseTo(-0.8);
});

test('a kept range keeps the mounts that held in it', () => {
  expect(circumstancesOf(notesFrom(notes, 1)).mounts.map(({ fromS }) => fromS)).toEqual([0, 1]);
  expect(circumstancesOf(notesFrom(notes, 5)).mounts).toEqual([{ ...mounts[1], fromS: 0 }]);
});

test.each([
  ['with no mount takes the one that GPS shows', {}, LEANING.forward],
  ['with a mount keeps it', notes, FLAT.forward],
])('a drive recorded %s', async (_, own, { y, z }) => {
  const recording = await recorded(own);
  await adoptMountFromGps(recording, track);
  const [first] = circumstancesOf((await recordings.get(recording.id)).notes).mounts;
  expect(first.forward).toMatchObject({ y: expect.closeTo(y, 1), z: expect.closeTo(z, 1) });
});
