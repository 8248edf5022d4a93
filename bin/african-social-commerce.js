#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';
import { restore } from '../server/backup/restore.js';
import { runOnData } from '../server/commands/run-on-data.js';
import { demo, serve } from '../server/commands/run-server.js';
import { loadConfig } from '../server/core/config.js';
import { StartupError } from '../server/core/startup-error.js';

const USAGE = `Usage: african-social-commerce COMMAND [--data DIR]

  demo [--port N] [--empty] [--lan]   Try it on this machine, with sample data and the code 123456
  serve [--port N]                    Run it for real
  grant-moderator PHONE               Make an account a platform moderator
  import KIND FILE                    Load places, wifi-zones or a utility
  backup FILE                         Save the database and the files
  restore FILE                        Load a backup into an empty folder or database`;

const OPTIONS = {
  port: { type: 'string' },
  data: { type: 'string' },
  empty: { type: 'boolean' },
  lan: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

function readPort(text) {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new StartupError('--port takes a number from 0 to 65535.');
  return Number(text);
}

async function run() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, ...words] = positionals;
  const options = { port: readPort(values.port), dataDir: values.data };

  if (values.help) return USAGE;
  if (command === 'demo' && words.length === 0) return demo({ ...options, empty: values.empty, lan: values.lan });
  if (command === 'serve' && words.length === 0) return serve(options);
  if (command === 'grant-moderator' && words.length > 0) {
    return runOnData(command, words.join(' '), { ...options, needsData: true });
  }
  if (command === 'import' && words.length === 2)
    return runOnData(`import ${words[0]}`, path.resolve(words[1]), options);
  if (command === 'backup' && words.length === 1) {
    return runOnData(command, path.resolve(words[0]), { ...options, needsData: true });
  }
  if (command === 'restore' && words.length === 1)
    return restore(loadConfig({ mode: 'command', ...options }), words[0]);
  throw new StartupError(USAGE);
}

try {
  const output = await run();
  if (output) console.log(output);
} catch (error) {
  const isOperatorsToMend = error instanceof StartupError || error.code?.startsWith?.('ERR_PARSE_ARGS');
  console.error(isOperatorsToMend ? error.message : error);
  process.exit(1);
}
