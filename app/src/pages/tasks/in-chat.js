import { TASK_LIMITS } from '../../../../domain/limits/tasks.js';
import { messageText } from '../../controllers/chat/wording';
import { useRounds } from '../../controllers/tasks/rounds';
import { useTasks } from '../../controllers/tasks/tasks';
import { openPath } from '../../helpers/links';
import CalculatorSheet from './calculator/CalculatorSheet';
import RoundCard from './cards/RoundCard';
import TaskCard from './cards/TaskCard';
import NoteList from './notes/NoteList';
import TasksTab from './TasksTab';

// What the task tools add to a conversation. They come with it, not later, because they must open offline.

const useOpenCount = ({ id }) =>
  useTasks(id).items.filter(({ done }) => !done).length + useRounds(id).items.filter(({ closed }) => !closed).length;

export const TASK_TABS = [
  { value: 'tasks', label: 'tasks.tab', Component: TasksTab, useBadge: useOpenCount },
  { value: 'notes', label: 'notes.tab', Component: NoteList },
];

export const TASK_CARDS = { task: TaskCard, round: RoundCard };

export const CALCULATOR = { icon: 'calculator-outline', label: 'calculator.title', Sheet: CalculatorSheet };

export const MAKE_TASK = {
  icon: 'checkmark-circle-outline',
  label: 'tasks.fromMessage',
  onPress: (message) => {
    const { conversationId, id, seq } = message;
    const title = messageText(message)
      .slice(0, TASK_LIMITS.titleLength)
      .replace(/[\ud800-\udbff]$/, '');
    openPath(`/chats/${conversationId}/messages/${id}/task?seq=${seq}&title=${encodeURIComponent(title)}`);
  },
};
