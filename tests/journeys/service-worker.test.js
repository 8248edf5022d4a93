// The real worker and its build step, around a tiny site that can be deployed again and again.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { buildServiceWorker } from '../../scripts/web/service-worker.js';
import { launchBrowser } from './support/browser.js';

const fileOf = (name, build) => `${name}-${String(build).repeat(32)}.js`;

/** Runs in the page. Resolves to how the new worker ended: `activated` or `redundant`. */
async function update() {
  const registration = await navigator.serviceWorker.getRegistration();
  const { installing } = await (registration?.update() ?? navigator.serviceWorker.register('/app/service-worker.js'));
  return new Promise((resolve) => {
    installing.onstatechange = () => ['activated', 'redundant'].includes(installing.state) && resolve(installing.state);
  });
}

test('an update is all or nothing, carries over the screens in use, and spares the tab that is open', async (t) => {
  const root = await mkdtemp(path.join(tmpdir(), 'worker-'));
  const site = { folder: null, isUp: true, hijacked: null };
  const server = createServer(async (request, response) => {
    if (!site.isUp) return request.socket.destroy();
    const name = path.basename(request.url).endsWith('.js') ? path.basename(request.url) : 'index.html';
    if (name === site.hijacked) return response.writeHead(200, { 'content-type': 'text/html' }).end('Buy a voucher');
    const content = await readFile(path.join(site.folder, name)).catch(() => null);
    const type = name.endsWith('.js') ? 'text/javascript' : 'text/html';
    response.writeHead(content ? 200 : 404, { 'content-type': type, 'cache-control': 'no-store' }).end(content);
  }).listen(0, '127.0.0.1');
  const [browser] = await Promise.all([launchBrowser(), once(server, 'listening')]);
  t.after(() => Promise.all([browser.close(), server.close().closeAllConnections(), rm(root, { recursive: true })]));

  async function deploy(build) {
    site.folder = await mkdtemp(path.join(root, 'build-'));
    const write = (name, content) => writeFile(path.join(site.folder, name), content);
    await write('index.html', `<script src="/app/${fileOf('entry', build)}"></script>`);
    await write(fileOf('entry', build), `document.title = 'build ${build}'`);
    for (const screen of ['chat', 'farms']) await write(fileOf(screen, build), `${screen} ${build}`);
    await buildServiceWorker(site.folder);
  }

  const page = await browser.newPage();
  const visit = () => page.goto(`http://127.0.0.1:${server.address().port}/app/chats/1`).then(() => page.title());
  const load = (name, build) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          (answer) => answer.text(),
          () => 'offline',
        ),
      `/app/${fileOf(name, build)}`,
    );

  await deploy(1);
  await visit();
  assert.equal(await page.evaluate(update), 'activated');
  assert.equal(await load('chat', 1), 'chat 1');

  await deploy(2);
  site.hijacked = fileOf('chat', 2);
  assert.equal(await page.evaluate(update), 'redundant');
  site.hijacked = null;
  assert.equal(await page.evaluate(update), 'activated');

  site.isUp = false;
  assert.equal(await load('chat', 1), 'chat 1');
  assert.equal(await visit(), 'build 2');
  assert.deepEqual([await load('chat', 2), await load('farms', 2)], ['chat 2', 'offline']);

  site.isUp = true;
  await deploy(3);
  assert.equal(await page.evaluate(update), 'activated');
  assert.equal((await page.evaluate(() => caches.keys())).length, 2);
});
