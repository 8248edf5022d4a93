import { api } from './client';
import { useAction, useResource } from './queries';

export const useOffer = (id) => useResource('offers', id && `/offers/${id}`, { id });

export const useMakeOffer = () => useAction('offers', (offer) => api.post('/offers', offer));

/** Takes `accept`, `decline` or `withdraw`. */
export const useAnswerOffer = (id) => useAction('offers', (step) => api.post(`/offers/${id}/${step}`));
