import { api } from './client';
import { useAction, useList, useResource } from './queries';

/** Adds `counts`: how many gave one star, two stars, and so on. */
export const useReviews = (targetType, targetId) => {
  const query = useList('ratings', '/ratings', { params: { targetType, targetId, limit: 5 } });
  return { ...query, counts: query.data?.pages[0].counts };
};

export const useRatingOf = (sourceId) => useResource('ratings', `/ratings/of/${sourceId}`);

export const useRate = () => useAction('ratings', (rating) => api.post('/ratings', rating));

export const useReplyToRating = (id) => useAction('ratings', (text) => api.post(`/ratings/${id}/reply`, { text }));
