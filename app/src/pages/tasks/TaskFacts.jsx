import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { formatDateTime } from '../../helpers/format';
import { nameOf } from './wording';

/** Who finished a task and when, and the way back to the message that it came from. */
const TaskFacts = ({ task }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId: id, done, doneBy, doneAt, messageId, messageSeq: seq } = task;
  return (
    <>
      {done && (
        <Notice
          icon="checkmark-circle"
          message={t('tasks.doneBy', { name: nameOf(doneBy), when: formatDateTime(doneAt) })}
        />
      )}
      {Boolean(messageId) && (
        <Button
          small
          variant="quiet"
          icon="chatbubble-outline"
          title={t('tasks.seeMessage')}
          onPress={() => navigation.popTo('Conversation', { id, messageId, seq })}
        />
      )}
    </>
  );
};

export default TaskFacts;
