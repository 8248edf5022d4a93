import { useDataSaver } from '../repository/device-settings';
import { api } from './client';
import { useAction, useList, useResource } from './queries';
import { queueWrite, usePendingWrites } from './writes';

const MODULE = 'fireplace';

/** `{channel, followedCount}` */
export const useViewer = () => useResource(MODULE, '/me/fireplace');

export const useChannels = () => useList(MODULE, '/channels');

export const useFollowChannel = (channelId) =>
  useAction(MODULE, (isFollowing) => api[isFollowing ? 'put' : 'delete'](`/channels/${channelId}/follow`, {}));

/** `scope` is `followed`, `all` or `mine`. */
export const useVideos = (scope) => useList(MODULE, '/videos', { params: { scope } });

export const useVideo = (id) => useResource(MODULE, `/videos/${id}`);

export const useDeleteVideo = () => useAction(MODULE, (id) => api.delete(`/videos/${id}`));

/** What plays unless the viewer chooses otherwise. */
export const useUsualQuality = () => (useDataSaver() ? 'low' : 'standard');

/** `video` is what `pickVideo` gave. */
export const queueVideo = ({ video: { uri, thumbUri }, title, channelName }) =>
  queueWrite({
    module: MODULE,
    path: '/videos',
    body: { title, channelName, url: uri, thumbUrl: thumbUri },
    // The video goes first: nearly all of the waiting is for it.
    files: [{ uri, purpose: 'video' }, ...(thumbUri ? [{ uri: thumbUri, purpose: 'public' }] : [])],
    patient: true,
  });

export const useUnsentVideos = () => usePendingWrites(MODULE).filter(({ status }) => status !== 'sent');

export const useEvents = () => useList(MODULE, '/events');

export const useAddEvent = () => useAction(MODULE, (event) => api.post('/events', event));

export const useCancelEvent = () => useAction(MODULE, (id) => api.post(`/events/${id}/cancel`, {}));
