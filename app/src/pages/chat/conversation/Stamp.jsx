import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { formatTime } from '../../../helpers/format';
import StatusTicks from '../StatusTicks';

const ACTIVATE = [{ name: 'activate' }];

/** A message's time and ticks. For a screen reader it is also the way to the message's menu. */
const Stamp = ({ message: { kind, sentAt, editedAt, status, removal }, isOwn, onMenu }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityHint={t('common.options')}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={onMenu}
      className="flex-row items-center gap-1"
    >
      <Text variant="meta">{editedAt ? `${t('chat.edited')} ${formatTime(sentAt)}` : formatTime(sentAt)}</Text>
      {isOwn && !removal && kind !== 'call' && <StatusTicks status={status} />}
    </View>
  );
};

export default Stamp;
