// Built by scripts/build-languages.js. Do not edit.
// The web build's tree shaking would drop a file that held only imports.
export const defineDates = () => {
  require('moment/locale/fr');
  require('moment/locale/sw');
  require('moment/locale/pt');
  require('moment/locale/ar');
};
