import { readFileSync } from 'node:fs';
import path from 'node:path';
import { files } from '@/device/files';
import { keyValue } from '@/device/keyValue';

const folder = path.resolve(__dirname, '../../../../contracts/stored/v1');

export const samplePath = (name: string): string => path.join(folder, name);

/** Puts format 1's file in the file store, where the release that wrote it kept it. */
export async function restoreFile(storedPath: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(readFileSync(samplePath(`files/${storedPath}`)));
  await files.write(storedPath, bytes);
  return bytes;
}

/** Puts format 1's records of one kind in storage, and gives them as stored. */
export async function restoreRecords(kind: string) {
  const stored = JSON.parse(readFileSync(samplePath(`records/${kind}.json`), 'utf8'));
  await keyValue.put(
    kind,
    stored.map((envelope) => [envelope.data.id, JSON.stringify(envelope)]),
  );
  return stored;
}
