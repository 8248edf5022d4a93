import { useTranslation } from 'react-i18next';
import { useTaskChatById } from '../../controllers/tasks/chat';
import Absent from './Absent';
import TaskForm from './TaskForm';

const TaskFromMessage = ({ route }) => {
  const { t } = useTranslation();
  const { id, messageId, seq, title = '' } = route.params;
  const chat = useTaskChatById(id);
  if (!chat.data) return <Absent title={t('tasks.new')} queries={[chat]} />;
  return <TaskForm chat={chat.data} source={{ id: messageId, seq: Number(seq), title }} />;
};

export default TaskFromMessage;
