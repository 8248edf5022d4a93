import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { jpeg } from '../support/pictures.js';
import { earnStars, judgeProvider, NAIROBI, offer, verify } from '../support/services.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ samples: true });
const moderator = await server.signInModerator();

const IN_NAIROBI = { permissions: ['geolocation'], geolocation: { latitude: NAIROBI.lat, longitude: NAIROBI.lng } };
const picture = async () => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });

test('acceptance 6: a verified provider is listed before an unverified one with a higher rating', async () => {
  const [customer, verified, better] = [
    await server.signIn(),
    await server.signIn({ name: 'Wafula' }),
    await server.signIn({ name: 'Kiprop' }),
  ];
  await earnStars(better, await offer(better, { title: 'Beds and tables', category: 'carpentry' }), customer, 5);
  await earnStars(
    verified,
    await offer(verified, { title: 'Doors and tables', category: 'carpentry', lat: -1.4 }),
    customer,
    3,
  );
  await verify(verified, moderator);

  const phone = await open(customer, '/market', IN_NAIROBI);
  await phone.tap('Services');
  await phone.tap('Use my position');
  await phone.sees(/Peter Mutua.*km/);
  await phone.shot('services');
  await phone.tap('Carpentry');
  await phone.seesNo(/Peter Mutua/);
  await phone.sees('Beds and tables');
  const [first, second] = await phone.page.getByRole('button', { name: /and tables/ }).allInnerTexts();
  assert.match(first, /Wafula.*Verified.*3\.0/s);
  assert.match(second, /Kiprop.*5\.0/s);

  await phone.tap('5 km');
  await phone.seesNo('Doors and tables');
  await phone.sees('Beds and tables');
});

test('a booking goes from its request, through a live card in the chat, to one rating', async () => {
  const provider = await server.signIn({ name: 'Wekesa' });
  await offer(provider, { priceFromMinor: 80_000, description: 'Same-day repairs.' });
  const customer = await open(await server.signIn({ name: 'Adhiambo' }), `/providers/${provider.id}`);
  await customer.button('Request service').waitFor();
  await customer.shot('provider');
  await customer.tap('Request service');
  await customer.fill('Note (optional)', 'The kitchen tap drips');
  await customer.shot('booking-request');
  await customer.tap('Send request');
  await customer.sees('Requested');
  await customer.shot('booking-card');

  const worker = await open(provider, '/provider');
  await worker.tab('Bookings');
  await worker.sees('The kitchen tap drips');
  await worker.shot('booking-queue');
  await worker.tap('Accept');
  await customer.sees('Accepted');
  assert.equal(await customer.button(/Mark completed|Rate this job/).count(), 0);
  await worker.tap('Mark completed');

  await customer.tap('Rate this job');
  await customer.page.getByLabel('4 stars').click();
  await customer.fill(/^Comment/, 'Quick and tidy');
  await customer.tap(/^Send rating/);
  await customer.button('Rate this job').waitFor({ state: 'hidden' });
  await customer.go(`/providers/${provider.id}?tab=reviews`);
  await customer.sees('Quick and tidy');
  await customer.page.getByLabel('Rated 4.0 out of 5, 1 rating').first().waitFor();
});

test('a new provider offers a service, is turned down with a reason, and is verified at the second try', async () => {
  const provider = await server.signIn({ name: 'Nekesa' });
  const phone = await open(provider, '/profile', IN_NAIROBI);
  await phone.tap('Offer a service');
  await phone.tap('Save');
  await phone.sees('Set where you work from.');
  await phone.fill('What you do', 'Maths lessons');
  await phone.tap('Tutoring');
  await phone.tap('Use my position');
  await phone.sees('Pin set');
  await phone.shot('service-editor');
  await phone.fill('Starting price (optional)', '1,500');
  await phone.page.getByRole('switch', { name: 'Promote this service' }).click();
  await phone.tap('Save');
  await phone.sees(/From KSh\s1,500 · Promoted until/);
  await phone.shot('provider-console');

  await phone.tap(/^Get verified/);
  for (const [verdict, outcome] of [
    ['reject', 'Not accepted: Too dark to read'],
    ['approve', 'You are verified'],
  ]) {
    await phone.tap('Add a document');
    await phone.pickFiles(() => phone.tap('Choose from gallery'), await picture());
    await phone.sees('Photo 1');
    await phone.shot('credentials');
    await phone.tap('Send for checking');
    await phone.sees('Being checked');
    await judgeProvider(provider, moderator, verdict, 'Too dark to read');
    await phone.sees(outcome);
  }

  await phone.tap('Back');
  await phone.tap(/^Maths lessons/);
  await phone.tap('Remove this service');
  await phone.tap('Remove');
  await phone.sees(/^Add what you do/);
});

test('acceptance 12: with location refused, a farm is pinned by hand and shows on the map', async () => {
  const farmer = await server.signIn({ name: 'Wambui' });
  const phone = await open(farmer, '/profile');
  await phone.tap('Add a farm');
  await phone.fill('Farm name', 'Wambui Shamba');
  await phone.fill('Produce', 'Garlic, ginger');
  await phone.tap('Use my position');
  await phone.sees(/Location is not allowed/);
  await phone.fill('Search for a town or market', 'Kiambu');
  await phone.tap(/^Kiambu(?!r)/);
  await phone.tap('Use this spot');
  await phone.sees('Near Kiambu');
  await phone.shot('farm-editor');
  await phone.tap('Save');
  await phone.page.getByRole('img', { name: 'Wambui Shamba' }).waitFor();

  const grocer = await open(await server.signIn({ name: 'Grocer' }), '/market', IN_NAIROBI);
  await grocer.tap('Farms');
  await grocer.tap('Use my position');
  await grocer.sees(/^Kiambu · 1\d km$/);
  await grocer.shot('farms');
  await grocer.fill('Search by produce', 'ginger');
  await grocer.seesNo('Limuru Green Acres');
  await grocer.page.getByRole('group', { name: 'Map' }).getByRole('button', { name: 'Wambui Shamba' }).click();
  await grocer.sees(/km north of you$/);
  await grocer.shot('farm');
  await grocer.tap('Contact farmer');
  await grocer.field('Message').waitFor();
  await grocer.sees('Wambui');

  await phone.tap('Edit farm');
  await phone.tap('Garlic');
  await phone.tap('Save');
  await phone.sees('Garlic · Promoted');
});

test('an artist links a frame maker, buyers see it, and the frame maker unlinks', async () => {
  const [artist, framer] = [await server.signIn({ phone: '+254700000007' }), await server.signIn()];
  await framer.post('/stalls', { name: 'Cedar Frames', category: 'frame_maker', ...NAIROBI });
  const phone = await open(artist, '/my-stall');
  await phone.tap(/^My gallery/);
  await phone.button('Add an artwork').waitFor();
  await phone.shot('gallery-editor');
  await phone.tab('Frame makers');
  await phone.button('Unlink: Baraka Frames').waitFor();
  await phone.shot('frame-makers');
  await phone.fill('Search frame makers', 'cedar');
  await phone.seesNo('Baraka Frames');
  await phone.tap('Link: Cedar Frames');
  await phone.button('Unlink: Cedar Frames').waitFor();

  const buyer = await open(await server.signIn(), `/stalls/${(await artist.get('/me/stall')).stall.id}`);
  await buyer.tap('View Market day full screen');
  await buyer.tap('Next');
  await buyer.sees('3 / 4');
  await buyer.shot('gallery-viewer');
  await buyer.tap('Close');
  await buyer.tab('Frames');
  await buyer.sees('Cedar Frames');

  const workshop = await open(framer, '/my-stall');
  await workshop.tap('Artists who link me');
  await workshop.tap('Unlink: Zawadi Achieng Studio');
  await phone.button('Link: Cedar Frames').waitFor();
});

test('Wi-Fi zones are listed by distance, named on a grocer’s page, and found offline', async () => {
  const user = await server.signIn();
  const [stall] = (await user.get('/stalls?q=njeri')).items;
  const phone = await open(user, `/stalls/${stall.id}`, IN_NAIROBI);
  await phone.sees('Free Wi-Fi 140 m from this stall');
  await phone.shot('stall-wifi');

  await phone.go('/more');
  await phone.tap('Wi-Fi zones');
  await phone.sees('Gikomba Market');
  await phone.setOffline(true);
  await phone.page.context().setGeolocation({ latitude: -1.3, longitude: 36.7862 });
  await phone.tap('Use my position');
  await phone.sees('230 m');
  await phone.shot('wifi-zones');
  assert.match(
    await phone.page
      .getByRole('button', { name: / Market/ })
      .first()
      .innerText(),
    /Toi Market/,
  );
  await phone.tap(/Toi Market/);
  await phone.sees('230 m south of you');
  await phone.shot('wifi-directions');
});

test('an e-mail user edits the profile, adds a phone, signs a device out, exports and deletes the account', async () => {
  const other = await server.signIn({ email: 'halima@example.com', name: 'Halima' });
  const phone = await open(null, '/');
  await phone.tap(/e-mail/);
  await phone.fill(/^E-mail/, 'halima@example.com');
  await phone.tap('Continue');
  await phone.fill(/code/, '123456');
  await phone.tab('More');
  await phone.tap('Profile');

  await phone.tap('Change name');
  await phone.fill(/name/, 'Halima Yusuf');
  await phone.tap('Save');
  await phone.sees('Halima Yusuf');
  await phone.shot('profile');
  await phone.tap('Change my photo');
  await phone.pickFiles(() => phone.tap('Choose from gallery'), await picture());
  await phone.tap(/^Add phone/);
  await phone.fill('Phone number', '0722 000 111');
  await phone.tap('Continue');
  await phone.fill(/code/, '123456');
  await phone.sees(/\+254.722.*halima@example.com/);

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export my data')]);
  const { account } = JSON.parse(await readFile(await download.path(), 'utf8'));
  assert.deepEqual([account.name, account.phone], ['Halima Yusuf', '+254722000111']);
  assert.match(account.photoUrl, /^\/media\//);

  await phone.tap('Signed-in devices');
  await phone.sees(/^Chrome · /);
  await phone.shot('devices');
  await phone.tap('Sign out');
  await phone.sees('Sign out Unknown device?');
  await phone.tap('Sign out');
  await phone.seesNo('Unknown device');
  await assert.rejects(other.get('/me'), { status: 401 });

  await phone.tap('Back');
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
  await phone.field('Phone number').waitFor();
  assert.notEqual((await server.signIn({ phone: account.phone })).id, account.id);
});
