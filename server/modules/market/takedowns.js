import { readCatalogue } from './catalogue.js';
import { canSeeProduct, findProduct, setProductFields } from './products.js';
import { canSeeStall, findStall, findStallOf, setStallColumns } from './stalls.js';

const REMOVED_STALL = { isListed: false, isRemoved: true };
const REMOVED_PRODUCT = { isArchived: true, isRemoved: true, promotedUntil: null };

export const reportedStalls = {
  async find(ctx, id, viewer) {
    const stall = await findStall(ctx, id);
    if (!canSeeStall(viewer, stall)) return undefined;
    const preview = { title: stall.name, text: stall.description, imageUrl: stall.photoUrl, link: `/stalls/${id}` };
    return { authorId: stall.ownerId, preview };
  },
  uphold: async (ctx, id) => setStallColumns(ctx, await findStall(ctx, id), REMOVED_STALL),
};

export const reportedProducts = {
  async find(ctx, id, viewer) {
    const product = await findProduct(ctx, id);
    if (!canSeeProduct(viewer, product)) return undefined;
    const { title, description: text, pictureUrl: imageUrl } = product;
    return { authorId: product.stall.ownerId, preview: { title, text, imageUrl, link: `/products/${id}` } };
  },
  uphold: async (ctx, id) => setProductFields(ctx, await findProduct(ctx, id), REMOVED_PRODUCT),
};

const withStall = (change) => async (ctx, user) => {
  const stall = await findStallOf(ctx, user.id);
  if (stall) await change(ctx, stall);
};

// The rows stay, without the seller's details, because other people's orders lead to them.
async function eraseStall(ctx, stall) {
  const blank = { name: '', searchText: '', landmark: '', description: '', photoUrl: null, lat: 0, lng: 0 };
  await setStallColumns(ctx, stall, { ...REMOVED_STALL, ...blank, directDetails: '', payoutAccount: '' });
  await ctx.db
    .updateTable('products')
    .set({ ...REMOVED_PRODUCT, description: '', photoUrls: [] })
    .where('stallId', '=', stall.id)
    .execute();
}

export const sellerAccounts = {
  blocked: withStall((ctx, stall) => setStallColumns(ctx, stall, { isListed: false })),
  unblocked: withStall((ctx, stall) => setStallColumns(ctx, stall, { isListed: !stall.isRemoved })),
  deleted: withStall(eraseStall),
  async exported(ctx, user) {
    const { stall, products } = await readCatalogue(ctx, user);
    return { stall, products };
  },
};
