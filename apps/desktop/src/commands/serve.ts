import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pagesIn, startServer } from '../serve/server';
import { readArguments, readPort } from './arguments';
import { interruption, printLine } from './terminal';

// Browsers keep data by origin, so the usual port must stay the same from run to run.
const USUAL_PORT = 4590;

export async function run(args: string[]): Promise<number> {
  const { values } = readArguments({
    args,
    options: { port: { type: 'string' }, lan: { type: 'boolean', default: false } },
  });
  const port = values.port === undefined ? USUAL_PORT : readPort(values.port, 65534);
  // The bundle is in apps/desktop/dist, in a checkout and in an installed package alike.
  const appDir = join(__dirname, '../../mobile/dist');
  if (!existsSync(join(appDir, 'index.html'))) {
    throw new Error('The web app has not been built. Run `npm run build` first.');
  }
  const server = await startServer({ pages: pagesIn(appDir), port, lan: values.lan }).catch(
    (cause: unknown) => {
      if (!String(cause).includes('EADDRINUSE')) throw cause;
      throw new Error(`Port ${port} or ${port + 1} is in use. Choose another with --port.`, {
        cause,
      });
    },
  );
  const stopped = interruption();
  printLine('Phone Toolkit is running. Each address is a separate device, to try Host and Join:');
  server.addresses.forEach((address, index) => printLine(`  Device ${index + 1}: ${address}`));
  printLine('Press Ctrl+C to stop.');
  await stopped;
  await server.close();
  return 0;
}
