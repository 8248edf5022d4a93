import MuteSheet from '../../../components/notifications/MuteSheet';
import { chatTitle } from '../../../controllers/chat/wording';

const MuteChatSheet = ({ chat, onClose }) => (
  <MuteSheet id={chat.id} name={chatTitle(chat)} withMentions={chat.type === 'group'} onClose={onClose} />
);

export default MuteChatSheet;
