import { useTranslation } from 'react-i18next';
import { isPaused } from '../../../../domain/notifications/settings.js';
import { openMenu } from '../../components/dialogs';
import { endOfSpan } from '../../components/notifications/looks';
import Row from '../../components/Row';
import { changeSettings } from '../../controllers/notification-settings';
import { formatDateTime } from '../../helpers/format';

const SPANS = ['hour', 'hours', 'day', 'week'];

const PauseRow = ({ settings }) => {
  const { t } = useTranslation();
  const paused = isPaused(settings, new Date());
  const title = t('notifications.pause.title');

  const choose = () =>
    openMenu({
      title,
      items: [
        paused && {
          icon: 'play-outline',
          label: t('notifications.pause.resume'),
          onPress: () => changeSettings({ pausedUntil: null }),
        },
        ...SPANS.map((span) => ({
          icon: 'time-outline',
          label: t(`notifications.spans.${span}`),
          onPress: () => changeSettings({ pausedUntil: endOfSpan(span) }),
        })),
      ],
    });

  const subtitle = paused
    ? t('notifications.until', { when: formatDateTime(settings.pausedUntil) })
    : t('notifications.pause.hint');
  return <Row icon="pause-circle-outline" title={title} subtitle={subtitle} onPress={choose} />;
};

export default PauseRow;
