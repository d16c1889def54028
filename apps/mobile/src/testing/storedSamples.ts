import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';

const folder = path.resolve(__dirname, '../../../../contracts/stored');

/** The folders of samples, oldest first: `v1`, `v2`. */
export const SAMPLE_FORMATS = readdirSync(folder).sort();

export const samplePath = (name: string, format = 'v1'): string => path.join(folder, format, name);

/** Puts a sample file in the file store, where the release that wrote it kept it. */
export async function restoreFile(storedPath: string, format = 'v1'): Promise<Uint8Array> {
  const bytes = new Uint8Array(readFileSync(samplePath(`files/${storedPath}`, format)));
  await files.write(storedPath, bytes);
  return bytes;
}

/** Puts the sample records of one kind in storage, and gives them as stored. */
export async function restoreRecords(kind: string, format = 'v1') {
  const stored = JSON.parse(readFileSync(samplePath(`records/${kind}.json`, format), 'utf8'));
  await keyValue.put(
    kind,
    stored.map((record) => [record.data.id, JSON.stringify(record)]),
  );
  return stored;
}
