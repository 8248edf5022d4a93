import { DAY, later } from '../../../domain/durations.js';
import { makeVideo, postVideo, settled } from '../../support/videos.js';
import { hidden } from './feed.js';
import { stall } from './market.js';
import { ANYONE, fresh, listing, NO_ONE, on, orModerator, OWNER, shared, SIGNED_IN, unblocked } from './people.js';

const film = makeVideo();

const newVideo = async ({ owner }) => settled(owner, await postVideo(owner, fresh('Folding samosas'), film));
const video = shared(newVideo);
const hiddenVideo = hidden('video', newVideo);
const filmUpload = ({ owner }) => owner.upload(film, { purpose: 'video' });
const channel = async (cast) => ({ id: (await video(cast)).channelId });

const eventFields = () => ({ title: fresh('Market day'), startsAt: later(new Date(), DAY), place: 'Gikomba' });
const event = ({ owner }) => owner.post('/events', eventFields());

// Blocking takes down her channel and her events.
const TAKEN_DOWN = { blocked: 404 };
const NOT_THEIRS = { stranger: 400, member: 400, moderator: 400 };

export default {
  videos: {
    'GET /videos/:id': [SIGNED_IN, on(video)],
    'GET /videos/:id (hidden)': [orModerator(OWNER), on(hiddenVideo)],
    'GET /videos/:id/low.mp4': [ANYONE, on(video)],
    'GET /videos/:id/low.mp4 (hidden)': [orModerator(OWNER), on(hiddenVideo), { nobody: 404 }],
    'GET /videos/:id/standard.mp4': [ANYONE, on(video)],
    'GET /videos/:id/standard.mp4 (hidden)': [orModerator(OWNER), on(hiddenVideo), { nobody: 404 }],
    // It still has its metadata, such as where it was filmed.
    'GET /media/:id (a video as it was uploaded)': [NO_ONE, on(filmUpload), { blocked: 404 }],
    'GET /videos': [SIGNED_IN],
    'GET /videos (hidden)': [NO_ONE, listing(hiddenVideo, { scope: 'all' })],
    'POST /videos': [
      unblocked(OWNER),
      async (cast) => ({ body: { title: fresh('Frying them'), url: (await filmUpload(cast)).url } }),
      NOT_THEIRS,
    ],
    'GET /channels': [SIGNED_IN],
    'GET /me/fireplace': [OWNER, listing(channel)],
    'PUT /channels/:id/follow': [SIGNED_IN, channel, TAKEN_DOWN],
    'DELETE /channels/:id/follow': [SIGNED_IN, channel],
    'DELETE /videos/:id': [OWNER, on(video)],
  },

  events: {
    'POST /events': [unblocked(SIGNED_IN), () => ({ body: eventFields() })],
    'POST /events (at the owner’s stall)': [
      unblocked(OWNER),
      async (cast) => ({ body: { ...eventFields(), stallId: (await stall(cast)).id } }),
      NOT_THEIRS,
    ],
    'GET /events': [SIGNED_IN],
    'POST /events/:id/cancel': [OWNER, on(event), TAKEN_DOWN],
  },

  utilities: {
    'GET /utilities': [SIGNED_IN],
    'GET /utilities/:id/package': [SIGNED_IN, on(async ({ owner }) => (await owner.get('/utilities')).items[0])],
  },
};
