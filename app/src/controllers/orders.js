import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { queryClient, queryKey, refresh, useList, useResource } from './queries';

const MODULE = 'orders';
const STEP_PATHS = { recordPayment: 'record-payment' };

// An order that is remembered before its page has opened must still go stale when it changes.
queryClient.setQueryDefaults([MODULE], { meta: { modules: [MODULE] } });

export const useOrder = (id) => useResource([MODULE, 'moderation'], `/orders/${id}`, { id });

/** `params` are `{ as, group?, stallId?, unrated? }`. */
export const useOrders = (params) => useList(MODULE, '/orders', { params });

export const useOrderSummary = (options) => useResource(MODULE, '/orders/summary', options);

/** Every write answers with the order, so its page needs no request of its own. */
export const rememberOrder = (order) => {
  queryClient.setQueryData(queryKey(MODULE, `/orders/${order.id}`), (known) => ({ ...known, ...order }));
  return order;
};

const write = async (id, path, body) => {
  try {
    return rememberOrder(await api.post(`/orders/${id}/${path}`, body));
  } catch (error) {
    if (!error.offline) await refresh(MODULE, id);
    throw error;
  }
};

/** `standIn` holds the demo gateway's fields. */
export const payOrder = (id, standIn) => write(id, 'pay', standIn);

/** Takes `{ step, body? }`, where the step is one of `ORDER_STEPS` that the server takes. */
export const useOrderStep = (id) =>
  useMutation({
    mutationFn: ({ step, body }) => write(id, STEP_PATHS[step] ?? step, body),
    onSuccess: () => void refresh(MODULE, id),
  });

/** Takes `{ items, soldOutIds }`. The products go off sale first, so that the stock that comes back finds no buyer. */
export const useAdjustOrder = (id) =>
  useMutation({
    mutationFn: async ({ items, soldOutIds }) => {
      await Promise.all(soldOutIds.map((productId) => api.patch(`/products/${productId}`, { isSoldOut: true })));
      return write(id, 'adjust', { items });
    },
  });
