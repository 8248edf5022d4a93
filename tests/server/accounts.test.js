import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '../../domain/durations.js';
import { assertRefused, createClient, newPhone } from '../support/client.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const requestCode = (body) => server.visitor.post('/auth/request-code', body);
const verify = (body) => server.visitor.post('/auth/verify', { code: '123456', ...body });

test('a number reaches the same account however it is typed', async () => {
  await requestCode({ phone: '0722 000 111', country: 'KE' });
  const first = await verify({ phone: '+254722000111', code: '١٢٣ ٤٥٦' });
  await requestCode({ phone: '254722000111', country: 'KE' });
  const second = await verify({ phone: '722000111', country: 'KE' });
  assert.equal(second.user.id, first.user.id);
  assert.notEqual(second.token, first.token);
  assert.deepEqual([first.user.phone, first.user.name, first.user.roles], ['+254722000111', '', ['member']]);
});

test('an e-mail address signs in whatever its letter case', async () => {
  await requestCode({ email: ' Ama@Example.com ' });
  const { user } = await verify({ email: 'ama@example.com' });
  assert.deepEqual([user.email, user.phone], ['ama@example.com', null]);
});

test('a malformed number or address is refused beside its field', async () => {
  const { fields } = await assertRefused(requestCode({ phone: '071212345', country: 'KE' }), 400);
  assert.deepEqual(Object.keys(fields), ['phone']);
  await assertRefused(requestCode({ email: 'a@example.com, b@example.com' }), 400, 'email_invalid');
  await assertRefused(requestCode({}), 400, 'phone_or_email');
});

test('a code works once, for ten minutes and five tries', async () => {
  const phone = newPhone();
  await assertRefused(verify({ phone }), 400, 'code_expired');

  await requestCode({ phone });
  await Promise.all([1, 2, 3, 4, 5].map(() => assertRefused(verify({ phone, code: '000000' }), 400, 'code_wrong')));
  await assertRefused(verify({ phone }), 400, 'code_tries_used');

  await requestCode({ phone });
  server.clock.advance(10 * MINUTE);
  await assertRefused(verify({ phone }), 400, 'code_expired');

  await requestCode({ phone });
  await verify({ phone });
  await assertRefused(verify({ phone }), 400, 'code_expired');
});

test('a retry with the same id gets the same session, for a minute', async () => {
  const attempt = { phone: newPhone(), id: randomUUID() };
  await requestCode(attempt);
  const first = await verify(attempt);
  assert.equal((await verify(attempt)).token, first.token);
  await assertRefused(verify({ ...attempt, id: randomUUID() }), 400, 'code_expired');
  server.clock.advance(MINUTE);
  await assertRefused(verify(attempt), 400, 'code_expired');
});

test('codes to one number are limited, and retries do not count', async () => {
  const attempt = { phone: newPhone(), id: randomUUID() };
  for (let retry = 0; retry < 10; retry++) await requestCode(attempt);
  for (let more = 0; more < 5; more++) await requestCode({ phone: attempt.phone });
  await assertRefused(requestCode({ phone: attempt.phone }), 429, 'too_many_codes');
});

test('the database holds no token and no code', async () => {
  const { token } = await server.signIn();
  const { db } = server.ctx;
  const rows = await Promise.all(
    ['sessions', 'signInCodes'].map((table) => db.selectFrom(table).selectAll().execute()),
  );
  const values = rows.flat().flatMap(Object.values);
  assert.ok(!values.includes(token) && !values.includes('123456'));
});

test('signing out ends that session and its sockets, and no other', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn({ phone: phone.phone });
  const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];
  await phone.post('/auth/sign-out');
  assert.equal(await phoneSocket.closed, 4401);
  await assertRefused(phone.get('/me'), 401, 'signed_out');
  await laptopSocket.settle();
  assert.deepEqual(
    (await laptop.get('/me/sessions')).items.map(({ isCurrent }) => isCurrent),
    [true],
  );
});

test('users change their profile but cannot make themselves moderators', async () => {
  const user = await server.signIn();
  const changed = await user.patch('/me', { name: ' Awa ', language: 'fr', roles: ['moderator'], isBlocked: true });
  assert.deepEqual([changed.name, changed.country, changed.roles, changed.isBlocked], ['Awa', 'KE', ['member'], false]);
  const { message } = await assertRefused(user.post('/me/roles', { role: 'moderator' }), 400, 'field_invalid');
  assert.match(message, /pas valide/);
  assert.deepEqual((await user.post('/me/roles', { role: 'farmer' })).roles, ['member', 'farmer']);
  await assertRefused(user.patch('/me', { name: '  ' }), 400);
  await assertRefused(user.patch('/me', { name: 'a\0b' }), 400);
});

test('people are found by exact number only, unless they opt out, and their number is not shown', async () => {
  const [seeker, sought] = [await server.signIn(), await server.signIn({ name: 'Sought' })];
  const phones = ['junk', sought.phone.slice(0, -1), sought.phone.replace('+254', '0')];
  assert.deepEqual((await seeker.post('/users/lookup', { phones })).items, [
    { index: 2, user: { id: sought.id, name: 'Sought', photoUrl: null } },
  ]);
  await sought.patch('/me', { isFindable: false });
  assert.deepEqual((await seeker.post('/users/lookup', { phones })).items, []);
});

test('an e-mail account adds a phone, but never one that has an account', async () => {
  const [user, other] = [await server.signIn({ email: 'kofi@example.com' }), await server.signIn()];
  await requestCode({ phone: other.phone });
  await assertRefused(user.post('/me/phone', { phone: other.phone, code: '123456' }), 409, 'phone_taken');
  const phone = newPhone();
  await requestCode({ phone });
  assert.equal((await user.post('/me/phone', { phone, code: '123456' })).phone, phone);
});

test('deleting an account erases its details and files, and frees its number', async () => {
  const user = await server.signIn();
  const { url } = await user.upload(await jpeg());
  assert.deepEqual((await user.get('/me/export')).media, [{ url, purpose: 'public' }]);
  await user.delete('/me');
  await assertRefused(createClient(server.url, user.token).get('/me'), 401);
  await assertRefused(server.visitor.get(url), 404);
  assert.notEqual((await server.signIn({ phone: user.phone })).id, user.id);
});
