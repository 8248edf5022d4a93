import { useTranslation } from 'react-i18next';
import Avatar from '../../../../components/Avatar';
import PagedList from '../../../../components/PagedList';
import EmojiText from '../../../../components/picker/EmojiText';
import Row from '../../../../components/Row';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import { reactTo } from '../../../../controllers/chat/actions';
import { useReactions } from '../../../../controllers/chat/groups';
import { toastError } from '../../../../helpers/toast';
import { useMe } from '../../../../repository/session';

const WhoReacted = ({ message, onClose }) => {
  const { t } = useTranslation();
  const me = useMe();
  const takeBack = () => {
    onClose();
    reactTo(message, null).catch(toastError);
  };
  return (
    <Sheet tall title={t('chat.reactionsTitle')} onClose={onClose}>
      <PagedList
        query={useReactions(message)}
        renderItem={({ item: { id, name, photoUrl, emoji } }) => (
          <Row
            start={<Avatar name={name} url={photoUrl} size={40} />}
            title={name}
            end={
              <Text variant="heading">
                <EmojiText text={emoji} size={30} />
              </Text>
            }
            {...(id === me?.id && { title: t('chat.you'), subtitle: t('chat.tapToRemove'), onPress: takeBack })}
          />
        )}
      />
    </Sheet>
  );
};

export default WhoReacted;
