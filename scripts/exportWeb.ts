import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP, run } from './lib/run';

const SHARED_CHUNK = /<script src="([^"]*__common[^"]*)" defer><\/script>/;

/**
 * Expo gathers whatever two lazy screens share into one chunk and loads it with the page, so Home
 * would grow with every tool. This loads it ahead of the first lazy screen instead.
 */
function deferSharedChunk(html: string): string {
  return html.replace(
    SHARED_CHUNK,
    (_tag, url: string) => `<script>{
      let load;
      Object.defineProperty(window, '__loadBundleAsync', {
        set: (loader) => { load = loader; },
        get: () => (chunk) => load(${JSON.stringify(url)}).then(() => load(chunk)),
      });
    }</script>`,
  );
}

run('npx', ['expo', 'export', '--platform', 'web'], APP);
const page = path.join(APP, 'dist/index.html');
writeFileSync(page, deferSharedChunk(readFileSync(page, 'utf8')));
