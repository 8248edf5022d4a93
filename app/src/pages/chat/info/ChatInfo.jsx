import WithChat from '../WithChat';
import GroupInfo from './GroupInfo';
import PersonInfo from './PersonInfo';

const ChatInfo = ({ route }) => (
  <WithChat id={route.params.id}>
    {(chat) => (chat.peer ? <PersonInfo chat={chat} /> : <GroupInfo chat={chat} />)}
  </WithChat>
);

export default ChatInfo;
