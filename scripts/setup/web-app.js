import { readdirSync } from 'node:fs';
import path from 'node:path';
import { APP, ROOT, run, step } from './run.js';
import { hashOfTree, whenStale } from './stamp.js';

const NOT_SOURCE = /^(\..*|node_modules|android|ios|dist|lighter|tests)$/;

function hashSources() {
  const app = readdirSync(APP).filter((name) => !NOT_SOURCE.test(name));
  const shared = ['content', 'domain', 'locales', 'scripts/build-web.js', 'scripts/cut-fonts.js', 'scripts/web'];
  return hashOfTree(ROOT, [...app.map((name) => `app/${name}`), ...shared]) + (process.env.BUGSNAG_API_KEY ?? '');
}

export const buildWebApp = () =>
  whenStale(path.join(ROOT, 'web/.source-hash'), hashSources, () =>
    step('Building the web app', () => run(process.execPath, ['scripts/build-web.js'])),
  );
