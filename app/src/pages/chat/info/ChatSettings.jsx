import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/Row';
import { chatSettingItems } from '../list/chat-menu';

/** The rows that a person's and a group's pages share, after any of their own. */
const ChatSettings = ({ chat, openSheet, children }) => {
  const { t } = useTranslation();
  return (
    <View className="border-y border-hairline py-1">
      {children}
      {chatSettingItems(chat, openSheet).map(({ label, ...item }) => (
        <Row key={label} title={label} end={null} {...item} />
      ))}
      <Row icon="lock-closed-outline" title={t('chat.private')} subtitle={t('chat.privateHint')} />
    </View>
  );
};

export default ChatSettings;
