import path from 'node:path';
import { sourceFiles } from './sourceFiles';

export const descriptors = sourceFiles(
  path.join(__dirname, '../features'),
  /\/descriptor\.ts$/,
).map((file) => require(file).default);
