import { parseArgs } from 'node:util';
import { startSpeedTestServer } from './server';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '8790' }, host: { type: 'string' } },
  });
  const { url } = await startSpeedTestServer({ port: Number(values.port), host: values.host });
  console.log(`Speed test server at ${url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  console.error('Usage: npm run speed-test-server -- [--port 8790] [--host 127.0.0.1]');
  process.exitCode = 1;
});
