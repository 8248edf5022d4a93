import { caseAbout, decide, report } from '../../support/moderation.js';
import { message } from './chat.js';
import { post } from './feed.js';
import { except, listing, MEMBER, MODERATOR, NO_ONE, on, SIGNED_IN, unblocked } from './people.js';

const reporting = (targetType, make) => async (cast) => ({
  body: { targetType, targetId: (await make(cast)).id, reason: 'abuse' },
});

async function reportedPost(cast, author = cast.owner) {
  const reported = await post({ owner: author });
  await report(cast.member, 'post', reported);
  return reported;
}

const openCase = async (cast) => caseAbout(cast.moderator, await reportedPost(cast));

async function ownCase(cast) {
  return caseAbout(await cast.server.signInModerator(), await reportedPost(cast, cast.moderator));
}

async function judgedPost(cast) {
  const reported = await reportedPost(cast);
  await decide(cast.moderator, reported, 'approve');
  return reported;
}

const outsider = ({ server }) => server.signIn();

async function blockedOutsider(cast) {
  const user = await outsider(cast);
  await cast.moderator.post(`/moderation/users/${user.id}/block`, {});
  return user;
}

export default {
  reports: {
    'POST /reports (a post)': [except(SIGNED_IN, 'owner', 'blocked'), reporting('post', post)],
    'POST /reports (a message)': [unblocked(MEMBER), reporting('message', message)],
    'GET /reports': [MEMBER, listing(reportedPost)],
  },

  moderation: {
    'GET /moderation/queue': [MODERATOR, listing(reportedPost, { limit: 100 })],
    'POST /moderation/queue/:id/approve': [MODERATOR, on(openCase)],
    'POST /moderation/queue/:id/reject': [MODERATOR, on(openCase)],
    'POST /moderation/queue/:id/reject (the moderator’s own case)': [NO_ONE, on(ownCase)],
    'GET /moderation/log': [MODERATOR, listing(judgedPost)],
    'GET /moderation/blocked': [MODERATOR, listing(blockedOutsider, { limit: 100 })],
    'POST /moderation/users/:id/block': [MODERATOR, on(outsider)],
    'POST /moderation/users/:id/unblock': [MODERATOR, on(blockedOutsider)],
  },
};
