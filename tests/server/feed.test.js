import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, beforeEach, describe, test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/durations.js';
import { assertHas } from '../support/assert-has.js';
import { assertRefused } from '../support/client.js';
import { alertCodes, caseAbout, decide, idsAt, report, signInMany } from '../support/moderation.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';
import { openStall } from '../support/stalls.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
server.clock.set('2027-03-01T08:00:00Z');
const [ann, ben, cate, dan, eve] = await signInMany(server, 5);
const moderator = await server.signInModerator();

// Two days on, no limit or trend of an earlier test still counts.
beforeEach(() => server.clock.advance(2 * DAY));

const post = (user, text, fields) => {
  server.clock.advance(1);
  return user.post('/posts', { text, ...fields });
};
const reply = (user, { id }, text) => user.post(`/posts/${id}/replies`, { text });
const trends = async (user) =>
  (await user.get('/trending')).items.map(({ tag, authorCount }) => `${tag} ${authorCount}`);
const outcomes = async (calls) => (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'ok');
const count = (list, value) => list.filter((each) => each === value).length;

describe('posting', () => {
  test('a post has tags, a picture and products, and shows in its author’s country only', async () => {
    const { products } = await openStall(server, { products: [{ title: 'Tomatoes', priceMinor: 5000 }] });
    const { url: imageUrl } = await ann.upload(await jpeg());
    const productIds = [products[0].id];
    const made = await post(ann, ' <b>Fresh</b> today #Nyanya ', { imageUrl, productIds });
    assertHas(made, {
      authorId: ann.id,
      text: '<b>Fresh</b> today #Nyanya',
      tags: ['Nyanya'],
      imageUrl,
      productIds,
      status: 'visible',
    });
    assert.deepEqual(await idsAt(ben, '/posts?tag=%23nyanya'), [made.id]);

    const abroad = await server.signIn({ country: 'SN' });
    assert.deepEqual(await idsAt(abroad, '/posts'), []);
    assert.deepEqual(await idsAt(abroad, '/posts?country=KE&limit=1'), [made.id]);
    await assertRefused(post(ben, 'Not my photo', { imageUrl }), 400, 'media_not_yours');
    await assertRefused(post(ben, 'No such thing', { productIds: [randomUUID()] }), 404, 'product_not_found');
  });

  test('the 280 characters are those that a reader sees', async () => {
    await post(ann, '👨‍👩‍👧‍👦'.repeat(280));
    await assertRefused(post(ann, 'a'.repeat(281)), 400, 'post_too_long');
    await assertRefused(post(ann, ' \u200b\n'), 400, 'post_empty');
  });

  test('paging neither repeats nor skips while new posts arrive', async () => {
    const older = await Promise.all(Array.from({ length: 7 }, (_, n) => ann.post('/posts', { text: `${n} #paged` })));
    let arrivals = 0;
    for (const path of ['/posts?tag=paged&limit=3', '/posts?limit=3']) {
      const before = await idsAt(ben, path.replace('limit=3', 'limit=100'));
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await ben.get(`${path}&cursor=${cursor}`);
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.next;
        await post(cate, `new ${arrivals++} #paged`);
      }
      assert.deepEqual(seen, before);
      assert.ok(older.every(({ id }) => seen.includes(id)));
    }
  });

  test('likes count once, and a reply alerts the author and leaves the count when deleted', async () => {
    const made = await post(dan, 'Any news of the road?');
    await Promise.all([ben, ben, cate].map((user) => user.put(`/posts/${made.id}/like`)));
    await cate.delete(`/posts/${made.id}/like`);
    const [first] = await Promise.all([
      reply(ben, made, 'Clear'),
      reply(cate, made, 'Clear'),
      reply(dan, made, 'Thanks'),
    ]);
    assertHas(await ben.get(`/posts/${made.id}`), { likeCount: 1, isLiked: true, replyCount: 3 });
    assert.deepEqual(await alertCodes(dan, 'feed'), ['post_reply', 'post_reply']);
    assert.deepEqual(await idsAt(ann, '/posts?limit=1'), [made.id]);

    await assertRefused(cate.delete(`/posts/${first.id}`), 403, 'not_your_post');
    await ben.delete(`/posts/${first.id}`);
    assertHas(await cate.get(`/posts/${made.id}`), { isLiked: false, replyCount: 2 });
    await dan.delete(`/posts/${made.id}`);
    await assertRefused(reply(ben, made, 'Too late'), 404, 'post_not_found');
  });

  test('trends count different authors over 24 hours, and popular posts rank by others’ interest', async () => {
    const early = await post(ann, '#Rain early');
    server.clock.advance(12 * HOUR);
    const loud = [await post(ben, '#Sale 1'), await post(ben, '#Sale 2'), await post(ben, '#Sale 3')];
    const late = await post(cate, 'More #rain');
    assert.deepEqual(await trends(dan), ['Rain 2', 'Sale 1']);

    await ben.put(`/posts/${loud[0].id}/like`);
    await dan.put(`/posts/${late.id}/like`);
    await dan.put(`/posts/${early.id}/like`);
    await reply(eve, early, 'Here too');
    assert.deepEqual(await idsAt(dan, '/posts?sort=trending'), [early.id, late.id]);

    server.clock.advance(13 * HOUR);
    await server.sweep();
    assert.deepEqual(await trends(dan), ['Rain 1', 'Sale 1']);
    assert.deepEqual(await idsAt(dan, '/posts?sort=trending'), [late.id]);
    await cate.delete(`/posts/${late.id}`);
    assert.deepEqual(await trends(dan), ['Sale 1']);
  });
});

describe('the anti-bot rules', () => {
  test('posting needs a phone', async () => {
    const byMail = await server.signIn({ email: 'reader@example.com' });
    await assertRefused(post(byMail, 'Hello'), 403, 'phone_needed');
  });

  test('a repeat is spam for ten minutes, even after deleting, but a retry is not a repeat', async () => {
    const id = randomUUID();
    await post(ann, 'Good morning', { id });
    assert.equal((await post(ann, 'Good morning', { id })).id, id);
    await assertRefused(post(ben, 'Mine', { id }), 409, 'id_taken');
    await post(ben, 'Good morning');
    await ann.delete(`/posts/${id}`);
    server.clock.advance(5 * MINUTE);
    const { message } = await assertRefused(post(ann, 'Good morning'), 409, 'spam');
    assert.match(message, /in 5 minutes/);
    server.clock.advance(5 * MINUTE);
    await post(ann, 'Good morning');
  });

  test('every sample of identical text is judged rightly', async () => {
    const cases = JSON.parse(readFileSync(new URL('../cases/text.json', import.meta.url)));
    for (const { input, context, expected, why } of cases.filter(({ kind }) => kind === 'identical')) {
      server.clock.advance(HOUR);
      await post(ann, context.previous);
      assert.deepEqual(await outcomes([post(ann, input)]), [expected ? 'spam' : 'ok'], why);
    }
  });

  test('of a long text sent by five accounts at once, one gets through', async () => {
    const results = await outcomes(
      [ann, ben, cate, dan, eve].map((user) => post(user, 'Double your money today, message me now')),
    );
    assert.deepEqual([count(results, 'ok'), count(results, 'spam')], [1, 4]);
  });

  test('20 posts and 60 replies pass in a rolling hour, however many are sent at once', async () => {
    const first = await post(ann, 'First');
    await assertRefused(post(ann, 'First'), 409, 'spam');
    server.clock.advance(20 * MINUTE);
    const posts = await outcomes(Array.from({ length: 25 }, (_, n) => post(ann, `Post ${n}`)));
    assert.deepEqual([count(posts, 'ok'), count(posts, 'too_many_posts')], [19, 6]);
    const replies = await outcomes(Array.from({ length: 63 }, (_, n) => reply(ann, first, `Reply ${n}`)));
    assert.deepEqual([count(replies, 'ok'), count(replies, 'too_many_replies')], [60, 3]);

    assert.match((await assertRefused(post(ann, 'More'), 429, 'too_many_posts')).message, /in 40 minutes/);
    server.clock.advance(40 * MINUTE + SECOND);
    await post(ann, 'More');
    await assertRefused(post(ann, 'And more'), 429, 'too_many_posts');
  });
});

describe('moderation', () => {
  const myReport = async (user) => (await user.get('/reports?limit=1')).items[0];

  test('three reports at once hide a post everywhere, and dismissal restores it for good', async () => {
    const made = await post(ann, 'The bridge is down #Bridge');
    await ben.put(`/posts/${made.id}/like`);
    const isShown = async () => {
      const lists = await Promise.all(
        ['/posts', '/posts?tag=bridge', '/posts?sort=trending'].map((path) => idsAt(eve, path)),
      );
      return [...lists.map((ids) => ids.includes(made.id)), (await trends(eve)).length > 0];
    };
    await assertRefused(report(ann, 'post', made), 403, 'cannot_report_own');
    await Promise.all([ben, cate, dan].map((user) => report(user, 'post', made)));
    await assertRefused(report(ben, 'post', made), 409, 'already_reported');
    assert.deepEqual(await isShown(), [false, false, false, false]);
    await assertRefused(eve.get(`/posts/${made.id}`), 404, 'post_not_found');
    assert.equal((await ann.get(`/posts/${made.id}`)).status, 'hidden');
    assertHas(await caseAbout(moderator, made), {
      targetType: 'post',
      reportCount: 3,
      isHidden: true,
    });
    await assertRefused(eve.get('/moderation/queue'), 403, 'moderators_only');

    await decide(moderator, made, 'reject', 'It is true');
    assert.deepEqual(await isShown(), [true, true, true, true]);
    assertHas(await myReport(ben), { status: 'dismissed', excerpt: made.text });

    for (const user of await signInMany(server, 3)) await report(user, 'post', made);
    assert.deepEqual(await isShown(), [true, true, true, true]);
    assert.equal((await caseAbout(moderator, made)).reportCount, 3);
  });

  test('an upheld report removes the post, tells both sides and is logged', async () => {
    const made = await post(eve, 'A rumour');
    await report(ben, 'post', made);
    const { id } = await caseAbout(moderator, made);
    await decide(moderator, made, 'approve', 'Untrue');
    await assertRefused(moderator.post(`/moderation/queue/${id}/reject`, {}), 409, 'already_judged');
    await assertRefused(eve.get(`/posts/${made.id}`), 404, 'post_not_found');
    assert.equal((await myReport(ben)).status, 'upheld');
    assert.deepEqual(await alertCodes(eve, 'feed'), ['post_removed']);
    const [logged] = (await moderator.get('/moderation/log')).items;
    assertHas(logged, {
      action: 'uphold',
      reason: 'Untrue',
      actor: { id: moderator.id },
      author: { id: eve.id },
    });
  });

  test('a moderator takes a post down directly, but never judges their own', async () => {
    const [theirs, own] = [await post(ann, 'Rude'), await post(moderator, 'Also rude')];
    for (const made of [own, theirs]) await report(cate, 'post', made);
    assert.equal(await caseAbout(moderator, own), undefined);
    await assertRefused(ben.post(`/posts/${theirs.id}/remove`, {}), 403, 'moderators_only');
    await moderator.post(`/posts/${theirs.id}/remove`, {});
    assert.equal(await caseAbout(moderator, theirs), undefined);
    assert.ok(!(await idsAt(ben, '/posts')).includes(theirs.id));
  });

  test('a blocked account cannot post, and what it wrote is withheld until it is unblocked', async () => {
    const bot = await server.signIn();
    const [question, advert] = [await post(ann, 'Question'), await post(bot, 'Win #Prizes')];
    await reply(bot, question, 'Click here');
    const seen = async () => [
      await idsAt(ben, '/posts?limit=1'),
      await trends(ben),
      (await ben.get(`/posts/${question.id}`)).replyCount,
    ];

    await moderator.post(`/moderation/users/${bot.id}/block`, { reason: 'A bot' });
    await assertRefused(post(bot, 'Again'), 403, 'account_blocked');
    assert.deepEqual(await seen(), [[question.id], [], 0]);
    assert.deepEqual(await idsAt(moderator, '/moderation/blocked'), [bot.id]);
    await moderator.post(`/moderation/users/${bot.id}/unblock`, {});
    assert.deepEqual(await seen(), [[advert.id], ['Prizes 1'], 1]);
  });

  test('twenty reports a day', async () => {
    const made = [];
    for (let n = 0; n < 21; n += 1) made.push(await post(n % 2 ? ann : ben, `Item ${n}`));
    const results = await outcomes(made.map((each) => report(eve, 'post', each)));
    assert.deepEqual([count(results, 'ok'), count(results, 'too_many_reports')], [20, 1]);
  });

  test('a deleted account takes its posts and likes with it, but not the evidence of an open report', async () => {
    const leaver = await server.signIn();
    const [liked, own] = [await post(ann, 'Liked'), await post(leaver, 'Reported words')];
    await leaver.put(`/posts/${liked.id}/like`);
    await report(ben, 'post', own);
    assert.equal((await leaver.get('/me/export')).feed.posts.length, 1);
    await leaver.delete('/me');
    assertHas((await ben.get('/posts')).items[0], { id: liked.id, likeCount: 0 });
    assert.equal((await caseAbout(moderator, own)).preview.text, 'Reported words');
  });
});
