import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, SECOND } from '../../domain/durations.js';
import { assertHas } from '../support/assert-has.js';
import { assertRefused } from '../support/client.js';
import { alertCodes, caseAbout, decide, idsAt, queueOf, report, signInMany } from '../support/moderation.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
const [outsider, moderator] = [await server.signIn(), await server.signInModerator()];

const JOB = { title: 'Rider', description: 'Mornings', location: 'Ngara', closesOn: '2027-03-05' };

/** A community of an organizer and two members, who joined in that order. */
async function found(fields) {
  server.clock.set('2027-03-01T08:00:00Z');
  const [organizer, ann, ben] = await signInMany(server, 3);
  const { id } = await organizer.post('/communities', { name: 'Traders', topic: 'Prices', ...fields });
  const path = `/communities/${id}`;
  for (const member of [ann, ben]) {
    server.clock.advance(SECOND);
    await member.post(`${path}/join`, {});
  }
  const setRole = (by, user, role) => by.put(`${path}/members/${user.id}`, { role });
  return { id, path, organizer, ann, ben, setRole };
}

test('communities are found by any words, joined once and left', async () => {
  const { id, path, organizer, ann, ben } = await found({ name: 'Éleveurs de poulets', topic: '100% volaille' });
  assert.deepEqual(await idsAt(outsider, '/communities?q=VOLAI+eleveurs'), [id]);
  assert.deepEqual(await idsAt(outsider, '/communities?q=eleveurs&country=SN'), []);
  assertHas(await ann.post(`${path}/join`, {}), {
    memberCount: 3,
    role: 'member',
    organizerIds: [organizer.id],
    memberIds: [organizer.id, ann.id, ben.id],
  });
  assert.deepEqual(await idsAt(ann, '/communities?joined=true'), [id]);
  await assertRefused(ann.patch(path, { name: 'Mine' }), 403, 'organizers_only');
  assert.equal((await organizer.patch(path, { name: 'Poulets' })).topic, '100% volaille');

  const { next } = await ann.get(`${path}/members?limit=2`);
  assert.deepEqual(await idsAt(ann, `${path}/members?cursor=${next}`), [ben.id]);
  await ann.post(`${path}/leave`, {});
  assert.deepEqual(await idsAt(ann, '/communities?joined=true'), []);
  await assertRefused(ann.post(`${path}/threads`, { text: 'Hello' }), 403, 'join_first');
});

test('a member’s advert is for its poster and the community’s judges alone until it is approved', async () => {
  const { path, organizer, ann, ben } = await found();
  const rival = (await found()).organizer;
  const job = await ann.post(`${path}/jobs`, JOB);
  assertHas(job, { ...JOB, status: 'pending', posterId: ann.id });
  for (const user of [ann, organizer]) assert.deepEqual(await idsAt(user, `${path}/jobs`), [job.id]);
  for (const user of [ben, outsider, moderator, rival]) {
    assert.deepEqual(await idsAt(user, `${path}/jobs`), []);
    assert.equal((await user.get(path)).queueCount, 0);
    await assertRefused(user.get(`/jobs/${job.id}`), 404, 'post_not_found');
  }
  const item = await caseAbout(organizer, job);
  for (const judge of [moderator, rival]) {
    assert.deepEqual(await queueOf(judge), []);
    await assertRefused(judge.post(`/moderation/queue/${item.id}/approve`, {}), 404, 'not_found');
  }
  assert.deepEqual(await alertCodes(ben, 'communities'), []);
  assert.deepEqual(await alertCodes(organizer, 'communities'), ['job_awaits_review']);

  await decide(organizer, job, 'approve');
  assert.equal((await ben.get(`${path}/jobs`)).items[0].status, 'open');
  assert.deepEqual(await alertCodes(ann, 'communities'), ['job_published']);
  assert.deepEqual(await alertCodes(ben, 'communities'), ['job_advertised']);
  assert.equal((await organizer.get('/moderation/log')).items.length, 1);
  assert.deepEqual(await idsAt(rival, '/moderation/log'), []);
});

test('a rejection gives its reason, and each edit is approved afresh', async () => {
  const { path, organizer, ann, ben } = await found();
  const thread = await ann.post(`${path}/threads`, { text: 'Buy my phone' });
  const edit = (text) => ann.patch(`/threads/${thread.id}`, { text });
  await decide(organizer, thread, 'reject', 'Off topic');
  assertHas((await ann.get(`${path}/threads`)).items, [{ isRejected: true, rejectionReason: 'Off topic' }]);

  assert.equal((await edit('What do onions cost?')).status, 'pending');
  const seen = await caseAbout(organizer, thread);
  await edit('What do tomatoes cost?');
  await assertRefused(organizer.post(`/moderation/queue/${seen.id}/approve`, {}), 409, 'case_withdrawn');
  await decide(organizer, thread, 'approve');
  assert.equal((await edit('What do tomatoes cost?')).status, 'visible');
  await assertRefused(ben.patch(`/threads/${thread.id}`, { text: 'Mine' }), 403, 'not_your_post');

  await edit('Buy my phone after all');
  assert.deepEqual(await idsAt(ben, `${path}/threads`), []);
  await ann.delete(`/threads/${thread.id}`);
  assert.deepEqual(await queueOf(organizer), []);
});

test('T2: an advert closes at the end of its day in the community’s time zone', async () => {
  const { path, organizer } = await found();
  const job = await organizer.post(`${path}/jobs`, JOB);
  await assertRefused(organizer.post(`${path}/jobs`, { ...JOB, closesOn: '2027-02-28' }), 400, 'closing_date_past');
  await assertRefused(organizer.post(`${path}/jobs`, { ...JOB, closesOn: '2031-01-01' }), 400, 'closing_date_too_far');

  for (const country of ['SN', 'CV']) {
    const viewer = await server.signIn({ country });
    server.clock.set('2027-03-05T20:59:59Z');
    assertHas((await viewer.get(`${path}/jobs`)).items, [{ closesOn: '2027-03-05', status: 'open' }]);
    server.clock.set('2027-03-05T21:00:00Z');
    assert.equal((await viewer.get(`/jobs/${job.id}`)).status, 'closed');
    assert.deepEqual(await idsAt(viewer, `${path}/jobs`), []);
  }
  assert.equal((await organizer.patch(`/jobs/${job.id}`, { closesOn: '2027-03-09' })).status, 'open');
  assert.equal((await organizer.post(`/jobs/${job.id}/close`, {})).status, 'closed');
});

test('replies show at once, and three reports hide a thread with its replies but not an advert', async () => {
  const { path, organizer, ann, ben } = await found();
  const thread = await organizer.post(`${path}/threads`, { text: 'Welcome' });
  const job = await organizer.post(`${path}/jobs`, JOB);
  const reply = await ann.post(`/threads/${thread.id}/replies`, { text: 'Thanks' });
  assert.deepEqual(await idsAt(outsider, `/threads/${thread.id}/replies`), [reply.id]);
  assert.equal((await ben.get(`/threads/${thread.id}`)).replyCount, 1);
  assert.deepEqual(await alertCodes(organizer, 'communities'), ['thread_reply']);

  for (const user of [ann, ben, outsider])
    await Promise.all([report(user, 'thread', thread), report(user, 'job', job)]);
  assert.deepEqual(await idsAt(ben, `${path}/threads`), []);
  await assertRefused(ben.get(`/threads/${reply.id}`), 404, 'post_not_found');
  assert.deepEqual(await idsAt(ben, `${path}/jobs`), [job.id]);
  assert.deepEqual(await queueOf(organizer), []);

  await decide(moderator, thread, 'reject');
  await decide(moderator, job, 'approve');
  assert.deepEqual(await idsAt(ben, `${path}/threads`), [thread.id]);
  assert.deepEqual(await idsAt(ben, `${path}/jobs`), []);
});

test('organizers appoint moderators, who judge and remove content, and remove members, who stay out', async () => {
  const { path, organizer, ann, ben, setRole } = await found();
  await assertRefused(setRole(ann, ben, 'removed'), 403, 'organizers_only');
  await setRole(organizer, ann, 'moderator');
  assert.deepEqual((await ben.get(path)).moderatorIds, [ann.id]);
  const [own, theirs] = [
    await ann.post(`${path}/threads`, { text: 'Rules' }),
    await ben.post(`${path}/threads`, { text: 'Hello' }),
  ];
  assert.equal(await caseAbout(ann, own), undefined);
  await decide(organizer, own, 'approve');
  await decide(ann, theirs, 'approve');
  await assertRefused(ben.post(`/threads/${own.id}/remove`, {}), 403, 'moderators_only');
  await ann.post(`/threads/${theirs.id}/remove`, { reason: 'Rude' });
  assert.deepEqual(await idsAt(ben, `${path}/threads`), [own.id]);

  await ben.post(`${path}/jobs`, JOB);
  await setRole(organizer, ben, 'removed');
  assert.deepEqual(await queueOf(organizer), []);
  await ben.post(`${path}/leave`, {});
  await assertRefused(ben.post(`${path}/join`, {}), 403, 'removed_from_community');
  assert.deepEqual(await idsAt(ann, `${path}/members`), [organizer.id, ann.id]);
  await setRole(organizer, ben, 'member');
  assertHas(await ben.get(path), { role: 'member', memberCount: 3 });
});

test('a moderator, then a member, succeeds the last organizer, and the last to leave closes it', async () => {
  const { path, organizer, ann, ben, setRole } = await found();
  await setRole(organizer, ben, 'moderator');
  await organizer.delete('/me');
  assert.deepEqual((await ann.get(path)).organizerIds, [ben.id]);
  await ben.post(`${path}/leave`, {});
  assert.deepEqual((await ann.get(path)).organizerIds, [ann.id]);
  await ann.post(`${path}/leave`, {});
  await assertRefused(ann.get(path), 404, 'community_not_found');
});

test('the feed, threads and adverts share one spam check and one hourly limit', async () => {
  const { path, organizer } = await found();
  await organizer.post('/posts', { text: 'Hello' });
  await assertRefused(organizer.post(`${path}/threads`, { text: 'hello' }), 409, 'spam');
  for (let n = 0; n < 19; n += 1) await organizer.post(`${path}/threads`, { text: `Tip ${n}` });
  await assertRefused(organizer.post(`${path}/jobs`, JOB), 429, 'too_many_posts');
  server.clock.advance(HOUR);
  assert.equal((await organizer.post(`${path}/jobs`, JOB)).status, 'open');
});
