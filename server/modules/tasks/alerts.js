import { roundLink, taskLink } from '../../../domain/tasks/links.js';
import { reminderKey } from '../../../domain/tasks/tasks.js';
import { announceChange } from '../../core/socket/hub.js';
import { memberIdsOf } from '../chat/members.js';
import { notify } from '../notifications/notify.js';
import { isMember } from './conversation.js';

export const ALERT_KINDS = ['task', 'task_due', 'round'];

// What is meant for one person counts as a mention of them, so it passes a "mentions only" mute.
const alert = (ctx, userIds, { conversationId }, details) =>
  notify(ctx, userIds, { module: 'chat', muteId: conversationId, mentionIds: userIds, ...details });

/** One small event to each member, and another to those whose "My tasks" it changes. */
export async function announce(ctx, module, conversationId, concernedIds = []) {
  await announceChange(ctx, await memberIdsOf(ctx, conversationId), module, conversationId);
  await announceChange(ctx, [...new Set(concernedIds.filter(Boolean))], 'my-tasks');
}

export async function alertAssigned(ctx, user, task, count) {
  if (!task.assigneeId || task.assigneeId === user.id || task.done) return;
  const params = { name: user.name, title: task.title, count };
  await alert(ctx, [task.assigneeId], task, { kind: 'task', code: 'task_assigned', params, link: taskLink(task) });
}

export async function alertFinished(ctx, user, task) {
  if (task.creatorId === user.id || !(await isMember(ctx, task.conversationId, task.creatorId))) return;
  const details = { params: { name: user.name, title: task.title }, onceKey: `done:${task.id}`, link: taskLink(task) };
  await alert(ctx, [task.creatorId], task, { kind: 'task', code: 'task_done', ...details });
}

const alertDue = (ctx, userIds, item, link) =>
  alert(ctx, userIds, item, { kind: 'task_due', params: { title: item.title }, onceKey: reminderKey(item), link });

export const alertTaskDue = (ctx, task) => alertDue(ctx, [task.assigneeId], task, taskLink(task));

export const alertRoundDue = (ctx, userIds, round) => alertDue(ctx, userIds, round, roundLink(round));

export const alertRound = (ctx, userIds, code, round, params) =>
  alert(ctx, userIds, round, {
    kind: 'round',
    code,
    params: { title: round.title, ...params },
    link: roundLink(round),
    ...(code === 'round_started' && { mentionIds: [] }),
  });
