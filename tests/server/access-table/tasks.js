import { group } from './chat.js';
import { MEMBER, MEMBERS, on, OWNER, unblocked } from './people.js';

const inGroup = (list, fields) => async (cast) =>
  cast.owner.post(`/conversations/${(await group(cast)).id}/${list}`, { title: 'Pay the watchman', ...fields });

const task = inGroup('tasks');
const round = inGroup('rounds', { amountMinor: 50_000 });
const assignedTo = (person) => (cast) => inGroup('tasks', { assigneeId: cast[person].id })(cast);

const noteOf = (person, shared) => async (cast) =>
  cast[person].post('/notes', { text: 'Prices', conversationId: (await group(cast)).id, shared });
const sharedNote = noteOf('owner', true);
// The member's, to show that a group's admin has no way to it either.
const privateNote = noteOf('member', false);

const deleted = (list, make) => async (cast) => {
  const thing = await make(cast);
  await cast.owner.delete(`/${list}/${thing.id}`);
  return thing;
};

const listedInGroup = (make) => async (cast) => ({ id: (await group(cast)).id, shows: (await make(cast)).id });
const amongNotes = (make) => async (cast) => {
  const { id, conversationId } = await make(cast);
  return { query: { conversationId }, shows: id };
};
const shareOf = (person) => async (cast) => ({
  id: (await round(cast)).id,
  userId: cast[person].id,
  body: { done: true },
});

const TICK = { body: { done: true } };
const EDIT = { body: { baseText: 'Prices', text: 'Prices today' } };

export default {
  tasks: {
    'GET /conversations/:id/tasks': [MEMBERS, listedInGroup(task)],
    'POST /conversations/:id/tasks': [unblocked(MEMBERS), on(group, { body: { title: 'Sweep' } })],
    'POST /conversations/:id/tasks/batch': [unblocked(MEMBERS), on(group, { body: { tasks: [{ title: 'Sweep' }] } })],
    'PATCH /tasks/:id (unassigned)': [unblocked(MEMBERS), on(task, TICK)],
    'PATCH /tasks/:id (the member’s)': [unblocked(MEMBERS), on(assignedTo('member'), TICK)],
    'PATCH /tasks/:id (the owner’s)': [unblocked(OWNER), on(assignedTo('owner'), TICK)],
    'DELETE /tasks/:id': [unblocked(OWNER), on(assignedTo('member'))],
    'POST /tasks/:id/restore': [unblocked(OWNER), on(deleted('tasks', task))],
    'GET /me/tasks': [MEMBER, async (cast) => ({ shows: (await assignedTo('member')(cast)).id })],
  },

  rounds: {
    'GET /conversations/:id/rounds': [MEMBERS, listedInGroup(round)],
    'POST /conversations/:id/rounds': [unblocked(MEMBERS), on(group, { body: { title: 'Rent' } })],
    'PATCH /rounds/:id': [unblocked(OWNER), on(round, { body: { title: 'Rent' } })],
    'DELETE /rounds/:id': [unblocked(OWNER), on(round)],
    'POST /rounds/:id/restore': [unblocked(OWNER), on(deleted('rounds', round))],
    'GET /rounds/:id/shares': [MEMBERS, on(round)],
    'PUT /rounds/:id/shares/:userId (the member’s)': [unblocked(MEMBERS), shareOf('member')],
    'PUT /rounds/:id/shares/:userId (the owner’s)': [unblocked(OWNER), shareOf('owner')],
    'POST /rounds/:id/nudge': [unblocked(OWNER), on(round)],
  },

  notes: {
    'GET /notes (shared)': [MEMBERS, amongNotes(sharedNote)],
    'GET /notes (private)': [MEMBER, amongNotes(privateNote)],
    'POST /notes (shared)': [
      unblocked(MEMBERS),
      async (cast) => ({ body: { text: 'Prices', conversationId: (await group(cast)).id, shared: true } }),
    ],
    'POST /notes/:id/edits (shared)': [unblocked(MEMBERS), on(sharedNote, EDIT)],
    'POST /notes/:id/edits (private)': [MEMBER, on(privateNote, EDIT)],
    'PATCH /notes/:id (sharing it)': [unblocked(MEMBER), on(privateNote, { body: { shared: true } })],
    'PATCH /notes/:id (taking it back)': [OWNER, on(sharedNote, { body: { shared: false } })],
    'DELETE /notes/:id (shared)': [OWNER, on(sharedNote)],
    'DELETE /notes/:id (a member’s, shared)': [unblocked(MEMBERS), on(noteOf('member', true))],
    'DELETE /notes/:id (private)': [MEMBER, on(privateNote)],
    'POST /notes/:id/restore': [unblocked(OWNER), on(deleted('notes', sharedNote))],
  },
};
