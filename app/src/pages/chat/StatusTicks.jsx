import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';

const MARKS = {
  sending: { name: 'time-outline', color: 'secondary' },
  sent: { name: 'checkmark', color: 'secondary' },
  delivered: { name: 'checkmark-done', color: 'secondary' },
  read: { name: 'checkmark-done', color: 'seen' },
  failed: { name: 'alert-circle', color: 'error' },
};

const StatusTicks = ({ status }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon size={16} {...MARKS[status]} />
    </View>
  );
};

export default StatusTicks;
