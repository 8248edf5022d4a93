import { SERVICE_LIMITS } from '../../../domain/limits/services.js';
import { MAX_PRICE_MINOR } from '../../../domain/money.js';
import { SERVICE_CATEGORIES } from '../../../domain/services.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';

export const category = s.oneOf(SERVICE_CATEGORIES);

export const essentials = {
  title: s.filledText(SERVICE_LIMITS.titleLength),
  category,
  lat: s.latitude,
  lng: s.longitude,
};

export const options = {
  description: s.text(SERVICE_LIMITS.descriptionLength),
  priceFromMinor: s.nullable(s.integer(1, MAX_PRICE_MINOR)),
  promoted: s.boolean,
};

const providerFields = {
  userId: s.string,
  name: s.string,
  photoUrl: s.nullable(s.string),
  verification: s.string,
  ratingAvg: s.number,
  ratingCount: s.number,
};

const serviceFields = {
  id: s.string,
  providerId: s.string,
  title: s.string,
  category: s.string,
  priceFromMinor: s.nullable(s.number),
  country: s.string,
  currency: s.string,
  lat: s.number,
  lng: s.number,
  area: s.string,
  promotedUntil: s.nullable(s.dateTime),
};

const provider = s.record(providerFields);
const services = s.array(s.record({ ...serviceFields, description: s.string }));

export const service = s.record({ ...serviceFields, description: s.string, provider });
export const directory = s.pageOf(s.record({ ...serviceFields, distanceKm: s.number, provider }));
export const providerPage = s.record({ ...providerFields, services });
export const ownProvider = s.record({
  ...providerFields,
  services,
  credentialUrls: s.array(s.string),
  rejectionReason: s.string,
});

export const booking = s.record({
  id: s.string,
  customerId: s.string,
  providerId: s.string,
  serviceId: s.string,
  conversationId: s.string,
  customer: person,
  provider: person,
  title: s.string,
  note: s.string,
  scheduledAt: s.dateTime,
  status: s.string,
  stars: s.nullable(s.number),
  createdAt: s.dateTime,
});
