// Built by scripts/build-languages.js. Do not edit.
export default require.context('../../../../locales/pt', false, /\.json$/);
