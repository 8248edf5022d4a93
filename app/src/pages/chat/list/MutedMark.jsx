import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { useMute } from '../../../controllers/notification-settings';

const MutedMark = ({ chat }) => {
  const { t } = useTranslation();
  const mute = useMute(chat.id);
  if (!mute) return null;
  const label = t(mute.mentionsOnly ? 'notifications.mute.mentionsOnly' : 'notifications.settings.muted');
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={mute.mentionsOnly ? 'at' : 'notifications-off'} size={16} color="idle" />
    </View>
  );
};

export default MutedMark;
