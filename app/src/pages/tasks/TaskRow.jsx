import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { setTaskDone } from '../../controllers/tasks/tasks';
import { formatDateTime } from '../../helpers/format';
import { toastError } from '../../helpers/toast';
import Tick from './Tick';
import { dueText, joinParts, nameOf, repeatText } from './wording';

const STRUCK = { textDecorationLine: 'line-through' };

/** A task in a list or in a chat card. `where` names its conversation, in place of its assignee. */
const TaskRow = ({ task, today, mayTick, where, className = 'pe-4 ps-1.5' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, conversationId, title, done, dueDate, assignee } = task;
  const due = !done && dueDate && dueText(dueDate, today);
  const details = done
    ? joinParts(nameOf(task.doneBy), formatDateTime(task.doneAt), where)
    : joinParts(repeatText(task.repeat), where ?? assignee?.name);

  const tick = () => (mayTick ? setTaskDone(task, !done).catch(toastError) : toastError({ code: 'task_not_yours' }));

  return (
    <View className={`flex-row items-center ${className}`}>
      <Tick checked={done} label={title} onPress={tick} />
      <Touchable
        label={joinParts(title, due, details)}
        onPress={() => navigation.navigate('Task', { id: conversationId, taskId: id })}
        className="min-h-[56px] flex-1 flex-row items-center gap-2 py-2 ps-1"
      >
        <View className="flex-1">
          <Text variant="title" color={done ? 'secondary' : 'heading'} style={done && STRUCK} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(due || details) && (
            <Text variant="meta" numberOfLines={2}>
              {Boolean(due) && (
                <Text variant="meta" bold color={dueDate < today ? 'error' : 'primary'}>
                  {due}
                </Text>
              )}
              {due && details ? ` · ${details}` : details}
            </Text>
          )}
        </View>
        {task.isWaiting && (
          <View role="img" aria-label={t('tasks.unsent')}>
            <Icon name="time-outline" size={16} color="idle" />
          </View>
        )}
        {assignee && !where && !done && <Avatar name={assignee.name} url={assignee.photoUrl} size={28} />}
      </Touchable>
    </View>
  );
};

export default memo(TaskRow);
