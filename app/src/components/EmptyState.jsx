import { View } from 'react-native';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** An icon, one sentence and the next step: `action` is a Button's props. */
const EmptyState = ({ icon, title, message, action, children }) => (
  <View className="grow items-center justify-center gap-2 px-8 py-10">
    <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-tint">
      <Icon name={icon} size={36} color="onTint" />
    </View>
    {Boolean(title) && (
      <Text variant="header" className="text-center">
        {title}
      </Text>
    )}
    {Boolean(message) && (
      <Text color="secondary" className="text-center">
        {message}
      </Text>
    )}
    {action && <Button className="mt-3" {...action} />}
    {children}
  </View>
);

export default EmptyState;
