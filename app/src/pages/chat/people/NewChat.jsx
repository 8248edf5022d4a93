import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';
import { useOpenChat } from '../../../components/use-open-chat';
import ActionRow from '../ActionRow';
import PeopleFinder from './PeopleFinder';

const NewChat = ({ navigation }) => {
  const { t } = useTranslation();
  const { openChat, isOpening } = useOpenChat({ replace: true });
  return (
    <Screen title={t('chat.newChat')} actions={isOpening && <Spinner className="w-11" />}>
      <PeopleFinder
        top={<ActionRow icon="people" title={t('chat.newGroup')} onPress={() => navigation.replace('NewGroup')} />}
        onChoose={({ id }) => openChat(id)}
      />
    </Screen>
  );
};

export default NewChat;
