import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { roundLink, taskLink } from '../../../../domain/tasks/links.js';
import { reminderKey, reminderTime } from '../../../../domain/tasks/tasks.js';
import { setReminders } from '../reminders';

/** Keeps a reminder on the phone for each due morning in `useMyTasks`, so that they come with no network. */
export const useTaskReminders = ({ data, tasks, rounds }) => {
  const { t } = useTranslation();

  useEffect(() => {
    if (!data) return;
    const toReminder = (linkOf) => (item) => ({
      id: reminderKey(item),
      at: reminderTime(item.dueDate, item.timeZone).getTime(),
      module: 'chat',
      kind: 'task_due',
      link: linkOf(item),
      title: t('alerts.task_due.title'),
      body: item.title,
      muteId: item.conversationId,
      mentioned: true,
    });
    setReminders('tasks', [
      ...tasks.filter(({ dueDate, done }) => dueDate && !done).map(toReminder(taskLink)),
      ...rounds.filter(({ dueDate, myStatus }) => dueDate && myStatus === 'missing').map(toReminder(roundLink)),
    ]);
  }, [data, tasks, rounds, t]);
};
