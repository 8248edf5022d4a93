import { t } from '../../helpers/i18n';

const ICONS = {
  post: 'newspaper-outline',
  thread: 'chatbubbles-outline',
  job: 'briefcase-outline',
  community: 'people-outline',
  message: 'chatbubble-outline',
  stall: 'storefront-outline',
  product: 'pricetag-outline',
  order: 'receipt-outline',
  rating: 'star-outline',
  user: 'person-outline',
  provider: 'ribbon-outline',
  video: 'play-circle-outline',
  event: 'calendar-outline',
};

// An older app can meet a type that a newer server has added.
export const targetIcon = (type) => ICONS[type] ?? 'flag-outline';
export const targetName = (type) => t(`moderation.targets.${ICONS[type] ? type : 'other'}`);

/** The keys under `moderation.verdicts` that say what approving and rejecting this item will do. */
export const verdictsOf = ({ kind, targetType }) => {
  if (kind === 'approval') return { approve: targetType === 'provider' ? 'verify' : 'approve', reject: 'reject' };
  return { approve: { order: 'refund', user: 'block' }[targetType] ?? 'remove', reject: 'dismiss' };
};
