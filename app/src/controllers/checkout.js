import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCartStore } from '../repository/cart';
import { removeFromCart } from './cart';
import { api } from './client';
import { payOrder, rememberOrder } from './orders';
import { refresh, useAction, useResource } from './queries';

/**
 * Today's prices, stock and terms for these lines. The cart's answer also serves its checkout, and removing a line
 * does not ask again.
 */
export const useTerms = (lines) => {
  const wanted = lines.map(({ productId }) => productId).sort();
  const [productIds, setProductIds] = useState(wanted);
  if (wanted.some((id) => !productIds.includes(id))) setProductIds(wanted);
  return useResource('checkout', '/checkout', { params: { productIds }, persist: false, enabled: wanted.length > 0 });
};

export const useCheckoutHabits = () => useCartStore(({ habits }) => habits);

export const useForgetAddress = () => useAction('checkout', (id) => api.delete(`/addresses/${id}`));

/**
 * Places an order and, through the gateway, pays it: two requests. Once it is placed, a failure to pay comes back as
 * `payError` beside the order, whose own page takes over. `isPlaced` turns true between the two.
 */
export const usePlaceOrder = () => {
  const [isPlaced, setPlaced] = useState(false);
  const mutation = useMutation({
    mutationFn: async ({ request, standIn }) => {
      const order = rememberOrder(await api.post('/orders', request));
      setPlaced(true);
      useCartStore.setState({ habits: { fulfilment: request.fulfilment, paymentMethod: request.paymentMethod } });
      if (!request.offerId) removeFromCart(request.items);
      if (order.paymentMethod === 'direct') return { order };
      return payOrder(order.id, standIn).then(
        () => ({ order }),
        (payError) => ({ order, payError }),
      );
    },
    // A refusal means that the terms on screen are out of date.
    onError: (error) => !error.offline && refresh(['checkout', 'offers']),
  });
  return { ...mutation, isPlaced };
};
