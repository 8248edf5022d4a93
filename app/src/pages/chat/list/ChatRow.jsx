import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { chatTitle } from '../../../controllers/chat/wording';
import { onRightClick } from '../../../helpers/desktop';
import { formatWhen } from '../../../helpers/format';
import ChatAvatar from '../ChatAvatar';
import { ROW_MARKS } from './extensions';
import Preview from './Preview';

const ChatRow = ({ chat, onOpen, onMenu }) => {
  const { t } = useTranslation();
  const hasUnread = chat.unread > 0;
  const showMenu = () => onMenu(chat);
  return (
    <Touchable
      onPress={() => onOpen(chat)}
      onLongPress={showMenu}
      {...onRightClick(showMenu)}
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-2"
    >
      <ChatAvatar chat={chat} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="title" bold numberOfLines={1} className="flex-1">
            {chatTitle(chat)}
          </Text>
          <Text variant="meta" bold={hasUnread} color={hasUnread ? 'primary' : 'secondary'}>
            {formatWhen(chat.lastMessageAt)}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center gap-1">
          <Preview chat={chat} />
          {ROW_MARKS.map((Mark, index) => (
            <Mark key={index} chat={chat} />
          ))}
          {Boolean(chat.pinnedAt) && (
            <View accessible role="img" aria-label={t('chat.pinned')}>
              <Icon name="pin" size={16} color="idle" />
            </View>
          )}
          <Badge count={chat.unread} label={t('chat.unread', { count: chat.unread })} />
        </View>
      </View>
    </Touchable>
  );
};

export default memo(ChatRow);
