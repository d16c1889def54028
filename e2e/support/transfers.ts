import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { button, downloadFrom, field, pickWith } from './actions';
import { test } from './test';

export const TRANSFER = '/tool/file-transfer';
export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const smallFile = (name, content = name) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});
export const send = (page: Page, files) =>
  pickWith(page, () => button(page, 'Files').click(), files);

export async function sendText(page: Page, words: string) {
  await button(page, 'Text').click();
  await field(page, 'Text or link').fill(words);
  await button(page, 'Send').click();
}

export function writeFile(name, content) {
  const file = test.info().outputPath(name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

export async function saveReceived(page: Page, name: RegExp) {
  await button(page, name).click();
  await button(page, 'Save or send').click();
  return downloadFrom(page, () => button(page, 'Download').click());
}
