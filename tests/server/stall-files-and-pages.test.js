import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { catalogueCsv } from '../../domain/catalogue-export.js';
import { MARKET_LIMITS } from '../../domain/limits/market.js';
import { STALL_CATEGORIES } from '../../domain/stalls.js';
import { word } from '../../server/core/wording.js';
import { setBlocked } from '../../server/modules/accounts/lifecycle.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { openStall } from '../support/stalls.js';
import { workbook } from '../support/workbook.js';

const server = await startTestServer({ samples: true });
after(server.stop);

const grocer = await server.signIn();
const read = async (content, country = 'KE', language = 'en') =>
  (await grocer.upload(content, { country, language }, { path: '/price-lists/read' })).entries;
const rowsOf = (entries) => entries.map(({ row }) => row);
const visit = (path, headers) => server.visitor.request('GET', path, undefined, headers);

test('the samples have a stall of every category', async () => {
  const stalls = await server.ctx.db.selectFrom('stalls').select('category').distinct().execute();
  assert.deepEqual(stalls.map(({ category }) => category).sort(), STALL_CATEGORIES.toSorted());
});

describe('a catalogue file', () => {
  test('a French spreadsheet’s CSV is read under its title rows', async () => {
    const csv =
      '\ufeffBoutique Moussa;;;\r\n;;;\r\nDésignation;Unité;Prix (FCFA);Qté\r\nOignons;Kilo;1 500;1 200\r\nŒufs;3 pièces;350 F;\r\n';
    assert.deepEqual(rowsOf(await read(csv, 'SN', 'fr')), [
      { title: 'Oignons', minor: 1500, unit: 'kg', stock: 1200 },
      { title: 'Œufs', minor: 350, unit: '3 pieces' },
    ]);
  });

  test('a workbook’s numbers are exact, whatever the language', async () => {
    const file = workbook([
      ['Item', 'Price per kg', 'Stock'],
      ['Dates', 1.25, 4],
      ['Olives', 0.1 + 0.2, 0],
      [7, 1500, ''],
    ]);
    assert.deepEqual(rowsOf(await read(file, 'TN', 'fr')), [
      { title: 'Dates', minor: 1250, unit: 'kg', stock: 4 },
      { title: 'Olives', minor: 300, unit: 'kg', stock: 0 },
      { title: '7', minor: 1_500_000, unit: 'kg' },
    ]);
  });

  test('an unreadable row names its line and cause, and the rest are kept', async () => {
    const lines = ['Product,Price,Stock,Currency', 'Kale,20/bunch,,', 'Rice,ask me,,', 'Beans,100-120,,', ',50,,'];
    lines.push(
      'Oil,300,lots,',
      'Milk,2,,USD',
      'Salt,,,',
      `${'x'.repeat(200)},5,,`,
      'Sugar,"1,500",3,KES',
      'Total,1970,,',
    );
    assert.deepEqual((await read(lines.join('\n'))).map(({ line, error, row }) => [line, error ?? row.minor]), [
      [2, 2000], [3, 'price_no_amount'], [4, 'price_range'], [5, 'line_no_title'], [6, 'stock_unreadable'],
      [7, 'price_other_currency'], [8, 'line_no_price'], [9, 'cell_too_long'], [10, 150_000], [11, 'line_not_product'],
    ]); // prettier-ignore
  });

  test('a wrong, huge or corrupt file is refused', async () => {
    await assertRefused(read('Day,Weather\nMonday,Rain\n'), 400, 'table_no_header');
    await assertRefused(read('Product,Price (USD)\nKale,2\n'), 400, 'price_other_currency');
    await assertRefused(read(Buffer.alloc(5.01 * 2 ** 20, 'a')), 413, 'file_too_large');
    await assertRefused(read(`Product,Price\n${'Kale,20\n'.repeat(MARKET_LIMITS.productsPerStall + 1)}`), 413);
    await assert.rejects(read(workbook([['Product', 'Price']]).subarray(0, 200)), { code: 'table_unreadable' });
  });

  test('an export reads back as the same products, and none of its text is a formula', async () => {
    const rows = [
      { title: '=SUM(A1:A9)', minor: 1250, unit: 'piece', stock: 0 },
      {
        title: 'Riz "parfumé"; long, 1er choix',
        minor: 2_500_500,
        unit: '3 pieces',
        packSize: '5 kg',
        description: '@home',
      },
    ];
    for (const [country, currency, language] of [
      ['KE', 'KES', 'en'],
      ['TN', 'TND', 'en'],
      ['TN', 'TND', 'fr'],
      ['SN', 'XOF', 'fr'],
    ]) {
      const products = rows.map((row) => ({ ...row, priceMinor: row.minor, currency }));
      const csv = catalogueCsv(products, (key, params) => word(language, key, params), language);
      assert.doesNotMatch(csv, /(^|[,;"])[=@]/m);
      assert.deepEqual(rowsOf(await read(csv, country, language)), rows);
    }
  });
});

describe('the public page', () => {
  test('it shows what is on sale in the seller’s language, with preview tags and a way into the app', async () => {
    const { stall } = await openStall(server, {
      person: { country: 'SN', language: 'fr' },
      stall: { name: 'Chez Awa', directDetails: 'Wave 771234567', pricesCheckedAt: new Date() },
      products: [
        { title: 'Oignons', priceMinor: 500, unit: 'piece' },
        { title: 'Mangues', priceMinor: 900, stock: 0 },
      ],
    });
    const page = await (await visit(`/s/${stall.id}`)).text();
    for (const expected of [
      '<html lang="fr"',
      '<meta property="og:title" content="Chez Awa">',
      '<meta property="og:description" content="Oignons 500\u00a0FCFA / pièce">',
      `<meta property="og:image" content="${server.url}/pictures/covers/grocer.webp">`,
      'Prix vérifiés aujourd’hui',
      `href="/app/stalls/${stall.id}"`,
    ]) {
      assert.ok(page.includes(expected), expected);
    }
    assert.doesNotMatch(page, /Mangues|771234567/);
  });

  test('a seller’s words stay text, and the largest stall stays under 15 KB', async () => {
    const name = "\"><b onclick='x'>Fish & chips</b>";
    const { seller, stall } = await openStall(server, {
      stall: { name, landmark: name, description: '<'.repeat(500) },
    });
    const rows = Array.from({ length: 250 }, (_, index) => ({
      title: `${name} ቲማቲም ${index}`,
      unit: '<b onclick',
      priceMinor: 100,
    }));
    await seller.post(`/stalls/${stall.id}/price-list`, { rows });

    for (const path of [`/s/${stall.id}`, `/s/${stall.id}/poster`]) {
      const response = await visit(path);
      const page = await response.text();
      assert.match(response.headers.get('content-security-policy'), /default-src 'none'/);
      assert.ok(page.includes('Fish &#38; chips') && !page.includes('<b onclick'));
      assert.ok(Buffer.byteLength(page) <= 15_000);
    }
    const page = await (await visit(`/s/${stall.id}`)).text();
    assert.equal(page.match(/<li>/g).length + Number(/And (\d+) more/.exec(page)[1]), rows.length);
  });

  test('a delisted stall and a broken link get a page that says so', async () => {
    const { seller, stall } = await openStall(server);
    await setBlocked(server.ctx, seller.id, true);
    for (const path of [`/s/${stall.id}`, `/s/${stall.id}/poster`, '/s/4f2']) {
      const response = await visit(path, { 'accept-language': 'fr-SN,fr;q=0.9' });
      assert.equal(response.status, 404);
      assert.match(await response.text(), /Cet étal n’est plus sur le marché/);
    }
  });
});
