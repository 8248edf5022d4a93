import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { offlineError } from '../helpers/api-error';
import { useConnection } from '../repository/connection';
import { offerNotifications } from './alert-permission';
import { api } from './client';
import { settingsSent } from './notification-settings';
import { useList, useResource } from './queries';
import { usePendingWrites } from './writes';

const MODULE = 'notifications';
const NONE_UNREAD = { total: 0, modules: {} };

const covers = ({ ids, upTo, module }, item) =>
  ids ? ids.includes(item.id) : item.createdAt <= upTo && (!module || module === item.module);

/** The inbox, newest first, with reads that have yet to reach the server. */
export const useInbox = (module) => {
  const query = useList(MODULE, '/notifications', { params: { module } });
  const reads = usePendingWrites(MODULE);
  const items = useMemo(
    () =>
      query.items.map((item) =>
        reads.some(({ payload }) => covers(payload.body, item)) ? { ...item, read: true } : item,
      ),
    [query.items, reads],
  );
  return { ...query, items };
};

/** `{total, modules: {market: 2}}` */
export const useUnreadAlerts = () => useResource(MODULE, '/notifications/unread').data ?? NONE_UNREAD;

/** Resolves to the server's decision, `{alert, silencedBy}`. */
export const useSendTest = () =>
  useMutation({
    mutationFn: async (module) => {
      if (!useConnection.getState().online) throw offlineError();
      await offerNotifications();
      await settingsSent();
      return api.post('/notifications/test', { module });
    },
  });
