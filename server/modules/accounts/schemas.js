import { COUNTRY_CODES } from '../../../domain/countries.js';
import { LANGUAGE_CODES } from '../../../domain/languages.js';
import * as s from '../../core/schema.js';

export const country = s.oneOf(COUNTRY_CODES);
export const language = s.oneOf(LANGUAGE_CODES);

/** What anyone may see of another user. */
export const person = s.record({ id: s.string, name: s.string, photoUrl: s.nullable(s.string), isDeleted: s.boolean });

/** What a user sees of their own account. */
export const account = s.record({
  id: s.string,
  authId: s.string,
  name: s.string,
  phone: s.nullable(s.string),
  email: s.nullable(s.string),
  photoUrl: s.nullable(s.string),
  country: s.nullable(s.string),
  language: s.string,
  roles: s.array(s.string),
  isFindable: s.boolean,
  isBlocked: s.boolean,
  createdAt: s.dateTime,
});
