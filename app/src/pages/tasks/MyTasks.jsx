import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { todayIn } from '../../../../domain/dates.js';
import Screen from '../../components/Screen';
import { useMyTasks } from '../../controllers/tasks/mine';
import TaskList from './TaskList';

const MyTasks = () => {
  const { t } = useTranslation();
  const mine = useMyTasks();

  const todayOf = useMemo(() => {
    const zones = new Set([...mine.tasks, ...mine.rounds].map(({ timeZone }) => timeZone));
    const dates = new Map([...zones].map((zone) => [zone, todayIn(zone, Date.now())]));
    return ({ timeZone }) => dates.get(timeZone);
  }, [mine.tasks, mine.rounds]);

  return (
    <Screen title={t('tasks.mine')}>
      <TaskList
        query={mine}
        tasks={mine.tasks}
        rounds={mine.rounds}
        todayOf={todayOf}
        mayTick={() => true}
        empty={{ icon: 'checkmark-done-outline', title: t('tasks.noneMine'), message: t('tasks.noneAnywhereHint') }}
      />
    </Screen>
  );
};

export default MyTasks;
