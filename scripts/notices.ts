// Rewrites the licence list that Settings shows, and THIRD-PARTY-NOTICES.md, from what the bundles hold.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { APP, ROOT, run } from './lib/run';

const EXPORT = path.join(APP, '.cache/notices');
const WORKSPACES = [
  'apps/mobile',
  'apps/desktop',
  'apps/browser-guest',
  'packages/backup',
  'packages/link',
];
const Manifest = v.object({
  license: v.fallback(v.string(), 'See its text'),
  dependencies: v.optional(v.record(v.string(), v.string()), {}),
});
const SourceMap = v.object({ sources: v.array(v.string()) });

const readJson = (file: string): unknown => JSON.parse(readFileSync(file, 'utf8'));
const manifestIn = (folder: string): v.InferOutput<typeof Manifest> =>
  v.parse(Manifest, readJson(path.join(folder, 'package.json')));

function bundledPackages(): string[] {
  run(
    'npx',
    [
      'expo',
      'export',
      '-p',
      'web',
      '-p',
      'android',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      EXPORT,
    ],
    APP,
  );
  return readdirSync(EXPORT, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => v.parse(SourceMap, readJson(path.join(EXPORT, file))).sources)
    .flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
}

const direct = WORKSPACES.flatMap((workspace) =>
  Object.keys(manifestIn(path.join(ROOT, workspace)).dependencies),
);
const names = [...new Set([...direct, ...bundledPackages()])]
  .filter((name) => !name.startsWith('@toolkit/'))
  .sort();
const texts: string[] = [];

const packages = names.flatMap((id) => {
  const folder = ['', ...WORKSPACES]
    .map((workspace) => path.join(ROOT, workspace, 'node_modules', id))
    .find(existsSync);
  if (!folder) return [];
  const { license } = manifestIn(folder);
  const file = readdirSync(folder).find((name) => /^(licen[sc]e|copying)/i.test(name));
  const text = file
    ? readFileSync(path.join(folder, file), 'utf8').replace(/\s+/g, ' ').trim()
    : `Published under the ${license} licence.`;
  if (!texts.includes(text)) texts.push(text);
  return { id, licence: license, text: texts.indexOf(text) };
});

writeFileSync(
  path.join(APP, 'src/frame/settings/licences.json'),
  `${JSON.stringify({ packages, texts }, null, 1)}\n`,
);
writeFileSync(
  path.join(ROOT, 'THIRD-PARTY-NOTICES.md'),
  [
    '# Third-party notices',
    'The app and the command include these packages. `npm run notices` rewrites this file.',
    ...texts.flatMap((text, index) => [
      `## ${packages
        .filter((each) => each.text === index)
        .map(({ id }) => id)
        .join(', ')}`,
      `\`\`\`\n${text}\n\`\`\``,
    ]),
  ].join('\n\n') + '\n',
);
