import { I18nManager } from 'react-native';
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

test('Arabic has its six plural forms, and dates in Western digits', async () => {
  await setLanguage('ar');
  expect([0, 1, 2, 3, 11, 100].map((count) => t('chat.members', { count }))).toEqual([
    '0 عضو',
    'عضو واحد',
    'عضوان',
    '3 أعضاء',
    '11 عضوًا',
    '100 عضو',
  ]);
  expect(formatDate('2026-03-05')).toBe('5 مارس 2026');
  expect(plainDate(new Date(2027, 2, 5))).toBe('2027-03-05');
  expect(t('chat.typingNamed', { name: 'Awa & Co' })).toBe('\u200f\u2068Awa & Co\u2069 يكتب…');
});

test('the phone is told of each change of direction', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await setLanguage('ar');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  await setLanguage('sw');
  expect(forceRTL).toHaveBeenLastCalledWith(false);
  expect(formatDate('2026-03-05')).toBe('5 Mac 2026');
});
