import { StartupError } from '../startup-error.js';

const MISMATCH = {
  serve: 'This data belongs to `demo`, where anyone can sign in as anyone. Give `serve` a folder of its own.',
  demo: 'This data belongs to `serve`, and `demo` would open its accounts to a fixed code. Choose another folder.',
};

/** Ties the data to the mode that first serves it, for good. */
export async function claimData(db, mode) {
  if (mode === 'command') return;
  await db
    .insertInto('serverFacts')
    .values({ name: 'mode', value: mode })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const { value } = await db.selectFrom('serverFacts').select('value').where('name', '=', 'mode').executeTakeFirst();
  if (value !== mode) throw new StartupError(MISMATCH[mode]);
}
