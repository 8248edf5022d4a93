import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import { useConversation } from '../../controllers/chat/hooks';

/** Draws `children(chat)`, or a screen that says why the chat is not there. */
const WithChat = ({ id, children }) => {
  const { data: chat, error, refetch } = useConversation(id);
  if (chat) return children(chat);
  return (
    <Screen>
      <Resource query={{ error, isError: Boolean(error), refetch }} />
    </Screen>
  );
};

export default WithChat;
