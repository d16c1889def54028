import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf } from '@/core/errors';
import { plainText, QUESTION_KEYS, UnansweredQuestion } from '@/core/tables/questions';

/** Each `analyse/<tool>.analyse.ts`. */
interface Analyser {
  /** Its result is printed as JSON. The flags hold the answers to an import's questions too. */
  default: (filePath: string, flags: Record<string, string>) => Promise<unknown>;
  /** The tool's own flags, each with the form of its value. */
  FLAGS?: Record<string, string>;
}

const ENDING = '.analyse.ts';

function usage(tool: string, flags: Analyser['FLAGS'] = {}): Error {
  const listed = Object.entries(flags).map(([name, form]) => ` [--${name} ${form}]`);
  return new Error(`Usage: npm run -s analyse -- ${tool} FILE${listed.join('')}`);
}

async function main([tool = '', ...args]: string[]): Promise<void> {
  const tools = readdirSync(path.join(__dirname, 'analyse'))
    .filter((name) => name.endsWith(ENDING))
    .map((name) => name.slice(0, -ENDING.length));
  if (!tools.includes(tool)) throw usage(tools.join('|'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would wrap the default export twice
  const { default: analyse, FLAGS = {} } = require(`./analyse/${tool}${ENDING}`) as Analyser;
  const names = [...QUESTION_KEYS, ...Object.keys(FLAGS)];
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  // Strict parsing would take a southern latitude for another flag.
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const [file, ...extra] = positionals;
  const flags: Record<string, string> = {};
  for (const [name, value] of Object.entries(values)) {
    if (!names.includes(name) || typeof value !== 'string') throw usage(tool, FLAGS);
    flags[name] = value;
  }
  if (!file || extra.length > 0) throw usage(tool, FLAGS);
  console.log(
    JSON.stringify(await analyse(path.resolve(process.env.INIT_CWD ?? '.', file), flags)),
  );
}

function howToAnswer({ question: { key, title, choices } }: UnansweredQuestion): string[] {
  return [
    `${title} Answer with a flag:`,
    ...choices.map(({ value, label }) => `  --${key} ${value.padEnd(12)}${label}`),
  ];
}

main(process.argv.slice(2)).catch((error: unknown) => {
  const advice = error instanceof UnansweredQuestion ? howToAnswer(error) : [];
  console.error([messageOf(error), ...advice].map(plainText).join('\n'));
  process.exitCode = 1;
});
