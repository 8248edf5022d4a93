import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const packagePath = (...parts) => path.join(ROOT, ...parts);
