import { UTILITY_ID } from '../../../domain/utilities/package.js';
import { defineCommand } from '../../core/commands.js';
import { sendStoredFile } from '../../core/http/send-file.js';
import { notFound } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { allUtilities, presentUtility } from './catalogue.js';
import { importUtility } from './import.js';

const utility = s.record({
  ...{ id: s.string, title: s.string, description: s.string, icon: s.nullable(s.string), version: s.string },
  ...{ packageUrl: s.string, checksum: s.string, sizeKb: s.number, offlineCapable: s.boolean },
});

export default function utilities(app, ctx) {
  defineCommand(ctx, 'import utility', importUtility);

  app.get(
    '/utilities',
    s.route({ summary: 'The utility library, in the caller’s language', result: s.pageOf(utility) }),
    async ({ user }) => ({
      items: [...(await allUtilities(ctx)).values()].map((each) => presentUtility(each, user.language)),
      next: null,
    }),
  );

  app.get(
    '/utilities/:id/package',
    s.route({
      summary: 'A utility’s zip',
      params: s.object({ id: { type: 'string', pattern: UTILITY_ID.source } }),
      result: null,
      compress: false,
    }),
    async ({ params }, reply) => {
      const found = (await allUtilities(ctx)).get(params.id);
      if (!found) throw notFound();
      reply.header('cache-control', 'no-store');
      if (found.zip) return reply.type('application/zip').send(found.zip);
      return sendStoredFile(ctx, reply, { key: found.fileKey, bytes: found.bytes, contentType: 'application/zip' });
    },
  );
}
