import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupTasks, TASK_GROUPS } from '../../../../domain/tasks/tasks.js';
import PagedList from '../../components/PagedList';
import Text from '../../components/Text';
import RoundRow from './rounds/RoundRow';
import TaskRow from './TaskRow';

const soonestFirst = (a, b) => (a.dueDate ?? 'z').localeCompare(b.dueDate ?? 'z');
const section = (name, records) => (records.length ? [{ id: name, count: records.length }, ...records] : []);

/**
 * Open rounds, then tasks by group, then ended rounds, in one windowed list. `todayOf(record)` is the date in its
 * conversation, and `me` is the member who looks. Without `me`, each record names its own conversation.
 */
const TaskList = ({ tasks, rounds, todayOf, me, mayTick, ...list }) => {
  const { t } = useTranslation();

  const rows = useMemo(() => {
    const groups = groupTasks(tasks, todayOf);
    const inOrder = [...rounds].sort(soonestFirst);
    return [
      ...section(
        'rounds',
        inOrder.filter(({ closed }) => !closed),
      ),
      ...TASK_GROUPS.flatMap((name) => section(name, groups[name])),
      ...section('ended', inOrder.filter(({ closed }) => closed).reverse()),
    ];
  }, [tasks, rounds, todayOf]);

  const drawRow = ({ item }) => {
    if (item.count) {
      return (
        <Text bold role="heading" color={item.id === 'overdue' ? 'error' : 'secondary'} className="px-4 pb-1 pt-4">
          {t('tasks.group', { name: t(`tasks.groups.${item.id}`), total: item.count })}
        </Text>
      );
    }
    const shared = { today: todayOf(item), where: me ? undefined : item.conversationTitle };
    if (item.seriesId) return <RoundRow round={item} me={me ?? item.me} {...shared} />;
    return <TaskRow task={item} mayTick={mayTick(item)} {...shared} />;
  };

  return <PagedList items={rows} renderItem={drawRow} initialNumToRender={12} {...list} />;
};

export default TaskList;
