import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { Language, Parser } from 'web-tree-sitter';
import { sourceFiles } from '@/testing/sourceFiles';

const app = path.resolve(__dirname, '../../..');
const folder = path.join(app, 'modules/hardware');
const read = (file) => readFileSync(file, 'utf8');

const types = ts.createSourceFile(
  'types.ts',
  read(path.join(__dirname, 'types.ts')),
  ts.ScriptTarget.Latest,
  true,
);
const membersOf = (name) =>
  types.statements.find((node: any) => node.name?.text === name)['members'];

/** "AsyncFunction setTorch/1", for each function of the TypeScript type. */
const expected = membersOf('HardwareModule')
  .filter((member) => member.name.text !== 'addListener')
  .map(({ name, type }) => {
    const kind = type.type.getText().startsWith('Promise') ? 'AsyncFunction' : 'Function';
    return `${kind} ${name.text}/${type.parameters.length}`;
  });

function exported(source) {
  const definition = /(\w*Function)(?:<.+?>)?\("(\w+)"\)(?: Coroutine)? \{(.*)/g;
  return [...source.matchAll(definition)].map(([, kind, name, head]) => {
    const parameters = head.split('->')[0].match(/\w+: (?!Promise)/g) ?? [];
    return `${kind} ${name}/${parameters.length}`;
  });
}

describe.each([
  ['kotlin', /\.kt$/, 'android', 'org.phonetoolkit.hardware.HardwareModule'],
  ['swift', /\.swift$/, 'apple', 'HardwareModule'],
])('the %s half of the native module', (language, ending, platform, className) => {
  const files = sourceFiles(folder, ending);
  const main = read(files.find((file) => path.basename(file).startsWith('HardwareModule')));

  test('parses', async () => {
    await Parser.init();
    const grammar = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(readFileSync(grammar)));
    expect(parser.parse(main.replace('Name(', 'Name((')).rootNode.hasError).toBe(true);
    expect(files.filter((file) => parser.parse(read(file)).rootNode.hasError)).toEqual([]);
  });

  test('exports what the TypeScript type declares', () => {
    expect(main).toContain('Name("ToolkitHardware")');
    expect(main).toContain('Events("onSensor")');
    expect(exported(main).sort()).toEqual([...expected].sort());
    for (const { name } of membersOf('HardwareFeatures')) expect(main).toContain(`"${name.text}"`);
  });

  test('is found by autolinking', () => {
    const command = require.resolve('expo/bin/autolinking');
    const found = execFileSync(process.execPath, [command, 'resolve', '-p', platform, '--json'], {
      cwd: app,
      encoding: 'utf8',
    });
    const ours = JSON.parse(found).modules.find(({ packageName }) => packageName === 'hardware');
    expect(JSON.stringify(ours)).toContain(`"${className}"`);
  });
});
