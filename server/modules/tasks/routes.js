import { TASK_LIMITS } from '../../../domain/limits/tasks.js';
import * as s from '../../core/schema.js';
import { listMine } from './mine.js';
import { addNote, editNote, editNoteText, listNotes, setNoteDeleted } from './notes.js';
import { listRounds, listShares } from './read-rounds.js';
import { listTasks } from './read-tasks.js';
import { addRound, editRound, setRoundDeleted } from './rounds.js';
import { note, noteText, round, roundFields, share, syncing, task, taskFields, title } from './schemas.js';
import { nudgeMissing, setShare } from './shares.js';
import { addTask, addTasks, editTask, setTaskDeleted } from './tasks.js';

const query = s.object({}, syncing);
const onlyFalse = { ...s.boolean, const: false };
const onlyTrue = { ...s.boolean, const: true };

function deleteRoutes(app, ctx, { name, result, setDeleted }) {
  app.delete(`/${name}s/:id`, s.route({ summary: `Delete a ${name}`, result }), ({ user, params }) =>
    setDeleted(ctx, user, params.id, true),
  );
  app.post(`/${name}s/:id/restore`, s.route({ summary: `Undo deleting a ${name}`, result }), ({ user, params }) =>
    setDeleted(ctx, user, params.id, false),
  );
}

export function taskRoutes(app, ctx) {
  app.get(
    '/conversations/:id/tasks',
    s.route({ summary: 'List tasks, or with `since` those that changed', query, result: s.pageOf(task) }),
    ({ user, params, query }) => listTasks(ctx, user, params.id, query),
  );
  app.post(
    '/conversations/:id/tasks',
    s.route({
      summary: 'Add a task',
      access: 'active',
      body: s.object({ title }, { id: s.id, ...taskFields, done: s.boolean, messageId: s.id }),
      result: task,
    }),
    ({ user, params, body }) => addTask(ctx, user, params.id, body),
  );
  app.post(
    '/conversations/:id/tasks/batch',
    s.route({
      summary: 'Add several tasks at once',
      access: 'active',
      body: s.object(
        { tasks: s.listOf(s.object({ title }, { id: s.id }), TASK_LIMITS.pastedAtOnce, 1) },
        { id: s.id, ...taskFields },
      ),
      result: s.pageOf(task),
    }),
    ({ user, params, body }) => addTasks(ctx, user, params.id, body),
  );
  app.patch(
    '/tasks/:id',
    s.route({
      summary: 'Edit, tick or untick a task',
      access: 'active',
      body: s.object({}, { title, ...taskFields, done: s.boolean }),
      result: task,
    }),
    ({ user, params, body }) => editTask(ctx, user, params.id, body),
  );
  deleteRoutes(app, ctx, { name: 'task', result: task, setDeleted: setTaskDeleted });
  app.get(
    '/me/tasks',
    s.route({
      summary: 'What is assigned to me, and the rounds that I am in, across all chats',
      result: s.record({ tasks: s.array(task), rounds: s.array(round) }),
    }),
    ({ user }) => listMine(ctx, user),
  );
}

export function roundRoutes(app, ctx) {
  app.get(
    '/conversations/:id/rounds',
    s.route({
      summary: 'List contribution rounds, or with `since` those that changed',
      query,
      result: s.pageOf(round),
    }),
    ({ user, params, query }) => listRounds(ctx, user, params.id, query),
  );
  app.post(
    '/conversations/:id/rounds',
    s.route({
      summary: 'Start a contribution round',
      access: 'active',
      body: s.object({ title }, { id: s.id, ...roundFields }),
      result: round,
    }),
    ({ user, params, body }) => addRound(ctx, user, params.id, body),
  );
  app.patch(
    '/rounds/:id',
    s.route({
      summary: 'Edit or end a round',
      access: 'active',
      body: s.object({}, { title, ...roundFields, closed: onlyTrue }),
      result: round,
    }),
    ({ user, params, body }) => editRound(ctx, user, params.id, body),
  );
  deleteRoutes(app, ctx, { name: 'round', result: round, setDeleted: setRoundDeleted });
  app.get(
    '/rounds/:id/shares',
    s.route({ summary: 'Who has ticked a round and who is missing', query, result: s.pageOf(share) }),
    ({ user, params, query }) => listShares(ctx, user, params.id, query),
  );
  app.put(
    '/rounds/:id/shares/:userId',
    s.route({
      summary: 'Tick, confirm or untick a member’s share',
      access: 'active',
      body: s.object({ done: s.boolean }),
      result: s.record({ round, share }),
    }),
    ({ user, params, body }) => setShare(ctx, user, params, body.done),
  );
  app.post(
    '/rounds/:id/nudge',
    s.route({
      summary: 'Remind those who are missing, once a day',
      access: 'active',
      body: s.object({}, { id: s.id }),
      result: round,
    }),
    ({ user, params, body }) => nudgeMissing(ctx, user, params.id, body.id),
  );
}

export function noteRoutes(app, ctx) {
  app.get(
    '/notes',
    s.route({
      summary: 'List a conversation’s notes, or mine that belong to none',
      query: s.object({}, { conversationId: s.id, ...syncing }),
      result: s.pageOf(note),
    }),
    ({ user, query }) => listNotes(ctx, user, query),
  );
  app.post(
    '/notes',
    s.route({
      summary: 'Add a note',
      body: s.object({ text: noteText }, { id: s.id, conversationId: s.nullable(s.id), shared: s.boolean }),
      result: note,
    }),
    ({ user, body }) => addNote(ctx, user, body),
  );
  app.post(
    '/notes/:id/edits',
    s.route({
      summary: 'Change a note’s text, merging with what others changed since `baseText`',
      body: s.object({ baseText: noteText, text: noteText }, { id: s.id }),
      result: note,
    }),
    ({ user, params, body }) => editNoteText(ctx, user, params.id, body),
  );
  app.patch(
    '/notes/:id',
    s.route({
      summary: 'Share a note, make it private, or clear its conflict mark',
      body: s.object({}, { shared: s.boolean, conflicted: onlyFalse }),
      result: note,
    }),
    ({ user, params, body }) => editNote(ctx, user, params.id, body),
  );
  deleteRoutes(app, ctx, { name: 'note', result: note, setDeleted: setNoteDeleted });
}
