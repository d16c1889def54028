import { circumstancesOf, gRecordings, notesOf } from './recordingKind';

const stored = require('../../../../../../../contracts/stored/v1/records/sensorRecording.json');

test('a recording of format 1 keeps its channels, range and mount', () => {
  const { channels, notes } = stored.find(({ data }) => data.tool === 'g-meter').data;
  const circumstances = circumstancesOf(notes);
  expect(circumstances).toEqual({
    range: 16,
    mount: { up: { x: 0, y: 0, z: 1 }, forward: { x: 0, y: 1, z: 0 } },
  });
  expect([gRecordings.channels, notesOf(circumstances)]).toEqual([channels, notes]);
});
