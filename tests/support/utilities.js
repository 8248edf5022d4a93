import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { packUtility } from '../../scripts/content/utilities/pack.js';

export const utilityZip = (manifest, files = { 'main.js': 'document.body.append("Hello");' }) =>
  packUtility({ id: 'greeting', version: '1.0.0', title: { en: 'Greeting' }, ...manifest }, files);

export async function importZip(server, zip) {
  const file = path.join(server.dataDir, 'utility.zip');
  await writeFile(file, zip);
  return server.command('import utility', file);
}
