import clsx from 'clsx';
import { Pressable } from 'react-native';

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
const Touchable = ({ className, label, disabled, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    // Android crashes on a state that is not a boolean.
    disabled={Boolean(disabled)}
    className={clsx('active:opacity-60', disabled && 'opacity-40', className)}
    {...props}
  />
);

export default Touchable;
