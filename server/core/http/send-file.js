import parseRange from 'range-parser';

const UNSATISFIABLE = -1;

/** Streams a stored file, or the one range of it that was asked for. */
export async function sendStoredFile(ctx, reply, { key, bytes, contentType }) {
  const ranges = parseRange(bytes, reply.request.headers.range ?? '');
  if (ranges === UNSATISFIABLE) return reply.code(416).header('content-range', `bytes */${bytes}`).send();
  const range = ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const content = await ctx.files.read(key, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
  return reply
    .type(contentType)
    .header('content-length', range ? range.end - range.start + 1 : bytes)
    .header('accept-ranges', 'bytes')
    .header('x-content-type-options', 'nosniff')
    .send(content);
}
