import { api } from './client';
import { useAction, useList } from './queries';

// A third report hides its target, so the list that it was made from is fetched again too.
export const useReport = () =>
  useAction(['moderation', 'feed', 'communities'], (report) => api.post('/reports', report));

export const useMyReports = () => useList('moderation', '/reports');
