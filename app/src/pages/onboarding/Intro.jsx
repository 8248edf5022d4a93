import { View } from 'react-native';
import Text from '../../components/Text';

const Intro = ({ title, message }) => (
  <View className="gap-2 pb-1">
    <Text variant="heading" role="heading">
      {title}
    </Text>
    <Text variant="title" color="secondary">
      {message}
    </Text>
  </View>
);

export default Intro;
