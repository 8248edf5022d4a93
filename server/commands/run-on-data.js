import { existsSync } from 'node:fs';
import { buildApp } from '../app.js';
import { runCommand, sendCommand } from '../core/commands.js';
import { loadConfig } from '../core/config.js';
import { openContext } from '../core/context.js';
import { FolderInUseError } from '../core/data-folder.js';
import { StartupError } from '../core/startup-error.js';

async function runHere(config, name, argument) {
  const ctx = await openContext(config);
  let app;
  try {
    app = await buildApp(ctx);
    return await runCommand(ctx, name, argument);
  } finally {
    await app?.close();
    await ctx.close();
  }
}

/** Runs a module's command in the server that holds the data folder or, if none does, in this process. */
export async function runOnData(name, argument, { dataDir, needsData }) {
  const config = loadConfig({ mode: 'command', dataDir });
  if (needsData && !config.database.url && !existsSync(config.dataDir)) {
    throw new StartupError(`There is no data in ${config.dataDir}. Name the server's folder with --data.`);
  }
  try {
    return await runHere(config, name, argument);
  } catch (error) {
    if (error instanceof FolderInUseError) return sendCommand(config.dataDir, name, argument);
    throw error;
  }
}
