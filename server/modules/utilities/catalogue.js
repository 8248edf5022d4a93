import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { dataUrlOf, inLanguage, openPackage } from '../../../domain/utilities/package.js';
import { isOlderThan } from '../../../domain/versions.js';
import { packagePath } from '../../core/package-path.js';
import { badRequest } from '../../core/refusal.js';

const BUNDLED = packagePath('content', 'utilities');

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Checks a zip, and gives what the catalogue says of it. */
export async function describePackage(zip) {
  const { error, params, manifest, files } = await openPackage(zip, sha256);
  if (error) throw badRequest(error, params);
  const { id, version, title: titles, description: descriptions = {}, icon } = manifest;
  const iconUrl = icon ? dataUrlOf(icon, files.get(icon)) : null;
  return { id, version, titles, descriptions, icon: iconUrl, checksum: sha256(zip), bytes: zip.length };
}

async function readBundled() {
  const names = (await readdir(BUNDLED)).filter((name) => name.endsWith('.zip')).sort();
  const zips = await Promise.all(names.map((name) => readFile(`${BUNDLED}/${name}`)));
  return Promise.all(zips.map(async (zip) => ({ ...(await describePackage(zip)), zip })));
}

let bundled;

/** By id. Where the operator has imported a bundled one, the higher version wins. */
export async function allUtilities(ctx) {
  const byId = new Map((await (bundled ??= readBundled())).map((utility) => [utility.id, utility]));
  for (const imported of await ctx.db.selectFrom('utilities').selectAll().orderBy('id').execute()) {
    const rival = byId.get(imported.id);
    if (!rival || !isOlderThan(imported.version, rival.version)) byId.set(imported.id, imported);
  }
  return byId;
}

export const presentUtility = (utility, language) => ({
  ...utility,
  title: inLanguage(utility.titles, language),
  description: inLanguage(utility.descriptions, language),
  packageUrl: `/utilities/${utility.id}/package`,
  sizeKb: Math.ceil(utility.bytes / 1000),
  offlineCapable: true,
});
