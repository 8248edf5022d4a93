import moment from 'moment';
import { roundDistance } from '../../../domain/geo.js';
import { DEFAULT_LANGUAGE, writingOf } from '../../../domain/languages.js';
import { formatPrice } from '../../../domain/money.js';
import { defineDates } from './catalogues/dates';
import { currentLanguage, onLanguageChange, t } from './i18n';

defineDates();
// Dates use the digits that prices do, and the only ones that the Maghreb reads.
moment.updateLocale('ar', { postformat: (text) => text });
// Moment's own are J1 to J5.
moment.updateLocale('sw', { weekdaysMin: moment.localeData('sw').weekdaysShort() });

const followLanguage = () => moment.locale([currentLanguage() ?? DEFAULT_LANGUAGE, DEFAULT_LANGUAGE]);
followLanguage();
onLanguageChange(followLanguage);

const daysAgo = (when) => moment().startOf('day').diff(moment(when).startOf('day'), 'days');
const NEAR_DAYS = { '-1': 'common.tomorrow', 0: 'common.today', 1: 'common.yesterday' };

/** `KSh 1,500` */
export const formatMoney = (minor, currency) => formatPrice(minor, { currency, language: currentLanguage() });

/** `4.4`, or `4,4` in French. */
export const formatDecimal = (number, digits = 1) =>
  number.toFixed(digits).replace('.', writingOf(currentLanguage()).decimal);

/** `350 m`, `2.4 km` */
export const formatDistance = (km) => {
  const { unit, value } = roundDistance(km, currentLanguage());
  return t(`geo.${unit}`, { value });
};

/** `14:05` */
export const formatTime = (when) => moment(when).format('HH:mm');

/** `5 Mar`, with the year when it is not this one. Takes a moment in time or a plain `2027-03-05`. */
export const formatDate = (when) => moment(when).format(moment().isSame(when, 'year') ? 'D MMM' : 'D MMM YYYY');

/** `Today`, `Yesterday`, `Tomorrow`, or `Fri 5 Mar`. */
export const formatDay = (when) => {
  const near = NEAR_DAYS[daysAgo(when)];
  return near ? t(near) : `${moment(when).format('ddd')} ${formatDate(when)}`;
};

/** `Today, 14:05` */
export const formatDateTime = (when) => `${formatDay(when)}, ${formatTime(when)}`;

/** The shortest that will do for a list row: the time today, then `Yesterday`, the weekday, the date. */
export const formatWhen = (when) => {
  const days = daysAgo(when);
  if (days <= 0) return formatTime(when);
  if (days === 1) return t('common.yesterday');
  return days < 7 ? moment(when).format('ddd') : formatDate(when);
};

/** `5 minutes ago`, `in 2 days` */
export const formatAgo = (when) => moment(when).fromNow();

/** `1:07` */
export const formatDuration = (seconds) => {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
};

/** `48 KB`, `1.2 MB` */
export const formatBytes = (bytes) =>
  bytes < 1e6
    ? t('common.kilobytes', { size: Math.ceil(bytes / 1e3) })
    : t('common.megabytes', { size: formatDecimal(bytes / 1e6) });

/** A day as it travels, `2027-03-05`, in plain digits whatever the language. */
export const plainDate = (when) => moment(when).locale('en').format('YYYY-MM-DD');
