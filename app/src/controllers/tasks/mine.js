import { useMemo } from 'react';
import { useMe } from '../../repository/session';
import { useResource } from '../queries';
import { useWaitingEdits, withWaiting } from './synced-list';

const byId = (records = []) => Object.fromEntries(records.map((record) => [record.id, record]));

/** A query with `tasks` and `rounds`: what is asked of the user in all chats, with their unsent changes on top. */
export const useMyTasks = () => {
  const myId = useMe()?.id;
  // The phone's reminders depend on it, so it follows changes whatever screen is in front.
  const query = useResource('my-tasks', '/me/tasks', { isOnScreen: () => true });
  const [taskEdits, roundEdits] = [useWaitingEdits('tasks'), useWaitingEdits('rounds')];
  const { data } = query;
  const mine = useMemo(
    () => ({
      tasks: withWaiting(byId(data?.tasks), taskEdits).filter(({ assigneeId }) => assigneeId === myId),
      rounds: withWaiting(byId(data?.rounds), roundEdits, () => false).filter(({ closed }) => !closed),
    }),
    [data, taskEdits, roundEdits, myId],
  );
  return { ...query, ...mine };
};
