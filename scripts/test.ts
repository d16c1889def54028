import { statusOf } from './lib/run';

/** Runs a stage, prints its time, and returns whether it passed. */
function stage(name: string, command: string[]): boolean {
  const start = Date.now();
  const passed = statusOf('npx', command) === 0;
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`\n${name} ${passed ? 'took' : 'FAILED after'} ${seconds} s\n`);
  if (!passed) process.exitCode = 1;
  return passed;
}

if (
  stage('Test tools', ['tsx', 'scripts/ensureTestTools.ts']) &&
  stage('Build', ['tsx', 'scripts/build.ts'])
) {
  stage('Jest', ['jest']);
  stage('Browser tests', ['playwright', 'test']);
}
