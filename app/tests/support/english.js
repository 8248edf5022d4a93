import { setLanguage } from '../../src/helpers/i18n';

beforeAll(() => setLanguage('en'));
