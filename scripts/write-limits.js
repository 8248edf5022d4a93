import { writeFile } from 'node:fs/promises';
import { limitsPage, PAGE_FILE } from './limits/page.js';

await writeFile(PAGE_FILE, await limitsPage());
