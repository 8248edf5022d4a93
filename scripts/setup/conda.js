import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findOnPath } from './programs.js';
import { fail, run, step } from './run.js';

/** Gives the path of `program` from a conda-forge package, which is installed in the user's cache on first use. */
export async function programFromCondaForge(spec, program) {
  const prefix = path.join(os.homedir(), '.cache/african-social-commerce', spec.replace(/\W+/g, '-'));
  const file = path.join(prefix, 'bin', program);
  if (existsSync(file)) return file;
  const installer = findOnPath(['micromamba', 'mamba', 'conda']);
  if (!installer)
    fail(`This needs ${spec} from conda-forge. Install micromamba (mamba.readthedocs.io), then try again.`);
  const args = ['create', '--yes', '--quiet', '--prefix', prefix, '--override-channels', '-c', 'conda-forge', spec];
  await step(`Installing ${spec}`, () => run(installer, args));
  return file;
}
