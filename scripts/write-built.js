import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';

/** Writes a builder's result at a path from the project's root, formatted as the rest of the code is. */
export const writeBuilt = async (path, source) => {
  const filepath = fileURLToPath(new URL(`../${path}`, import.meta.url));
  await mkdir(dirname(filepath), { recursive: true });
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
};
