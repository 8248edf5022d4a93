import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { actOn, bubble, makeChat, say, seesStatus, write } from './support/chat.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ env: { RATE_LIMITS: 'off' } });

async function twoFriends() {
  const [amina, brian] = await Promise.all(['Amina Hassan', 'Brian Otieno'].map((name) => server.signIn({ name })));
  const chat = await makeChat(amina, [brian]);
  await say(brian, chat, 'Habari! Are the tomatoes in?');
  const stored = async () => (await brian.get(`/conversations/${chat.id}/messages`)).items;
  return { amina, brian, chat, stored, path: `/chats/${chat.id}` };
}

const openBoth = ({ amina, brian, path }, settings) => Promise.all([open(amina, path, settings), open(brian, path)]);

test('acceptance check 2: A types, and B sees the typing indicator within 2 s; it clears if A loses signal (C6)', async () => {
  const friends = await twoFriends();
  const [a, b] = await openBoth(friends);
  const list = await open(friends.brian);
  await seesStatus(b, 'Habari', 'Read');
  await list.sees('Amina Hassan');

  await a.fill('Message', 'Yes, fresh fr');
  await b.sees('typing…', { timeout: 2000 });
  await list.sees('typing…');
  await a.setOffline(true);
  await Promise.all([b, list].map((phone) => phone.seesNo('typing…', { timeout: 8000 })));
});

test('acceptance check 3: a text sent offline shows sending, and becomes sent on reconnecting', async () => {
  const { amina, brian, path } = await twoFriends();
  const a = await open(amina, path);
  await a.sees(/Habari/);
  await a.setOffline(true);
  await write(a, 'Two crates, at six');
  await seesStatus(a, 'Two crates', 'Sending');
  await a.shot('chat-offline');

  await a.setOffline(false);
  await seesStatus(a, 'Two crates', 'Sent');
  const b = await open(brian);
  await b.page.getByRole('tab', { name: 'Chats, 1 new' }).waitFor();
  await seesStatus(a, 'Two crates', 'Delivered');
  await b.tap(/Amina Hassan/);
  await b.sees('Unread messages');
  await seesStatus(a, 'Two crates', 'Read');
});

test('A2: behind a Wi-Fi sign-in page the app says offline, and keeps the session and the queue', async () => {
  const { amina, path, stored } = await twoFriends();
  const a = await open(amina, path);
  await a.sees(/Habari/);

  let captive = true;
  const isApi = ({ pathname }) => !pathname.startsWith('/app/');
  await a.page.route(isApi, (route) =>
    captive
      ? route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Log in to Wi-Fi</h1>' })
      : route.fallback(),
  );
  await a.page.routeWebSocket(/\/ws$/, (socket) => (captive ? socket.close() : socket.connectToServer()));
  await a.page.reload();
  await a.sees('You’re offline');
  await write(a, 'Sent from the hotel');
  await seesStatus(a, 'hotel', 'Sending');
  await a.page.reload();
  await seesStatus(a, 'hotel', 'Sending');

  captive = false;
  await seesStatus(a, 'hotel', 'Sent');
  assert.equal((await stored()).length, 2);
});

test('a chat starts from a number, an unknown number is invited, and a draft waits in the list', async () => {
  const [amina, brian] = await Promise.all(['Amina Hassan', 'Brian Otieno'].map((name) => server.signIn({ name })));
  const a = await open(amina, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await a.tap('Start a chat');
  await a.shot('new-chat');
  await a.fill('Name or phone number', '0799 111 222');
  await a.tap('Invite');
  await a.sees('Copied');
  assert.match(await a.page.evaluate(() => navigator.clipboard.readText()), new RegExp(`${server.url}/app/$`));

  await a.fill('Name or phone number', brian.phone.replace('+254', '0'));
  await a.tap(/Brian Otieno/);
  await a.fill('Message', 'Prices: www.example.com/list.');
  await a.field('Message').press('Enter');
  await a.page.getByRole('link', { name: 'www.example.com/list', exact: true }).waitFor();

  await a.fill('Message', 'x'.repeat(4100));
  await a.sees(/4 characters too long/);
  await a.fill('Message', 'And the onions');
  await a.tap('Back');
  await a.sees('Draft: And the onions');
  await a.button(/Brian Otieno/).click({ button: 'right' });
  await a.tap('Pin to top');
  await a.page.getByRole('img', { name: 'Pinned' }).waitFor();
  await a.fill('Search chats', 'nobody');
  await a.seesNo('Brian Otieno');
  await a.tap('Clear');
  await a.tap(/Brian Otieno/);
  assert.equal(await a.field('Message').inputValue(), 'And the onions');
});

test('a browser with a contact picker lists those picked under their own names', async () => {
  const [amina, brian] = await Promise.all(['Amina Hassan', 'Brian Otieno'].map((name) => server.signIn({ name })));
  const a = await open(amina);
  await a.page.addInitScript((tel) => {
    navigator.contacts = { select: async () => [{ name: ['Brayo Boda'], tel: [tel] }] };
  }, brian.phone);
  await a.go('/chats/new');
  await a.tap(/Find people in my contacts/);
  await a.tap(/Brayo Boda/);
  await a.sees('Say hello to Brian Otieno.');
});

test('a message is answered, reacted to, edited, forwarded, reported and deleted', async () => {
  const friends = await twoFriends();
  const family = await makeChat(friends.amina, [], 'Family');
  const [a, b] = await openBoth(friends);

  const { x, y } = await a.text(/Habari/).boundingBox();
  await a.page.mouse.move(x + 10, y + 10);
  await a.page.mouse.down();
  await a.page.mouse.move(x + 130, y + 10, { steps: 6 });
  await a.page.mouse.up();
  await a.tap('Cancel');
  await actOn(a, 'Habari', 'Reply');
  await write(a, 'Yes, *80 bob* a kilo');
  await bubble(b, '80 bob')
    .getByRole('button', { name: /You.*Habari/ })
    .waitFor();
  await actOn(b, '80 bob', 'More reactions');
  await b.tap(/^matatu/i);
  await a.tap('1 reaction');
  await a.page.getByRole('dialog').getByText('Brian Otieno').waitFor();
  await a.tap('Close');

  await actOn(a, '80 bob', 'Edit');
  await a.fill('Message', 'Yes, *90 bob* a kilo');
  await a.tap('Save');
  await bubble(b, '90 bob')
    .getByText(/edited/)
    .waitFor();
  await actOn(a, '90 bob', 'Forward');
  await a.page.getByRole('checkbox', { name: 'Family' }).click();
  await a.shot('forward');
  await a.tap('Forward');
  await a.sees('Forwarded to 1 chat');

  await b.text('90 bob').click();
  await b.shot('message-menu');
  await b.tap('Report');
  await b.page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await b.shot('report');
  await b.tap('Send report');
  await b.sees(/A moderator will look at it/);

  await actOn(a, '90 bob', 'Delete');
  await a.tap('Delete for everyone');
  await b.sees('This message was deleted');
  await b.seesNo(/90 bob/);
  await a.go(`/chats/${family.id}`);
  await bubble(a, '90 bob').getByText('Forwarded').waitFor();
});

test('a 12 MP photo goes up in at most 150 KB, and under the data saver comes down only on a tap', async () => {
  const { amina, brian, path } = await twoFriends();
  const noise = sharp(randomBytes(400 * 300 * 3), { raw: { width: 400, height: 300, channels: 3 } });
  const buffer = await noise.resize(4000, 3000).jpeg({ quality: 92 }).toBuffer();
  const [a, b] = await Promise.all([open(amina, path), open(brian, '/more')]);
  await b.tap(/Data saver/);
  await b.tap(/^Always/);
  const downloads = [];
  b.page.on('request', (request) => request.url().includes('/media/') && downloads.push(request.url()));

  await a.tap('Attach');
  await a.pickFiles(() => a.tap('Choose from gallery'), { name: 'crates.jpg', mimeType: 'image/jpeg', buffer });
  const [, kilobytes] = (await a.text(/^1 photo · /).textContent()).match(/(\d+) KB/);
  assert.ok(kilobytes <= 150, `${kilobytes} KB`);
  await a.fill('Caption (optional)', 'This morning’s crates');
  await a.shot('photo-preview');
  await a.tap('Send');

  await b.tab('Chats');
  await b.tap(/Amina Hassan/);
  await b.button('Download photo').waitFor();
  await b.shot('photo-waiting');
  assert.deepEqual(downloads, []);
  await b.tap('Download photo');
  await b.tap('Photo');
  await b.page.getByRole('dialog').getByRole('img', { name: 'This morning’s crates' }).waitFor();
  await b.shot('photo-viewer');
  assert.equal(downloads.length, 1);
});

test('a voice note is discarded, another is sent, and it plays, seeks and speeds up', async () => {
  const friends = await twoFriends();
  const [a, b] = await openBoth(friends, { permissions: ['microphone'] });
  await b.tap('Record a voice note');
  await b.sees(/allow the microphone/);

  await a.tap('Record a voice note');
  await a.tap('Discard the recording');
  await a.tap('Record a voice note');
  await a.page.getByRole('timer').getByText('0:03').waitFor();
  await a.shot('recording');
  await a.tap('Send');

  const position = b.page.getByRole('slider');
  await position.click({ position: { x: 70, y: 20 } });
  await b.tap('Pause');
  assert.ok((await position.getAttribute('aria-valuenow')) >= 1);
  await b.tap('Playback speed');
  await b.sees('1.5×');
  await b.shot('voice');
  await b.tap('Play voice note');
  await b.seesNo('1.5×');
  assert.deepEqual(
    (await friends.stored()).map(({ kind }) => kind),
    ['text', 'voice'],
  );
});

test('an emoji, a sticker and a GIF from the picker reach the other phone', async () => {
  const friends = await twoFriends();
  const [a, b] = await openBoth(friends);
  await a.tap('Emoji, stickers and GIFs');
  await a.tap(/^matatu/i);
  await a.shot('picker');
  await a.tap('Send');
  await a.tab('Stickers');
  await a.tap(/Karibu/i);
  await a.tab('GIFs');
  await a.tap(/drum/i);

  for (const name of [/matatu/i, /Karibu/i, /drum/i])
    await b.page.getByTestId('message').getByRole('img', { name }).first().waitFor();
  await b.shot('expressions');
});

test('a long chat opens at its unread messages, and a quote and a search both lead far back', async () => {
  const { amina, brian, chat, path } = await twoFriends();
  const old = await say(brian, chat, 'The till number is 55 21 09');
  const fill = (from, count) =>
    Promise.all(Array.from({ length: count }, (_, step) => say(brian, chat, `Crate ${from + step}`)));
  await fill(0, 150);
  const { seq } = await say(brian, chat, 'That is all for now');
  await amina.post(`/conversations/${chat.id}/read`, { seq });
  await fill(150, 70);
  await say(brian, chat, 'Pay to this one', { replyToId: old.id });

  const a = await open(amina, path);
  const isInView = (words) =>
    a.page.waitForFunction((text) => {
      const rows = [...document.querySelectorAll('[data-testid=message]')];
      const box = rows.find((row) => row.textContent.startsWith(text))?.parentElement.getBoundingClientRect();
      return box?.top > 50 && box.bottom < 700;
    }, words);
  await isInView('That is all for now');
  await a.shot('unread');
  await a.tap('Go to the latest message');
  await isInView('Brian OtienoThe till number');
  await a.page.mouse.wheel(0, -600);
  await a.button('Go to the latest message').waitFor();
  const { y } = await bubble(a, 'Crate 200').boundingBox();
  await say(brian, chat, 'One more thing');
  await a.button('Go to the latest message').getByText('1').waitFor();
  assert.ok(
    Math.abs((await bubble(a, 'Crate 200').boundingBox()).y - y) < 2,
    'A new message moved what was being read',
  );
  await a.tap('Go to the latest message');
  await a.tap(/The till number/);
  await isInView('The till number');
  await a.shot('jumped');

  await a.tap('More options');
  await a.tap('Search this chat');
  await a.fill('Search this chat', 'ALL for');
  await a.shot('search');
  await a.tap(/That is all for now/);
  await isInView('That is all for now');
});

test('a blocked person cannot write, and their message fails with a reason until they are unblocked', async () => {
  const friends = await twoFriends();
  const [a, b] = await openBoth(friends);
  await a.tap(/Brian Otieno/);
  await a.shot('contact-info');
  await a.tap('Block');
  await a.sees('Block Brian Otieno?');
  await a.tap('Block');
  await a.button('Unblock').waitFor();

  await write(b, 'Hello?');
  await seesStatus(b, 'Hello?', 'Not sent');
  await write(b, 'Are you there?');
  await b.sees('2 messages were not sent.');
  await b.shot('failed');

  await a.go('/blocked');
  await a.tap('Unblock');
  await a.sees(/You have blocked nobody/);
  await b.tap('Retry all');
  await seesStatus(b, 'Are you there?', 'Delivered');
});

test('a group is made, renamed and run by its admins, with a mention and an invite link', async () => {
  const { amina, brian, chat } = await twoFriends();
  await amina.post(`/conversations/${chat.id}/read`, { seq: 1 });
  const chebet = await server.signIn({ name: 'Faith Chebet' });
  const [a, b] = await Promise.all([open(amina, '/chats/new'), open(brian)]);
  await a.tap('New group');
  await a.page.getByRole('checkbox', { name: 'Brian Otieno' }).click();
  await a.tap('Create group');
  await a.sees('Give the group a name.');
  await a.fill('Group name', 'Chama');
  await a.shot('new-group');
  await a.tap('Create group');

  await a.fill('Message', 'Karibu @bri');
  await a.tap(/Brian Otieno/);
  await a.tap('Send');
  await b.tap(/Chama/);
  await b.sees('@Brian Otieno');
  await seesStatus(a, 'Karibu', 'Read');
  await actOn(a, 'Karibu', 'Who has read it');
  await a.page.getByRole('dialog').getByText('Read', { exact: true }).waitFor();
  await a.tap('Close');

  await a.tap(/Chama.*2 members/);
  await a.tap('Group photo');
  await a.pickFiles(() => a.tap('Choose from gallery'), `${import.meta.dirname}/../../app/assets/icon.png`);
  await b.sees(/changed the group.s photo/);
  await a.tap('Rename');
  await a.fill('Group name', 'Saturday chama');
  await a.tap('Save');
  await b.sees('Amina Hassan renamed the group to “Saturday chama”');
  await a.page.getByRole('switch', { name: 'Only admins can write' }).click();
  await b.sees('Only admins can write in this group.');
  await a.shot('group-info');
  await a.tap(/Brian Otieno/);
  await a.tap('Make admin');
  await b.field('Message').waitFor();

  await a.tap('Invite link');
  await a.tap('Create a link');
  const invitePath = (await a.text(/\/app\/join\//).textContent()).split('/app')[1];
  await a.shot('invite');
  const c = await open(chebet, invitePath);
  await c.sees('2 members');
  await c.shot('join');
  await c.tap('Join group');
  await b.sees('Faith Chebet joined with the invite link');
  await a.tap('Revoke link');
  await a.button('Create a link').waitFor();
  await a.tap('Close');

  await a.tap(/Faith Chebet/);
  await a.tap('Remove from group');
  await a.tap('Remove');
  await c.sees('You are not in this chat.');
  await c.go(invitePath);
  await c.sees(/This invite link no longer works/);

  await a.tap('Add members');
  await a.fill('Name or phone number', chebet.phone);
  await a.page.getByRole('checkbox', { name: 'Faith Chebet' }).click();
  await a.tap('Add to group');
  await b.sees('Amina Hassan added Faith Chebet');
  await a.tap('Leave group');
  await a.sees('Leave “Saturday chama”?');
  await a.tap('Leave group');
  await b.sees('Amina Hassan left');
  await b.shot('group');
  await a.field('Search chats').waitFor();
  await a.seesNo('Saturday chama');
});
