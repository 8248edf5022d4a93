import { closeSync, mkdirSync, openSync, rmSync } from 'node:fs';
import path from 'node:path';
import locks from 'fs-native-extensions';
import { StartupError } from './startup-error.js';

export class FolderInUseError extends StartupError {}

/** Takes the folder for this process alone. The system frees the lock when the process dies, however it dies. */
export function openDataFolder(root) {
  mkdirSync(root, { recursive: true, mode: 0o700 });
  const lock = openSync(path.join(root, 'lock'), 'a+', 0o600);
  if (!locks.tryLock(lock)) {
    closeSync(lock);
    throw new FolderInUseError(`Another server is using ${root}. Stop it, or choose another folder with --data.`);
  }
  const scratch = path.join(root, 'scratch');
  rmSync(scratch, { recursive: true, force: true });
  mkdirSync(scratch);
  return {
    database: path.join(root, 'database'),
    files: path.join(root, 'files'),
    scratch,
    close: () => closeSync(lock),
  };
}
