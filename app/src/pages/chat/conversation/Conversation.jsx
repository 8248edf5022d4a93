import WithChat from '../WithChat';
import OpenConversation from './OpenConversation';

const Conversation = ({ route }) => (
  <WithChat id={route.params.id}>{(chat) => <OpenConversation chat={chat} />}</WithChat>
);

export default Conversation;
