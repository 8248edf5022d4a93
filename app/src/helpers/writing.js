// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

/** A phone mirrors its native views from the next start. Ours follow at once, through the root's `direction`. */
export const applyWriting = (language, direction) => {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
};

/** The side on which the app's lines start. A phone swaps `left` by itself in a right-to-left layout. */
export const LINE_START = 'left';

export const deviceLanguages = () => getLocales().map(({ languageTag }) => languageTag);

export const deviceTimeZone = () => getCalendars()[0].timeZone;
