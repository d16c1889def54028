#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const bundle = join(__dirname, '../dist/phone-toolkit.js');

if (existsSync(bundle)) require(bundle);
else {
  console.error('The command has not been built. Run `npm run build` first.');
  process.exitCode = 1;
}
