import { useTranslation } from 'react-i18next';
import { forwardMessage } from '../../../../controllers/chat/actions';
import { toast, toastError } from '../../../../helpers/toast';
import ChooseChats from '../../ChooseChats';

const Forward = ({ message, onClose }) => {
  const { t } = useTranslation();
  const forward = (ids) =>
    forwardMessage(message, ids).then(() => toast(t('chat.forwardedTo', { count: ids.length })), toastError);
  return <ChooseChats title={t('chat.forwardTo')} action={t('chat.forward')} onChoose={forward} onClose={onClose} />;
};

export default Forward;
