import { test } from 'node:test';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ env: { MIN_APP_VERSION: '99.0.0' } });

test('an app that is too old is told to update', async () => {
  const phone = await open(await server.signIn());
  await phone.sees('Time to update');
  await phone.shot('update-needed');
  await Promise.all([phone.page.waitForEvent('load'), phone.tap('Get the new version')]);
});
