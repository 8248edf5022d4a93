import { View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from './Icon';
import { useIsTopLayer } from './layers';
import Text from './Text';
import Touchable from './Touchable';

const BELOW_HEADER = 58;

/** It sits under the header, where the keyboard cannot hide it, and lets taps through. */
const Toast = ({ message: { message, action, failed }, layer }) => {
  const insets = useSafeAreaInsets();
  if (!useIsTopLayer(layer)) return null;
  return (
    <View pointerEvents="box-none" className="items-center px-4" style={{ paddingTop: insets.top + BELOW_HEADER }}>
      <View
        role="alert"
        pointerEvents={action ? 'auto' : 'none'}
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-card bg-heading px-4"
      >
        {failed && <Icon name="alert-circle" size={20} color="surface" />}
        <Text color="surface" className="shrink py-2.5">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-11 justify-center ps-2"
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          >
            <Text bold color="tint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

export default Toast;
