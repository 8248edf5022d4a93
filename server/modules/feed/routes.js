import { FEED_LIMITS } from '../../../domain/limits/feed.js';
import * as s from '../../core/schema.js';
import { country, person } from '../accounts/schemas.js';
import { withReason } from '../moderation/routes.js';
import { countryOf, getPost, listPosts, listReplies } from './read.js';
import { listTrendingTags } from './tags.js';
import { removePost } from './takedowns.js';
import { addPost, deletePost, setLiked } from './write.js';

const text = s.text(FEED_LIMITS.textLength);

const post = s.record({
  id: s.string,
  authorId: s.string,
  author: person,
  parentId: s.nullable(s.string),
  text: s.string,
  imageUrl: s.nullable(s.string),
  tags: s.array(s.string),
  productIds: s.array(s.string),
  status: s.string,
  likeCount: s.number,
  replyCount: s.number,
  isLiked: s.boolean,
  createdAt: s.dateTime,
});

function addReadingRoutes(app, ctx) {
  app.get(
    '/posts',
    s.route({
      summary: 'A country’s posts: the newest, those with a tag, or today’s most popular',
      query: s.object(
        {},
        { ...s.paging, country, tag: s.text(FEED_LIMITS.textLength), sort: s.oneOf(['recent', 'trending']) },
      ),
      result: s.pageOf(post),
    }),
    ({ user, query }) => listPosts(ctx, user, query),
  );

  app.get(
    '/trending',
    s.route({
      summary: 'The tags that most people in a country have used in the last day',
      query: s.object({}, { country }),
      result: s.pageOf(s.record({ tag: s.string, authorCount: s.number })),
    }),
    ({ user, query }) => listTrendingTags(ctx, countryOf(user, query.country)),
  );

  app.get('/posts/:id', s.route({ summary: 'Read a post', result: post }), ({ user, params }) =>
    getPost(ctx, user, params.id),
  );

  app.get(
    '/posts/:id/replies',
    s.route({ summary: 'A post’s replies, oldest first', query: s.object({}, s.paging), result: s.pageOf(post) }),
    ({ user, params, query }) => listReplies(ctx, user, params.id, query),
  );
}

function addWritingRoutes(app, ctx) {
  app.post(
    '/posts',
    s.route({
      summary: 'Post to the feed',
      access: 'active',
      body: s.object(
        {},
        { id: s.id, text, imageUrl: s.nullable(s.mediaUrl), productIds: s.listOf(s.id, FEED_LIMITS.productsPerPost) },
      ),
      result: post,
    }),
    ({ user, body }) => addPost(ctx, user, body),
  );

  app.post(
    '/posts/:id/replies',
    s.route({ summary: 'Reply to a post', access: 'active', body: s.object({ text }, { id: s.id }), result: post }),
    ({ user, params, body }) => addPost(ctx, user, body, params.id),
  );

  for (const [method, summary] of Object.entries({ put: 'Like a post', delete: 'Take back a like' })) {
    app[method]('/posts/:id/like', s.route({ summary, access: 'active', result: post }), ({ user, params }) =>
      setLiked(ctx, user, params.id, method === 'put'),
    );
  }

  app.delete('/posts/:id', s.route({ summary: 'Delete my post or reply' }), ({ user, params }) =>
    deletePost(ctx, user, params.id),
  );

  app.post(
    '/posts/:id/remove',
    s.route({ summary: 'Take down someone’s post or reply', access: 'moderator', body: withReason }),
    ({ user, params, body }) => removePost(ctx, user, params.id, body),
  );
}

export function addRoutes(app, ctx) {
  addReadingRoutes(app, ctx);
  addWritingRoutes(app, ctx);
}
