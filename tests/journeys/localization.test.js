import assert from 'node:assert/strict';
import { test } from 'node:test';
import { word } from '../../server/core/wording.js';
import { eventually } from '../support/eventually.js';
import { exampleIn, folderWith } from '../support/localization-guide.js';
import { openStall } from '../support/stalls.js';
import { bubble, makeChat, say } from './support/chat.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({
  env: { COUNTRIES: 'EG,KE', COUNTRY_PACKS: folderWith({ 'KE.json': exampleIn('json') }) },
});

const ar = (key, params) => word('ar', key, params);
const EGYPTIAN = { country: 'EG', language: 'ar' };
const CAIRO = { locale: 'ar-EG', timezoneId: 'Africa/Cairo' };

test('a phone in Cairo gets Arabic alone, and signs in with Arabic-Indic digits', async () => {
  const phone = await open(null, '/', CAIRO);
  await phone.button(`${ar('common.country')}, ${ar('countries.EG')}`).waitFor();
  await phone.fill(ar('common.phone'), '٠١٠٠ ٥٥٥ ١٢٣٤');
  await phone.tap(ar('common.continue'));
  await phone.sees(/\u2066\+20\s10\s?0\s?555\s?1234\u2069/);
  await phone.fill(ar('onboarding.code', { length: 6 }), '١٢٣٤٥٦');
  await phone.field(ar('onboarding.name')).waitFor();

  const fetched = await phone.page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  assert.deepEqual(fetched.join().match(/\w+(?=-words-)/g), ['ar']);
});

test('only the countries that are served are suggested and offered', async () => {
  const phone = await open(null, '/', { locale: 'en-NG', timezoneId: 'Africa/Lagos' });
  await phone.tap('Country, Egypt');
  await phone.sees('Kenya');
  await phone.seesNo('Nigeria');
});

test('in Arabic, a due date travels in Western digits, and ١٥٠ is a price of 150', async () => {
  const { seller, stall } = await openStall(server, { person: EGYPTIAN });
  const chat = await makeChat(seller, [await server.signIn(EGYPTIAN)]);
  const phone = await open(seller, '/my-stall/products/new', CAIRO);
  await phone.fill(ar('myStall.product.title'), 'طماطم');
  await phone.fill(ar('myStall.product.price'), '١٥٠');
  await phone.fill(ar('myStall.count.label'), '١٢');
  await phone.tap(ar('common.save'));
  await eventually(async () => {
    const [product] = (await seller.get(`/stalls/${stall.id}/products`)).items;
    assert.deepEqual([product.priceMinor, product.stock], [15000, 12]);
  });

  await phone.go(`/chats/${chat.id}?tab=tasks`);
  await phone.fill(ar('tasks.add'), 'دفع الإيجار');
  await phone.tap(ar('tasks.date'));
  await phone.tap(ar('common.nextMonth'));
  await phone.tap(/^5 \p{Script=Arabic}+ 20\d\d$/u);
  const sent = phone.page.waitForRequest((request) => request.postData()?.includes('dueDate'));
  await phone.tap(ar('tasks.addButton'));
  assert.match((await sent).postDataJSON().dueDate, /^20\d\d-\d\d-05$/);
});

test('changing the language mirrors the app in place, and keeps a draft', async () => {
  const [me, other] = [await server.signIn(), await server.signIn({ name: 'Almaz' })];
  const chat = await makeChat(me, [other]);
  await say(other, chat, 'ሰላም');
  await say(me, chat, 'Ẹ káàárọ̀');
  const phone = await open(me, '/chats');
  const isMineOnTheRight = async () => {
    const [mine, theirs] = await Promise.all(
      ['Ẹ káàárọ̀', 'ሰላም'].map((text) => bubble(phone, text).getByText(text).last().boundingBox()),
    );
    return mine.x > theirs.x;
  };
  await phone.tap(/Almaz/);
  assert.equal(await isMineOnTheRight(), true);
  await phone.fill('Message', 'Half a thought');
  await phone.tap('Back');

  await phone.tab('More');
  await phone.tap(/^Language/);
  await phone.text('العربية').click();
  await phone.tab(ar('tabs.chats'));
  await phone.tap(/Almaz/);
  assert.equal(await phone.field(ar('chat.message')).inputValue(), 'Half a thought');
  assert.equal(await isMineOnTheRight(), false);
  assert.equal((await me.get('/me')).language, 'ar');
});

test("an operator's starter list and spellings reach an app that was built without them", async () => {
  const { seller, stall } = await openStall(server);
  const phone = await open(seller, '/my-stall/stock');
  await phone.fill('Price of Mchele', '90 ganji');
  await phone.seesNo('Sukuma wiki');
  await phone.tap('Save 1 product');
  await eventually(async () => {
    const [{ title, unit, priceMinor }] = (await seller.get(`/stalls/${stall.id}/products`)).items;
    assert.deepEqual([title, unit, priceMinor], ['Mchele', 'kibaba', 9000]);
  });
});
