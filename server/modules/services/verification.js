import { isDeepStrictEqual } from 'node:util';
import { inTransaction } from '../../core/database/transaction.js';
import { conflict } from '../../core/refusal.js';
import { attachMedia } from '../media/access.js';
import { queueCase } from '../moderation/queue.js';
import { notify } from '../notifications/notify.js';
import { becomeProvider, changeProvider } from './providers.js';

/** Files under review cannot be swapped, so a moderator approves exactly what they saw. */
export const submitCredentials = (ctx, user, urls) =>
  inTransaction(ctx, async (ctx) => {
    const credentialUrls = [...new Set(urls)];
    const { verification, credentialUrls: sent } = await becomeProvider(ctx, user);
    if (verification === 'verified') throw conflict('already_verified');
    if (verification === 'pending') {
      if (isDeepStrictEqual(sent, credentialUrls)) return;
      throw conflict('credentials_in_review');
    }
    for (const url of credentialUrls) {
      await attachMedia(ctx, user, url, { purpose: 'credential', kinds: ['picture', 'document'] });
    }
    await changeProvider(ctx, user.id, { verification: 'pending', rejectionReason: '', credentialUrls });
    await queueCase(ctx, {
      kind: 'approval',
      targetType: 'provider',
      targetId: user.id,
      authorId: user.id,
      preview: { title: user.name, fileUrls: credentialUrls, link: `/providers/${user.id}` },
    });
  });

async function decide(ctx, userId, changes, code) {
  await changeProvider(ctx, userId, changes);
  await notify(ctx, [userId], { module: 'services', kind: 'verification', code, link: '/provider/credentials' });
}

export const credentialCases = {
  approve: (ctx, userId) => decide(ctx, userId, { verification: 'verified' }, 'provider_verified'),
  reject: (ctx, userId, { reason }) =>
    decide(ctx, userId, { verification: 'rejected', rejectionReason: reason }, 'provider_rejected'),
};
