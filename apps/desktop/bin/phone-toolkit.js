#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { runBundle } = require('./codeCache');

const bundle = join(__dirname, '../dist/phone-toolkit.js');

if (existsSync(bundle)) runBundle(bundle);
else {
  console.error('The command has not been built. Run `npm run build` first.');
  process.exitCode = 1;
}
