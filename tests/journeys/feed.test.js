import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_CODE } from '../../domain/accounts.js';
import { MINUTE } from '../../domain/durations.js';
import { PEOPLE } from '../../server/demo/people.js';
import { newPhone } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { report, signInMany } from '../support/moderation.js';
import { jpeg } from '../support/pictures.js';
import { openStall } from '../support/stalls.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ samples: true, env: { RATE_LIMITS: 'off' } });
const moderator = await server.signIn({ phone: PEOPLE.grace.phone });

const PROMPT = 'What’s happening?';

async function write(phone, text) {
  await phone.tap('Write a post');
  await phone.fill(PROMPT, text);
  await phone.tap('Post');
}

async function decide(phone, words, verdict, reason = '') {
  await phone.page.getByRole('article').filter({ hasText: words }).getByRole('button', { name: verdict }).click();
  await phone.fill('Reason (optional)', reason);
  await phone.shot(`verdict-${verdict.toLowerCase()}`);
  await phone.page.getByRole('dialog').getByRole('button', { name: verdict }).click();
  await phone.seesNo('Reason (optional)');
}

test('a reader follows a trend, likes, replies and deletes; the feed is still there offline', async () => {
  const phone = await open(await server.signIn({ name: 'Wanjiku' }), '/feed');
  await phone.button('Add to cart').waitFor();
  await phone.shot('feed');
  await phone.tap('#MadeInKenya');
  await phone.seesNo(/^Tomatoes came in/);
  await phone.tap('Like, 4 likes');
  await phone.button('Like, 5 likes').waitFor();
  await phone.tap('1 reply');
  await phone.fill('Write a reply', '<b>Lovely</b> javascript:alert(1) https://example.com/art');
  await phone.tap('Send reply');
  await phone.page.getByRole('link', { name: 'https://example.com/art' }).waitFor();
  await phone.sees(/^<b>Lovely<\/b> javascript:alert\(1\)/);
  assert.equal(await phone.page.getByRole('link', { name: /javascript/ }).count(), 0);
  await phone.shot('post');

  await phone.tap('Options for what Wanjiku wrote');
  await phone.tap('Delete');
  await phone.sees('Delete this?');
  await phone.tap('Delete');
  await phone.seesNo(/Lovely/);
  await phone.tap('Back');
  await phone.tab('Trending');
  await phone.sees(/^Maize is coming/);
  await phone.setOffline(true);
  await phone.tab('Recent');
  await phone.sees('You’re offline');
  await phone.sees(/^Tomatoes came in/);
});

test('acceptance check 8: three reports hide a post from the feed and list it in the moderation queue', async () => {
  const author = await server.signIn({ name: 'Kato', country: 'UG' });
  const post = await author.post('/posts', { text: 'All markets are closed tomorrow' });
  const [first, second, third] = await signInMany(server, 3, { country: 'UG' });
  for (const user of [first, second]) await report(user, 'post', post, 'false_info');

  const phone = await open(third, '/feed');
  await phone.tap('Options for what Kato wrote');
  await phone.tap('Report');
  await phone.page.getByRole('radio', { name: 'False information' }).click();
  await phone.tap('Send report');
  await phone.sees(/^Thank you/);
  await phone.sees(/^Nobody here has posted yet/);
  await phone.tab('More');
  await phone.tap('Reports I made');
  await phone.sees('Being reviewed');

  const desk = await open(moderator, '/more');
  await desk.tap('Moderation');
  await desk.sees(post.text);
  await desk.shot('queue');
  await decide(desk, post.text, 'Remove', 'The markets are open');
  await desk.seesNo(post.text);
  await phone.sees('Action taken');
  await phone.shot('my-reports');
  await desk.tab('Log');
  await desk.sees(/Reason: The markets are open/);
  await desk.shot('moderation-log');
});

test('acceptance check 9: the same text twice within 5 minutes is refused as spam, and the draft stays', async () => {
  const phone = await open(await server.signIn({ country: 'TZ' }), '/feed');
  await write(phone, 'Mangoes are in');
  await phone.button('Like, 0 likes').waitFor();
  server.clock.advance(4 * MINUTE);
  await write(phone, 'Mangoes are in');
  await phone.sees(/looks like spam.*try again in 6 minutes/);
  await phone.shot('post-spam');
  await phone.page.reload();
  assert.equal(await phone.field(PROMPT).inputValue(), 'Mangoes are in');
  await phone.fill(PROMPT, 'a'.repeat(283));
  await phone.sees('3 too many');
  assert.ok(await phone.button('Post').isDisabled());
});

test('a seller tags a product, and a reader buys it from the post at its live price', async () => {
  const { seller, products } = await openStall(server, {
    person: { country: 'GH' },
    products: [{ title: 'Shea butter', priceMinor: 4000 }],
  });
  const stall = await open(seller, '/feed');
  await stall.tap('Write a post');
  await stall.fill(PROMPT, 'Whipped this morning #Shea');
  await stall.tap('Photo');
  await stall.pickFiles(() => stall.tap('Choose from gallery'), {
    name: 'shea.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(),
  });
  await stall.tap('Tag a product');
  await stall.shot('post-tagging');
  await stall.tap(/^Shea butter/);
  await stall.button('Remove the photo').waitFor();
  await stall.shot('post-new');
  await stall.tap('Post');
  await stall.button('#Shea').waitFor();
  assert.match((await seller.get('/posts')).items[0].imageUrl, /^\/media\//);
  await seller.patch(`/products/${products[0].id}`, { priceMinor: 4500 });

  const buyer = await server.signIn({ country: 'GH' });
  const phone = await open(buyer, '/feed');
  await phone.sees(/45$/);
  await phone.tap('Add to cart');
  await phone.tap(/in (your )?cart/i);
  await phone.tap(/^Check ?out/);
  await phone.tap(/^Pay .*45$/);
  await eventually(async () => assert.equal((await buyer.get('/orders')).items[0]?.status, 'paid'));
});

test('someone who signed in by e-mail adds a phone and posts the same draft', async () => {
  const phone = await open(await server.signIn({ email: 'writer@example.com', country: 'RW' }), '/feed');
  await write(phone, 'Muraho');
  await phone.shot('post-needs-phone');
  await phone.tap('Add phone');
  await phone.fill('Phone number', newPhone('RW'));
  await phone.tap(/^(Continue|Send)/);
  await phone.fill(/code/i, DEMO_CODE);
  await phone.tap('Post');
  await phone.button('Like, 0 likes').waitFor();
});

test('acceptance check 7: a member’s advert is pending and unseen until an organizer approves it', async () => {
  const [organizer, member, other] = await signInMany(server, 3);
  const desk = await open(organizer, '/more');
  await desk.tap('Communities');
  await desk.sees('Mama Mboga Network');
  await desk.shot('communities');
  await desk.tap('Start a community');
  await desk.fill('Name', 'Boda Riders');
  await desk.fill('What is it about?', 'Routes and repairs');
  await desk.shot('community-new');
  await desk.tap('Create');
  await desk.sees('1 member');

  const phone = await open(member, '/communities');
  await phone.fill('Search', 'boda');
  await phone.tap('Join Boda Riders');
  await phone.tap(/^Boda Riders/);
  await phone.tab('Jobs');
  await phone.tap('Post job');
  await phone.fill('Job title', 'Night rider');
  await phone.fill('Description', 'Three nights a week');
  await phone.fill('Location', 'Ngara');
  await phone.tap(/^Last day to apply/);
  await phone.tap('Next month');
  await phone.tap(/\b15\b/);
  await phone.shot('job-new');
  await phone.tap('Send for approval');
  await phone.sees('Waiting for approval');
  await phone.shot('job-pending');

  const [{ id }] = (await member.get('/communities?joined=true')).items;
  await other.post(`/communities/${id}/join`, {});
  const reader = await open(other, `/communities/${id}?tab=job`);
  await reader.sees(/^No open jobs/);

  await desk.tap('Review');
  await desk.sees('Night rider');
  await desk.shot('queue-job');
  await decide(desk, 'Night rider', 'Approve');
  await phone.seesNo('Waiting for approval');
  await reader.tap(/^Night rider/);
  await reader.button('Message poster').waitFor();
  await reader.shot('job');
  await reader.tap('Message poster');
  await reader.page.waitForURL(/\/chats\//);
});

test('an organizer answers a thread, removes another and appoints a moderator', async () => {
  const phone = await open(await server.signIn({ phone: PEOPLE.njeri.phone }), '/communities');
  await phone.tap(/^Mama Mboga Network/);
  await phone.sees(/^Keep sukuma/);
  await phone.shot('community');
  await phone.tap('1 reply');
  await phone.fill('Write a reply', 'Good idea');
  await phone.tap('Send reply');
  await phone.sees('Reply sent');
  await phone.shot('thread');
  await phone.tap('Back');
  await phone.button('2 replies').waitFor();

  await phone.tap('Options for what Peter Mutua wrote');
  await phone.tap('Remove');
  await phone.fill('Reason (optional)', 'Out of date');
  await phone.tap('Remove');
  await phone.seesNo(/^Who wants to share/);

  await phone.tap('More options');
  await phone.tap('Members');
  await phone.tap(/^Amina Hassan/);
  await phone.tap('Make moderator');
  await phone.sees('Moderator');
  await phone.shot('community-members');
});

test('a moderator reads credentials, and blocks and unblocks an account', async () => {
  const [provider, bot] = [await server.signIn({ name: 'Fundi Juma' }), await server.signIn({ name: 'Prize Bot' })];
  const files = [await jpeg(), '%PDF-1.4\n%%EOF\n'];
  const uploads = await Promise.all(files.map((file) => provider.upload(file, { purpose: 'credential' })));
  await provider.post('/services', { title: 'Taps', category: 'plumbing', lat: -1.28, lng: 36.82 });
  await provider.post('/provider/credentials', { credentialUrls: uploads.map(({ url }) => url) });
  await report(provider, 'user', bot);

  const desk = await open(moderator, '/moderation');
  const [download] = await Promise.all([desk.page.waitForEvent('download'), desk.tap('Document 2')]);
  assert.match(download.suggestedFilename(), /\.pdf$/);
  await desk.shot('queue-credentials');
  await decide(desk, 'Fundi Juma', 'Approve');
  await decide(desk, 'Prize Bot', 'Block account');
  await desk.tab('Blocked');
  await desk.tap('Unblock Prize Bot');
  await desk.tap('Unblock');
  await desk.sees('No account is blocked.');
});
