import { View } from 'react-native';
import Text from './Text';

/** A label above any input, and its error or hint beneath. */
const Field = ({ label, error, hint, className = '', children }) => (
  <View className={`gap-1.5 ${className}`}>
    {Boolean(label) && (
      <Text bold color="heading">
        {label}
      </Text>
    )}
    {children}
    {error ? (
      <Text role="alert" color="error">
        {error}
      </Text>
    ) : (
      Boolean(hint) && <Text variant="meta">{hint}</Text>
    )}
  </View>
);

export default Field;
