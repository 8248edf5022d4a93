import { FIREPLACE_LIMITS } from '../../../domain/limits/fireplace.js';
import { sendStoredFile } from '../../core/http/send-file.js';
import { notFound } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { describeViewer, listChannels, setFollowing } from './channels.js';
import { addEvent, cancelEvent, listEvents } from './events.js';
import { addVideo } from './publish.js';
import { QUALITY_NAMES } from './renditions.js';
import { deleteVideo, getVideo, isPublic, listVideos, presentVideo } from './videos.js';

const { titleLength, channelNameLength, placeLength } = FIREPLACE_LIMITS;
const maybeText = s.nullable(s.string);

const channel = s.record({
  ...{ id: s.string, name: s.string, thumbUrl: maybeText },
  ...{ isFollowed: s.boolean, followerCount: s.number, videoCount: s.number },
});

const rendition = s.record({ url: s.string, bytes: s.number });

const video = s.record({
  ...{ id: s.string, title: s.string, uploaderId: s.string, createdAt: s.dateTime },
  ...{ channelId: s.string, channelName: s.string, isFollowed: s.boolean },
  ...{ url: maybeText, thumbUrl: maybeText, durationSec: s.nullable(s.number) },
  ...{ status: s.string, isPublic: s.boolean, failure: s.nullable(s.anyObject) },
  renditions: s.record(Object.fromEntries(QUALITY_NAMES.map((quality) => [quality, rendition]))),
});

const event = s.record({
  ...{ id: s.string, title: s.string, startsAt: s.dateTime, place: s.string, isCancelled: s.boolean },
  ...{ organizerId: s.string, organizerName: s.string },
  ...{ videoId: maybeText, thumbUrl: maybeText, stallId: maybeText, stallName: maybeText },
});

export function addChannelRoutes(app, ctx) {
  app.get(
    '/channels',
    s.route({ summary: 'Channels to follow', query: s.object({}, s.paging), result: s.pageOf(channel) }),
    ({ user, query }) => listChannels(ctx, user, query),
  );

  app.get(
    '/me/fireplace',
    s.route({
      summary: 'The caller’s own channel, and how many they follow',
      result: s.record({ channel: s.nullable(channel), followedCount: s.number }),
    }),
    ({ user }) => describeViewer(ctx, user),
  );

  for (const [method, summary] of Object.entries({ put: 'Follow a channel', delete: 'Stop following a channel' })) {
    app[method]('/channels/:id/follow', s.route({ summary }), async ({ user, params }) => {
      await setFollowing(ctx, user, params.id, method === 'put');
      return {};
    });
  }
}

export function addVideoRoutes(app, ctx) {
  app.get(
    '/videos',
    s.route({
      summary: 'Videos, newest first; by default those of followed channels',
      query: s.object({}, { ...s.paging, scope: { ...s.oneOf(['followed', 'all', 'mine']), default: 'followed' } }),
      result: s.pageOf(video),
    }),
    ({ user, query }) => listVideos(ctx, user, query),
  );

  app.post(
    '/videos',
    s.route({
      summary: 'Add a video to the caller’s channel. `url` is an upload whose purpose is `video`',
      access: 'active',
      body: s.object(
        { title: s.filledText(titleLength), url: s.mediaUrl },
        { id: s.id, thumbUrl: s.mediaUrl, channelName: s.filledText(channelNameLength) },
      ),
      result: video,
    }),
    async ({ user, body }) => presentVideo(await addVideo(ctx, user, body)),
  );

  app.get('/videos/:id', s.route({ summary: 'One video', result: video }), async ({ user, params }) =>
    presentVideo(await getVideo(ctx, user, params.id)),
  );

  app.delete('/videos/:id', s.route({ summary: 'Delete one’s own video' }), async ({ user, params }) => {
    await deleteVideo(ctx, user, params.id);
    return {};
  });

  for (const quality of QUALITY_NAMES) {
    app.get(
      `/videos/:id/${quality}.mp4`,
      s.route({
        summary: `Stream the ${quality} rendition. A hidden one needs its uploader’s or a moderator’s token`,
        access: 'public',
        result: null,
        compress: false,
      }),
      async ({ user, params }, reply) => {
        const found = await getVideo(ctx, user, params.id);
        if (!found.renditions[quality]) throw notFound();
        // Not for shared caches, which would go on serving a video after it is hidden.
        reply.header('cache-control', isPublic(found) ? 'private, max-age=604800' : 'no-store');
        reply.header('etag', `"${found.renditions[quality].key}"`);
        return sendStoredFile(ctx, reply, { ...found.renditions[quality], contentType: 'video/mp4' });
      },
    );
  }
}

export function addEventRoutes(app, ctx) {
  app.get(
    '/events',
    s.route({
      summary: 'Coming events in the caller’s country',
      query: s.object({}, s.paging),
      result: s.pageOf(event),
    }),
    ({ user, query }) => listEvents(ctx, user, query),
  );

  app.post(
    '/events',
    s.route({
      summary: 'Announce an event, optionally with one’s own video and stall',
      access: 'active',
      body: s.object(
        { title: s.filledText(titleLength), startsAt: s.dateTime, place: s.filledText(placeLength) },
        { id: s.id, videoId: s.nullable(s.id), stallId: s.nullable(s.id) },
      ),
      result: event,
    }),
    ({ user, body }) => addEvent(ctx, user, body),
  );

  app.post('/events/:id/cancel', s.route({ summary: 'Cancel one’s own event', result: event }), ({ user, params }) =>
    cancelEvent(ctx, user, params.id),
  );
}
