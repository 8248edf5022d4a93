import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ samples: true });

async function enterCode(phone) {
  await phone.tap('Continue');
  await phone.fill('6-digit code', '123456');
}

test('acceptance check 1: a new install, signed in, shows an empty Chats tab with "Start a chat"', async () => {
  const phone = await open(null);
  await phone.fill('Phone number', '0712 34');
  await phone.tap('Continue');
  await phone.sees(/This number is too short/);
  await phone.shot('sign-in');

  await phone.fill('Phone number', '0712 345 901');
  await phone.tap('Continue');
  await phone.fill('6-digit code', '000000');
  await phone.sees(/That code is wrong/);
  await phone.shot('code');
  await phone.fill('6-digit code', '123 456');

  await phone.sees('Prices are in KES.');
  await phone.tap('Continue');
  await phone.sees('Enter the name that people know you by.');
  await phone.fill('Your name', 'Wanjiru Kamau');
  await phone.shot('about-you');
  await phone.tap('Continue');
  await phone.button('Start a chat').waitFor();
  await phone.shot('no-chats');

  await phone.page.reload();
  await phone.button('Start a chat').waitFor();
});

test('someone signs up by e-mail, in French and in Senegal, and lands on the link that they opened', async () => {
  const phone = await open(null, '/more');
  await phone.tap('Use e-mail instead');
  await phone.fill('E-mail address', ' Awa@Example.com');
  await enterCode(phone);
  await phone.tap(/^Country/);
  await phone.fill('Search countries', 'sénég');
  await phone.shot('countries');
  await phone.tap('Senegal');
  await phone.tap('Français');
  await phone.fill('Votre nom', 'Awa Diop');
  await phone.tap('Continuer');

  await phone.sees('awa@example.com');
  await phone.shot('more');
  const { name, country, language } = await server.signIn({ email: 'awa@example.com' });
  assert.deepEqual({ name, country, language }, { name: 'Awa Diop', country: 'SN', language: 'fr' });
});

test('a sample account opens with one tap, the back button works, and signing out forgets the user', async () => {
  const [sample] = (await server.visitor.get('/config')).sampleAccounts;
  const phone = await open(null);
  await phone.tap(new RegExp(sample.name));
  await phone.tab('More');
  await phone.page.waitForURL('**/app/more');
  await phone.page.goBack();
  await phone.page.getByRole('tab', { name: 'Chats', selected: true }).waitFor();

  await phone.tab('More');
  await phone.tap('Sign out');
  await phone.sees('Sign out?');
  await phone.shot('sign-out');
  await phone.tap('Sign out');
  await phone.field('Phone number').waitFor();
  await phone.page.reload();
  await phone.field('Phone number').waitFor();
  assert.equal(new URL(phone.page.url()).pathname, '/app/');
});

test('an unreachable server keeps the session under a banner, and a revoked one returns to sign-in', async () => {
  const user = await server.signIn({ name: 'Otieno' });
  const phone = await open(user, '/more');
  await phone.sees('Otieno');
  await phone.setOffline(true);
  await phone.sees('You’re offline');
  await phone.setOffline(false);
  await phone.seesNo('You’re offline');

  await user.post('/auth/sign-out', {});
  await phone.sees(/You have been signed out/);
});

test('a slow server shows a spinner, and the request is tried again after 10 s', async () => {
  const phone = await open(null);
  await phone.fill('Phone number', '0712 345 902');
  await phone.page.route('**/auth/request-code', () => {}, { times: 1 });
  await phone.tap('Continue');
  await phone.button('Continue').getByRole('progressbar').waitFor();
  await phone.sees('Enter your code');
});
