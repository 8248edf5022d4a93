export default require.context('../../../../locales/fr', false, /\.json$/);
