import clsx from 'clsx';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

/** A round checkbox. `isHalf` is a tick that waits for confirmation. */
const Tick = ({ checked, isHalf, ...press }) => (
  <Touchable
    role="checkbox"
    aria-checked={isHalf ? 'mixed' : checked}
    className="h-11 w-11 items-center justify-center"
    {...press}
  >
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isHalf ? 'border-on-warning bg-warning' : checked ? 'border-primary bg-primary' : 'border-idle',
      )}
    >
      {(checked || isHalf) && <Icon name="checkmark" size={16} color={isHalf ? 'onWarning' : 'onPrimary'} />}
    </View>
  </Touchable>
);

export default Tick;
