import { MINUTE, earlier } from '../../../domain/durations.js';
import { isLowOnStock } from '../../../domain/products.js';
import { inTransaction } from '../../core/database/transaction.js';
import { notify } from '../notifications/notify.js';

// Time for a declined payment to give its hold back, and for the order's own alert to be read first.
const QUIET_FOR = 10 * MINUTE;
const TITLES_NAMED = 3;

/** Tells each seller, in one alert, which products her sales have run down. */
export const alertLowStock = (ctx) =>
  inTransaction(ctx, async (ctx) => {
    const due = ctx.db
      .selectFrom('products')
      .select('id')
      .where('ranLowAt', '<=', earlier(ctx.clock.now(), QUIET_FOR))
      .forNoKeyUpdate()
      .skipLocked();
    const products = await ctx.db
      .updateTable('products')
      .from('stalls')
      .set({ ranLowAt: null })
      .whereRef('stalls.id', '=', 'products.stallId')
      .where('products.id', 'in', due)
      .returning(['ownerId', 'title', 'stock', 'isArchived', 'isArtwork'])
      .execute();

    const titlesBySeller = new Map();
    for (const { ownerId, title } of products.filter(isLowOnStock)) {
      titlesBySeller.set(ownerId, [...(titlesBySeller.get(ownerId) ?? []), title]);
    }
    for (const [ownerId, titles] of titlesBySeller) {
      const named = titles.slice(0, TITLES_NAMED).join(', ') + (titles.length > TITLES_NAMED ? '…' : '');
      await notify(ctx, [ownerId], {
        module: 'market',
        kind: 'low_stock',
        params: { titles: named },
        link: '/my-stall',
      });
    }
  });
