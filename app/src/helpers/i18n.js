import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolate, keepOrder } from '../../../domain/bidi.js';
import { writingOf } from '../../../domain/languages.js';
import { CATALOGUES } from './catalogues';
import { applyWriting } from './writing';

i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // Nothing here is HTML. The hook for escaping keeps each value from being reordered with the words around it.
  interpolation: { escape: (value) => isolate(value, currentDirection()) },
  react: { useSuspense: false },
});

/** Fetches a language if need be, and shows the app in it. */
export const setLanguage = async (language) => {
  if (!i18next.hasResourceBundle(language, 'translation')) {
    const { default: files } = await CATALOGUES[language]();
    for (const file of files.keys()) i18next.addResourceBundle(language, 'translation', files(file), true);
  }
  applyWriting(language, writingOf(language).direction);
  await i18next.changeLanguage(language);
};

export const currentLanguage = () => i18next.language;

/** For code that runs behind the screens, which may start before there are any words. */
export const languageLoaded = async () =>
  currentLanguage() ?? new Promise((resolve) => i18next.on('languageChanged', resolve));

const currentDirection = () => writingOf(currentLanguage()).direction;

export const isRightToLeft = () => currentDirection() === 'rtl';

/** A phone number or a dial code, which would turn around inside right-to-left text. */
export const inDigitOrder = (text) => keepOrder(text, currentDirection());

/** Gives the function that stops listening. */
export const onLanguageChange = (listener) => {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
};

/** For code outside components. Components take `t` from `useTranslation`, which follows a change of language. */
export const t = (key, params) => i18next.t(key, params);

/** Words a refusal from the server (`{code, params}`) or from a parser in domain/ (`{error, params}`). */
export const errorText = (failure) => {
  const key = `errors.${failure?.code ?? failure?.error}`;
  return i18next.exists(key, failure?.params) ? t(key, { ...failure.params }) : t('common.wentWrong');
};
