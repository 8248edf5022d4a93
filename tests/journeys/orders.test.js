import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy, place, step } from '../support/orders.js';
import { openStall } from '../support/stalls.js';
import { makeChat, say } from './support/chat.js';
import { startJourneys } from './support/index.js';
import { choose, tapAndConfirm } from './support/orders.js';

const { server, open } = await startJourneys();

async function market() {
  const { products, ...opened } = await openStall(server, {
    person: { name: 'Njeri Kamau' },
    stall: {
      landmark: 'Toi Market',
      deliveryFeeMinor: 10_000,
      deliveryRadiusKm: 8,
      directDetails: 'M-Pesa 0700 111222',
    },
    products: [
      { title: 'Tomatoes', unit: 'kg', priceMinor: 12_000, stock: 20 },
      { title: 'Ginger', packSize: '125 g', priceMinor: 1250, stock: 9 },
    ],
  });
  return {
    ...opened,
    tomatoes: products[0],
    ginger: products[1],
    buyer: await server.signIn({ name: 'Brian Otieno' }),
  };
}

async function rate(phone, stars, comment) {
  await phone.tap('Rate order');
  await choose(phone, `${stars} stars`);
  await phone.fill('Comment (optional)', comment);
  await phone.shot('order-rate');
  await phone.tap('Send rating');
  await phone.sees('Thank you. Your rating helps others.');
}

async function fromMenu(phone, action) {
  await phone.tap('More options');
  await phone.tap(action);
}

test('acceptance check 5: a paid order cannot be rated; once completed, 4 stars raise the count by 1', async () => {
  const { seller, buyer, stall, tomatoes } = await market();
  await buy(buyer, [[tomatoes, 1]]);
  const [b, s] = await Promise.all([open(buyer, `/stalls/${stall.id}`), open(seller, '/incoming-orders')]);
  await b.button('Add Tomatoes').waitFor();
  await b.page.waitForLoadState('networkidle');
  assert.equal(await b.button('Rate order').count(), 0);

  await s.sees('Brian Otieno');
  await s.shot('orders-incoming');
  await s.tap(/Brian Otieno/);
  await fromMenu(s, 'Complete order');
  await s.sees('Has the customer got the order?');
  await s.tap('Complete order');
  await rate(b, 4, 'Firm and sweet');
  await b.seesNo('Rate order');
  assert.equal((await buyer.get(`/stalls/${stall.id}`)).ratingCount, stall.ratingCount + 1);

  await s.tap('Reply');
  await s.fill('Your reply', 'Karibu tena');
  await s.tap('Send reply');
  await b.tab(/Reviews/);
  await b.sees('1 rating');
  await b.sees('Karibu tena');
  await b.shot('reviews');
});

test('from a haggle to a rating, through the gateway, after a decline', async () => {
  const { seller, buyer, tomatoes } = await market();
  const [b, s] = await Promise.all([open(buyer, `/products/${tomatoes.id}`), open(seller)]);
  await b.tap('Name a price');
  await b.tap('More: Tomatoes');
  await b.fill('Price for one: Tomatoes', 'cheap');
  await b.tap('Send my price');
  await b.page.getByRole('alert').filter({ hasText: /price/ }).waitFor();
  await b.fill('Price for one: Tomatoes', '90');
  await b.shot('offer-form');
  await b.tap('Send my price');
  await b.sees('Awaiting answer');

  await s.tap(/Brian Otieno/);
  await s.button('Counter').waitFor();
  await s.shot('offer-asked');
  await s.tap('Counter');
  await s.fill('Price for one: Tomatoes', '100');
  await s.tap('Send offer');
  await b.button('Buy at this price').waitFor();
  await b.shot('offer-countered');
  await b.tap('Buy at this price');
  await b.sees('At the agreed price');
  await b.tap('Decline');
  await b.shot('checkout');
  await b.tap(/^Pay KSh\s200$/);
  await b.sees('Payment declined');
  await b.sees(/^(29:\d\d|30:00) left to pay/);
  await b.shot('order-declined');
  await b.tap('Try again');
  await b.sees('Paid');

  await s.tap('Accept order');
  await s.tap('Mark as ready');
  await b.sees('Ready for pickup');
  await tapAndConfirm(b, 'I have my order', 'Have you got everything?');
  await rate(b, 5, 'Fair price');
  await s.page.getByRole('img', { name: 'Rated 5.0 out of 5' }).waitFor();
  await s.shot('order-card');
});

test('from an offer made from scratch to a rating, delivered and paid directly', async () => {
  const { seller, buyer } = await market();
  const chat = await makeChat(buyer, [seller]);
  await say(buyer, chat, 'Tomatoes and ginger please, at your best price');
  const nearby = { permissions: ['geolocation'], geolocation: { latitude: -1.29, longitude: 36.8 } };
  const [b, s] = await Promise.all([open(buyer, `/chats/${chat.id}`, nearby), open(seller, `/chats/${chat.id}`)]);
  await s.tap('Attach');
  await s.tap('Make an offer');
  for (const name of ['Tomatoes', 'Ginger']) await s.page.getByRole('checkbox', { name }).click();
  await s.shot('offer-picker');
  await s.tap('Done');
  await s.fill('Price for one: Ginger', '10');
  await s.tap('Send offer');

  await b.tap('Buy at this price');
  await choose(b, 'Delivery');
  await choose(b, 'Pay the seller directly');
  await b.tap(/^Place order/);
  await b.sees('Say where to deliver.');
  await b.fill('Delivery address', 'Block C, door 4');
  await b.tap('Use my position');
  await b.sees('Pin set');
  await b.fill('Note for the seller (optional)', 'Ring twice');
  await b.field('Delivery address').scrollIntoViewIfNeeded();
  await b.shot('checkout-delivery');
  await b.tap(/^Place order · KSh\s230$/);
  await b.sees('Waiting for seller');
  await b.seesNo('M-Pesa 0700 111222');

  await s.tap('View order');
  await s.sees('Block C, door 4');
  await s.shot('order-seller');
  await s.tap('Accept order');
  await b.sees('M-Pesa 0700 111222');
  await b.shot('order-direct');
  await s.button('Mark as ready').waitFor();
  await s.tap('Complete order');
  await s.tap('Yes, paid and handed over');
  await b.sees('Paid to the seller');
  await rate(b, 4, 'Came quickly');
});

test('M5: a cart survives a restart, shows what changed, and reads 3 × 125 g everywhere', async () => {
  const { seller, buyer, stall, tomatoes, ginger } = await market();
  const abroad = await openStall(server, {
    person: { country: 'NG' },
    products: [{ title: 'Garri', priceMinor: 320_000 }],
  });
  const b = await open(buyer, `/stalls/${stall.id}`);
  for (const name of ['Add Tomatoes', 'Add Ginger', 'More: Ginger', 'More: Ginger']) await b.tap(name);
  await b.tap(/^View cart/);
  await b.sees('3 × 125 g');
  await b.go(`/products/${abroad.products[0].id}`);
  await b.tap('Add to cart');
  await b.sees(/Your cart is in KES, and this is in NGN/);

  await seller.patch(`/products/${tomatoes.id}`, { isSoldOut: true });
  await b.go('/cart');
  await b.sees('Tomatoes is no longer available.');
  await b.shot('cart');
  await b.tap('Update my cart');
  await b.tap(/^Check out/);
  await b.sees('Your order');
  await seller.patch(`/products/${ginger.id}`, { priceMinor: 1500 });
  await b.tap(/^Pay KSh\s37.50$/);
  await b.sees(/Ginger is now KSh\s15/);
  await seller.patch(`/products/${ginger.id}`, { priceMinor: 1250 });
  await b.page.reload();
  await b.tap(/^Pay KSh\s37.50$/);
  await b.sees('Paid');

  const seesTheLine = (phone) => Promise.all([phone.sees(/3 × 125 g/), phone.sees(/^KSh\s37.50$/)]);
  await fromMenu(b, 'Receipt');
  await b.button('Share receipt').waitFor();
  await seesTheLine(b);
  await b.shot('receipt');
  const s = await open(seller);
  await s.tap(/Brian Otieno/);
  await seesTheLine(s);
  await s.tap('View order');
  await s.sees('Progress');
  await seesTheLine(s);
});

test('a seller reduces and then cancels an order; the buyer is refunded, reports another, and orders again', async () => {
  const { seller, buyer, tomatoes, ginger } = await market();
  const earlier = await place(buyer, [[tomatoes, 1]], { paymentMethod: 'direct' });
  await step(seller, earlier, 'accept');
  const order = await buy(buyer, [
    [tomatoes, 2],
    [ginger, 1],
  ]);
  const [b, s] = await Promise.all([buyer, seller].map((user) => open(user, `/orders/${order.id}`)));
  await fromMenu(s, 'Something ran out');
  await s.tap('Fewer: Ginger');
  await s.shot('order-adjust');
  await s.tap('Save and tell the buyer');
  await b.sees(/^KSh\s12.50 refunded$/);

  await s.tap('Cancel order');
  await choose(s, 'The stall is closed');
  await s.shot('order-cancel');
  await s.tap('Cancel order');
  await b.sees('By the seller. The stall is closed.');
  await b.sees(/^KSh\s240 refunded$/);
  await b.shot('order-cancelled');
  await b.tap('Order again');
  await b.sees('Ginger is no longer available.');

  await b.tap('My orders');
  await b.sees('Being prepared');
  await b.shot('orders-mine');
  await b.tap(/KSh\s120/);
  await fromMenu(b, 'Report a problem');
  await choose(b, 'I didn’t get my order');
  await b.tap('Send to moderators');
  await b.sees('A moderator is looking into this order.');
});

test('a product shared to a chat can be bought from there, with a payment that is answered late', async () => {
  const { buyer, tomatoes } = await market();
  const friend = await server.signIn({ name: 'Amina Hassan' });
  const chat = await makeChat(buyer, [friend], 'Flatmates');
  const [b, f] = await Promise.all([open(buyer, `/products/${tomatoes.id}`), open(friend, `/chats/${chat.id}`)]);
  await b.button('Add to cart').waitFor();
  await fromMenu(b, 'Send in a chat');
  await b.page.getByRole('checkbox', { name: 'Flatmates' }).click();
  await b.tap('Send');
  await f.tap('Add to cart');
  await f.tap(/in cart/i);
  await f.tap(/^Check out · KSh\s120$/);
  await f.tap('Answer late');
  await f.tap(/^Pay /);
  await f.sees('Payment pending');
  await f.shot('order-pending');
  await f.sees('Paid');
});
