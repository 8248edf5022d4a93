import { distanceKm } from '../../../../domain/geo.js';
import { formatMinute, isOpenNow, localClock } from '../../../../domain/opening-hours.js';
import { formatDistance, formatMoney } from '../../helpers/format';
import { t } from '../../helpers/i18n';

export const CATEGORY_ICONS = {
  grocer: 'basket-outline',
  food: 'restaurant-outline',
  fashion: 'shirt-outline',
  artist: 'color-palette-outline',
  frame_maker: 'image-outline',
  other: 'storefront-outline',
};

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const distanceTo = (stall, pin) => pin && formatDistance(distanceKm(pin, stall));

/** `{open, label}`, such as "Open until 18:00" or "Closed · opens Mon 07:00". */
export const openingOf = (stall, now = Date.now()) => {
  const { hours } = stall;
  if (isOpenNow(stall, now)) {
    const closes = hours && hours.closes !== hours.opens;
    return {
      open: true,
      label: closes ? t('discovery.openUntil', { time: formatMinute(hours.closes) }) : t('discovery.open'),
    };
  }
  const clock = localClock(now, stall.country);
  // Nobody knows when a stall that was closed by hand will open.
  if (!stall.isOpen) return { open: false, label: t('discovery.closed') };
  const laterToday = hours.days.includes(clock.weekday) && clock.minute < hours.opens;
  const nextDay = hours.days.find((day) => day > clock.weekday) ?? hours.days[0];
  const when = [!laterToday && t(`weekdays.${nextDay}`), formatMinute(hours.opens)].filter(Boolean).join(' ');
  return { open: false, label: t('discovery.opensAt', { when }) };
};

export const deliveryLabel = ({ deliveryFeeMinor, deliveryRadiusKm, currency }) =>
  joinFacts(
    deliveryFeeMinor
      ? t('discovery.deliveryFee', { fee: formatMoney(deliveryFeeMinor, currency) })
      : t('discovery.freeDelivery'),
    deliveryRadiusKm && t('discovery.within', { distance: formatDistance(deliveryRadiusKm) }),
  );
