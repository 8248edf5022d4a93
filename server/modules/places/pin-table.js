import { COUNTRY_CODES } from '../../../domain/countries.js';
import { tidyNumberText } from '../../../domain/digits.js';
import { distanceKm } from '../../../domain/geo.js';
import { LANGUAGE_CODES } from '../../../domain/languages.js';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { foldForSearch } from '../../../domain/text.js';
import { badRequest } from '../../core/refusal.js';
import { readTableFile } from '../../core/table-file.js';
import { word } from '../../core/wording.js';
import { nearestTown, townsOf } from './towns.js';

const PIN_COLUMNS = {
  name: ['name', 'nom', 'place', 'lieu', 'market', 'marché', 'jina', 'nome'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  country: ['country', 'pays', 'nchi', 'país'],
};
const DEGREES =
  /^([+-]?)(\d{1,3}(?:[.,]\d+)?) ?(?:°(?: ?(\d\d?(?:[.,]\d+)?) ?['′’](?: ?(\d\d?(?:[.,]\d+)?) ?["″”])?)?)? ?([NSEWO]?)$/i;
const FARTHEST_FROM_A_TOWN_KM = 400;
const PROBLEMS_SHOWN = 20;

/** Reads `-1.28`, `-1,28`, `1.28 S`, a spreadsheet's `-1.28E+00`, and `1°16'48"S`. */
function readDegrees(value, hemispheres, max) {
  const text = tidyNumberText(value).replace(/^-?\d\.\d+e[+-]\d+$/i, Number);
  const [, sign, degrees, minutes = '0', seconds = '0', side] = text.match(DEGREES) ?? [];
  if (!degrees || (side && (sign || !hemispheres.includes(side.toUpperCase())))) return undefined;
  const [whole, sixtieths, rest] = [degrees, minutes, seconds].map((figures) => Number(figures.replace(',', '.')));
  const size = whole + sixtieths / 60 + rest / 3600;
  if (size > max || sixtieths >= 60 || rest >= 60) return undefined;
  return sign === '-' || /[SWO]/i.test(side) ? -size : size;
}

const countryNames = () =>
  new Map(
    COUNTRY_CODES.flatMap((code) =>
      [code, ...LANGUAGE_CODES.map((language) => word(language, `countries.${code}`))].map((name) => [
        foldForSearch(name),
        code,
      ]),
    ),
  );

function readPin(values, countries) {
  const name = String(values.name);
  if (!foldForSearch(name) || name.length > PLACE_LIMITS.nameLength) {
    return { error: 'place_name', params: { max: PLACE_LIMITS.nameLength } };
  }
  const pin = { lat: readDegrees(values.lat, 'NS', 90), lng: readDegrees(values.lng, 'EWO', 180) };
  if (pin.lat === undefined) return { error: 'place_latitude', params: { value: values.lat } };
  if (pin.lng === undefined) return { error: 'place_longitude', params: { value: values.lng } };

  const town = nearestTown(pin);
  const country = values.country ? countries.get(foldForSearch(String(values.country))) : town?.country;
  if (!country)
    return values.country ? { error: 'place_country', params: { value: values.country } } : { error: 'place_far' };
  const isInCountry =
    town?.country === country || townsOf(country).some((each) => distanceKm(pin, each) < FARTHEST_FROM_A_TOWN_KM);
  return isInCountry
    ? { row: { ...values, name, ...pin, country, town: town?.name ?? '' } }
    : { error: 'place_outside', params: { country } };
}

/**
 * Reads an operator's CSV or XLSX file of named pins: `[{name, lat, lng, country, town, …}]`, where `town` is the
 * nearest. `columns` adds text columns, as for `readTable`. One bad row refuses the file, naming each line and cause.
 */
export async function readPinTable(file, columns = {}) {
  const { rows } = await readTableFile(file, {
    columns: { ...PIN_COLUMNS, ...columns },
    required: ['name', 'lat', 'lng'],
  });
  const countries = countryNames();
  const read = rows.map(({ line, values, error }) => ({ line, ...(error ? { error } : readPin(values, countries)) }));
  const problems = read.filter(({ error }) => error);
  if (!problems.length) return read.map(({ row }) => row);

  const lines = problems
    .slice(0, PROBLEMS_SHOWN)
    .map(({ line, error, params }) =>
      word('en', 'map.importLine', { line, cause: word('en', `errors.${error}`, params) }),
    );
  throw badRequest('place_rows', { total: problems.length, lines: lines.join('\n') });
}
