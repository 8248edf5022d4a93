import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEdit, changedFields, mergeEdits } from '../../domain/catalogue-edits.js';
import { priceListText } from '../../domain/catalogue-export.js';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import { toCsv } from '../../domain/csv.js';
import { arePricesCheckedToday, isOpenNow } from '../../domain/opening-hours.js';
import { isToBeSaved, reviewEntries } from '../../domain/price-list-review.js';
import { readPriceList } from '../../domain/price-list.js';
import { hoursLabel } from '../../domain/product-words.js';
import { parseStock, PRODUCT_DEFAULTS } from '../../domain/products.js';
import { starterList } from '../../domain/starter.js';
import { word } from '../../server/core/wording.js';

const wordsIn = (language) => (key, params) => word(language, key, params);
const productOf = (fields, index) => ({ ...PRODUCT_DEFAULTS, id: `p${index}`, priceMinor: 5000, ...fields });
const review = (text, products) =>
  reviewEntries(readPriceList(text, { country: 'KE', language: 'en' }), products.map(productOf));

test('a stall is open by its own country’s clock, past midnight too, and never with its switch off', () => {
  const fridayNights = { isOpen: true, country: 'KE', hours: { days: [5], opens: 18 * 60, closes: 2 * 60 } };
  const at = (time, changes) => isOpenNow({ ...fridayNights, ...changes }, new Date(`2027-03-${time}:00Z`));
  assert.deepEqual(
    ['05T14:59', '05T15:00', '05T22:59', '05T23:00', '04T22:00'].map((time) => at(time)),
    [false, true, true, false, false],
  );
  assert.equal(at('05T15:00', { country: 'SN' }), false);
  assert.equal(at('05T15:00', { isOpen: false }), false);
  assert.equal(at('03T03:00', { hours: null }), true);
  assert.equal(at('07T22:00', { hours: { ...fridayNights.hours, days: [7] } }), true);
});

test('prices stay "checked today" until the stall’s midnight', () => {
  const stall = { country: 'KE', pricesCheckedAt: '2027-03-05T01:30:00Z' };
  assert.equal(arePricesCheckedToday(stall, new Date('2027-03-05T20:59:00Z')), true);
  assert.equal(arePricesCheckedToday(stall, new Date('2027-03-05T21:00:00Z')), false);
});

test('hours read as a run of days where they are one', () => {
  const label = (days) => hoursLabel({ days, opens: 330, closes: 1140 }, wordsIn('en'));
  assert.equal(label([1, 2, 3, 4, 5, 6]), 'Mon–Sat 05:30–19:00');
  assert.equal(label([1, 3, 6]), 'Mon, Wed, Sat 05:30–19:00');
});

test('stock is a whole number as people write it, or blank', () => {
  assert.deepEqual(
    ['', ' 12 ', '1,200', '1 200', '12.00', '١٥', '0'].map((text) => parseStock(text).stock),
    [null, 12, 1200, 1200, 12, 15, 0],
  );
  for (const text of ['-1', '2.5', '5 kg', '1e9', '0.500', '99999999'])
    assert.equal(parseStock(text).error, 'stock_unreadable');
});

test('a review sorts each line against what the stall already has', () => {
  const products = [
    { title: 'Nyanya', unit: 'kg' },
    { title: 'Rice', packSize: '2 kg' },
    { title: 'Beans', isArchived: true },
    { title: 'Chang’aa', isArchived: true, isRemoved: true },
  ];
  const text = 'Good morning\nNYANYA 60\nrice 2kg 50\nBeans 90\nChangaa 20\nEggs 15\nEggs 18\nMangoes ask me';
  assert.deepEqual(review(text, products).map(({ state, match }) => `${state} ${match?.id ?? ''}`.trim()), [
    'ignored', 'changed p0', 'same p1', 'new p2', 'ignored', 'repeated', 'new', 'unread',
  ]); // prettier-ignore
});

test('a price by another unit is another product, and a title that could mean two is never guessed', () => {
  const byKilo = { title: 'Tomatoes', unit: 'kg' };
  assert.equal(review('Tomatoes 10 each', [byKilo])[0].state, 'new');
  assert.equal(review('Tomatoes 10', [byKilo, { ...byKilo, unit: 'piece' }])[0].state, 'new');
});

test('in every country, the shared price list pastes back with no twins and no changed price', () => {
  for (const country of COUNTRY_CODES) {
    for (const language of ['en', 'fr']) {
      const { currency } = countryPack(country);
      const goods = [
        ...starterList(country, language),
        { title: 'Lemons', unit: '3 pieces' },
        { title: 'Tea', packSize: '125 g' },
      ];
      const products = goods.map((good, index) =>
        productOf({ ...good, currency, priceMinor: 25 + 3725 * index }, index),
      );
      const link = 'https://market.example/s/4f2a1c9e-7b3d-4e58-9a10-2c6d8e0f1b23';
      const text = priceListText({ stall: { name: 'Duka 24' }, products, link }, wordsIn(language), language);
      const entries = reviewEntries(readPriceList(text, { country, language }), products);
      const odd = entries.slice(1, -1).filter(({ state }) => state !== 'same');
      assert.deepEqual(
        odd.map((entry) => `${entry.text}: ${entry.error ?? entry.state}`),
        [],
        `${country} ${language}`,
      );
      assert.equal(entries.filter(isToBeSaved).length, products.length);
    }
  }
});

test('merging queued edits never changes their outcome', () => {
  const productId = fc.constantFrom('p0', 'p1');
  const stock = fc.option(fc.nat(5));
  const edit = fc.oneof(
    fc.record({ type: fc.constant('step'), productId, by: fc.integer({ min: -3, max: 3 }) }),
    fc.record({
      type: fc.constant('product'),
      productId,
      fields: fc.record({ stock, isSoldOut: fc.boolean() }, { requiredKeys: [] }),
    }),
    fc.record({ type: fc.constant('stall'), fields: fc.record({ isOpen: fc.boolean() }) }),
  );
  const keepsOutcome = fc.property(stock, fc.array(edit, { maxLength: 20 }), (initial, edits) => {
    const catalogue = { stall: {}, products: [{ stock: initial }, { stock: 2 }].map(productOf) };
    const queue = edits.reduce((queued, next) => {
      const merged = queued.length > 0 && mergeEdits(queued.at(-1), next);
      return merged ? [...queued.slice(0, -1), merged] : [...queued, next];
    }, []);
    assert.deepEqual(queue.reduce(applyEdit, catalogue), edits.reduce(applyEdit, catalogue));
  });
  fc.assert(keepsOutcome, { seed: 5, numRuns: 500 });
});

test('only the fields that differ count as changed', () => {
  const shown = { title: 'Kale', stock: 5, photoUrls: ['/media/a'] };
  assert.deepEqual(changedFields(shown, { ...shown, photoUrls: ['/media/a'], stock: null }), { stock: null });
});

test('a CSV cell is never a formula, and never spills into the next', () => {
  const row = ['=1+1', ' @x', 'a;"b"\nc', -5, null];
  assert.equal(toCsv([row], 'en'), '\ufeff\'=1+1,\' @x,"a;""b""\nc",-5,\r\n');
  assert.equal(toCsv([['a', 'b']], 'fr'), '\ufeffa;b\r\n');
});
