import { tidyTitle } from '../../../../domain/tasks/tasks.js';
import { newId } from '../../helpers/ids';
import { currentUser } from '../../repository/session';
import { queueChange, queueDeleted, useSyncedList, useSyncedRecord } from './synced-list';

export const taskList = (conversationId) => ({
  module: 'tasks',
  path: `/conversations/${conversationId}/tasks`,
  id: conversationId,
});

export const useTasks = (conversationId) => useSyncedList(taskList(conversationId));

export const useTask = (conversationId, id) => useSyncedRecord(taskList(conversationId), id);

export const myself = () => {
  const { id, name, photoUrl } = currentUser();
  return { id, name, photoUrl };
};

const writeFor = (conversationId, ...assigneeIds) => ({
  lane: `tasks/${conversationId}`,
  alsoRefreshes: assigneeIds.includes(currentUser().id) && 'my-tasks',
});

/** Adds one task for each title. `source` is the message that a single task was made from. */
export const addTasks = (chat, titles, { assignee = null, dueDate = null, repeat = null, source }) => {
  const list = taskList(chat.id);
  const shared = { assigneeId: assignee?.id ?? null, dueDate, repeat };
  const tasks = titles.map((title) => ({ id: newId(), title: tidyTitle(title) }));
  const shown = {
    ...shared,
    assignee,
    conversationId: chat.id,
    conversationTitle: chat.title,
    timeZone: chat.timeZone,
    creatorId: currentUser().id,
    done: false,
    messageId: source?.id,
    messageSeq: source?.seq,
    isWhole: true,
  };
  return queueChange({
    ...writeFor(chat.id, assignee?.id),
    ...(tasks.length === 1
      ? { path: list.path, body: { ...tasks[0], ...shared, messageId: source?.id } }
      : { path: `${list.path}/batch`, body: { tasks, ...shared } }),
    text: titles.join('\n'),
    edits: tasks.map((task, place) => ({
      list,
      record: { ...shown, ...task, createdAt: new Date(Date.now() + place).toISOString() },
    })),
  });
};

const patchTask = (task, body, shown) =>
  queueChange({
    ...writeFor(task.conversationId, task.assigneeId, body.assigneeId),
    method: 'patch',
    path: `/tasks/${task.id}`,
    body,
    text: body.title ?? task.title,
    edits: [{ list: taskList(task.conversationId), record: { id: task.id, ...body, ...shown } }],
  });

/** `changes` holds only the fields that the user changed, so that other people's edits to the rest stand. */
export const editTask = (task, { assignee, ...changes }) =>
  assignee === undefined
    ? patchTask(task, changes)
    : patchTask(task, { ...changes, assigneeId: assignee?.id ?? null }, { assignee });

export const setTaskDone = (task, done) =>
  patchTask(task, { done }, { doneBy: done ? myself() : null, doneAt: done ? new Date().toISOString() : null });

export const setTaskDeleted = (task, isDeleted) =>
  queueDeleted(
    {
      ...writeFor(task.conversationId, task.assigneeId),
      list: taskList(task.conversationId),
      record: task,
      path: `/tasks/${task.id}`,
      text: task.title,
    },
    isDeleted,
  );
