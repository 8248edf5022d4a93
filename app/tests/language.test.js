import { formatDate, formatDecimal, formatWhen, plainDate } from '../src/helpers/format';
import { errorText, setLanguage, t } from '../src/helpers/i18n';

afterEach(() => jest.useRealTimers());

test('plurals follow the language without the Intl.PluralRules that Hermes lacks', async () => {
  await setLanguage('en');
  expect([0, 1, 2].map((count) => t('common.stars', { count }))).toEqual(['0 stars', '1 star', '2 stars']);
  await setLanguage('fr');
  expect([0, 1, 2].map((count) => t('common.stars', { count }))).toEqual(['0 étoile', '1 étoile', '2 étoiles']);
});

test('dates and numbers are worded in the language, and travel plain', async () => {
  await setLanguage('fr');
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 0, 30) });
  expect(formatWhen(new Date(2027, 2, 9, 23, 50))).toBe('Hier');
  expect(formatDate('2026-02-05')).toBe('5 févr. 2026');
  expect(formatDecimal(4.4)).toBe('4,4');
  expect(plainDate(new Date(2027, 2, 5))).toBe('2027-03-05');
});

test('a refusal is worded with its parameters, and an unknown one still reads as a sentence', async () => {
  await setLanguage('en');
  expect(errorText({ error: 'phone_needs_prefix', params: { prefix: '01' } })).toContain('Put 01 in front');
  expect(errorText({ code: 'from_a_newer_server' })).toBe('Something went wrong. Please try again.');
});
