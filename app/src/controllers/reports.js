import { api } from './client';
import { useAction } from './queries';

export const useReport = () => useAction('moderation', (report) => api.post('/reports', report));
