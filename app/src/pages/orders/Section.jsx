import { View } from 'react-native';
import Text from '../../components/Text';

const Section = ({ title, children }) => (
  <View className="gap-3 border-t border-hairline pt-4">
    <Text variant="title" bold role="heading">
      {title}
    </Text>
    {children}
  </View>
);

export default Section;
