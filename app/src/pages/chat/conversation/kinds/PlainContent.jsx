import { View } from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { messageText } from '../../../../controllers/chat/wording';

const PlainContent = ({ message }) => (
  <View className="flex-row items-center gap-1.5 px-2 pt-1">
    <Icon name={message.removal ? 'ban' : 'attach'} size={16} color="secondary" />
    <Text color="secondary" className="shrink">
      {messageText(message)}
    </Text>
  </View>
);

export default PlainContent;
