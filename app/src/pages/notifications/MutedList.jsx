import { useTranslation } from 'react-i18next';
import { activeMutes } from '../../../../domain/notifications/settings.js';
import Button from '../../components/Button';
import { describeMute } from '../../components/notifications/describe-mute';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import { unmute } from '../../controllers/notification-settings';

const MutedList = ({ settings }) => {
  const { t } = useTranslation();
  const mutes = activeMutes(settings, new Date());
  if (mutes.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('notifications.settings.muted')} />
      {mutes.map((mute) => (
        <Row
          key={mute.id}
          icon={mute.mentionsOnly ? 'at-outline' : 'notifications-off-outline'}
          title={mute.name || t('notifications.settings.muted')}
          subtitle={describeMute(mute)}
          end={
            <Button
              small
              variant="tint"
              title={t('notifications.mute.unmute')}
              label={t('notifications.mute.unmuteNamed', { name: mute.name })}
              onPress={() => unmute(mute.id)}
            />
          }
        />
      ))}
    </>
  );
};

export default MutedList;
