import { api } from './client';
import { useAction, useList } from './queries';

export const useLinkingArtists = (frameMakerId) => useList('market', frameMakerId && `/stalls/${frameMakerId}/artists`);

/** Takes whether the two stalls should be linked. */
export const useSetFrameLink = ({ artistId, frameMakerId }, options) =>
  useAction(
    'market',
    (isLinked) => api[isLinked ? 'put' : 'delete'](`/stalls/${artistId}/frame-makers/${frameMakerId}`),
    options,
  );
