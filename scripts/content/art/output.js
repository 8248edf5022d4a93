import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const WEBP = { quality: 72, alphaQuality: 60, effort: 6, smartSubsample: true };

/** Writes text or bytes to a path given from the repository's root. */
export const save = async (path, data) => {
  const file = fileURLToPath(new URL(`../../../${path}`, import.meta.url));
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, data);
};

export const saveWebp = async (path, image, options) =>
  save(`content/pictures/${path}.webp`, await image.webp({ ...WEBP, ...options }).toBuffer());
