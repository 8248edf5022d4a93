import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../domain/durations.js';
import { distanceKm, snapToGrid } from '../../domain/geo.js';
import { assertRefused } from '../support/client.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';
import { book, earnStars, judgeProvider, NAIROBI, offer, sendCredential, verify } from '../support/services.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
const moderator = await server.signInModerator();
const customer = await server.signIn({ name: 'Otieno' });

const here = `lat=${NAIROBI.lat}&lng=${NAIROBI.lng}`;
const titlesAt = async (url) => (await customer.get(url)).items.map(({ title }) => title);
const alertsOf = async (user) => (await user.get('/notifications?module=services')).items.map(({ kind }) => kind);

async function providerOf(fields, person) {
  const provider = await server.signIn(person);
  return { ...provider, service: await offer(provider, fields) };
}

test('the directory is verified first, then by rating, then by distance, across pages', async () => {
  // [title, verified, stars, degrees north], in the order expected.
  const expected = [
    ['verified 4, far', true, [4], 3],
    ['verified 2', true, [2], 0],
    ['verified, new', true, [], 0],
    ['5, near', false, [5], 0.01],
    ['5, less near', false, [5, 5], 0.02],
    ['4.5', false, [4, 5], 0],
    ['new, near', false, [], 0],
    ['new, far', false, [], 0.5],
  ];
  for (const [title, isVerified, stars, north] of expected.toReversed()) {
    const provider = await providerOf({ title, category: 'mechanic', lat: NAIROBI.lat + north });
    for (const given of stars) await earnStars(provider, provider.service, customer, given);
    if (isVerified) await verify(provider, moderator);
  }
  await providerOf({ title: 'abroad', category: 'mechanic' }, { country: 'UG' });

  const seen = [];
  let next = '';
  do {
    const page = await customer.get(`/services?category=mechanic&${here}&limit=3&cursor=${next}`);
    seen.push(...page.items.map(({ title }) => title));
    ({ next } = page);
  } while (next);
  const titles = expected.map(([title]) => title);
  assert.deepEqual(seen, titles);
  assert.deepEqual(await titlesAt(`/services?category=mechanic&${here}&withinKm=10`), titles.slice(1, -1));
  assert.deepEqual(await titlesAt('/services?category=mechanic&country=UG'), ['abroad']);
  await assertRefused(customer.get('/services?withinKm=5'), 400, 'pin_needed');
});

test('services that tie are each listed once', async () => {
  const provider = await server.signIn();
  for (const title of 'abcde') await offer(provider, { title, category: 'cleaning' });
  const first = await customer.get(`/services?category=cleaning&${here}&limit=2`);
  const rest = await titlesAt(`/services?category=cleaning&${here}&cursor=${first.next}`);
  assert.deepEqual([...first.items.map(({ title }) => title), ...rest].sort(), [...'abcde']);
});

test('a promotion is one at a time, lasts a week and leaves the order alone', async () => {
  const provider = await providerOf({ title: 'near', category: 'tutoring' });
  const far = await offer(provider, { title: 'far', category: 'tutoring', lat: 0 });
  await provider.patch(`/services/${provider.service.id}`, { promoted: true });
  await provider.patch(`/services/${far.id}`, { promoted: true });
  assert.deepEqual(await titlesAt(`/services/promoted?${here}`), ['far']);
  assert.deepEqual(await titlesAt(`/services?category=tutoring&${here}`), ['near', 'far']);
  server.clock.advance(7 * DAY + HOUR);
  assert.deepEqual(await titlesAt(`/services/promoted?${here}`), []);
  server.clock.advance(-7 * DAY - HOUR);
});

test('only its provider changes a service, and only they see its exact pin', async () => {
  const pin = { lat: -1.28347, lng: 36.81723 };
  const provider = await providerOf({ ...pin, category: 'beauty' });
  const path = `/services/${provider.service.id}`;
  assert.ok((await provider.get('/me')).roles.includes('provider'));
  assert.equal((await provider.patch(path, { priceFromMinor: 500 })).lat, pin.lat);
  await assertRefused(customer.patch(path, { title: 'Mine' }), 403, 'service_not_yours');
  await assertRefused(offer(provider, { lat: 91 }), 400, 'field_too_big');

  const [listed] = (await customer.get(`/services?category=beauty&${here}`)).items;
  const [onPage] = (await customer.get(`/providers/${provider.id}`)).services;
  for (const { lat, lng } of [listed, onPage, await customer.get(path)])
    assert.deepEqual({ lat, lng }, snapToGrid(pin));
  assert.equal(listed.distanceKm, distanceKm(NAIROBI, snapToGrid(pin)));

  await provider.delete(path);
  await assertRefused(book(customer, provider.service), 404, 'service_not_found');
});

test('credentials go to a moderator, and a rejected provider learns why and sends them again', async () => {
  const provider = await providerOf();
  assert.equal((await sendCredential(provider)).verification, 'pending');
  await assertRefused(sendCredential(provider), 409, 'credentials_in_review');
  await judgeProvider(provider, moderator, 'reject', 'The photo is blurred');
  const rejected = await provider.get('/provider');
  assert.deepEqual([rejected.verification, rejected.rejectionReason], ['rejected', 'The photo is blurred']);
  assert.equal((await customer.get(`/providers/${provider.id}`)).verification, 'none');

  await verify(provider, moderator);
  assert.equal((await customer.get(`/providers/${provider.id}`)).verification, 'verified');
  assert.deepEqual(await alertsOf(provider), ['verification', 'verification']);
});

test('nobody but its owner and a platform moderator can read a credential', async () => {
  const provider = await providerOf();
  const [url] = (await sendCredential(provider)).credentialUrls;
  await book(customer, provider.service);
  for (const path of [url, `${url}?size=thumb`]) {
    const answers = await Promise.all(
      [provider, moderator, customer, server.visitor].map((who) => who.request('GET', path)),
    );
    assert.deepEqual(
      answers.map(({ ok }) => ok),
      [true, true, false, false],
    );
  }
  assert.ok(!JSON.stringify(await customer.get(`/providers/${provider.id}`)).includes(url));
  await assertRefused(customer.post('/provider/credentials', { credentialUrls: [url] }), 400, 'media_not_yours');
  const open = await customer.upload(await jpeg());
  await assertRefused(customer.post('/provider/credentials', { credentialUrls: [open.url] }), 400, 'media_not_yours');
});

test('a booking is a live card in the direct chat, goes step by step, and is rated once', async () => {
  const provider = await providerOf();
  const request = { id: randomUUID(), note: 'The tap drips' };
  const { id, conversationId } = await book(customer, provider.service, request);
  await book(customer, provider.service, request);
  const step = (user, name) => user.post(`/bookings/${id}/${name}`, {});
  const cards = async () =>
    (await provider.get(`/conversations/${conversationId}/messages`)).items.map(({ card }) => card.data);
  assert.deepEqual(
    (await cards()).map(({ status, note }) => [status, note]),
    [['requested', 'The tap drips']],
  );
  assert.deepEqual(await alertsOf(provider), ['booking_request']);

  await assertRefused(step(moderator, 'cancel'), 404, 'booking_not_found');
  await assertRefused(step(customer, 'accept'), 403, 'booking_provider_only');
  await assertRefused(step(provider, 'complete'), 409, 'booking_not_accepted');
  await Promise.all([step(provider, 'accept'), step(provider, 'accept')]);
  await assertRefused(customer.post('/ratings', { sourceId: id, stars: 4 }), 409, 'rate_when_completed');
  await assertRefused(step(customer, 'complete'), 409, 'booking_not_yet_due');
  server.clock.advance(2 * HOUR);
  assert.equal((await step(customer, 'complete')).status, 'completed');
  server.clock.advance(-2 * HOUR);
  await assertRefused(step(provider, 'cancel'), 409, 'booking_already_completed');

  await assertRefused(provider.post('/ratings', { sourceId: id, stars: 5 }), 403, 'only_customer_rates');
  await customer.post('/ratings', { sourceId: id, stars: 4 });
  await assertRefused(customer.post('/ratings', { sourceId: id, stars: 1 }), 409, 'already_rated');
  const { ratingAvg, ratingCount } = await customer.get(`/providers/${provider.id}`);
  assert.deepEqual([ratingAvg, ratingCount], [4, 1]);
  assert.deepEqual(
    (await cards()).map(({ status, stars }) => [status, stars]),
    [['completed', 4]],
  );
  assert.equal((await provider.get('/bookings?as=provider&open=false')).items[0].id, id);
});

test('a request names what is wrong with it', async () => {
  const provider = await providerOf();
  const at = (ms) => ({ scheduledAt: new Date(Date.now() + ms) });
  await assertRefused(book(customer, provider.service, at(-HOUR)), 400, 'booking_in_past');
  await assertRefused(book(customer, provider.service, at(400 * DAY)), 400, 'booking_too_far');
  await assertRefused(book(provider, provider.service), 400, 'cannot_book_self');
  await provider.put(`/blocks/${customer.id}`, {});
  await assertRefused(book(customer, provider.service), 403, 'cannot_message_person');
});

test('a deleted provider leaves the directory, and the customer keeps a cancelled booking', async () => {
  const provider = await providerOf({ category: 'catering' }, { name: 'Leaving' });
  const { id } = await book(customer, provider.service);
  await sendCredential(provider);
  assert.equal((await provider.get('/me/export')).services.bookings.length, 1);
  await provider.delete('/me');

  const booking = await customer.get(`/bookings/${id}`);
  assert.deepEqual([booking.status, booking.provider.name], ['cancelled', '']);
  assert.deepEqual(await titlesAt('/services?category=catering'), []);
  await assertRefused(customer.get(`/providers/${provider.id}`), 404, 'provider_not_found');
  assert.ok(!(await moderator.get('/moderation/queue')).items.some(({ targetId }) => targetId === provider.id));
});

test('a blocked account’s services and farms are delisted until it is unblocked', async () => {
  const provider = await providerOf({ title: 'Walls', category: 'building' });
  await provider.post('/farms', { name: 'Shamba', ...NAIROBI, produce: ['Maize'] });
  const { id } = await book(customer, provider.service);
  const listed = async () => [
    await titlesAt('/services?category=building'),
    (await customer.get('/farms')).items.length,
  ];

  await moderator.post(`/moderation/users/${provider.id}/block`, {});
  assert.deepEqual(await listed(), [[], 0]);
  assert.equal((await customer.get(`/bookings/${id}`)).status, 'cancelled');
  await assertRefused(offer(provider), 403, 'account_blocked');
  await moderator.post(`/moderation/users/${provider.id}/unblock`, {});
  assert.deepEqual(await listed(), [['Walls'], 1]);
});
