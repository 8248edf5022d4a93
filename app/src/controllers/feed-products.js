import { useMe } from '../repository/session';
import { useMyStall } from './my-stall';
import { useList } from './queries';

const toTag = ({ id, title, pictureUrl, priceMinor, currency }, stall) => ({
  id,
  title,
  pictureUrl,
  priceMinor,
  currency,
  stallName: stall.name,
});

/** A list of what a post can tag: the market's products that match `q` or, without it, the user's own. */
export const useTaggableProducts = (q) => {
  const me = useMe();
  const found = useList('market', q && '/products', { params: { q, country: me.country }, persist: false });
  const own = useMyStall({ enabled: me.roles.includes('seller') });
  if (q) return { ...found, items: found.items.map((product) => toTag(product, product.stall)) };
  const listed = own.data?.isLive ? own.data.products.filter(({ isArchived }) => !isArchived) : [];
  return { ...own, items: listed.map((product) => toTag(product, own.data.stall)) };
};
