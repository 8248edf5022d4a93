// Built by scripts/build-languages.js. Do not edit.
export const EMOJI_LISTS = {
  en: () => import('../../../../content/emoji/en.json'),
  fr: () => import('../../../../content/emoji/fr.json'),
  sw: () => import('../../../../content/emoji/sw.json'),
  pt: () => import('../../../../content/emoji/pt.json'),
  ar: () => import('../../../../content/emoji/ar.json'),
};
