import { MEDIA_LIMITS } from '../../../domain/limits/media.js';
import { sendStoredFile } from '../../core/http/send-file.js';
import { withUploadedFile } from '../../core/http/upload.js';
import { notFound, unauthorized } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { canReadMedia } from './access.js';
import { PURPOSES } from './kinds.js';
import { findMedia, storeMedia, thumbnailKey } from './store.js';

const UPLOAD_FIELDS = s.object({ purpose: s.oneOf(PURPOSES) }, { id: s.id });

const maxBytesFor = ({ purpose }) => (purpose === 'video' ? MEDIA_LIMITS.videoBytes : MEDIA_LIMITS.uploadBytes);

const uploaded = s.record({
  id: s.string,
  url: s.string,
  kind: s.string,
  bytes: s.number,
  width: s.number,
  height: s.number,
  placeholder: s.string,
});

export function addRoutes(app, ctx) {
  app.post(
    '/media',
    s.route({
      summary: 'Upload a file, as multipart: `purpose`, an optional `id`, then `file`',
      access: 'active',
      result: uploaded,
    }),
    async (request) => {
      await ctx.limit(MEDIA_LIMITS.uploadsPerUser, request.user.id);
      const expected = { fields: UPLOAD_FIELDS, maxBytes: MEDIA_LIMITS.videoBytes, maxBytesFor };
      return withUploadedFile(ctx, request, expected, ({ file, fields }) =>
        storeMedia(ctx, { ...fields, ownerId: request.user.id, file }),
      );
    },
  );

  app.get(
    '/media/:id',
    s.route({
      summary: 'Read a file; a private one needs the token',
      access: 'public',
      query: s.object({}, { size: s.oneOf(['thumb']) }),
      result: null,
      compress: false,
    }),
    async (request, reply) => {
      const media = await findMedia(ctx, request.params.id);
      if (!media) throw notFound();
      if (!(await canReadMedia(ctx, request.user, media))) throw request.user ? notFound() : unauthorized('signed_out');
      // The next user of a shared browser must not find private media in its cache.
      reply.header('cache-control', media.purpose === 'public' ? 'public, max-age=31536000, immutable' : 'no-store');
      if (media.kind === 'document') reply.header('content-disposition', 'attachment');
      const file =
        request.query.size && media.thumbnailBytes
          ? { key: thumbnailKey(media.fileKey), bytes: media.thumbnailBytes, contentType: 'image/webp' }
          : { key: media.fileKey, bytes: media.bytes, contentType: media.contentType };
      return sendStoredFile(ctx, reply, file);
    },
  );
}
