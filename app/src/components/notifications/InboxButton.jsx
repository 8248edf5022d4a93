import { useTranslation } from 'react-i18next';
import { useUnreadAlerts } from '../../controllers/inbox';
import { openPath } from '../../helpers/links';
import IconButton from '../IconButton';

/** The bell, for a header. */
const InboxButton = () => {
  const { t } = useTranslation();
  const { total } = useUnreadAlerts();
  const label = t('notifications.inbox.open');
  return (
    <IconButton
      icon="notifications-outline"
      badge={total}
      label={total ? t('common.withNew', { label, count: total }) : label}
      onPress={() => openPath('/notifications')}
    />
  );
};

export default InboxButton;
