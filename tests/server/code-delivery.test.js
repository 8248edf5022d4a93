import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LANGUAGE_CODES } from '../../domain/languages.js';
import { word } from '../../server/core/wording.js';
import { assertRefused, newPhone } from '../support/client.js';
import { startMailServer, startSmsCentre } from '../support/code-servers.js';
import { startTestServer } from '../support/server.js';

const [mail, sms] = [await startMailServer(), await startSmsCentre()];
const server = await startTestServer({
  mode: 'serve',
  env: { ...mail.env, ...sms.env, COUNTRIES: 'KE,EG', LOG_LEVEL: 'silent' },
});
after(() => server.stop().then(mail.stop).then(sms.stop));

const requestCode = (body) => server.visitor.post('/auth/request-code', body);
const codeIn = (text) => /\b\d{6}\b/.exec(text)[0];

test('serve refuses to start without a way to send codes', () =>
  assert.rejects(startTestServer({ mode: 'serve' }), /SMPP_URL, SMTP_URL/));

test('a random code goes out by text, once, and the fixed one is refused', async () => {
  const attempt = { phone: newPhone(), id: randomUUID() };
  await requestCode(attempt);
  await requestCode(attempt);
  const [{ to, from, text }, ...others] = sms.take();
  assert.deepEqual([`+${to}`, from, others], [attempt.phone, 'Market', []]);
  await assertRefused(server.visitor.post('/auth/verify', { ...attempt, code: '123456' }), 400, 'code_wrong');
  assert.ok((await server.visitor.post('/auth/verify', { ...attempt, code: codeIn(text) })).token);
});

test('a code goes out by e-mail, in the language asked for', async () => {
  await requestCode({ email: 'awa@example.com', language: 'fr' });
  const [{ to, text }] = mail.take();
  assert.deepEqual(to, ['awa@example.com']);
  assert.match(text, /est votre code/);
  assert.ok((await server.visitor.post('/auth/verify', { email: 'awa@example.com', code: codeIn(text) })).token);
});

const wordedIn = (language, code) => word(language, 'signInMessage.text', { code, minutes: 10 });

test('a text arrives whole in every language, Arabic included, and fits one SMS', async () => {
  assert.match(wordedIn('ar', '000000'), /\p{Script=Arabic}/u);
  for (const language of LANGUAGE_CODES) {
    await requestCode({ phone: newPhone('EG'), language });
    const [{ text }] = sms.take();
    assert.equal(text, wordedIn(language, codeIn(text)));
    assert.ok(text.length <= (/^[ -~]*$/.test(text) ? 160 : 70), text);
  }
});

test('an e-mail in Arabic arrives whole', async () => {
  await requestCode({ email: 'salma@example.com', language: 'ar' });
  const [head, body] = mail.take()[0].text.split('\r\n\r\n');
  assert.match(head, /charset=utf-8/i);
  assert.match(head, /^Subject: =\?UTF-8\?/im);
  const text = Buffer.from(body, 'base64').toString().trim();
  assert.equal(text, wordedIn('ar', codeIn(text)));
});

test('no text goes to a country outside COUNTRIES', async () => {
  await assertRefused(requestCode({ phone: newPhone('NG') }), 400, 'country_not_served');
  assert.deepEqual(sms.take(), []);
});

for (const [channel, link, newRecipient] of [
  ['text', sms, () => ({ phone: newPhone() })],
  ['e-mail', mail, () => ({ email: `${randomUUID()}@example.com` })],
]) {
  for (const fault of ['refuse', 'drop']) {
    test(`when the ${channel} link answers with "${fault}", the user is told and a retry sends the code`, async () => {
      const attempt = { ...newRecipient(), id: randomUUID() };
      link.failNext(fault);
      await assertRefused(requestCode(attempt), 503, 'code_not_sent');
      await requestCode(attempt);
      assert.equal(link.take().length, 1);
    });
  }
}
