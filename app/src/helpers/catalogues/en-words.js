export default require.context('../../../../locales/en', false, /\.json$/);
