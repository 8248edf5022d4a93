import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { writingOf } from '../../../domain/languages.js';
import { applyWriting } from './writing';

/** One download per language. lazy-import.web.js knows them by the ending of their names. */
const CATALOGUES = {
  en: () => import('./catalogues/en-words'),
  fr: () => import('./catalogues/fr-words'),
};

i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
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

export const isRightToLeft = () => writingOf(currentLanguage()).direction === 'rtl';

/** For code outside components. Components take `t` from `useTranslation`, which follows a change of language. */
export const t = (key, params) => i18next.t(key, params);

/** Words a refusal from the server (`{code, params}`) or from a parser in domain/ (`{error, params}`). */
export const errorText = (failure) => {
  const key = `errors.${failure?.code ?? failure?.error}`;
  return i18next.exists(key, failure?.params) ? t(key, { ...failure.params }) : t('common.wentWrong');
};
