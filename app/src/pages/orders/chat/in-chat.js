import { openPath } from '../../../helpers/links';
import { currentUser } from '../../../repository/session';
import AttachedProduct from './AttachedProduct';
import OfferCard from './OfferCard';
import OrderCard from './OrderCard';
import SharedProduct from './SharedProduct';

// What the market adds to a conversation.

export const MARKET_CARDS = { product: SharedProduct, offer: OfferCard, order: OrderCard };

export const OPENING_PRODUCT = { Preview: AttachedProduct, dataOf: (productId) => ({ productId }) };

export const OFFER_ATTACHMENT = {
  icon: 'pricetags-outline',
  label: 'offers.make.seller',
  show: ({ peer }) => Boolean(peer) && currentUser().roles.includes('seller'),
  open: ({ peer }) => openPath(`/make-offer?buyerId=${peer.id}`),
};
