import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { refresh, useList } from './queries';

export const useReport = () =>
  useMutation({
    mutationFn: (report) => api.post('/reports', report),
    // Not awaited: a third report hides its target, and the row would go before its sheet had said thank you.
    onSuccess: () => void refresh(['moderation', 'feed', 'communities', 'fireplace']),
  });

export const useMyReports = () => useList('moderation', '/reports');
