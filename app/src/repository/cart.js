import { createUserStore } from './user-store';

/** The lines of `domain/orders/cart.js`, and the choices of the last checkout, which the next one starts from. */
export const useCartStore = createUserStore('cart', () => ({ lines: [], habits: {} }));
