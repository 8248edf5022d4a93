import Avatar from '../../components/Avatar';
import { chatTitle } from '../../controllers/chat/wording';

const ChatAvatar = ({ chat, size }) => (
  <Avatar
    name={chatTitle(chat)}
    url={chat.peer?.photoUrl ?? chat.photoUrl}
    icon={chat.peer ? undefined : 'people'}
    size={size}
  />
);

export default ChatAvatar;
