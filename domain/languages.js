export const DEFAULT_LANGUAGE = 'en';

const RIGHT_TO_LEFT = ['ar'];
const DECIMAL_COMMA = ['fr', 'pt', 'es', 'af', 'rw', 'rn', 'mg', 'wo', 'ln', 'ff', 'sg'];

/**
 * How a language is written: `{direction, decimal, group}`. It answers for languages that the app does not speak
 * too, since people type in them.
 */
export const writingOf = (language = DEFAULT_LANGUAGE) => {
  const [base] = language.split('-');
  return {
    direction: RIGHT_TO_LEFT.includes(base) ? 'rtl' : 'ltr',
    ...(DECIMAL_COMMA.includes(base) ? { decimal: ',', group: '\u00a0' } : { decimal: '.', group: ',' }),
  };
};

/** The languages that the app speaks, each with a folder in locales/: `{code, name, direction, decimal, group}`. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'fr', name: 'Français' },
  { code: 'sw', name: 'Kiswahili' },
  { code: 'pt', name: 'Português' },
  { code: 'ar', name: 'العربية' },
].map((language) => ({ ...language, ...writingOf(language.code) }));

export const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

/** The first of the wanted languages (`fr`, `fr-SN`) that the app speaks. */
export const pickLanguage = (wanted) =>
  wanted.map((tag) => tag?.split('-')[0]).find((code) => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE;
