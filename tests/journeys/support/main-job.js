import { DEMO_CODE } from '../../../domain/accounts.js';
import { countryPack } from '../../../domain/countries.js';
import { formatAmount, formatPrice } from '../../../domain/money.js';
import { starterList } from '../../../domain/starter.js';
import { word } from '../../../server/core/wording.js';
import { newPhone } from '../../support/client.js';
import { seesStatus } from './chat.js';
import { choose, tapAndConfirm } from './orders.js';

const PRICE_MINOR = 2500;

const containing = (text) => new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));

/**
 * Two new people sign in, and one buys from the other's new stall and rates it. Every word comes from the catalogue of
 * `language`, and the phones are set up as in `country`, so that it runs anywhere.
 */
export async function doMainJob({ open }, { country, language }) {
  const t = (key, params) => word(language, key, params);
  const { centre, timeZone, currency } = countryPack(country);
  const [{ title }] = starterList(country, language);
  const total = formatPrice(2 * PRICE_MINOR, { currency, language });
  const stallName = `Duka ${country}`;

  async function signUp(name) {
    const phone = await open(null, '/', {
      locale: `${language}-${country}`,
      timezoneId: timeZone,
      permissions: ['geolocation'],
      geolocation: { latitude: centre.lat, longitude: centre.lng },
    });
    await phone.fill(t('common.phone'), newPhone(country));
    await phone.tap(t('common.continue'));
    await phone.fill(t('onboarding.code', { length: DEMO_CODE.length }), DEMO_CODE);
    await phone.fill(t('onboarding.name'), name);
    await phone.tap(t('common.continue'));
    await phone.button(t('chat.start')).waitFor();
    await phone.tab(t('tabs.market'));
    return phone;
  }

  async function openStall(seller) {
    await seller.tap(t('myStall.open'));
    await seller.fill(t('myStall.setup.name'), stallName);
    await seller.tap(t('map.useMyPosition'));
    await seller.sees(t('map.pinSet'));
    await seller.tap(t('myStall.setup.publish'));
    await seller.fill(t('myStall.row.price', { title }), formatAmount(PRICE_MINOR, { currency, language }));
    const saved = seller.page.waitForResponse(/\/price-list$/);
    await seller.tap(t('myStall.stock.save', { count: 1 }));
    await saved;
  }

  async function talk(buyer, seller) {
    const write = async (phone, text) => {
      await phone.fill(t('chat.message'), text);
      await phone.tap(t('chat.send'));
    };
    await buyer.tap(t('discovery.messageSeller'));
    await write(buyer, 'Fresh today?');
    await seller.go('/chats');
    await seller.tap(/Awa Buyer/);
    await seesStatus(buyer, 'Fresh today?', t('chat.status.read'));
    await seller.fill(t('chat.message'), 'Since fi');
    await buyer.sees(t('chat.typing'));
    await write(seller, 'Since five');
    await buyer.sees('Since five');

    await buyer.setOffline(true);
    await write(buyer, 'I take two');
    await seesStatus(buyer, 'I take two', t('chat.status.sending'));
    await buyer.setOffline(false);
    await seller.sees('I take two');
    await buyer.shot(`main-job-${language}-chat`);
  }

  async function buy(buyer) {
    await buyer.tap(t('discovery.addToCart'));
    await buyer.tap(t('discovery.inCart', { count: 1 }));
    await buyer.tap(t('common.more', { label: title }));
    await buyer.tap(t('cart.checkout', { total }));
    await buyer.sees(t('checkout.yourOrder'));
    await buyer.shot(`main-job-${language}-checkout`);
    await buyer.tap(t('checkout.submit.gateway', { total }));
    await buyer.sees(t('orders.stages.paid'));
  }

  async function fulfil(seller, buyer) {
    await seller.tap(t('orders.do.accept'));
    await buyer.sees(t('orders.stages.accepted'));
    await seller.tap(t('orders.do.ready'));
    await buyer.sees(t('orders.stages.ready_pickup'));
    await buyer.shot(`main-job-${language}-ready`);
    await seller.shot(`main-job-${language}-card`);
    await tapAndConfirm(seller, t('orders.do.complete'), t('orders.ask.complete_seller'));
  }

  const [seller, buyer] = await Promise.all([signUp('Njeri Seller'), signUp('Awa Buyer')]);
  await openStall(seller);
  await buyer.tap(t('discovery.search'));
  await buyer.fill(t('discovery.search'), title);
  await buyer.tap(new RegExp(`${containing(title).source}.*${stallName}`));
  await talk(buyer, seller);
  await buy(buyer);
  await fulfil(seller, buyer);

  await buyer.tap(t('orders.do.rate'));
  await choose(buyer, t('common.stars', { count: 5 }));
  await buyer.fill(t('ratings.comment'), 'Top');
  await buyer.tap(t('ratings.send'));
  await seller.tap(t('orders.view'));
  await seller.sees('Top');
}
