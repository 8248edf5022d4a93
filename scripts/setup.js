// Installs and builds whatever is missing or stale. With --in-install, npm itself is installing the server's packages.
import { installPackages } from './setup/packages.js';
import { APP, ROOT } from './setup/run.js';
import { buildWebApp } from './setup/web-app.js';

if (!process.argv.includes('--in-install')) await installPackages(ROOT, "Installing the server's packages");
await installPackages(APP, "Installing the app's packages");
if (!process.argv.includes('--no-build')) await buildWebApp();
