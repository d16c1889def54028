import { existsSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(__dirname, '../../../../../shared/data');

export const dataPath = (...parts: string[]): string => path.join(folder, ...parts);

/** `describe`, or a skip that says why where the recordings are not beside the project. */
export function describeWithData(title: string, body: () => void): void {
  if (existsSync(folder)) describe(title, body);
  else test.todo(`${title}: skipped, since ../shared/data is absent`);
}
