import { readFileSync } from 'node:fs';
import { encodePcm, wavHeader } from '@/core/sound/wav';
import { files } from '@/device/files';
import { tracks } from './tracks.records';
import { memorySource } from '@/testing/memory/files';
import { silentMp3 } from '@/testing/mp3';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { importTracks } from './library';

afterEach(async () => {
  for (const track of await tracks.all()) {
    await tracks.remove(track.id);
    await files.remove(track.uri);
  }
  expect(await files.list('music')).toEqual([]);
});

test('what is no MP3 is refused by name, and the rest import in order', async () => {
  const noise = Uint8Array.from({ length: 300_000 }, (_, i) => (i * i * 2654435761) >>> 13);
  const pcm = encodePcm(
    Float32Array.from({ length: 9000 }, (_, i) => Math.sin(i / 9) / 99),
    16,
  );
  const wav = Buffer.concat([wavHeader({ sampleRate: 8000, channels: 1, bits: 16 }, 18_000), pcm]);
  const { added, refused } = await importTracks([
    memorySource('Z side.MP3', silentMp3(10)),
    memorySource('empty.mp3', ''),
    memorySource('page.mp3', '<html>Not found</html>'),
    memorySource('noise.mp3', noise),
    memorySource('renamed.mp3', wav),
    memorySource('erased.mp3', Buffer.alloc(20e6, 0xff)),
    memorySource('a.mp3', silentMp3(2, 'Grüße 東京')),
  ]);
  expect(refused.map(({ name }) => name)).toEqual([
    'empty.mp3',
    'page.mp3',
    'noise.mp3',
    'renamed.mp3',
    'erased.mp3',
  ]);
  expect((await tracks.all()).map(({ title }) => title)).toEqual(['Z side', 'Grüße 東京']);
  expect(added[0].durationMs / 10_000).toBeCloseTo(1, 1);
});

test('a second import adds nothing, and a full disk leaves nothing behind', async () => {
  const song = memorySource('song.mp3', silentMp3(1));
  await importTracks([song]);
  jest.spyOn(tracks, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await importTracks([song, memorySource('new.mp3', silentMp3(2))])).toEqual({
    added: [],
    known: 1,
    refused: [{ name: 'new.mp3', reason: 'storage is full' }],
  });
  expect(await files.list('music')).toHaveLength(1);
});

test('files of one name and size are both added, unless their bytes are the same too', async () => {
  const other = silentMp3(5);
  other[other.length - 20] = 1;
  const picked = [silentMp3(5), other, other].map((bytes) => memorySource('01.mp3', bytes));
  expect(await importTracks(picked)).toMatchObject({ added: [{}, {}], known: 1 });
  expect(await importTracks(picked)).toMatchObject({ added: [], known: 3 });
});

test.each([0.024, 6])(
  'a varying bit rate with no header, after %f s of quiet, is measured frame by frame',
  async (quietS) => {
    const loud = Buffer.alloc(384);
    loud.set([0xff, 0xfb, 0x94, 0xc0]);
    const rest = Buffer.alloc(Math.round((60 - quietS) / 0.024) * loud.length, loud);
    const song = memorySource('vbr.mp3', Buffer.concat([silentMp3(quietS, 'Title'), rest]));
    expect((await importTracks([song])).added[0].durationMs).toBe(60_000);
  },
);

describeWithData('the tinytag samples', () => {
  test('playable files show their expected titles and lengths', async () => {
    const expected = JSON.parse(readFileSync(dataPath('mp3-id3/expected.json'), 'utf8'));
    const { added, refused } = await importTracks(
      Object.keys(expected).map((name) =>
        memorySource(name, readFileSync(dataPath('mp3-id3', name))),
      ),
    );
    for (const { fileName, title, durationMs } of added) {
      const truth = expected[fileName];
      expect([fileName, title]).toEqual([fileName, truth.title ?? fileName.replace('.mp3', '')]);
      if (truth.duration === undefined) continue;
      expect([fileName, Math.abs(durationMs / 1000 - truth.duration) < 0.15]).toEqual([
        fileName,
        true,
      ]);
    }
    // The fourth damaged file keeps a few whole frames, which play.
    expect(refused.map(({ name }) => name).sort()).toEqual([
      'id3v1-latin1.mp3',
      'utf-8-id3v2.mp3',
      'vbr_xing_header_2channel.mp3',
    ]);
  });
});
