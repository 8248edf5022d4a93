import { useTranslation } from 'react-i18next';
import { mute, unmute, useMute } from '../../controllers/notification-settings';
import Icon from '../Icon';
import Row from '../Row';
import Sheet from '../Sheet';
import { describeMute } from './describe-mute';
import { endOfSpan } from './looks';

const SPAN_ICONS = {
  hour: 'time-outline',
  hours: 'moon-outline',
  week: 'calendar-outline',
  always: 'notifications-off-outline',
};

/** Mutes the conversation or community `id`. `withMentions` offers hearing mentions only. */
const MuteSheet = ({ visible, onClose, id, name, withMentions }) => {
  const { t } = useTranslation();
  const current = useMute(id);
  const choose = (change) => () => {
    change();
    onClose();
  };
  const tick = (isChosen) => (isChosen ? <Icon name="checkmark" color="primary" /> : null);

  return (
    <Sheet flush visible={visible} title={t('notifications.mute.title', { name })} onClose={onClose}>
      {current && (
        <Row
          icon="notifications-outline"
          title={t('notifications.mute.unmute')}
          label={t('notifications.mute.unmute')}
          subtitle={describeMute(current)}
          end={null}
          onPress={choose(() => unmute(id))}
        />
      )}
      {Object.entries(SPAN_ICONS).map(([span, icon]) => (
        <Row
          key={span}
          icon={icon}
          title={t(`notifications.spans.${span}`)}
          end={tick(span === 'always' && current && !current.until && !current.mentionsOnly)}
          onPress={choose(() => mute({ id, name, until: endOfSpan(span) }))}
        />
      ))}
      {withMentions && (
        <Row
          icon="at-outline"
          title={t('notifications.mute.mentionsOnly')}
          label={t('notifications.mute.mentionsOnly')}
          subtitle={t('notifications.mute.mentionsHint')}
          end={tick(current?.mentionsOnly)}
          onPress={choose(() => mute({ id, name, mentionsOnly: true }))}
        />
      )}
    </Sheet>
  );
};

export default MuteSheet;
