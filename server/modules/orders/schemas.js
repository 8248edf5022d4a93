import { ORDER_LIMITS as LIMITS } from '../../../domain/limits/orders.js';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { MAX_PRICE_MINOR } from '../../../domain/money.js';
import { FULFILMENTS, PAYMENT_METHODS } from '../../../domain/orders/steps.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { stallFields } from '../market/schemas.js';

const qty = s.integer(1, LIMITS.maxQty);
const priceMinor = s.integer(1, MAX_PRICE_MINOR);
const linesOf = (line) => s.listOf(line, LIMITS.linesPerOrder, 1);

export const note = s.text(LIMITS.noteLength);
export const reducedLines = linesOf(s.object({ productId: s.id, qty: s.integer(0, LIMITS.maxQty) }));

export const newOrder = s.object(
  { fulfilment: s.oneOf(FULFILMENTS) },
  {
    id: s.id,
    items: linesOf(s.object({ productId: s.id, qty }, { priceMinor })),
    offerId: s.id,
    paymentMethod: { ...s.oneOf(PAYMENT_METHODS), default: 'gateway' },
    address: s.text(LIMITS.addressLength),
    landmark: s.text(PLACE_LIMITS.landmarkLength),
    pin: s.nullable(s.object({ lat: s.latitude, lng: s.longitude })),
    saveAddress: s.boolean,
    note,
    expectedTotalMinor: s.integer(0, LIMITS.maxTotalMinor),
  },
);

export const newOffer = s.object(
  { items: linesOf(s.object({ productId: s.id, qty, priceMinor })) },
  {
    id: s.id,
    buyerId: s.id,
    replacesId: s.id,
    note,
    hours: { ...s.integer(1, LIMITS.maxOfferHours), default: LIMITS.offerHours },
  },
);

const maybeText = s.nullable(s.string);
const maybeTime = s.nullable(s.dateTime);
const pin = s.nullable(s.record({ lat: s.number, lng: s.number }));
const goods = { title: s.string, unit: maybeText, packSize: maybeText, pictureUrl: maybeText, priceMinor: s.number };
const items = s.array(
  s.record({ productId: s.string, ...goods, qty: s.number, orderedQty: s.number, listPriceMinor: s.number }),
);
const deal = {
  id: s.string,
  buyerId: s.string,
  sellerId: s.string,
  stallId: s.string,
  items,
  totalMinor: s.number,
  currency: s.string,
  note: s.string,
  status: s.string,
  createdAt: s.dateTime,
};

export const order = s.record({
  ...deal,
  buyer: person,
  stall: s.record({
    id: s.string,
    name: s.string,
    photoUrl: maybeText,
    landmark: s.string,
    lat: s.number,
    lng: s.number,
  }),
  offerId: maybeText,
  conversationId: maybeText,
  deliveryFeeMinor: s.number,
  fulfilment: s.string,
  address: maybeText,
  landmark: maybeText,
  pin,
  paymentMethod: s.string,
  paymentStatus: maybeText,
  paymentRef: maybeText,
  directDetails: maybeText,
  paidMinor: s.number,
  refundMinor: s.number,
  refundedMinor: s.number,
  timeline: s.array(
    s.record({ step: s.string, at: s.dateTime, by: s.string, reason: s.string, note: s.string, amountMinor: s.number }),
  ),
  stars: s.nullable(s.number),
  isUnderReview: s.boolean,
  dueAt: maybeTime,
  paidAt: maybeTime,
  completedAt: maybeTime,
});

export const offer = s.record({
  ...deal,
  authorId: s.string,
  conversationId: s.string,
  orderId: maybeText,
  expiresAt: s.dateTime,
});

export const terms = s.record({
  stalls: s.array(s.record({ ...stallFields, paymentMethods: s.array(s.string) })),
  products: s.array(s.record({ id: s.string, stallId: s.string, ...goods, available: s.number })),
  addresses: s.array(s.record({ id: s.string, address: s.string, landmark: s.string, pin })),
});

const period = s.record({ orders: s.number, takingsMinor: s.number, gatewayMinor: s.number, directMinor: s.number });

export const summary = s.record({
  currency: s.string,
  waiting: s.number,
  open: s.number,
  today: period,
  week: period,
  bestSellers: s.array(s.record({ productId: s.string, title: s.string, qty: s.number, takingsMinor: s.number })),
});
