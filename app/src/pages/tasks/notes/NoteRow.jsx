import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { formatWhen } from '../../../helpers/format';
import { joinParts, nameOf } from '../wording';

const PREVIEW_LENGTH = 300;

const NoteRow = ({ note }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, conversationId: chatId, shared } = note;
  const [title, ...rest] = note.text
    .trim()
    .slice(0, PREVIEW_LENGTH)
    .split(/\s*\n\s*/);
  const details = joinParts(
    chatId && t(shared ? 'notes.shared' : 'notes.private'),
    shared && nameOf(note.updatedBy),
    note.isWaiting ? t('tasks.unsent') : formatWhen(note.updatedAt),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Note', { noteId: id, ...(chatId && { chatId }) })}
      className="mx-4 gap-0.5 border-b border-hairline py-3"
    >
      <Text variant="title" bold numberOfLines={1}>
        {title || t('notes.blank')}
      </Text>
      {rest.length > 0 && (
        <Text color="secondary" numberOfLines={2}>
          {joinParts(...rest)}
        </Text>
      )}
      <View className="mt-1 flex-row items-center gap-1">
        {Boolean(chatId) && (
          <Icon name={shared ? 'people' : 'lock-closed'} size={13} color={shared ? 'primary' : 'secondary'} />
        )}
        <Text variant="meta" numberOfLines={1} className="flex-1">
          {details}
        </Text>
      </View>
    </Touchable>
  );
};

export default memo(NoteRow);
