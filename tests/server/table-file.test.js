import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { readTable } from '../../server/core/table-file.js';
import { workbook } from '../support/workbook.js';

const OPTIONS = { columns: { title: ['item', 'produit'], price: ['price', 'prix'] }, required: ['title', 'price'] };
const read = async (content, options) => (await readTable(Buffer.from(content), { ...OPTIONS, ...options })).rows;
const refused = (content, code, options) => assert.rejects(read(content, options), { code });

test('the same table is read however a spreadsheet saved it', async () => {
  const saves = [
    'item,price\nCafé,50\n',
    '\ufeffsep=;\r\nPrix (FCFA);Produit;\r\n;;\r\n50;"Cafe\u0301";\r\n',
    'My prices, today\r\r ITEM \t Price\r Café\u00a0\t50\r ITEM \t Price',
    Buffer.from('\ufeffitem\tprice\r\nCafé\t50\r\n', 'utf16le'),
  ];
  for (const save of saves)
    assert.deepEqual(
      (await read(save)).map(({ values }) => values),
      [{ title: 'Café', price: '50' }],
    );
});

test('a workbook is read from the sheet that has the columns, with its numbers and row numbers', async () => {
  const rows = await read(workbook([['Notes']], [['Prices'], ['Item', 'Price'], ['Kale', 0.1 + 0.2]]));
  assert.deepEqual(rows, [{ line: 3, values: { title: 'Kale', price: 0.3 } }]);
});

test('a price split by its own comma is marked, not cut short', async () => {
  assert.equal((await read('item,price\nHoney,1,200'))[0].error, 'table_extra_cells');
});

test('a wrong, huge or corrupt file is refused with its cause', async () => {
  await refused('', 'table_empty');
  await refused('item,price\n', 'table_empty');
  await refused('Kale,20\n', 'table_no_header');
  await refused('item,price,price\nKale,20,30', 'table_column_twice');
  await refused('item,price\n"Kale,20\n', 'table_open_quote');
  await refused(Buffer.from('item,price\nCafé,50', 'latin1'), 'table_not_utf8');
  await refused([0xd0, 0xcf, 0x11, 0xe0, 0], 'table_old_excel');
  await refused([0x89, 0x50, 0, 0], 'table_unreadable');
  await refused(workbook([['Item', 'Price']]).subarray(0, 200), 'table_unreadable');
  await refused('item,price\na,1\nb,2', 'table_too_many_rows', { maxRows: 1 });
  await refused(Buffer.alloc(6_000_000, 'a'), 'table_too_large');
});

test('a small workbook that would unpack to a huge one is refused', async () => {
  await refused(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(45_000_000) }, { level: 1 }), 'table_too_large');
  await refused(zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<c r="XFD1048576"><v>1</v></c>') }), 'table_too_large');
});
