import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { sourceFiles } from '../../apps/mobile/src/testing/sourceFiles';
import { APP } from '../../scripts/lib/run';

// Read as text, since the catalogue imports React Native.
const declarations = sourceFiles(path.join(APP, 'src'), /(descriptor|stores|storedData)\.ts$/)
  .flatMap((file) => readFileSync(file, 'utf8').match(/folders: \[[^\]]*/g) ?? [])
  .join();

/** A fault for each folder that the app has made and no tool declares, since no backup would hold it. */
export async function undeclaredFolders(page: Page): Promise<string[]> {
  const made = await page
    .evaluate<string[]>(
      'navigator.storage.getDirectory().then((root) => Array.fromAsync(root.keys()))',
    )
    // The test may have closed its page, or never opened the app.
    .catch(() => []);
  return made
    .filter((name) => !declarations.includes(`'${name}'`))
    .map((name) => `“${name}” is stored, but is in no descriptor’s stores.`);
}
