import { useTranslation } from 'react-i18next';
import { sendMessage } from '../../../controllers/chat/actions';
import { toast, toastError } from '../../../helpers/toast';
import ChooseChats from '../../chat/ChooseChats';

const ShareProduct = ({ productId, onClose }) => {
  const { t } = useTranslation();
  const message = { kind: 'card', body: '', card: { type: 'product', data: { productId } } };
  const send = (chatIds) =>
    Promise.all(chatIds.map((chatId) => sendMessage(chatId, message))).then(
      () => toast(t('offers.shared')),
      toastError,
    );
  return <ChooseChats title={t('discovery.sendInChat')} action={t('chat.send')} onChoose={send} onClose={onClose} />;
};

export default ShareProduct;
