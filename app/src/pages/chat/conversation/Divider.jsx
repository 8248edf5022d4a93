import clsx from 'clsx';
import { View } from 'react-native';
import Text from '../../../components/Text';

/** A centred line between messages: a day, a change to the group, or, `strong`, where the unread ones start. */
const Divider = ({ text, strong }) => (
  <View className={clsx('my-2 items-center', strong ? 'bg-tint py-1.5' : 'px-8')}>
    <Text variant="meta" bold={Boolean(strong)} color={strong ? 'onTint' : 'secondary'} className="text-center">
      {text}
    </Text>
  </View>
);

export default Divider;
