import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ReportSheet from '../../../components/ReportSheet';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useSheet } from '../../../components/use-sheet';
import { chatTitle } from '../../../controllers/chat/wording';
import ChatAvatar from '../ChatAvatar';
import { useBlocking } from '../use-blocking';
import ChatSettings from './ChatSettings';

const PersonInfo = ({ chat }) => {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const { isBlocked, toggle } = useBlocking(chat.peer);
  const report = () => openSheet(ReportSheet, { targetType: 'user', targetId: chat.peer.id });
  return (
    <Screen title={t('chat.contactInfo')}>
      <ScrollView>
        <View className="items-center gap-3 p-6">
          <ChatAvatar chat={chat} size={96} />
          <Text variant="heading" className="text-center">
            {chatTitle(chat)}
          </Text>
        </View>
        <ChatSettings chat={chat} openSheet={openSheet} />
        {!chat.peer.isDeleted && (
          <>
            <Row
              destructive={!isBlocked}
              icon="ban"
              title={t(isBlocked ? 'chat.unblock' : 'chat.block')}
              end={null}
              onPress={toggle}
            />
            <Row destructive icon="flag-outline" title={t('report.action')} end={null} onPress={report} />
          </>
        )}
      </ScrollView>
      {sheet}
    </Screen>
  );
};

export default PersonInfo;
