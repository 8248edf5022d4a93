import { formatMoney } from '../../helpers/format';
import { t } from '../../helpers/i18n';

export const SERVICE_ICONS = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  tailoring: 'shirt-outline',
  beauty: 'cut-outline',
  mechanic: 'car-outline',
  phone_repair: 'phone-portrait-outline',
  carpentry: 'hammer-outline',
  building: 'home-outline',
  cleaning: 'sparkles-outline',
  transport: 'bicycle-outline',
  tutoring: 'school-outline',
  catering: 'restaurant-outline',
  photography: 'camera-outline',
  other: 'construct-outline',
};

export const categoryOptions = () =>
  Object.entries(SERVICE_ICONS).map(([value, icon]) => ({ value, icon, label: t(`services.categories.${value}`) }));

export const priceOf = ({ priceFromMinor, currency }) =>
  priceFromMinor ? t('services.from', { price: formatMoney(priceFromMinor, currency) }) : t('services.askPrice');
