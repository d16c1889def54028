import { readdirSync } from 'node:fs';
import path from 'node:path';
import { messageOf } from '@/core/errors';

/** Each `analyse/<tool>.analyse.ts` has one as its default export. Its result is printed as JSON. */
export type Analyser = (filePath: string) => Promise<unknown>;

const ENDING = '.analyse.ts';

async function main(tool = '', file = ''): Promise<void> {
  const tools = readdirSync(path.join(__dirname, 'analyse'))
    .filter((name) => name.endsWith(ENDING))
    .map((name) => name.slice(0, -ENDING.length));
  if (!tools.includes(tool) || !file)
    throw new Error(`Usage: npm run -s analyse -- ${tools.join('|')} FILE`);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would wrap the default export twice
  const { default: analyse } = require(`./analyse/${tool}${ENDING}`) as { default: Analyser };
  console.log(JSON.stringify(await analyse(path.resolve(process.env.INIT_CWD ?? '.', file))));
}

main(...process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
