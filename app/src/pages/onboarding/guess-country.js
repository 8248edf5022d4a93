import { countryOfTimeZone, countryPack } from '../../../../domain/countries.js';
import { deviceLanguages, deviceTimeZone } from '../../helpers/writing';

const MOST_POPULOUS = 'NG';

export const guessCountry = () =>
  countryOfTimeZone(deviceTimeZone()) ??
  deviceLanguages()
    .map((tag) => tag.split('-').at(-1))
    .find(countryPack) ??
  MOST_POPULOUS;
