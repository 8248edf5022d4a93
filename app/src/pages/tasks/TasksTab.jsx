import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mayTickTask } from '../../../../domain/tasks/permissions.js';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import { useMembers } from '../../controllers/chat/groups';
import { useTaskChat } from '../../controllers/tasks/chat';
import { roundList, useRounds } from '../../controllers/tasks/rounds';
import { taskList, useTasks } from '../../controllers/tasks/tasks';
import { useTaskDrafts } from '../../repository/tasks';
import AddTaskLine from './AddTaskLine';
import RefusedChange from './RefusedChange';
import TaskList from './TaskList';
import { useToday } from './use-today';

/** A repeating round shows as its latest turn. The earlier ones are reached from it. */
const latestTurns = (rounds) => {
  const latest = new Map();
  for (const round of rounds) {
    if (!(latest.get(round.seriesId)?.number > round.number)) latest.set(round.seriesId, round);
  }
  return [...latest.values()];
};

const TasksTab = ({ chat: conversation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useTaskChat(conversation);
  const [filter, setFilter] = useState('all');
  const tasks = useTasks(chat.id);
  const rounds = useRounds(chat.id);
  // Loaded now, so that a task can still be assigned once the signal has gone.
  useMembers(chat.id);
  const today = useToday(chat.timeZone);
  const isMine = filter === 'mine';

  const shownTasks = useMemo(
    () => (isMine ? tasks.items.filter(({ assigneeId }) => assigneeId === chat.me.id) : tasks.items),
    [tasks.items, isMine, chat.me.id],
  );
  const shownRounds = useMemo(
    () => latestTurns(rounds.items).filter(({ myStatus }) => !isMine || myStatus === 'missing'),
    [rounds.items, isMine],
  );

  const retype = {
    icon: 'create-outline',
    label: t('common.edit'),
    suits: ({ path }) => path.startsWith(taskList(chat.id).path),
    onPress: async (text) =>
      useTaskDrafts.setState((drafts) => ({ [chat.id]: [drafts[chat.id], text].filter(Boolean).join('\n') })),
  };

  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center justify-between ps-4 pt-1">
        <Chips
          wrap
          options={['all', 'mine'].map((value) => ({ value, label: t(`tasks.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        <Button
          small
          variant="text"
          icon="people-outline"
          title={t('rounds.new')}
          onPress={() => navigation.navigate('RoundForm', { id: chat.id, roundId: 'new' })}
        />
      </View>
      <RefusedChange lists={[taskList(chat.id), roundList(chat.id)]} keep={retype} />
      <TaskList
        query={tasks}
        tasks={shownTasks}
        rounds={shownRounds}
        todayOf={useCallback(() => today, [today])}
        me={chat.me}
        mayTick={(task) => mayTickTask(task, chat.me)}
        empty={{
          icon: 'checkmark-done-outline',
          title: t(isMine ? 'tasks.noneMine' : 'tasks.none'),
          message: t(isMine ? 'tasks.noneMineHint' : 'tasks.noneHint'),
        }}
      />
      <AddTaskLine chat={chat} today={today} isMine={isMine} />
    </View>
  );
};

export default TasksTab;
