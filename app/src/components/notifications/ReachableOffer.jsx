import { useTranslation } from 'react-i18next';
import { dismissReachableOffer, setStayReachable } from '../../controllers/reachability';
import { CAN_STAY_REACHABLE } from '../../helpers/background';
import { openPath } from '../../helpers/links';
import { useReachability } from '../../repository/alerts';
import Button from '../Button';
import IconButton from '../IconButton';
import Notice from '../Notice';

/** Offers "Stay reachable" to a seller on Android, until they take it or wave it away. */
const ReachableOffer = ({ className }) => {
  const { t } = useTranslation();
  const dismissed = useReachability(({ offerDismissed }) => offerDismissed);
  if (!CAN_STAY_REACHABLE || dismissed) return null;

  // The battery guidance is on that screen.
  const accept = () => setStayReachable(true).then(() => openPath('/notifications/settings'));
  return (
    <Notice
      icon="pulse-outline"
      className={className}
      message={t('notifications.reachable.offer')}
      end={
        <>
          <Button small variant="text" title={t('notifications.reachable.turnOn')} onPress={accept} />
          <IconButton icon="close" size={20} label={t('notifications.dismiss')} onPress={dismissReachableOffer} />
        </>
      }
    />
  );
};

export default ReachableOffer;
