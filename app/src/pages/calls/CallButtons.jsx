import { useTranslation } from 'react-i18next';
import { mayPost } from '../../../../domain/chat/messages.js';
import IconButton from '../../components/IconButton';
import { startCall } from '../../controllers/calls/actions';

const CallButtons = ({ chat }) => {
  const { t } = useTranslation();
  if (!mayPost(chat) || chat.peer?.isDeleted) return null;
  return (
    <>
      <IconButton icon="videocam-outline" label={t('calls.video')} onPress={() => startCall(chat, { isVideo: true })} />
      <IconButton
        icon="call-outline"
        size={21}
        label={t('calls.voice')}
        onPress={() => startCall(chat, { isVideo: false })}
      />
    </>
  );
};

export default CallButtons;
