import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** An icon under a post, with its count once there is one. */
const PostAction = ({ icon, color = 'secondary', count, ...props }) => (
  <Touchable className="min-h-11 min-w-16 flex-row items-center gap-1.5 self-start" {...props}>
    <Icon name={icon} size={20} color={color} />
    {count > 0 && <Text color="secondary">{count}</Text>}
  </Touchable>
);

export default PostAction;
