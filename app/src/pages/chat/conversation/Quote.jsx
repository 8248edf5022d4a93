import { useTranslation } from 'react-i18next';
import Touchable from '../../../components/Touchable';
import { useQuoted } from '../../../controllers/chat/message-hooks';
import { messageText } from '../../../controllers/chat/wording';
import { authorOf } from './author';
import Excerpt from './Excerpt';

const Quote = ({ message, peerName, actions }) => {
  const { t } = useTranslation();
  const quoted = useQuoted(message);
  if (!quoted) return <Excerpt text={t('chat.earlierMessage')} />;
  return (
    <Touchable className="mb-0.5" onPress={() => actions.jumpTo(quoted)} onLongPress={() => actions.showMenu(message)}>
      <Excerpt title={authorOf(quoted, peerName)} text={messageText(quoted)} />
    </Touchable>
  );
};

export default Quote;
