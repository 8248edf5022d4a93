import 'moment/locale/fr';

export default require.context('../../../../locales/fr', false, /\.json$/);
