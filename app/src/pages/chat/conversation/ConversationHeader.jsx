import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openMenu } from '../../../components/dialogs';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { chatTitle } from '../../../controllers/chat/wording';
import ChatAvatar from '../ChatAvatar';
import { chatMenuItems } from '../list/chat-menu';
import { useTypingText } from '../use-typing-text';
import { HEADER_BUTTONS } from './extensions';

const ConversationHeader = ({ chat, openSheet, onSearch }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typing = useTypingText(chat.id);
  const subtitle = typing ?? (chat.peer ? null : t('chat.members', { count: chat.memberCount }));

  const showMenu = () =>
    openMenu({
      items: [
        { icon: 'search-outline', label: t('chat.searchHere'), onPress: onSearch },
        ...chatMenuItems(chat, { navigation, openSheet }),
      ],
    });
  const actions = (
    <>
      {HEADER_BUTTONS.map((Button, index) => (
        <Button key={index} chat={chat} />
      ))}
      <IconButton icon="ellipsis-vertical" size={20} label={t('common.options')} onPress={showMenu} />
    </>
  );

  return (
    <Header actions={actions}>
      <Touchable
        onPress={() => navigation.navigate('ChatInfo', { id: chat.id })}
        className="min-h-11 flex-1 flex-row items-center gap-2"
      >
        <ChatAvatar chat={chat} size={36} />
        <View className="flex-1">
          <Text variant="title" bold numberOfLines={1}>
            {chatTitle(chat)}
          </Text>
          {subtitle && (
            <Text variant="meta" color={typing ? 'success' : 'secondary'} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </Touchable>
    </Header>
  );
};

export default ConversationHeader;
