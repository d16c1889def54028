import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP, run } from './lib/run';

const SHARED_CHUNK = /<script src="([^"]*__common[^"]*)" defer><\/script>/;
const ENTRY = /<script src="([^"]*\/entry-[^"]*)"/;
/** How each module of a chunk ends: its id, then the ids it imports and where the lazy ones are. */
const MODULE_END = /\},(\d+),(\[[\w,]*\]|\{(?:"\d+":\w+,)*"paths":\{[^}]*\}\})\);$/gm;
/** The path of a lazy module that has no chunk but the shared one. */
const IN_SHARED = 'shared';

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
        get: () => (chunk) => load(${JSON.stringify(url)}).then(() => chunk === '${IN_SHARED}' || load(chunk)),
      });
    }</script>`,
  );
}

/** Expo gives no path for a lazy module that went into the shared chunk, taking it as loaded. */
function pointAtSharedChunk(entry: string, shared: string): string {
  const sharedIds = new Set(Array.from(shared.matchAll(MODULE_END), ([, id]) => Number(id)));
  return entry.replace(MODULE_END, (whole, id: string, text: string) => {
    const imports = JSON.parse(text) as Record<number, number> & { paths?: object };
    const lost = Object.values(imports).filter((other) => sharedIds.has(Number(other)));
    if (lost.length === 0) return whole;
    const paths = Object.fromEntries(lost.map((other) => [Number(other), IN_SHARED]));
    return `},${id},${JSON.stringify({ ...imports, paths: { ...imports.paths, ...paths } })});`;
  });
}

run('npx', ['expo', 'export', '--platform', 'web'], APP);
const page = path.join(APP, 'dist/index.html');
const html = readFileSync(page, 'utf8');
const chunkAt = (tag: RegExp): string => path.join(APP, 'dist', tag.exec(html)?.[1] ?? '');
const [entry, shared] = [chunkAt(ENTRY), chunkAt(SHARED_CHUNK)];
writeFileSync(entry, pointAtSharedChunk(readFileSync(entry, 'utf8'), readFileSync(shared, 'utf8')));
writeFileSync(page, deferSharedChunk(html));
