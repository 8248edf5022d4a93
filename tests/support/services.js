import { HOUR } from '../../domain/durations.js';
import { jpeg } from './pictures.js';

export const NAIROBI = { lat: -1.28, lng: 36.82 };

export const offer = (provider, fields) =>
  provider.post('/services', { title: 'Tap repairs', category: 'plumbing', ...NAIROBI, ...fields });

export const book = (customer, service, fields) =>
  customer.post('/bookings', { serviceId: service.id, scheduledAt: new Date(Date.now() + HOUR), ...fields });

export async function earnStars(provider, service, customer, stars) {
  const { id } = await book(customer, service);
  for (const step of ['accept', 'complete']) await provider.post(`/bookings/${id}/${step}`, {});
  await customer.post('/ratings', { sourceId: id, stars });
}

export async function sendCredential(provider) {
  const { url } = await provider.upload(await jpeg(), { purpose: 'credential' });
  return provider.post('/provider/credentials', { credentialUrls: [url] });
}

export async function judgeProvider(provider, moderator, action, reason) {
  const { id } = (await moderator.get('/moderation/queue')).items.find(({ targetId }) => targetId === provider.id);
  await moderator.post(`/moderation/queue/${id}/${action}`, { reason });
}

export async function verify(provider, moderator) {
  await sendCredential(provider);
  await judgeProvider(provider, moderator, 'approve');
}
