import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SOURCE = path.join(import.meta.dirname, '../../app/service-worker.js');
const NOT_KEPT = /^(index\.html|metadata\.json|service-worker\.js)$|\.(br|gz|map)$/;

const isLoadedBy = (html, file) => ['src', 'href'].some((name) => html.includes(`${name}="/app/${file}"`));

/** Writes the service worker for the export in `folder`. Any change to a file changes it, which starts an update. */
export async function buildServiceWorker(folder) {
  const files = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
    .filter((file) => !NOT_KEPT.test(file))
    .sort();
  const html = await readFile(path.join(folder, 'index.html'), 'utf8');
  const hash = createHash('sha256').update(html);
  for (const file of files) hash.update(await readFile(path.join(folder, file)));
  // Not the files that the page only names for later: a visitor who does not sign in should not pay for those.
  const start = files.filter((file) => /\.(css|js)$/.test(file) && isLoadedBy(html, file));
  const build = { version: hash.digest('hex').slice(0, 16), start, files };
  const source = await readFile(SOURCE, 'utf8');
  await writeFile(path.join(folder, 'service-worker.js'), `const BUILD = ${JSON.stringify(build)};\n${source}`);
}
