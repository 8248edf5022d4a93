// Built by scripts/build-languages.js. Do not edit.
// lazy-import.web.js knows these downloads by the ending of their names.
export const CATALOGUES = {
  en: () => import('./en-words'),
  fr: () => import('./fr-words'),
  sw: () => import('./sw-words'),
  pt: () => import('./pt-words'),
  ar: () => import('./ar-words'),
};
