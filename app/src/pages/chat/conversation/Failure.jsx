import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { retryMessage } from '../../../controllers/chat/actions';
import { errorText } from '../../../helpers/i18n';

const Failure = ({ message }) => {
  const { t } = useTranslation();
  return (
    <View className="max-w-[85%] flex-row items-center">
      <Text variant="meta" color="error" className="shrink">
        {errorText(message.error)}
      </Text>
      <Button small variant="text" icon="refresh" title={t('chat.retry')} onPress={() => retryMessage(message)} />
    </View>
  );
};

export default Failure;
