import { report, signInMany } from '../../support/moderation.js';
import { fresh, listing, MODERATOR, NO_ONE, on, OWNER, shared, SIGNED_IN, unblocked } from './people.js';

export const post = ({ owner }) => owner.post('/posts', { text: fresh('Maize is down at #Marikiti') });
const standing = shared(post);

/** What `make` gives, after three reports have hidden it. */
export const hidden = (targetType, make) =>
  shared(async (cast) => {
    const thing = await make(cast);
    for (const reporter of await signInMany(cast.server, 3)) await report(reporter, targetType, thing);
    return thing;
  });

const hiddenPost = hidden('post', post);

export default {
  feed: {
    'GET /posts/:id': [SIGNED_IN, on(standing)],
    'GET /posts/:id (hidden)': [OWNER, on(hiddenPost)],
    'GET /posts': [SIGNED_IN],
    'GET /posts (hidden)': [NO_ONE, listing(hiddenPost)],
    'GET /trending': [SIGNED_IN],
    'POST /posts': [unblocked(SIGNED_IN), () => ({ body: { text: fresh('Rain in Nakuru') } })],
    'DELETE /posts/:id': [OWNER, on(post)],
    'POST /posts/:id/replies': [
      unblocked(SIGNED_IN),
      async (cast) => ({ id: (await standing(cast)).id, body: { text: fresh('How much?') } }),
    ],
    'GET /posts/:id/replies': [SIGNED_IN, on(standing)],
    'PUT /posts/:id/like': [unblocked(SIGNED_IN), on(standing)],
    'DELETE /posts/:id/like': [unblocked(SIGNED_IN), on(standing)],
    'POST /posts/:id/remove': [MODERATOR, on(post)],
  },
};
