import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';

const RailButton = ({ label, caption = label, ...button }) => (
  <View className="min-w-16 items-center">
    <IconButton variant="overlay" label={label} {...button} />
    <Text variant="meta" bold color="white" className="rounded-full bg-black/50 px-1.5">
      {caption}
    </Text>
  </View>
);

export default RailButton;
