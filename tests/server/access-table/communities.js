import { addDays, todayIn } from '../../../domain/dates.js';
import { caseAbout } from '../../support/moderation.js';
import { fresh, MEMBER, MEMBERS, on, orModerator, OWNER, sending, shared, SIGNED_IN, unblocked } from './people.js';

const COMMUNITY = { name: 'Tailors of Nairobi', topic: 'Cutting and sewing' };

async function newCommunity({ owner, member }) {
  const community = await owner.post('/communities', COMMUNITY);
  await member.post(`/communities/${community.id}/join`, {});
  return community;
}

const community = shared(newCommunity);

const threadFields = () => ({ text: fresh('Where to buy zips?') });
const jobFields = () => ({
  title: 'Machinist',
  description: fresh('Six days a week'),
  location: 'Gikomba',
  closesOn: addDays(todayIn('Africa/Nairobi', new Date()), 7),
});

/** The rows that threads and job adverts have in common. The organizer's are published, and the member's wait. */
function entryRows(list, fields) {
  const by = (person) => async (cast) =>
    cast[person].post(`/communities/${(await community(cast)).id}/${list}`, fields());
  const [published, pending] = [by('owner'), by('member')];
  const listed = (make) => async (cast) => ({ id: (await community(cast)).id, shows: (await make(cast)).id });
  const pendingCase = async (cast) => caseAbout(cast.owner, await pending(cast));
  async function approved(cast) {
    const { id, targetId } = await pendingCase(cast);
    await cast.owner.post(`/moderation/queue/${id}/approve`, {});
    return { id: targetId };
  }
  const writing = (make) => async (cast) => ({ id: (await make(cast)).id, body: fields() });

  const rows = {
    [`GET /communities/:id/${list}`]: [SIGNED_IN, listed(published)],
    [`GET /communities/:id/${list} (pending)`]: [MEMBERS, listed(pending)],
    [`POST /communities/:id/${list}`]: [unblocked(MEMBERS), writing(community)],
    [`GET /${list}/:id`]: [SIGNED_IN, on(published)],
    [`GET /${list}/:id (pending)`]: [MEMBERS, on(pending)],
    [`PATCH /${list}/:id`]: [unblocked(MEMBER), writing(approved)],
    [`DELETE /${list}/:id`]: [MEMBER, on(approved)],
    [`POST /${list}/:id/remove`]: [orModerator(unblocked(OWNER)), on(approved)],
    [`GET /moderation/queue (pending ${list})`]: [
      unblocked(OWNER),
      async (cast) => ({ shows: (await pending(cast)).id, query: { scopeId: (await community(cast)).id } }),
    ],
    [`POST /moderation/queue/:id/approve (pending ${list})`]: [unblocked(OWNER), on(pendingCase)],
  };
  return { rows, published, pending, approved, writing };
}

const threads = entryRows('threads', threadFields);
const jobs = entryRows('jobs', jobFields);

export default {
  communities: {
    'GET /communities/:id': [SIGNED_IN, on(community)],
    'GET /communities': [SIGNED_IN],
    'POST /communities': [unblocked(SIGNED_IN), sending(COMMUNITY)],
    'PATCH /communities/:id': [unblocked(OWNER), on(community, { body: { topic: 'Sewing' } })],
    'GET /communities/:id/members': [SIGNED_IN, on(community)],
    'PUT /communities/:id/members/:userId': [
      unblocked(OWNER),
      async (cast) => ({ id: (await newCommunity(cast)).id, userId: cast.member.id, body: { role: 'organizer' } }),
    ],
    'POST /communities/:id/join': [unblocked(SIGNED_IN), on(community)],
  },

  'leaving a community': { 'POST /communities/:id/leave': [SIGNED_IN, on(newCommunity)] },

  threads: {
    ...threads.rows,
    'GET /threads/:id/replies': [SIGNED_IN, on(threads.published)],
    'GET /threads/:id/replies (pending)': [MEMBERS, on(threads.pending)],
    'POST /threads/:id/replies': [unblocked(MEMBERS), threads.writing(threads.published)],
  },

  'job adverts': { ...jobs.rows, 'POST /jobs/:id/close': [MEMBER, on(jobs.approved)] },
};
