import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { entriesOf } from '../../server/backup/restore.js';
import { createClient } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { seesStatus } from './support/chat.js';
import { startJourneys } from './support/index.js';
import { savedStorage } from './support/saved-session.js';
import { FIXTURES, UNSENT_MESSAGE, UNSENT_NOTE } from './support/stored-data.js';

const formats = [];
for (const format of readdirSync(FIXTURES).filter((name) => name.startsWith('format-'))) {
  const backup = path.join(FIXTURES, format, 'server.tar.gz');
  const saved = JSON.parse(readFileSync(path.join(FIXTURES, format, 'phone.json')));
  formats.push({ format, backup, saved, ...(await startJourneys({ backup })) });
}
assert.ok(formats.length > 0);

for (const { format, backup, saved, server, open } of formats) {
  server.clock.advance(new Date(saved.savedAt) - Date.now());
  const user = createClient(server.url, saved.token);

  test(`${format}: the server has every row and file`, async () => {
    for await (const { name, content } of entriesOf(backup)) {
      const [folder, base] = [path.dirname(name), path.basename(name, '.jsonl')];
      const stored = await readText(content);
      if (folder === 'files') assert.equal(await readText(await server.ctx.files.read(base)), stored);
      if (folder !== 'tables') continue;
      const [{ count }] = (await server.ctx.pool.query(`SELECT count(*) FROM ${base}`)).rows;
      assert.ok(count >= stored.split('\n').length - 1, base);
    }
    assert.equal((await user.request('GET', (await user.get('/me')).photoUrl)).status, 200);
    assert.ok((await user.get('/orders?as=buyer')).items.length > 0);
  });

  test(`${format}: the phone opens on its chats and cart, and sends what it had queued`, async () => {
    const phone = await open(null, '/none.txt', { storageState: savedStorage(server.url, saved.token, saved.values) });
    await phone.page.clock.setSystemTime(saved.savedAt);
    let isReachable = false;
    await phone.page.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => (isReachable ? route.continue() : route.abort()),
    );
    await phone.page.routeWebSocket(/\/ws$/, (socket) => (isReachable ? socket.connectToServer() : socket.close()));

    await phone.go('/cart');
    await phone.sees(saved.productTitle);
    await phone.go('/chats');
    await phone.tap(/Amina Hassan/);
    await phone.sees(/Only the buttons are left/);
    await seesStatus(phone, UNSENT_MESSAGE, 'Sending');

    isReachable = true;
    await phone.page.reload();
    await seesStatus(phone, UNSENT_MESSAGE, 'Sent');
    await eventually(async () => assert.match(JSON.stringify(await user.get('/me/export')), new RegExp(UNSENT_NOTE)));
  });
}
