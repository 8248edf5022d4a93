import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COUNTRY_CODES, countryOfTimeZone, countryPack } from '../../domain/countries.js';
import { compassPoint, distanceKm, roundDistance, snapToGrid } from '../../domain/geo.js';

test('all 54 states have a pack with a real time zone', () => {
  assert.equal(COUNTRY_CODES.length, 54);
  for (const code of COUNTRY_CODES) {
    const { timeZone } = countryPack(code);
    assert.doesNotThrow(() => new Intl.DateTimeFormat('en', { timeZone }));
    assert.equal(countryOfTimeZone(timeZone), code);
  }
  assert.equal(countryPack('constructor'), undefined);
});

test('Kampala is about 503 km west of Nairobi', () => {
  const [nairobi, kampala] = ['KE', 'UG'].map((code) => countryPack(code).centre);
  assert.ok(Math.abs(distanceKm(nairobi, kampala) - 503) < 3);
  assert.equal(compassPoint(nairobi, kampala), 'w');
});

test('the grid moves a pin by under a kilometre, and only once', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const property = fc.property(fc.record({ lat: degrees(40), lng: degrees(65) }), (pin) => {
    const shown = snapToGrid(pin);
    assert.ok(distanceKm(pin, shown) < 0.8);
    assert.deepEqual(snapToGrid(shown), shown);
  });
  fc.assert(property, { seed: 1 });
});

test('distances are rounded for reading', () => {
  assert.deepEqual(roundDistance(0.347, 'en'), { unit: 'm', value: '350' });
  assert.deepEqual(roundDistance(0.999, 'en'), { unit: 'km', value: '1' });
  assert.deepEqual(roundDistance(2.46, 'fr'), { unit: 'km', value: '2,5' });
});
