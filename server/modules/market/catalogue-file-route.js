import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { withUploadedFile } from '../../core/http/upload.js';
import * as s from '../../core/schema.js';
import { country, language } from '../accounts/schemas.js';
import { readCatalogueFile } from './catalogue-file.js';

const EXPECTED = { fields: s.object({ country, language }), maxBytes: MARKET_LIMITS.fileBytes };

const entry = s.record({
  line: s.number,
  row: s.record({
    title: s.string,
    minor: s.number,
    unit: s.nullable(s.string),
    packSize: s.string,
    description: s.string,
    stock: s.number,
  }),
  error: s.string,
  params: s.anyObject,
  text: s.string,
  title: s.string,
});

export function addCatalogueFileRoute(app, ctx) {
  app.post(
    '/price-lists/read',
    s.route({
      summary: 'Read a CSV or XLSX catalogue for review, as multipart: `country`, `language`, then `file`',
      access: 'active',
      result: s.record({ entries: s.array(entry) }),
    }),
    async (request) => {
      await ctx.limit(MARKET_LIMITS.filesRead, request.user.id);
      const read = ({ file, fields }) => readCatalogueFile(file, fields);
      return { entries: await withUploadedFile(ctx, request, EXPECTED, read) };
    },
  );
}
