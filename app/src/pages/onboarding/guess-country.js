import { countryOfTimeZone } from '../../../../domain/countries.js';
import { deviceLanguages, deviceTimeZone } from '../../helpers/writing';

const MOST_POPULOUS = 'NG';

/** Where the phone seems to be, among the `served` countries. Its clock says more than its language, often `en-GB`. */
export const guessCountry = (served) =>
  [countryOfTimeZone(deviceTimeZone()), ...deviceLanguages().map((tag) => tag.split('-').at(-1)), MOST_POPULOUS].find(
    (country) => served.includes(country),
  ) ?? served[0];
