import { useTranslation } from 'react-i18next';
import { mayEditTask } from '../../../../domain/tasks/permissions.js';
import { useTaskChatById } from '../../controllers/tasks/chat';
import { useTask } from '../../controllers/tasks/tasks';
import Absent from './Absent';
import TaskForm from './TaskForm';
import TaskView from './TaskView';

const Task = ({ route }) => {
  const { t } = useTranslation();
  const { id, taskId } = route.params;
  const chat = useTaskChatById(id);
  const query = useTask(id, taskId);
  const task = query.item;
  if (!chat.data || !task) return <Absent title={t('tasks.task')} queries={[chat, query]} code="task_gone" />;
  const Page = mayEditTask(task, chat.data.me) ? TaskForm : TaskView;
  return <Page chat={chat.data} task={task} />;
};

export default Task;
