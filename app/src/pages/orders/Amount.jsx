import { View } from 'react-native';
import { formatMoney } from '../../helpers/format';
import Text from '../../components/Text';

/** A labelled sum. `text` stands in for the figure, as for free delivery. */
const Amount = ({ label, minor, currency, text, isTotal }) => (
  <View className="flex-row items-center justify-between gap-3">
    <Text
      variant={isTotal ? 'title' : 'body'}
      bold={isTotal}
      color={isTotal ? 'heading' : 'secondary'}
      className="shrink"
    >
      {label}
    </Text>
    <Text variant={isTotal ? 'title' : 'body'} bold={isTotal} color={isTotal ? 'primary' : 'body'}>
      {text || formatMoney(minor, currency)}
    </Text>
  </View>
);

export default Amount;
