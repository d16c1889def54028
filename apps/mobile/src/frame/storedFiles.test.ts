import { readFileSync } from 'node:fs';
import { fileOf } from '@toolkit/link/testing/files';
import { World } from '@toolkit/link/testing/world';
import { files } from '@/device/files';
import { privatePathOf, privateTarget } from '@/device/received/privateTarget';
import { drawings } from '@/features/create/kit/sketch/drawings.records';
import { currentDrawing, openDrawing } from '@/features/create/kit/sketch/library';
import { frameOf } from '@/features/create/kit/export/scene';
import { sceneOf } from '@/features/create/kit/export/pictures';
import { svgOf } from '@/features/create/kit/export/svg';
import { screenVideos } from '@/features/create/screen-recorder/screenVideos.records';
import { tracks } from '@/runtime/music/tracks.records';
import { createInbox } from '@/runtime/connection/inbox';
import { mediaFile } from '@/runtime/mediaFile';
import { trackFile } from '@/runtime/music/library';
import { readMp3 } from '@/runtime/music/mp3';
import { restoreFile, restoreRecords, samplePath } from '@/testing/storedSamples';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/device/raster', () => ({}));
jest.mock('@/device/pdfReader', () => ({}));

test('a drawing of format 1 opens with its marks and its photo', async () => {
  await restoreRecords('drawing');
  await restoreFile('drawings/d1/marks.jsonl');
  const photo = await restoreFile('drawings/d1/photo-1.jpg');
  await openDrawing(await drawings.get('d1'));
  const content = currentDrawing.scribble.get().sketch.content.get();
  expect([...content.marks.values()].flat()).toHaveLength(2);
  const scene = await sceneOf('d1', content, frameOf(content));
  expect(svgOf(scene, { width: 60, height: 45 })).toContain(Buffer.from(photo).toString('base64'));
});

test('a track of format 1 opens as an MP3, under the name that it came with', async () => {
  await restoreRecords('track');
  await restoreFile('music/t1.mp3');
  const file = await trackFile(await tracks.get('t1'));
  expect(file).toMatchObject({ name: '01 Morning.mp3', mimeType: 'audio/mpeg' });
  expect(await readMp3(file)).toMatchObject({ title: 'Morning', artist: 'Radio choir' });
});

test('a screen video of format 1 opens whole, under its own name', async () => {
  await restoreRecords('screenVideo');
  const bytes = await restoreFile('screen-videos/v1.mp4');
  const file = await mediaFile(await screenVideos.get('v1'));
  expect(file).toMatchObject({ name: 'Demo.mp4', mimeType: 'video/mp4' });
  expect(await file.read(0, file.size)).toEqual(bytes);
});

test('a received file of format 1 is found by its location, and keeps its name taken', async () => {
  await restoreFile('received/Trip/plan.txt');
  expect(await files.readText(privatePathOf('store:received/Trip/plan.txt'))).toMatch(/^Meet at/);
  expect(await privateTarget.list(['Trip'])).toMatchObject([{ name: 'plan.txt' }]);
});

// A part is the start of its file, a megabyte at least, so the sample gives only its name and size.
test('an unfinished transfer of format 1 carries on from its part', async () => {
  const { path, size, part, received } = JSON.parse(
    readFileSync(samplePath('files/part.json'), 'utf8'),
  );
  const film = fileOf(path, size);
  await files.write(part, film.content.subarray(0, received));
  const inbox = createInbox('parts', () => privateTarget);
  const writePart = jest.spyOn(inbox, 'writePart');
  const world = new World();
  const { host, guest } = await world.pair({ inbox: inbox as any });
  guest.send(film);
  await world.settled(host, guest);
  expect(writePart.mock.calls.map(([, offset]) => offset)).toEqual([received]);
  expect(Buffer.from(await files.read(`received/${path}`)).equals(film.content)).toBe(true);
});
