import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import * as s from '../../core/schema.js';
import { country } from '../accounts/schemas.js';
import { readCatalogue } from './catalogue.js';
import { applyPriceList } from './price-list.js';
import {
  addProduct,
  endPromotion,
  getProduct,
  listProducts,
  promoteProduct,
  stepStock,
  updateProduct,
} from './products.js';
import * as shapes from './schemas.js';
import { getStall, openStall, updateStall } from './stalls.js';

const sellerRoute = (summary, body, result) => s.route({ summary, access: 'active', body, result });

export function addStallRoutes(app, ctx) {
  const { stallEssentials, stallOptions, ownStall } = shapes;

  app.post(
    '/stalls',
    sellerRoute('Open a stall', s.object(stallEssentials, { ...stallOptions, id: s.id, country }), ownStall),
    ({ user, body }) => openStall(ctx, user, body),
  );

  app.get('/stalls/:id', s.route({ summary: 'Read a stall', result: shapes.stall }), ({ user, params }) =>
    getStall(ctx, user, params.id),
  );

  app.patch(
    '/stalls/:id',
    sellerRoute('Change my stall', s.object({}, { ...stallEssentials, ...stallOptions }), ownStall),
    ({ user, params, body }) => updateStall(ctx, user, params.id, body),
  );

  app.get(
    '/me/stall',
    s.route({
      summary: 'My stall with its private details, and its products: all, or those changed `since` an earlier answer',
      query: s.object({}, { since: s.dateTime }),
      result: s.record({
        stall: s.nullable(ownStall),
        products: s.array(s.record({ ...shapes.productFields, isRemoved: s.boolean })),
        total: s.number,
        since: s.dateTime,
      }),
    }),
    ({ user, query }) => readCatalogue(ctx, user, query),
  );
}

export function addProductRoutes(app, ctx) {
  const { productEssentials, productOptions, product } = shapes;
  const row = s.object(productEssentials, { ...shapes.rowOptions, id: s.id });

  app.get(
    '/stalls/:id/products',
    s.route({
      summary: 'List a stall’s products',
      query: s.object({}, { ...s.paging, isArtwork: s.boolean }),
      result: s.pageOf(product),
    }),
    ({ user, params, query }) => listProducts(ctx, user, params.id, query),
  );

  app.post(
    '/stalls/:id/products',
    sellerRoute('Add a product', s.object(productEssentials, { ...productOptions, id: s.id }), product),
    ({ user, params, body }) => addProduct(ctx, user, params.id, body),
  );

  app.post(
    '/stalls/:id/price-list',
    {
      ...sellerRoute(
        'Add many products, and update those that are already there',
        s.object({ rows: s.listOf(row, MARKET_LIMITS.rowsPerRequest, 1) }, { id: s.id }),
      ),
      bodyLimit: MARKET_LIMITS.priceListBytes,
    },
    ({ user, params, body }) => applyPriceList(ctx, user, params.id, body),
  );

  app.get(
    '/products/:id',
    s.route({ summary: 'Read a product, with its stall', result: shapes.productWithStall }),
    ({ user, params }) => getProduct(ctx, user, params.id),
  );

  app.patch(
    '/products/:id',
    sellerRoute(
      'Change or archive a product',
      s.object({}, { ...productEssentials, ...productOptions, isArchived: s.boolean }),
      product,
    ),
    ({ user, params, body }) => updateProduct(ctx, user, params.id, body),
  );

  app.post(
    '/products/:id/stock',
    sellerRoute(
      'Raise or lower a product’s stock by a difference',
      s.object({ by: s.integer(-MARKET_LIMITS.stock, MARKET_LIMITS.stock) }, { id: s.id }),
      product,
    ),
    ({ user, params, body }) => stepStock(ctx, user, params.id, body),
  );

  app.post(
    '/products/:id/promote',
    sellerRoute('Promote a product, in place of any other of the stall', undefined, product),
    ({ user, params }) => promoteProduct(ctx, user, params.id),
  );

  app.delete('/products/:id/promote', sellerRoute('End a promotion', undefined, product), ({ user, params }) =>
    endPromotion(ctx, user, params.id),
  );
}
