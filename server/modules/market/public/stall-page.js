import { formatPrice } from '../../../../domain/money.js';
import { arePricesCheckedToday, isOpenNow } from '../../../../domain/opening-hours.js';
import { coverPicture } from '../../../../domain/pictures.js';
import { hoursLabel, packLabel, priceLabel } from '../../../../domain/product-words.js';
import { writingOf } from '../../../../domain/languages.js';
import { documentOf } from './document.js';
import { markup } from './html.js';

const PAGE_BYTES = 15_000;
const PRODUCTS_IN_PREVIEW = 3;

const STYLE = markup`
  @media(prefers-color-scheme:dark){
    :root{--primary:#8FD3D6;--on:#062528;--paper:#101617;--quiet:#222A2C;--ink:#F4F7F7;--dim:#A3AFB1;--ok:#7FD6A4}}
  body{max-width:480px;margin:auto}
  .cover{display:block;width:100%;aspect-ratio:2;object-fit:cover;background:var(--quiet)}
  main{padding:16px}h1{font-size:24px;line-height:1.2;margin-bottom:4px}h2{font-size:16px;margin-top:20px}
  p,small{font-size:14px;color:var(--dim)}p{margin-top:4px}.ok{color:var(--ok);font-weight:600}
  ul{padding:0;list-style:none}
  li{display:flex;align-items:center;gap:12px;min-height:56px;padding:8px 0;border-bottom:1px solid var(--quiet)}
  li img{width:48px;height:48px;border-radius:12px;object-fit:cover;background:var(--quiet)}
  li span{flex:1}li small{display:block}li b{color:var(--primary);white-space:nowrap}
  footer{position:sticky;bottom:0;padding:12px 16px;background:var(--paper)}`;

const thumbnailOf = (url) => (url.startsWith('/media/') ? `${url}?size=thumb` : url);

function productRow(product, { t, language }) {
  const { title, pictureUrl, priceMinor, currency } = product;
  const pack = packLabel(product, t);
  return markup`<li>
    ${pictureUrl && markup`<img src="${thumbnailOf(pictureUrl)}" alt="" loading="lazy">`}
    <span><bdi>${title}</bdi>${pack && markup`<small>${pack}</small>`}</span>
    <b>${formatPrice(priceMinor, { currency, language })}</b>
  </li>`;
}

function factsOf(stall, { t, language, now }) {
  const { ratingAvg, ratingCount, hours, deliveryFeeMinor: fee, currency } = stall;
  const stars = ratingAvg.toFixed(1).replace('.', writingOf(language).decimal);
  const line = (...parts) => parts.filter(Boolean).join(' · ');
  const isOpen = isOpenNow(stall, now);
  const delivery = fee
    ? t('stallPage.deliveryFor', { fee: formatPrice(fee, { currency, language }) })
    : t('stallPage.freeDelivery');
  return markup`
    <p>${line(t(`stallCategories.${stall.category}`), ratingCount && `★ ${stars} (${ratingCount})`, stall.landmark)}</p>
    <p><b class="${isOpen && 'ok'}">${t(isOpen ? 'stallPage.open' : 'stallPage.closed')}</b>
      ${hours && ` · ${hoursLabel(hours, t)}`}</p>
    <p>${line(stall.offersPickup && t('stallPage.pickup'), stall.offersDelivery && delivery)}</p>
    ${stall.description && markup`<p dir="auto">${stall.description}</p>`}`;
}

function previewTags(stall, products, { t, language, origin, url }, cover) {
  const prices = products
    .slice(0, PRODUCTS_IN_PREVIEW)
    .map((product) => `${product.title.slice(0, 40)} ${priceLabel(product, t, language)}`);
  const description = prices.join(' · ') || t(`stallCategories.${stall.category}`);
  const tags = {
    type: 'website',
    site_name: t('common.appName'),
    title: stall.name,
    description,
    url,
    image: origin + cover,
  };
  return markup`
    <meta name="description" content="${description}">
    <meta name="twitter:card" content="summary_large_image">
    ${Object.entries(tags).map(([name, content]) => markup`<meta property="og:${name}" content="${content}">`)}`;
}

/** Lists as many of `products` as fit the page's size, and says how many of the `total` are left for the app. */
export function stallPage({ stall, products, total }, reader) {
  const { t, language, now } = reader;
  const cover = stall.photoUrl ?? coverPicture(stall.category);
  const head = previewTags(stall, products, reader, cover);
  const facts = factsOf(stall, reader);
  const heading = t(arePricesCheckedToday(stall, now) ? 'stallPage.checkedToday' : 'stallPage.prices');
  const pageWith = (rows) => {
    const body = markup`
      <img class="cover" src="${cover}" alt="">
      <main>
        <h1><bdi>${stall.name}</bdi></h1>
        ${facts}
        <h2>${total > 0 ? heading : t('stallPage.nothingYet')}</h2>
        <ul>${rows}</ul>
        ${total > rows.length && markup`<p>${t('stallPage.more', { count: total - rows.length })}</p>`}
      </main>
      <footer><a class="pill" href="/app/stalls/${stall.id}">${t('stallPage.order')}</a></footer>`;
    return documentOf({ language, title: stall.name, head, style: STYLE, body });
  };

  let room = PAGE_BYTES - Buffer.byteLength(pageWith([]));
  const rows = products.map((product) => productRow(product, reader));
  return pageWith(rows.filter(({ text }) => (room -= Buffer.byteLength(text)) >= 0));
}

export const missingStallPage = ({ t, language }) =>
  documentOf({
    language,
    title: t('common.appName'),
    style: STYLE,
    body: markup`
      <main><h1>${t('errors.stall_not_found')}</h1></main>
      <footer><a class="pill" href="/app/market">${t('stallPage.browse')}</a></footer>`,
  });
