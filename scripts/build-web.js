// Exports the web app to web/. With --quick it is neither minified nor compressed, for looking at a change.
import { spawnSync } from 'node:child_process';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildFonts } from './web/fonts.js';
import { preloadScript } from './web/preloads.js';
import { buildServiceWorker } from './web/service-worker.js';

const APP = path.join(import.meta.dirname, '../app');
const STAGING = path.join(APP, 'dist/web');
const WEB = path.join(import.meta.dirname, '../web');
const SHRINKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;

const exportApp = () => {
  const options = ['--platform', 'web', '--output-dir', STAGING, ...(quick ? ['--no-minify'] : [])];
  const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', 'export', ...options], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE: '/app', ...(!quick && SHRINKING) },
  });
  if (status !== 0) process.exit(status ?? 1);
};

const finishPage = async () => {
  const page = path.join(STAGING, 'index.html');
  const html = (await readFile(page, 'utf8'))
    // The page names its own files as the development server has them, at the root.
    .replace(/(href|src)="\/(?!app\/)/g, '$1="/app/')
    // See app/src/helpers/lazy-import.web.js.
    .replace(/<script src="([^"]*__common-[^"]*)"[^>]*><\/script>/, '<meta name="shared-chunk" content="$1" />');
  await writeFile(page, html.replace('</body>', `${await preloadScript(STAGING)}</body>`));
};

const precompress = async () => {
  const files = await readdir(STAGING, { recursive: true });
  const texts = files.filter((file) => /\.(css|html|js|json|svg)$/.test(file)).map((file) => path.join(STAGING, file));
  await Promise.all(
    texts.flatMap((file) =>
      Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
        writeFile(`${file}.${ending}`, await compress(await readFile(file))),
      ),
    ),
  );
};

await buildFonts();
exportApp();
await finishPage();
await buildServiceWorker(STAGING);
if (!quick) await precompress();
// Swapped in last, so that a failed build leaves the one before it in place.
await rm(WEB, { recursive: true, force: true });
await rename(STAGING, WEB);
