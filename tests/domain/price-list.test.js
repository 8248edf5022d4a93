import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import { formatPrice } from '../../domain/money.js';
import { parsePriceList, readPriceList } from '../../domain/price-list.js';
import { readCases, wordingOf } from './cases.js';

const KENYA = { country: 'KE', language: 'en' };
const SENEGAL = { country: 'SN', language: 'fr' };
const NIGERIA = { country: 'NG', language: 'en' };

for (const { input, country, language, rows, skipped, why } of readCases('price-lists')) {
  test(`price list: ${why}`, () => assert.deepEqual(parsePriceList(input, { country, language }), { rows, skipped }));
}

const READ = [
  ['🍅 Tomatoes ~120~ 100/kg ✅', KENYA, 'Tomatoes', 10000, 'kg'],
  ['• Tomatoes per kg: 100', KENYA, 'Tomatoes', 10000, 'kg'],
  ['Onions (kg) 80 only', KENYA, 'Onions', 8000, 'kg'],
  ['Beans, yellow 150 a kilo', KENYA, 'Beans, yellow', 15000, 'kg'],
  ['Rice 5 kg, 800', KENYA, 'Rice 5 kg', 80000, null],
  ['Sugar 2kg for 300/-', KENYA, 'Sugar 2kg', 30000, null],
  ['Eggs 30 pcs 450', KENYA, 'Eggs 30 pcs', 45000, null],
  ['Sukuma 3 bunches 50', KENYA, 'Sukuma 3 bunches', 5000, null],
  ['Sandals size 5 - 2500', KENYA, 'Sandals size 5', 250000, null],
  ['a) Tomatoes 1/2 kg 50', KENYA, 'Tomatoes 1/2 kg', 5000, null],
  ['Eggs 450 per tray of 30', KENYA, 'Eggs', 45000, 'tray of 30'],
  ['طماطم بـ١٥ جنيه', { country: 'EG', language: 'ar' }, 'طماطم', 1500, null],
  ['Avocado 30 (ripe)', KENYA, 'Avocado', 3000, null],
  ['12/03/2026, 08:15 - Mama Njeri: Kale 20', KENYA, 'Kale', 2000, null],
  ['4\tCabbage\t50', KENYA, 'Cabbage', 5000, null],
  ['7up 50cl ₦400', NIGERIA, '7up 50cl', 40000, null],
  ['₦500 Ugu leaves', NIGERIA, 'Ugu leaves', 50000, null],
  ['Palm oil 12k per 5 litres', NIGERIA, 'Palm oil', 1200000, '5 litres'],
  ['Mil 400 le kilo', SENEGAL, 'Mil', 400, 'kg'],
  ['Riz 12 500 F CFA le sac de 25 kg', SENEGAL, 'Riz', 12500, 'sac de 25 kg'],
  ['Mangues à 200F l’unité', SENEGAL, 'Mangues', 200, 'piece'],
  ['Citrons 100F les 3', SENEGAL, 'Citrons', 100, '3 pieces'],
  ['Mchele elfu 3 kwa kilo', { country: 'TZ', language: 'sw' }, 'Mchele', 300000, 'kg'],
  ['Vitamin C 50', { country: 'GH', language: 'en' }, 'Vitamin C', 5000, null],
];
for (const [line, locale, title, minor, unit] of READ) {
  test(`reads "${line}"`, () => assert.deepEqual(parsePriceList(line, locale).rows, [{ title, minor, unit }]));
}

test('an unread line has its number and cause, and no price is guessed', () => {
  const causes = {
    'Melon 200 - 400': 'price_range',
    'Melon 200 to 400': 'line_several_prices',
    'Melon 50/100': 'line_several_prices',
    'Eggs 30 450': 'line_several_prices',
    'Milk 60 bob 500ml 110 bob 1L': 'line_several_prices',
    'Oranges 50 for 3': 'line_several_prices',
    'Melon from 200': 'price_range',
    'Kale 20 (sold out)': 'line_sold_out',
    'Total 1500': 'line_not_product',
    'Stall 14, Gikomba': 'line_unclear',
    'Flour 1,5000': 'price_decimals',
    'Rice 50 kg': 'line_no_price',
    'Oil 1O0': 'line_no_price',
    'Honey 5 USD': 'price_other_currency',
    'Flour 1.500': 'price_ambiguous',
    'Ready in 30 minutes': 'line_unclear',
    'Mama Njeri 0712 123 456': 'line_not_product',
    'Delivery 100': 'line_not_product',
    250: 'line_no_title',
  };
  const entries = readPriceList(Object.keys(causes).join('\n\n'), KENYA);
  assert.deepEqual(Object.fromEntries(entries.map(({ text, error }) => [text, error])), causes);
  assert.deepEqual(
    entries.slice(0, 3).map(({ line }) => line),
    [1, 3, 5],
  );
});

test('the unread part of a line of several products is kept for review', () => {
  const entries = readPriceList('Kale 20; Melon 200-400; Leeks 30', KENYA);
  assert.deepEqual(
    entries.map(({ row, text }) => row?.title ?? text),
    ['Kale', 'Melon 200-400', 'Leeks'],
  );
});

test('a list that we wrote reads back in every country and language', () => {
  const row = fc.record({
    title: fc.constantFrom('Red onions', 'Rice 5kg', 'Ẹ̀wà', 'طماطم'),
    minor: fc.integer({ min: 1, max: 99_999_999 }),
    unit: fc.constantFrom('kg', 'bunch', null),
  });
  const languages = fc.constantFrom('en', 'fr', 'sw', 'pt', 'ar');
  const property = fc.property(row, fc.constantFrom(...COUNTRY_CODES), languages, (written, country, language) => {
    const price = formatPrice(written.minor, { currency: countryPack(country).currency, language });
    const line = `${written.title}: ${price}${written.unit ? ` / ${written.unit}` : ''}`;
    assert.deepEqual(parsePriceList(line, { country, language }).rows, [{ ...written }], line);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('every line of any text gives a row or a worded cause', () => {
  const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-k0-9 .,/@()-]{0,30}$/));
  const property = fc.property(line, (text) => {
    for (const entry of readPriceList(text, KENYA)) assert.ok(entry.row ? entry.row.minor > 0 : wordingOf(entry));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
