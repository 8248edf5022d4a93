import { MARKET_LIMITS as LIMITS } from '../../../domain/limits/market.js';
import { PLACE_LIMITS } from '../../../domain/limits/places.js';
import { MAX_PRICE_MINOR } from '../../../domain/money.js';
import { MINUTES_A_DAY, WEEKDAYS } from '../../../domain/opening-hours.js';
import { STALL_CATEGORIES } from '../../../domain/stalls.js';
import * as s from '../../core/schema.js';

const minuteOfDay = s.integer(0, MINUTES_A_DAY - 1);
const hours = s.object({
  days: s.listOf(s.integer(1, WEEKDAYS.length), WEEKDAYS.length, 1),
  opens: minuteOfDay,
  closes: minuteOfDay,
});

export const stallEssentials = {
  name: s.filledText(LIMITS.nameLength),
  category: s.oneOf(STALL_CATEGORIES),
  lat: s.latitude,
  lng: s.longitude,
};

export const stallOptions = {
  photoUrl: s.nullable(s.mediaUrl),
  landmark: s.text(PLACE_LIMITS.landmarkLength),
  description: s.text(LIMITS.aboutLength),
  isOpen: s.boolean,
  hours: s.nullable(hours),
  offersPickup: s.boolean,
  offersDelivery: s.boolean,
  deliveryFeeMinor: s.integer(0, MAX_PRICE_MINOR),
  deliveryRadiusKm: s.nullable({ type: 'number', minimum: 0.1, maximum: LIMITS.deliveryRadiusKm }),
  acceptsDirect: s.boolean,
  directDetails: s.text(LIMITS.paymentDetailsLength),
  payoutAccount: s.text(LIMITS.paymentDetailsLength),
  pricesCheckedAt: s.dateTime,
};

export const productEssentials = {
  title: s.filledText(LIMITS.titleLength),
  priceMinor: s.integer(1, MAX_PRICE_MINOR),
};

export const rowOptions = {
  unit: s.nullable(s.text(LIMITS.unitLength)),
  packSize: s.nullable(s.text(LIMITS.packSizeLength)),
  description: s.text(LIMITS.descriptionLength),
  stock: s.nullable(s.integer(0, LIMITS.stock)),
};

export const productOptions = {
  ...rowOptions,
  photoUrls: s.listOf(s.mediaUrl, LIMITS.photosPerProduct),
  isArtwork: s.boolean,
  isSoldOut: s.boolean,
};

/** What anyone may see of a stall. */
export const stallFields = {
  id: s.string,
  ownerId: s.string,
  name: s.string,
  category: s.string,
  country: s.string,
  currency: s.string,
  lat: s.number,
  lng: s.number,
  landmark: s.string,
  description: s.string,
  photoUrl: s.nullable(s.string),
  isOpen: s.boolean,
  hours: s.nullable(s.record({ days: s.array(s.number), opens: s.number, closes: s.number })),
  offersPickup: s.boolean,
  offersDelivery: s.boolean,
  deliveryFeeMinor: s.number,
  deliveryRadiusKm: s.nullable(s.number),
  acceptsDirect: s.boolean,
  linkedFrameMakerIds: s.array(s.string),
  ratingAvg: s.number,
  ratingCount: s.number,
  pricesCheckedAt: s.nullable(s.dateTime),
};
export const stall = s.record(stallFields);

export const ownStall = s.record({
  ...stallFields,
  directDetails: s.string,
  payoutAccount: s.string,
  isListed: s.boolean,
});

export const productFields = {
  id: s.string,
  stallId: s.string,
  title: s.string,
  priceMinor: s.number,
  currency: s.string,
  unit: s.nullable(s.string),
  packSize: s.nullable(s.string),
  description: s.string,
  stock: s.nullable(s.number),
  photoUrls: s.array(s.string),
  pictureUrl: s.nullable(s.string),
  isArtwork: s.boolean,
  isSoldOut: s.boolean,
  isArchived: s.boolean,
  ratingAvg: s.number,
  ratingCount: s.number,
  promotedUntil: s.nullable(s.dateTime),
};
export const product = s.record(productFields);
export const productWithStall = s.record({ ...productFields, stall });
