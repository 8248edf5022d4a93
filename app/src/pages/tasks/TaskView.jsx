import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TaskFacts from './TaskFacts';
import { fullDay, repeatText } from './wording';

/** Someone else's task, which the user may read but not change. */
const TaskView = ({ chat, task }) => {
  const { t } = useTranslation();
  const facts = [
    ['person-outline', t('tasks.assignee'), task.assignee.name],
    ['calendar-outline', t('tasks.due'), task.dueDate && fullDay(task.dueDate)],
    ['repeat', t('tasks.repeat'), repeatText(task.repeat)],
  ];
  return (
    <Screen scroll title={t('tasks.task')} subtitle={chat.title}>
      <Text variant="header" selectable>
        {task.title}
      </Text>
      <TaskFacts task={task} />
      {facts.map(
        ([icon, title, value]) => value && <Row key={icon} {...{ icon, title, value }} className="-mx-4 -my-2" />,
      )}
      <Notice icon="lock-closed-outline" message={t('errors.task_not_yours')} />
    </Screen>
  );
};

export default TaskView;
