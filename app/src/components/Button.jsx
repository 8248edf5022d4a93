import clsx from 'clsx';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  primary: { ink: 'onPrimary', fill: 'bg-primary' },
  tint: { ink: 'onTint', fill: 'bg-tint' },
  quiet: { ink: 'heading', fill: 'bg-quiet' },
  text: { ink: 'primary' },
  danger: { ink: 'surface', fill: 'bg-error' },
  dangerText: { ink: 'error' },
};

/** A pill. While `loading` it ignores taps. */
const Button = ({ title, icon, variant = 'primary', small, loading, onPress, className, ...props }) => {
  const { ink, fill } = LOOKS[variant];
  return (
    <Touchable
      label={title}
      aria-busy={loading}
      onPress={loading ? undefined : () => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full py-2',
        small ? 'min-h-11 px-4' : 'min-h-[50px] px-6',
        fill,
        className,
      )}
      {...props}
    >
      {loading ? <Spinner color={ink} /> : icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'body' : 'title'} bold color={ink} className="shrink text-center">
        {title}
      </Text>
    </Touchable>
  );
};

export default Button;
