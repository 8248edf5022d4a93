import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { UTILITY_LIMITS } from '../../../domain/limits/utilities.js';
import { isOlderThan } from '../../../domain/versions.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { discardFiles, keepFiles, stageFile } from '../../core/files.js';
import { badRequest, conflict } from '../../core/refusal.js';
import { allUtilities, describePackage } from './catalogue.js';

// One byte past the limit is enough to tell that a file is too large.
const readZip = (file) =>
  buffer(createReadStream(file, { end: UTILITY_LIMITS.packageBytes })).catch(() => {
    throw badRequest('table_cannot_open', { file });
  });

export async function importUtility(ctx, file) {
  const zip = await readZip(file);
  const utility = await describePackage(zip);
  const { id, version, checksum } = utility;
  const { key: fileKey } = await stageFile(ctx, zip);

  return inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, `utility ${id}`);
    const current = (await allUtilities(ctx)).get(id);
    if (current?.checksum === checksum) return `Utility ${id} ${version} is already in the library.`;
    if (current && !isOlderThan(current.version, version)) {
      throw conflict('package_not_newer', { version: current.version });
    }
    const replaced = await ctx.db.deleteFrom('utilities').where('id', '=', id).returning('fileKey').executeTakeFirst();
    if (replaced) await discardFiles(ctx, [replaced.fileKey]);
    await ctx.db
      .insertInto('utilities')
      .values({ ...utility, fileKey })
      .execute();
    await keepFiles(ctx, [fileKey]);
    return `Utility imported: ${id} ${version}.`;
  });
}
