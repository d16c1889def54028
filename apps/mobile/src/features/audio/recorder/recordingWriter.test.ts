import { readFileSync } from 'node:fs';
import { readWavHeader } from '@/core/sound/wav';
import { files } from '@/device/files';
import { samplePath } from '@/testing/storedSamples';
import { soundRecordings } from './recordings.records';
import { RecordingWriter } from './recordingWriter';

const stored = async (writer) => Buffer.from(await files.read(`sounds/${writer.id}.wav`));

test('a take is written as in format 1, and that file still opens', async () => {
  const fixture = readFileSync(samplePath('files/recording.wav'));
  const writer = new RecordingWriter('voice');
  await writer.add(Float32Array.of(0, 0.5, -0.5, 1, -1, 2));
  await writer.flush();
  expect(await stored(writer)).toEqual(fixture);
  expect(readWavHeader(fixture)).toEqual({
    dataOffset: 44,
    format: { sampleRate: 16_000, bits: 16, channels: 1, encoding: 1 },
  });
});

test('when the disk fills, every second before it is kept as a whole file', async () => {
  const writer = new RecordingWriter('high-quality');
  const second = new Float32Array(48_000).fill(-0.25);
  await writer.add(second);
  await writer.add(second);
  jest.spyOn(files, 'writeAt').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(writer.add(second)).rejects.toThrow('ENOSPC');
  await expect(writer.flush()).rejects.toThrow('ENOSPC');
  const wav = await stored(writer);
  expect([wav.readUInt32LE(40), wav.readIntLE(wav.length - 3, 3)]).toEqual([288_000, -(2 ** 21)]);
  expect(await soundRecordings.get(writer.id)).toMatchObject({
    durationMs: 2000,
    bytes: wav.length,
  });
});
