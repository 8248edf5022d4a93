import clsx from 'clsx';
import { View } from 'react-native';
import Text from './Text';

const SectionTitle = ({ title, end, className = 'px-4 pt-3' }) => (
  <View className={clsx('min-h-11 flex-row flex-wrap items-center gap-2', className)}>
    <Text variant="title" bold role="heading" className="shrink grow">
      {title}
    </Text>
    {end}
  </View>
);

export default SectionTitle;
