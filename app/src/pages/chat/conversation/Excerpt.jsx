import { View } from 'react-native';
import Text from '../../../components/Text';

/** Another message in brief, beside a bar: what is quoted, replied to or edited. */
const Excerpt = ({ title, text }) => (
  <View className="min-h-11 grow flex-row overflow-hidden rounded-card bg-field">
    <View className="w-1 bg-primary" />
    <View className="shrink justify-center px-2 py-1">
      {Boolean(title) && (
        <Text bold color="primary" numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text color="secondary" numberOfLines={2}>
        {text}
      </Text>
    </View>
  </View>
);

export default Excerpt;
