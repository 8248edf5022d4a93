import { formatDateTime } from '../../helpers/format';
import { t } from '../../helpers/i18n';

export const describeMute = ({ until, mentionsOnly }) => {
  if (mentionsOnly) return t('notifications.mute.mentionsOnly');
  return until ? t('notifications.until', { when: formatDateTime(until) }) : t('notifications.spans.always');
};
