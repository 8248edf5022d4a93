import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { todayIn } from '../../../../domain/dates.js';
import IconButton from '../../components/IconButton';
import { useMyTasks } from '../../controllers/tasks/mine';
import { useTaskReminders } from '../../controllers/tasks/reminders';

const isDue = ({ dueDate, timeZone }) => Boolean(dueDate) && dueDate <= todayIn(timeZone, Date.now());

/** Its badge counts what is due today or overdue. It stays mounted with the chat list, so it also sets the reminders. */
const MyTasksButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useMyTasks();
  useTaskReminders(mine);
  const { tasks, rounds } = mine;
  const open = [...tasks.filter(({ done }) => !done), ...rounds.filter(({ myStatus }) => myStatus === 'missing')];
  return (
    <IconButton
      icon="checkmark-circle-outline"
      label={t('tasks.mine')}
      badge={open.filter(isDue).length}
      onPress={() => navigation.navigate('MyTasks')}
    />
  );
};

export default MyTasksButton;
