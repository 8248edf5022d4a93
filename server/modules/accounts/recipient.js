import { parseEmail } from '../../../domain/accounts.js';
import { parsePhone } from '../../../domain/phone.js';
import { badField, badRequest } from '../../core/refusal.js';

/** Reads where a code goes. `channel` is also the users column that holds `address`. */
export function readRecipient({ phone, email, country }) {
  if ((phone === undefined) === (email === undefined)) throw badRequest('phone_or_email');
  const channel = email === undefined ? 'phone' : 'email';
  const parsed = channel === 'phone' ? parsePhone(phone, country) : parseEmail(email);
  if (parsed.error) throw badField(channel, parsed.error, parsed.params);
  return { channel, address: parsed.e164 ?? parsed.email };
}
