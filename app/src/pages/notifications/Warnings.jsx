import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPaused } from '../../../../domain/notifications/settings.js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { askPermission, usePermission } from '../../controllers/alert-permission';
import { changeSettings } from '../../controllers/notification-settings';
import { formatDateTime } from '../../helpers/format';
import { openSystemSettings } from '../../helpers/system-alerts';

const permissionWarning = (t, permission, blockedChannel) => {
  const say = (key, params) => t(`notifications.permission.${key}`, params);
  if (permission === 'unasked') return { message: say('unasked'), action: say('allow'), onPress: askPermission };
  if (permission === 'unsupported') return { message: say('unsupported') };
  if (permission === 'denied' && !openSystemSettings) return { message: say('deniedInBrowser') };
  if (permission === 'denied') return { message: say('denied'), action: say('open'), onPress: openSystemSettings };
  if (!blockedChannel) return null;
  const message = say('channel', { name: t(`notifications.modules.${blockedChannel.module}`) });
  return { message, action: say('open'), onPress: () => openSystemSettings(blockedChannel) };
};

/** Whatever stops alerts although the switches below are on. */
const Warnings = ({ settings, blockedChannel }) => {
  const { t } = useTranslation();
  const permission = usePermission();
  const warnings = [
    permissionWarning(t, permission, blockedChannel),
    isPaused(settings, new Date()) && {
      message: t('notifications.pause.notice', { when: formatDateTime(settings.pausedUntil) }),
      action: t('notifications.pause.end'),
      onPress: () => changeSettings({ pausedUntil: null }),
    },
  ].filter(Boolean);

  return warnings.map(({ message, action, onPress }) => (
    <View key={message} className="px-4 pt-3">
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={message}
        end={action && <Button small title={action} onPress={onPress} />}
      />
    </View>
  ));
};

export default Warnings;
