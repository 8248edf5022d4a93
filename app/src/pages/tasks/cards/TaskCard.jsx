import { useTranslation } from 'react-i18next';
import { mayTickTask } from '../../../../../domain/tasks/permissions.js';
import { useTaskChatById } from '../../../controllers/tasks/chat';
import { useTask } from '../../../controllers/tasks/tasks';
import TaskRow from '../TaskRow';
import { useToday } from '../use-today';
import CardFrame from './CardFrame';

const TaskCard = ({ data, message }) => {
  const { t } = useTranslation();
  const chat = useTaskChatById(message.conversationId).data;
  const query = useTask(message.conversationId, data.id);
  const today = useToday(chat?.timeZone);
  const task = query.item;
  return (
    <CardFrame caption={t('tasks.task')} title={data.title} query={query} goneCode="task_gone">
      {chat && task && (
        <TaskRow task={task} today={today} mayTick={mayTickTask(task, chat.me)} className="pe-3 ps-0.5" />
      )}
    </CardFrame>
  );
};

export default TaskCard;
