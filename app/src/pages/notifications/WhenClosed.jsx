import { useTranslation } from 'react-i18next';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { CAN_STAY_REACHABLE } from '../../helpers/background';
import { ALERT_PLATFORM } from '../../helpers/system-alerts';
import StayReachable from './StayReachable';

const WhenClosed = () => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('notifications.settings.whenClosed')} />
      <Text color="secondary" className="px-4 pb-2">
        {t(`notifications.platform.${ALERT_PLATFORM}`)}
      </Text>
      {CAN_STAY_REACHABLE && <StayReachable />}
    </>
  );
};

export default WhenClosed;
