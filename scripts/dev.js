// The demo server, restarted on each change, beside Expo's development server with hot reload.
import { spawn } from 'node:child_process';
import { APP, EXPO, EXPO_ENV, ROOT, succeeds } from './setup/run.js';
import { buildFonts } from './web/fonts.js';

const PORT = process.env.PORT ?? '3000';

const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'bin/african-social-commerce.js', 'demo', '--port', PORT],
  { cwd: ROOT, stdio: ['ignore', 'inherit', 'inherit'] },
);
await buildFonts({ allIcons: true });
await succeeds(process.execPath, [EXPO, 'start', '--web', '--localhost'], {
  cwd: APP,
  env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${PORT}` },
});
server.kill();
