import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ACCOUNT_LIMITS } from '../../../domain/limits/accounts.js';
import { formatPhone, parsePhone } from '../../../domain/phone.js';
import { mayReadContacts, readContacts } from '../helpers/contacts';
import { inDigitOrder } from '../helpers/i18n';
import { byName } from '../helpers/person-name';
import { currentUser } from '../repository/session';
import { api } from './client';

const { numbersPerLookUp, numbersLookedUp } = ACCOUNT_LIMITS;
// Look-ups are rationed by the day, so an answer is kept for as long as the app stays open, up to an hour.
const KEPT = { staleTime: 3_600_000, gcTime: 3_600_000, meta: { modules: [] } };
// Half of the day's ration, which leaves room for a second reading and for searches by number.
const NUMBERS_READ = numbersLookedUp.points / 2;

/** The account of each number, or undefined. Only numbers are sent. */
const lookUp = async (phones) => {
  const users = [];
  for (let start = 0; start < phones.length; start += numbersPerLookUp) {
    const { items } = await api.post('/users/lookup', { phones: phones.slice(start, start + numbersPerLookUp) });
    for (const { index, user } of items) users[start + index] = user;
  }
  return users;
};

/** The phone book as `{phone, name, user?}`, one entry a number, those with an account first. Null if refused. */
export const matchContacts = async () => {
  const contacts = await readContacts();
  if (!contacts) return null;
  const me = currentUser();
  const names = new Map();
  for (const { name, numbers } of contacts) {
    for (const { e164 } of numbers.map((number) => parsePhone(number, me.country))) {
      if (e164 && e164 !== me.phone && !names.has(e164))
        names.set(e164, name || inDigitOrder(formatPhone(e164, me.country)));
    }
  }
  const phones = [...names.keys()];
  const users = await lookUp(phones.slice(0, NUMBERS_READ));
  return phones
    .map((phone, index) => ({ phone, name: names.get(phone), user: users[index] }))
    .sort((one, other) => !one.user - !other.user || byName(one, other));
};

/** `matchContacts` as a query. It waits for `ask()`, unless the permission has been given before. */
export const useContacts = () => {
  const [allowed, setAllowed] = useState(false);
  useEffect(() => void mayReadContacts().then(setAllowed), []);
  const query = useQuery({
    queryKey: ['contacts'],
    queryFn: matchContacts,
    enabled: allowed,
    ...KEPT,
    staleTime: ({ state }) => (state.data ? KEPT.staleTime : 0),
  });
  return { ...query, ask: () => query.refetch() };
};

/** The person with this exact number, or null. */
export const usePersonByPhone = (phone) =>
  useQuery({
    queryKey: ['person-by-phone', phone],
    queryFn: async () => (await lookUp([phone]))[0] ?? null,
    enabled: Boolean(phone),
    meta: KEPT.meta,
  });
