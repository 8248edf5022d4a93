import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { S3mini } from 's3mini';
import { StartupError } from '../startup-error.js';

export async function openS3Store({ url, region, accessKeyId, secretAccessKey }) {
  if (!accessKeyId || !secretAccessKey) throw new StartupError('S3_URL needs S3_ACCESS_KEY and S3_SECRET_KEY.');
  const bucket = new S3mini({ endpoint: url, region, accessKeyId, secretAccessKey });
  if (!(await bucket.bucketExists().catch(() => false))) {
    throw new StartupError('The bucket at S3_URL cannot be reached, does not exist, or refuses these keys.');
  }
  return {
    put: async (key, content) =>
      bucket.putAnyObject(key, Buffer.isBuffer(content) ? content : await openAsBlob(content)),
    async read(key, range) {
      const response = await bucket.getObjectRaw(key, !range, range?.start, range && range.end + 1);
      return Readable.fromWeb(response.body);
    },
    remove: (key) => bucket.deleteObject(key),
  };
}
