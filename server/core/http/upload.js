import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { withScratchPath } from '../files.js';
import { badField, badRequest, tooLarge, unsupported } from '../refusal.js';
import { compileForUrl, validationRefusal } from '../validation.js';

const ROOM_FOR_FIELDS = 64 * 1024;
const NO_FIELDS = {};

const refusalOfSize = (maxBytes) => tooLarge('file_too_large', { megabytes: Math.floor(maxBytes / 2 ** 20) });

// The disk's errors are ours. Any other comes from what the client sent, or stopped sending.
function blame(error) {
  throw error.syscall && error.code !== 'ECONNRESET' ? error : badRequest('unreadable_request');
}

/**
 * Streams a multipart request's file to disk and calls `use({ file, fileName, fields })`, removing the file afterwards.
 * `fields` is the schema of the parts that come before the file, and `maxBytesFor(fields)` may lower the limit.
 */
export async function withUploadedFile(ctx, request, { fields: schema = NO_FIELDS, maxBytes, maxBytesFor }, use) {
  if (!request.isMultipart()) throw unsupported('wrong_content_type');
  if (request.headers['content-length'] > maxBytes + ROOM_FOR_FIELDS) throw refusalOfSize(maxBytes);

  const limits = { fileSize: maxBytes, files: 1, fields: 16, fieldSize: 2048 };
  const part = await request.file({ limits }).catch(blame);
  if (!part) throw badField('file', 'field_missing', { field: 'file' });

  return withScratchPath(ctx, async (file) => {
    const written = createWriteStream(file);
    await pipeline(part.file, written).catch(blame);
    const fields = Object.fromEntries(Object.entries(part.fields).map(([name, { value }]) => [name, value]));
    const allowed = maxBytesFor?.(fields) ?? maxBytes;
    if (part.file.truncated || written.bytesWritten > allowed) throw refusalOfSize(allowed);
    const validate = compileForUrl(schema);
    if (!validate(fields)) throw validationRefusal(validate.errors);
    return use({ file, fileName: part.filename, fields });
  });
}
