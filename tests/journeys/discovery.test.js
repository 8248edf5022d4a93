import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ samples: true });

const SEARCH = 'Search stalls and products';
const AT_MUTHURWA = { permissions: ['geolocation'], geolocation: { latitude: -1.288, longitude: 36.839 } };

const stallRow = (phone, name) => phone.button(new RegExp(`^${name}`));
const waitForFirstStall = (phone, name) =>
  phone.page
    .getByRole('button', { name: /(Open|Closed) · / })
    .filter({ visible: true })
    .first()
    .filter({ hasText: name })
    .waitFor();

test('a buyer narrows Market by category, nearness and country', async () => {
  const phone = await open(await server.signIn(), '/market', AT_MUTHURWA);
  await phone.sees(/^Promoted · /);
  await phone.sees('Amina’s Swahili Kitchen');
  await phone.shot('market');

  await phone.tap('Grocers');
  await phone.seesNo('Amina’s Swahili Kitchen');
  await phone.tap('Near me');
  await waitForFirstStall(phone, 'Mutua Cereals');
  await phone.sees(/Grocer · 280 m/);

  await phone.tap('Following');
  await phone.sees(/Follow a stall from its page/);
  await phone.shot('market-empty');
  await phone.tap('Show all stalls');
  await phone.tap('Country, Kenya');
  await phone.fill('Search countries', 'chad');
  await phone.tap('Chad');
  await phone.sees('There are no stalls in this country yet.');
});

test('"nyanya" finds tomatoes, which go into the cart from the product page', async () => {
  const phone = await open(await server.signIn(), '/market');
  await phone.tap(SEARCH);
  await phone.sees('Everyday shopping');
  await phone.shot('search-start');
  await phone.fill(SEARCH, 'helicopter');
  await phone.sees(/Nothing found for “helicopter”/);
  await phone.fill(SEARCH, 'njerri');
  await stallRow(phone, 'Mama Njeri Greens').waitFor();
  await phone.fill(SEARCH, 'nyanya');
  await phone.button(/^Tomatoes.*Mama Njeri Greens/).waitFor();
  await phone.shot('search');

  await phone.tap(/^Tomatoes.*Mama Njeri Greens/);
  await phone.sees('Quantity');
  await phone.tap(/^More: Tomatoes/);
  await phone.sees(/^Total KSh\s240$/);
  await phone.shot('product');
  await phone.tap('Add to cart');
  await phone.button(/^View cart.*240/).waitFor();

  await phone.tap('Back');
  await phone.tap('Clear');
  await phone.button('nyanya').waitFor();
});

test('a stall page fills the cart, is followed, and shows the way there', async () => {
  const buyer = await server.signIn();
  const phone = await open(buyer, '/market', AT_MUTHURWA);
  await stallRow(phone, 'Mama Njeri Greens').click();
  await phone.sees('Prices checked today');
  await phone.tap(/^Add Sukuma/);
  await phone.tap(/^More: Sukuma/);
  await phone.button(/^View cart.*40/).waitFor();
  await phone.tap('Follow');
  await phone.sees(/1 follower/);
  assert.equal((await buyer.get('/stalls?following=true')).items[0].name, 'Mama Njeri Greens');
  await phone.shot('stall');

  await phone.tab('About');
  await phone.sees('Toi Market, opposite the stage');
  await phone.tap('Show the way from me');
  await phone.sees('6 km west of you');
  await phone.page.getByRole('img', { name: 'You', exact: true }).waitFor();
  await phone.shot('stall-about');
});

test('with location refused, Near me takes a pin from the map', async () => {
  const phone = await open(await server.signIn(), '/market');
  await phone.tap('Near me');
  await phone.sees(/Location is not allowed/);
  await phone.sees('Near Nairobi');
  await phone.shot('pin');
  await phone.fill('Search for a town or market', 'kisum');
  await phone.shot('pin-search');
  await phone.tap(/^Kisumu/);
  await phone.sees('Near Kisumu');
  for (let step = 0; step < 6; step += 1) await phone.tap('Zoom out');
  await phone.sees('Kakamega');

  const { x, y, width, height } = await phone.page.getByTestId('map-surface').boundingBox();
  await phone.page.mouse.move(x + width / 2, y + height / 2);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + height / 2 + 70, { steps: 4 });
  await phone.page.mouse.up();
  await phone.sees(/(Near|of) Kakamega$/);
  await phone.shot('pin-moved');
  await phone.tap('Use this spot');
  await phone.sees(/Grocer · \d+ km/);
});

test('offline, Market shows what it had under a banner', async () => {
  const phone = await open(await server.signIn(), '/market');
  await stallRow(phone, 'Mama Njeri Greens').click();
  await phone.button(/^Add Sukuma/).waitFor();
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.sees('You’re offline');
  await stallRow(phone, 'Mama Njeri Greens').click();
  await phone.tap(/^Add Sukuma/);
  await phone.button(/^View cart/).waitFor();
  await phone.tap('Back');
  await stallRow(phone, 'Mutua Cereals').click();
  await phone.sees('Message seller');
  await phone.sees(/This needs a connection/);
});

test('an artist’s stall is a gallery, whose works open whole and can be reported', async () => {
  const phone = await open(await server.signIn(), '/market');
  await stallRow(phone, 'Zawadi').click();
  await phone.tab('Gallery');
  await phone.button(/^Market day/).waitFor();
  await phone.shot('gallery');
  await phone.tap(/^Market day/);
  await phone.tap('Photo 1 of 1');
  await phone.tap('Close');
  await phone.shot('artwork');
  await phone.tap('More options');
  await phone.tap('Report this product');
  await phone.page.getByRole('radio').first().waitFor();
});

test('a seller searches inside her own stall, and cannot buy from it', async () => {
  const seller = await server.signIn({ country: 'SN', language: 'fr' });
  const stall = await seller.post('/stalls', {
    name: 'Boutique de la Grande Mosquée de Médina',
    category: 'grocer',
    lat: 14.68,
    lng: -17.45,
  });
  const rows = ['Œufs frais du poulailler de Keur Massar, gros calibre', 'Riz brisé'].map((title) => ({
    title,
    priceMinor: 12500,
    unit: 'plateau',
  }));
  await seller.post(`/stalls/${stall.id}/price-list`, { rows });

  const phone = await open(seller, `/stalls/${stall.id}`, { locale: 'fr-SN' });
  await phone.sees('Riz brisé');
  await phone.shot('own-stall');
  await phone.tap('Chercher dans cet étal');
  await phone.fill('Chercher dans cet étal', 'oeuf');
  await phone.seesNo('Riz brisé');
  await phone.tap(/^Œufs frais/);
  await phone.button('Gérer mon étal').waitFor();
  assert.equal(await phone.button(/^Ajouter/).count(), 0);
  await phone.go('/market');
  await phone.sees(/^Mis en avant/);
  await phone.shot('market-french');
});
