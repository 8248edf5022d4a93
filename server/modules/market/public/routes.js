import { createHash } from 'node:crypto';
import { pickLanguage } from '../../../../domain/languages.js';
import { stallPagePath } from '../../../../domain/stalls.js';
import * as s from '../../../core/schema.js';
import { word } from '../../../core/wording.js';
import { getUser } from '../../accounts/users.js';
import { presentProduct } from '../present.js';
import { productsOf } from '../products.js';
import { findStall } from '../stalls.js';
import { POSTER_SCRIPT, posterPage } from './poster.js';
import { missingStallPage, stallPage } from './stall-page.js';

const MOST_PRODUCTS = 150;
const ID = new RegExp(s.id.pattern);

const HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: ["'unsafe-inline'"],
      scriptSrc: [`'sha256-${createHash('sha256').update(POSTER_SCRIPT).digest('base64')}'`],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

const readerIn = (language) => ({ language, t: (key, params) => word(language, key, params) });

async function productsOnSale(ctx, stall) {
  const rows = await productsOf(ctx, stall.id)
    .select(({ fn }) => fn.countAll().over().as('total'))
    .where('isArchived', '=', false)
    .where('isSoldOut', '=', false)
    .where('stock', 'is distinct from', 0)
    .limit(MOST_PRODUCTS)
    .execute();
  return { products: rows.map(presentProduct), total: rows[0]?.total ?? 0 };
}

/** Pages for people who have no account, worded in the seller's language. */
export function addPublicPages(app, ctx) {
  function addPage(path, summary, draw) {
    // A link that was cut short in a message should end at our page, not at a JSON error.
    const params = s.object({ id: { ...s.string, maxLength: 100 } });
    app.get(path, s.route({ summary, access: 'public', params, result: null }), async (request, reply) => {
      await reply.helmet(HEADERS);
      reply.type('text/html; charset=utf-8');
      const stall = ID.test(request.params.id) && (await findStall(ctx, request.params.id));
      if (!stall?.isListed) {
        const language = pickLanguage(request.headers['accept-language']?.split(/[,;] ?/) ?? []);
        return reply.code(404).send(missingStallPage(readerIn(language)));
      }
      const { language } = await getUser(ctx, stall.ownerId);
      const origin = ctx.config.publicUrl ?? `${request.protocol}://${request.host}`;
      const reader = { ...readerIn(language), origin, url: origin + stallPagePath(stall.id), now: ctx.clock.now() };
      return reply.header('cache-control', 'no-cache').send(await draw(stall, reader));
    });
  }

  addPage(stallPagePath(':id'), 'A stall’s public page', async (stall, reader) =>
    stallPage({ stall, ...(await productsOnSale(ctx, stall)) }, reader),
  );
  addPage(`${stallPagePath(':id')}/poster`, 'A printable poster with the stall’s QR code', posterPage);
}
