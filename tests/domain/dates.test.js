import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRY_CODES, countryPack } from '../../domain/countries.js';
import * as dates from '../../domain/dates.js';

const { addDays, endOfDay, isPlainDate, isTimeZone, minutesIn, nextRepeat, startOfDay, timeOn, todayIn } = dates;
const anyDate = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2024-01-01', days));

test('only real days, written in full, are plain dates', () => {
  assert.ok(isPlainDate('2028-02-29'));
  for (const bad of ['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-5', '05/03/2027', '٢٠٢٧-03-05', '', null]) {
    assert.equal(isPlainDate(bad), false, bad);
  }
  assert.deepEqual(['Africa/Dakar', 'Africa/Wakanda', ''].map(isTimeZone), [true, false, false]);
});

test('T2: 5 March in Nairobi ends at 21:00Z, while it is still 5 March in Dakar and Praia', () => {
  const end = endOfDay('2027-03-05', 'Africa/Nairobi');
  assert.equal(end.toISOString(), '2027-03-05T21:00:00.000Z');
  assert.equal(todayIn('Africa/Nairobi', end - 1000), '2027-03-05');
  assert.equal(todayIn('Africa/Nairobi', end), '2027-03-06');
  assert.equal(todayIn('Atlantic/Cape_Verde', end), '2027-03-05');
  assert.equal(minutesIn('Africa/Nairobi', end), 0);
  assert.equal(dates.weekdayOf('2027-03-05'), 5);
});

test('a day whose midnight is skipped starts when the clocks jump', () => {
  assert.equal(startOfDay('2024-04-26', 'Africa/Cairo').toISOString(), '2024-04-25T22:00:00.000Z');
  assert.equal(timeOn('2024-04-26', 8 * 60, 'Africa/Cairo').toISOString(), '2024-04-26T05:00:00.000Z');
  assert.equal(endOfDay('2024-10-31', 'Africa/Cairo').toISOString(), '2024-10-31T22:00:00.000Z');
});

test('in every country, a day starts just after the one before it', () => {
  const anyZone = fc.constantFrom(...COUNTRY_CODES.map((code) => countryPack(code).timeZone));
  const property = fc.property(anyDate, anyZone, (date, zone) => {
    const start = startOfDay(date, zone);
    assert.deepEqual([todayIn(zone, start - 1), todayIn(zone, start)], [addDays(date, -1), date]);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a monthly repeat on the 31st falls on the last day of a shorter month, and comes back', () => {
  const series = ['2027-12-31'];
  while (series.length < 5) series.push(nextRepeat(series[0], 'monthly', series.at(-1)));
  assert.deepEqual(series, ['2027-12-31', '2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
});

test('the next repeat is the first one after the given day', () => {
  const property = fc.property(anyDate, fc.constantFrom(...dates.REPEATS), anyDate, (start, repeat, date) => {
    const nth = (n) =>
      repeat === 'monthly' ? dates.addMonths(start, n) : addDays(start, repeat === 'daily' ? n : 7 * n);
    let count = 0;
    while (nth(count) <= date) count++;
    assert.equal(nextRepeat(start, repeat, date), nth(count));
  });
  fc.assert(property, { seed: 4 });
});
