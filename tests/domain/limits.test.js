import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { limitsPage, PAGE_FILE } from '../../scripts/limits/page.js';

test('docs/limits.md is current', async () => {
  assert.ok((await readFile(PAGE_FILE, 'utf8')) === (await limitsPage()), 'Run `npm run docs:limits`');
});

test('limits are written in units that an operator reads', async () => {
  const page = await limitsPage();
  assert.match(page, /\| A JSON request \| \d+ KiB \|/);
  assert.match(page, /\| Time to pay \| 30 minutes \|/);
  assert.match(page, /\| Requests from one user \| [\d,]+ in 1 minute, on each node \|/);
});
